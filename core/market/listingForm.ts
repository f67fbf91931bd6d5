import { z } from 'zod';
import { listingDetailsSchema, type ListingDetails, type ListingSize } from './listing';
import { parsePrice } from './price';

export interface ListingFormInput extends Omit<ListingDetails, 'priceTry' | 'size'> {
  priceTry: string;
  size?: ListingSize;
}

function parseFormPrice({ kind, priceTry }: ListingFormInput): number | null {
  if (kind === 'wanted') return 0;
  return priceTry.trim() === '' ? null : parsePrice(priceTry);
}

export const listingFormSchema = z
  .custom<ListingFormInput>()
  .transform((input): unknown => ({ ...input, priceTry: parseFormPrice(input) }))
  .pipe(listingDetailsSchema);

export function toListingFormInput(details: Partial<ListingDetails>): ListingFormInput {
  const { kind = 'sale', title = '', description = '', size, priceTry, city = '' } = details;
  return { kind, title, description, size, city, priceTry: priceTry?.toString() ?? '' };
}
