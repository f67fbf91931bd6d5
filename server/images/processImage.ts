import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import {
  IMAGE_LONG_EDGE,
  JPEG_QUALITY,
  MAX_UPLOAD_PIXELS,
  THUMBNAIL_EDGE,
  type ImageSize,
} from '@aydede/core/photos';
import readExif from 'exif-reader';
import pLimit from 'p-limit';
import { HttpError } from '../http/errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const JPEG_OPTIONS = { quality: JPEG_QUALITY * 100 };
const DECODE_TIMEOUT_SECONDS = 60;

/** Bounds the memory that decoded pixels take. */
const limitConcurrency = pLimit(2);

export interface ProcessedImage extends ImageSize {
  full: Buffer;
  thumbnail: Buffer;
  exifTime?: string;
}

const createInvalidImageError = () =>
  new HttpError(415, 'invalid_image', 'file must be a complete JPEG, PNG, WebP or HEIC image');

function readExifTime(exif: Buffer | undefined): string | undefined {
  try {
    // exif-reader returns the camera's wall-clock time as if it were UTC.
    return exif && readExif(exif).Photo?.DateTimeOriginal?.toISOString();
  } catch {
    // Malformed metadata does not invalidate the pixels.
    return undefined;
  }
}

/** sharp's binaries have no HEVC decoder, and the WebAssembly one would block the event loop. */
async function decodeHeic(bytes: Buffer): Promise<ImageSize & { data: Uint8ClampedArray }> {
  // This path must also resolve from server/dist.
  const worker = new Worker(new URL('../images/heicWorker.js', import.meta.url), {
    workerData: { bytes, maxPixelCount: MAX_UPLOAD_PIXELS },
    execArgv: [],
  });
  try {
    const signal = AbortSignal.timeout(DECODE_TIMEOUT_SECONDS * 1000);
    const [pixels] = await once(worker, 'message', { signal });
    return pixels;
  } finally {
    await worker.terminate();
  }
}

async function convertImage(bytes: Buffer): Promise<ProcessedImage> {
  if (bytes.length === 0) throw createInvalidImageError();
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const rejectAsInvalid = () => Promise.reject(createInvalidImageError());

  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectAsInvalid);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) throw createInvalidImageError();
  if (metadata.width * metadata.height > MAX_UPLOAD_PIXELS)
    throw new HttpError(
      422,
      'image_too_large',
      `file must have at most ${MAX_UPLOAD_PIXELS} pixels`,
    );

  const heic = metadata.compression === 'hevc' && (await decodeHeic(bytes).catch(rejectAsInvalid));
  const source = heic
    ? sharp(heic.data, { raw: { width: heic.width, height: heic.height, channels: 4 } })
    : sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { data: full, info } = await source
    .resize(IMAGE_LONG_EDGE, IMAGE_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectAsInvalid);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'outside', withoutEnlargement: true })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
  const exifTime = readExifTime(metadata.exif);
  return { full, thumbnail, width: info.width, height: info.height, exifTime };
}

/** Validates `bytes` and re-encodes them as an upright JPEG and a thumbnail, without metadata. */
export function processImage(bytes: Buffer): Promise<ProcessedImage> {
  return limitConcurrency(convertImage, bytes);
}
