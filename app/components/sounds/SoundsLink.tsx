export function SoundsLink() {
  return null;
}
