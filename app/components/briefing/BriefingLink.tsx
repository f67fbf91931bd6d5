export function BriefingLink() {
  return null;
}
