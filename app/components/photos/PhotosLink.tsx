export function PhotosLink() {
  return null;
}
