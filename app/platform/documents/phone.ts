import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentsServices, PickedFile } from './types';

const A4_SIZE_POINTS = { width: 595, height: 842 };

async function pickFiles(): Promise<PickedFile[]> {
  // No type filter: providers label CSV files with many MIME types, and the reader checks content.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return {
      name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: () => file.delete(),
    };
  });
}

async function sharePdf(html: string, fileName: string): Promise<void> {
  // The receiving app can read the file after the sheet closes, so it stays until the next report.
  // The `exports` directory is also deleted whenever a session starts or ends.
  const outputDirectory = new Directory(Paths.cache, 'exports', 'reports');
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create({ intermediates: true });

  const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
  const outputFile = new File(outputDirectory, fileName);
  await new File(uri).move(outputFile);
  await shareAsync(outputFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function createDocumentsServices(): DocumentsServices {
  return { pickFiles, sharePdf };
}
