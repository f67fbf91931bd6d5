/** Suggested focuses. A request carries the label, exactly as if the user had typed it. */
export const FOCUS_PRESETS = [
  { code: 'sleep', label: { tr: 'Uyku', en: 'Sleep' } },
  { code: 'feeding', label: { tr: 'Beslenme', en: 'Feeding' } },
  { code: 'movement', label: { tr: 'Hareket', en: 'Movement' } },
  { code: 'talking', label: { tr: 'Konuşma', en: 'Talking' } },
  { code: 'feelings', label: { tr: 'Ağlama ve duygular', en: 'Crying and feelings' } },
  { code: 'wellbeing', label: { tr: 'Kendime bakmak', en: 'Looking after myself' } },
] as const;

export type FocusPreset = (typeof FOCUS_PRESETS)[number];
