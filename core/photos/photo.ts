import { z } from 'zod';
import {
  createIssue,
  createTextSchema,
  dateSchema,
  instantSchema,
  resourceIdSchema,
} from '../fields';
import { getLocalDate, getLocalTime, toEpochMs, toInstant } from '../time';

const captionSchema = createTextSchema(500);

export const captionFormSchema = z.object({ caption: captionSchema });

export const photoDetailsSchema = captionFormSchema.extend({ takenAt: instantSchema });
export type PhotoDetails = z.infer<typeof photoDetailsSchema>;

/** The text fields of `POST /photos`. Repeating a request with the same `id` stores one photo. */
export const newPhotoSchema = z.object({
  id: resourceIdSchema.optional(),
  babyId: resourceIdSchema,
  caption: captionSchema.default(''),
  takenAt: instantSchema.optional(),
});
export type NewPhoto = z.infer<typeof newPhotoSchema>;

export const imageUrlsSchema = z.object({ url: z.string(), thumbnailUrl: z.string() });
export type ImageUrls = z.infer<typeof imageUrlsSchema>;

export const photoSchema = imageUrlsSchema.extend({
  id: z.string(),
  babyId: z.string(),
  caption: z.string(),
  takenAt: z.string(),
  width: z.number(),
  height: z.number(),
  /** What the image and its thumbnail add to the storage meter. */
  bytes: z.number(),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoPageSchema = z.object({
  photos: z.array(photoSchema),
  nextCursor: z.string().nullable(),
});
export type PhotoPage = z.infer<typeof photoPageSchema>;

/** Edits the caption and the date of a photo; the time of day of `takenAt` is kept. */
export function createPhotoFormSchema(takenAt: string, timeZone: string, nowMs: number) {
  const takenAtMs = Date.parse(takenAt);
  const moveToDate = (date: string) =>
    date === getLocalDate(takenAtMs, timeZone)
      ? takenAt
      : toInstant(toEpochMs(date, getLocalTime(takenAtMs, timeZone), timeZone));
  return captionFormSchema
    .extend({
      date: dateSchema.refine(
        (date) => date <= getLocalDate(nowMs, timeZone),
        createIssue('inFuture'),
      ),
    })
    .transform(({ caption, date }): PhotoDetails => ({ caption, takenAt: moveToDate(date) }));
}
