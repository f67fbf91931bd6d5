export function createFakePhotosServices() {
  return {};
}
