export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Localized<Value = string> = Record<Language, Value>;
