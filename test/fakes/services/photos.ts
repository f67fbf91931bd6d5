export function createFakePhotosServices(overrides = {}) {
  return {
    images: {
      pickImages: async () => [{ uri: 'file:///picked.jpg' }],
      recoverImages: async () => [],
      encodeImage: async () => ({
        width: 1536,
        height: 2048,
        jpegBase64: 'AAAA',
        thumbnailBase64: 'AAAA',
      }),
      withUploadFile: (jpegBase64, sendFile) => sendFile(jpegBase64),
      clearCache: async () => undefined,
      ...overrides,
    },
  };
}
