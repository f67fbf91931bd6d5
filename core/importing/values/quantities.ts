import { parseDecimal } from '../../text';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time';
import { findByKeyword, foldText, normalizeTerm, toKeyword } from './keywords';

const FLUID_OUNCE_ML = 29.5735;
const POUND_KG = 0.45359237;
const INCH_CM = 2.54;

/** Factors to ml, kg, cm and ms. Huckleberry's `lbs.oz` and `ft.in` are decimal pounds and feet. */
const UNIT_FACTORS = {
  volume: { ml: 1, cc: 1, oz: FLUID_OUNCE_ML, floz: FLUID_OUNCE_ML },
  weight: { kg: 1, g: 0.001, lb: POUND_KG, lbs: POUND_KG, lbsoz: POUND_KG, oz: POUND_KG / 16 },
  length: { cm: 1, in: INCH_CM, inch: INCH_CM, inches: INCH_CM, ftin: 12 * INCH_CM },
  duration: { s: SECOND_MS, seconds: SECOND_MS, min: MINUTE_MS, minutes: MINUTE_MS, h: HOUR_MS },
};
export type Dimension = keyof typeof UNIT_FACTORS;

const FRACTION_DIGITS: Record<Dimension, number> = { volume: 2, weight: 3, length: 1, duration: 0 };

/** Exports write these units as integers, so `2,712` and `2.712` both have a thousands separator. */
const INTEGER_UNITS = ['g', 's', 'seconds', 'min', 'minutes'];
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ]\d{3})+$/;
/** Either about 1 ml or about a litre. */
const AMBIGUOUS_MILLILITERS_PATTERN = /^1[.,]\d{3}$/;
const QUANTITY_PATTERN = /^([\d., ]*\d)(?:e([+-]?\d+))? ?([a-z°][a-z. ]*)?$/;

/** Above any body temperature in Celsius and below any in Fahrenheit. */
const FAHRENHEIT_THRESHOLD = 60;

function splitQuantity(text: string) {
  const [, digits = '', exponent = '0', unit = ''] = QUANTITY_PATTERN.exec(foldText(text)) ?? [];
  return { digits, value: Number(`${parseDecimal(digits)}e${exponent}`), unit: toKeyword(unit) };
}

const roundValue = (value: number, fractionDigits: number) => Number(value.toFixed(fractionDigits));

/**
 * Converts `text` such as `4,5 oz` to ml, kg, cm or ms; NaN if it is malformed or ambiguous.
 * `getDefaultUnit` is called only for a non-zero number without a unit.
 */
export function parseQuantity(
  text: string,
  dimension: Dimension,
  getDefaultUnit: () => string,
): number {
  const { digits, value, unit: cellUnit } = splitQuantity(text);
  const isGrouped = GROUPED_INTEGER_PATTERN.test(digits);
  if (!value && !isGrouped) return value;
  const unit = cellUnit || toKeyword(getDefaultUnit());
  if (unit === 'ml' && AMBIGUOUS_MILLILITERS_PATTERN.test(digits) && value < 2) return NaN;
  const isInteger = isGrouped && INTEGER_UNITS.includes(unit) && !/\de/i.test(text);
  const amount = isInteger ? Number(digits.replace(/\D/g, '')) : value;
  const factor = findByKeyword<number>(UNIT_FACTORS[dimension], unit) ?? NaN;
  return roundValue(amount * factor, FRACTION_DIGITS[dimension]);
}

/** Parses a number without a unit; NaN for any other `text`. */
export function parseNumber(text: string): number {
  const { value, unit } = splitQuantity(text);
  return unit ? NaN : value;
}

/** Converts a body temperature to Celsius; NaN if it is malformed. */
export function parseCelsius(text: string): number {
  const { value, unit } = splitQuantity(text);
  const scale = unit || (value > FAHRENHEIT_THRESHOLD ? 'f' : 'c');
  if (scale === 'f') return roundValue((value - 32) / 1.8, 1);
  return scale === 'c' ? roundValue(value, 2) : NaN;
}

/** Spells a dose or portion such as `2,50ML` as `2.5 ml`, without converting; free text is kept. */
export function formatAmount(amountText: string, unitText: string): string {
  const { digits, value, unit } = splitQuantity(amountText);
  // `1,000` IU and `1,000` ml differ a thousandfold, so that spelling stays as written.
  const isVerbatim = Number.isNaN(value) || GROUPED_INTEGER_PATTERN.test(digits);
  const columnUnit = normalizeTerm(unitText);
  const parts = isVerbatim ? [amountText, columnUnit] : [roundValue(value, 4), unit || columnUnit];
  return amountText ? parts.join(' ').trim() : '';
}
