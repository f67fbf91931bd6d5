export function CompanionEffects() {
  return null;
}
