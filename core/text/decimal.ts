/** Parses an unsigned number with a decimal comma or point; returns NaN for any other `text`. */
export function parseDecimal(text: string): number {
  const normalized = text.trim().replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}
