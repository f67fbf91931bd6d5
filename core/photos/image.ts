import { dateSchema } from '../fields';
import { toEpochMs, toInstant } from '../time';

export const IMAGE_LONG_EDGE = 2048;
export const THUMBNAIL_EDGE = 400;
export const JPEG_QUALITY = 0.8;
export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 52_000_000;

const EXIF_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)/;

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales a size down until its long edge is at most `maxEdge`; it never enlarges. */
export function limitImageSize({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/**
 * Converts EXIF DateTimeOriginal to an instant no later than `nowMs`, which is also the result for
 * a missing or invalid `exifTime`. The wall-clock time is read in `timeZone`, so a photo keeps the
 * date that the camera showed.
 */
export function resolveTakenAt(
  exifTime: string | undefined,
  timeZone: string,
  nowMs: number,
): string {
  const [, year, month, day, time] = exifTime?.match(EXIF_TIME_PATTERN) ?? [];
  const date = dateSchema.safeParse(`${year}-${month}-${day}`).data;
  return toInstant(date && time ? Math.min(toEpochMs(date, time, timeZone), nowMs) : nowMs);
}
