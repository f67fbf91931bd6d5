export function ImportLink() {
  return null;
}
