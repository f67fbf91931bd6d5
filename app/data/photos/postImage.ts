import { getServices } from '@/platform/services';
import type { Account } from '../account';

const UPLOAD_TIMEOUT_MS = 120_000;

interface ImageRequest {
  path: string;
  jpegBase64: string;
  fields?: Record<string, string>;
  onProgress?(fraction: number): void;
}

/** Posts a multipart form with `fields` and the image as `file`, and returns the reply's body. */
export function postImage<Reply>(
  { api }: Account,
  { path, jpegBase64, fields = {}, onProgress }: ImageRequest,
): Promise<Reply> {
  return getServices().images.withUploadFile(jpegBase64, async (file) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', file);
    const { data } = await api.postForm<Reply>(path, form, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return data;
  });
}
