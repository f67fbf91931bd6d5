import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFiles } from './types';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const phoneExportFiles: ExportFiles = {
  // The file outlives the share sheet, because on Android the receiving app reads it later.
  async shareDownload({ url, headers, fileName, mimeType }) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },

  async deleteDownloads() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
