import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { createDocumentsServices } from '@/platform/documents/phone';
import type { DocumentsServices, PickedFile } from '@/platform/documents/types';

const PRINT_FRAME_ID = 'print-frame';

async function pickFiles(): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // A browser reads the file in place.
    deleteCopy() {},
  }));
}

/** Opens the browser's print dialog, which can save a PDF. */
async function sharePdf(html: string, fileName: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, hidden: true, srcdoc: html });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export function createDevDocumentsServices(): DocumentsServices {
  return Platform.OS === 'web' ? { pickFiles, sharePdf } : createDocumentsServices();
}
