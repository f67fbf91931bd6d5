const NEXT_DIGIT = String.raw`(?:[ ().-]{0,2}\d)`;
const PHONE_NUMBER_PATTERNS = [
  // Türkiye: ten digits, with or without the country or trunk prefix.
  String.raw`\(?(?:(?:\+90|0090|90|0)[ ().-]{0,3})?[2-58]${NEXT_DIGIT}{9}`,
  // Nationwide service numbers, which hospitals use.
  `444${NEXT_DIGIT}{4}`,
  String.raw`(?:\+|00)[1-9]${NEXT_DIGIT}{7,14}`,
];

/** The last alternative consumes other digit runs, so that no match starts inside one. */
const DIGITS_PATTERN = new RegExp(String.raw`(${PHONE_NUMBER_PATTERNS.join('|')})(?!\d)|\d+`, 'g');

export interface TextSegment {
  text: string;
  /** A `tel:` URL if `text` is a phone number. */
  url?: string;
}

/** Splits `text` into phone numbers and the text between them. */
export function splitPhoneNumbers(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(DIGITS_PATTERN)) {
    const phoneNumber = match[1];
    if (!phoneNumber) continue;
    segments.push(
      { text: text.slice(offset, match.index) },
      { text: phoneNumber, url: `tel:${normalizePhoneNumber(phoneNumber)}` },
    );
    offset = match.index + phoneNumber.length;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== '');
}

/** Returns the international form, which also works from a foreign phone. */
function normalizePhoneNumber(phoneNumber: string): string {
  const digits = phoneNumber.replace(/[^\d+]/g, '').replace(/^00/, '+');
  return digits.startsWith('+') || digits.length < 10 ? digits : `+90${digits.slice(-10)}`;
}
