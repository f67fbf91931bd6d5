export function createFakeDocumentsServices() {
  return { pickFiles: jest.fn(async () => []), sharePdf: jest.fn(async () => {}) };
}
