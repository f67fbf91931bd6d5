export function BriefingEffects() {
  return null;
}
