import type { DocumentsServices } from '@/platform/documents/types';

export function createDevDocumentsServices(): DocumentsServices {
  return {};
}
