import type { ImportFile } from '@aydede/core/importing';

export interface PickedFile extends ImportFile {
  /** Deletes the unencrypted copy that the picker made; the user's own file is untouched. */
  deleteCopy(): void;
}

export interface DocumentsServices {
  /** Resolves to an empty list if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Prints `html` to an A4 PDF named `fileName` and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
}
