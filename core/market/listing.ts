import { z } from 'zod';
import { createTextSchema, resourceIdSchema } from '../fields';
import { imageUrlsSchema } from '../photos';
import { pageQuerySchema, pageSchema, publicUserSchema } from '../social';
import { MAX_PRICE_TRY, parsePrice } from './price';
import { findProvince, PROVINCES } from './provinces';

export const MAX_TITLE_LENGTH = 80;

export const LISTING_KINDS = ['sale', 'wanted'] as const;
export type ListingKind = (typeof LISTING_KINDS)[number];

/** Clothing sizes by age in months; `none` is for items without a size. */
export const LISTING_SIZES = [
  'none',
  'newborn',
  '0-3',
  '3-6',
  '6-9',
  '9-12',
  '12-18',
  '18-24',
  '24-36',
  '36-48',
  '48-72',
] as const;
export type ListingSize = (typeof LISTING_SIZES)[number];

const kindSchema = z.enum(LISTING_KINDS);
const sizeSchema = z.enum(LISTING_SIZES);
const priceSchema = z.number().int().min(0).max(MAX_PRICE_TRY);
const descriptionSchema = createTextSchema(1000);
const citySchema = z
  .string()
  .overwrite((name) => findProvince(name) ?? name)
  .pipe(z.enum(PROVINCES, 'must be one of the 81 provinces of Türkiye'));

export const listingDetailsSchema = z.object({
  kind: kindSchema.default('sale'),
  title: createTextSchema(MAX_TITLE_LENGTH).min(1),
  description: descriptionSchema.default(''),
  size: sizeSchema,
  priceTry: priceSchema,
  city: citySchema,
});
export type ListingDetails = z.infer<typeof listingDetailsSchema>;

/** Repeating a request with the same `id` stores one listing. */
export const newListingSchema = listingDetailsSchema.extend({ id: resourceIdSchema.optional() });

export const listingStatusSchema = z.object({ status: z.enum(['active', 'sold']) });
export type ListingStatus = z.infer<typeof listingStatusSchema>['status'];

export const listingQuerySchema = pageQuerySchema.extend({
  kind: kindSchema.optional(),
  search: createTextSchema(MAX_TITLE_LENGTH).optional(),
  city: citySchema.optional(),
  size: sizeSchema.optional(),
  maxPriceTry: z.string().transform(parsePrice).pipe(priceSchema).optional(),
});
export type ListingQuery = z.infer<typeof listingQuerySchema>;

export const listingSchema = listingStatusSchema.extend({
  id: z.string(),
  kind: kindSchema,
  title: z.string(),
  description: z.string(),
  size: sizeSchema,
  priceTry: z.number(),
  city: z.string(),
  photo: imageUrlsSchema.nullable(),
  seller: publicUserSchema,
  isOwn: z.boolean(),
  /** A hidden listing is sent only to its seller. */
  hidden: z.boolean(),
  createdAt: z.string(),
});
export type Listing = z.infer<typeof listingSchema>;

export const listingPageSchema = pageSchema.extend({ listings: z.array(listingSchema) });
export type ListingPage = z.infer<typeof listingPageSchema>;
