import { parseDecimal } from '../text';

export const MAX_PRICE_TRY = 100_000;

const CURRENCY_PATTERN = /₺|tl|try|lira/gi;
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([.,\s])\d{3}(\1\d{3})*(?!\d)/;

/**
 * Parses a typed price, or returns NaN. A separator before exactly three digits groups thousands,
 * because lira have two decimals: `1.250` and `1,250` are both 1250.
 */
export function parsePrice(text: string): number {
  const amount = text.replace(CURRENCY_PATTERN, '').trim();
  return parseDecimal(
    amount.replace(GROUPED_DIGITS_PATTERN, (digits) => digits.replace(/\D/g, '')),
  );
}
