const DAYS_PER_UNIT: Record<string, number> = { d: 1, g: 1, w: 7, h: 7, m: 31, a: 31, y: 365 };

/** The present age only: "when he was 2 months old" and "2 aylıkken" do not match. */
const AGE_PATTERNS = [
  /(?:^|\b(?:my|our|is|hes|shes) )(\d+(?:\.\d)?) (day|week|wk|month|mo|year|yr)s? old\b/,
  /\b(\d+(?:\.\d)?) (gunluk|haftalik|aylik|yasinda(?:ki)?)(?= (?:bebe|ogl|kiz|cocu|[.,])|$)/,
];

/** Reads the age in days that a normalized `message` gives for the child, or null. */
export function readStatedAgeDays(message: string): number | null {
  const [, count, unit] = AGE_PATTERNS.map((pattern) => pattern.exec(message)).find(Boolean) ?? [];
  const daysPerUnit = DAYS_PER_UNIT[unit?.charAt(0) ?? ''];
  return daysPerUnit ? Number(count) * daysPerUnit : null;
}
