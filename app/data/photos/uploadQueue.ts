import type { Photo } from '@aydede/core/photos';
import { createStore } from 'zustand';
import type { Account } from '../account';
import { ACCOUNT_SCOPE, type DocumentStore } from '../database/documentStore';
import { createTaskQueue } from '../taskQueue';

const UPLOAD_KEY_PREFIX = 'photoUpload:';
const DELETION_KEY_PREFIX = 'photoDeletion:';
const JPEG_KEY_PREFIX = 'photoJpeg:';

/** A photo that exists only on this phone. Its `thumbnailUrl` is a data URI. */
export interface PhotoUpload extends Omit<Photo, 'url' | 'bytes'> {
  /** The error code of the server's refusal; the upload is skipped while it is set. */
  failureCode?: string;
  hasExceededStorage?: boolean;
  /** The details changed after queuing, so the server may hold earlier ones. */
  isEdited?: boolean;
}

interface QueueState {
  uploads: PhotoUpload[];
  /** The sent fraction of the upload in progress; 0 while idle. */
  progress: number;
}

/** The photos waiting for upload. They live in the encrypted database, and `store` mirrors them. */
export class UploadQueue {
  readonly store = createStore<QueueState>(() => ({ uploads: [], progress: 0 }));
  private readonly runExclusively = createTaskQueue();

  constructor(private readonly documents: DocumentStore) {}

  listUploads(): PhotoUpload[] {
    return this.store.getState().uploads;
  }

  findUpload(id: string): PhotoUpload | undefined {
    return this.listUploads().find((upload) => upload.id === id);
  }

  readJpeg({ babyId, id }: Pick<PhotoUpload, 'babyId' | 'id'>): Promise<string | null> {
    return this.documents.getDocument(babyId, JPEG_KEY_PREFIX + id);
  }

  /** Refused uploads are loaded as waiting, because the cause may have passed. */
  loadUploads(babyIds: string[]): Promise<void> {
    return this.runExclusively(async () => {
      const uploadsByBaby = await Promise.all(
        babyIds.map((babyId) =>
          this.documents.listDocuments<PhotoUpload>(babyId, UPLOAD_KEY_PREFIX),
        ),
      );
      const uploads = uploadsByBaby.flat().map(({ failureCode, ...upload }) => upload);
      this.store.setState({ uploads });
    });
  }

  /** The entry is written before its JPEG and deleted after it, so a crash orphans no JPEG. */
  addUpload(upload: PhotoUpload, jpegBase64: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.documents.setDocument(upload.babyId, UPLOAD_KEY_PREFIX + upload.id, upload);
      await this.documents.setDocument(upload.babyId, JPEG_KEY_PREFIX + upload.id, jpegBase64);
      this.replaceInStore(upload.id, upload);
    });
  }

  /** Resolves to false if the upload is no longer queued. */
  updateUpload(id: string, changes: Partial<PhotoUpload>): Promise<boolean> {
    return this.runExclusively(async () => {
      const current = this.findUpload(id);
      if (!current) return false;
      const upload = { ...current, ...changes };
      await this.documents.setDocument(upload.babyId, UPLOAD_KEY_PREFIX + id, upload);
      this.replaceInStore(id, upload);
      return true;
    });
  }

  /** With `onlyIfUnchanged`, an upload that was updated after `upload` was read stays queued. */
  removeUpload(upload: PhotoUpload, { onlyIfUnchanged = false } = {}): Promise<void> {
    return this.runExclusively(async () => {
      if (onlyIfUnchanged && this.findUpload(upload.id) !== upload) return;
      await this.documents.deleteDocument(upload.babyId, JPEG_KEY_PREFIX + upload.id);
      await this.documents.deleteDocument(upload.babyId, UPLOAD_KEY_PREFIX + upload.id);
      this.replaceInStore(upload.id, null);
    });
  }

  /** Also queues a deletion, because an upload whose reply was lost is already on the server. */
  async cancelUpload(upload: PhotoUpload): Promise<void> {
    const { id, babyId } = upload;
    await this.documents.setDocument(ACCOUNT_SCOPE, DELETION_KEY_PREFIX + id, { id, babyId });
    await this.removeUpload(upload);
  }

  listDeletions(): Promise<Pick<PhotoUpload, 'babyId' | 'id'>[]> {
    return this.documents.listDocuments(ACCOUNT_SCOPE, DELETION_KEY_PREFIX);
  }

  removeDeletion(id: string): Promise<void> {
    return this.documents.deleteDocument(ACCOUNT_SCOPE, DELETION_KEY_PREFIX + id);
  }

  /** Resumes the refused uploads, or only those refused with `failureCode`. */
  async retryUploads(failureCode?: string): Promise<void> {
    for (const upload of this.listUploads()) {
      if (upload.failureCode && (!failureCode || upload.failureCode === failureCode))
        await this.updateUpload(upload.id, { failureCode: undefined });
    }
  }

  private replaceInStore(id: string, replacement: PhotoUpload | null): void {
    const otherUploads = this.listUploads().filter((upload) => upload.id !== id);
    this.store.setState({ uploads: otherUploads.concat(replacement ?? []) });
  }
}

const queuesByAccount = new WeakMap<Account, UploadQueue>();

export function getUploadQueue(account: Account): UploadQueue {
  const queue = queuesByAccount.get(account) ?? new UploadQueue(account.documents);
  queuesByAccount.set(account, queue);
  return queue;
}
