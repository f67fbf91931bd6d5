import type { DocumentsServices } from './types';

export function createDocumentsServices(): DocumentsServices {
  return {};
}
