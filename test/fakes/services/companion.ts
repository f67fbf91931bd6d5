export function createFakeCompanionServices() {
  return {};
}
