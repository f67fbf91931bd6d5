/** Lowercases `text` and strips diacritics, so that "IŞIK", "ışık" and "isik" compare equal. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i');
}
