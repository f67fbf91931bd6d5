import type { Localized } from '../text';
import type { VaccineProductKey } from './products';

/** The day on which the 6-in-1 replaced the 5-in-1 and the separate hepatitis B doses. */
export const SIX_IN_ONE_START_DATE = '2025-04-14';

export const DOSE_LABELS = {
  first: { en: 'dose 1', tr: '1. doz' },
  second: { en: 'dose 2', tr: '2. doz' },
  third: { en: 'dose 3', tr: '3. doz' },
  booster: { en: 'booster', tr: 'pekiştirme' },
  extra: { en: 'extra dose', tr: 'ek doz' },
} satisfies Record<string, Localized>;

export interface DoseDefinition {
  /** The id of the dose's record; it must never change. */
  code: string;
  ageMonths: number;
  product: VaccineProductKey;
  label?: keyof typeof DOSE_LABELS;
  /** The dose applies only if its due date is on or after this date. */
  minDueDate?: string;
  /** The dose applies only if its due date is before this date. */
  retiredOn?: string;
  /** A dose due before this date is a catch-up, which the family doctor decides. */
  routineFrom?: string;
  /** Sources disagree on whether every child gets the dose. */
  isConditional?: boolean;
  note?: Localized;
}

const RETIRED_HEP_B = {
  product: 'hepB',
  retiredOn: SIX_IN_ONE_START_DATE,
  note: {
    en: 'This separate dose was dropped on 14 April 2025. If it is not on the vaccine card, ask your family doctor.',
    tr: 'Bu ayrı doz 14 Nisan 2025’te kaldırıldı. Aşı kartında yoksa aile hekiminize danışın.',
  },
} as const;

/** The Ministry of Health's childhood schedule of 1 September 2026, ordered by age. */
export const NATIONAL_DOSES: readonly DoseDefinition[] = [
  { code: 'hepb-1', ageMonths: 0, product: 'hepB', label: 'first' },
  { code: 'hepb-2', ageMonths: 1, label: 'second', ...RETIRED_HEP_B },
  { code: 'bcg', ageMonths: 2, product: 'bcg' },
  { code: 'combo-1', ageMonths: 2, product: 'sixInOne', label: 'first' },
  { code: 'pcv-1', ageMonths: 2, product: 'pcv', label: 'first' },
  { code: 'combo-2', ageMonths: 4, product: 'sixInOne', label: 'second' },
  { code: 'pcv-2', ageMonths: 4, product: 'pcv', label: 'second' },
  { code: 'combo-3', ageMonths: 6, product: 'sixInOne', label: 'third' },
  { code: 'hepb-3', ageMonths: 6, label: 'third', ...RETIRED_HEP_B },
  { code: 'opv-1', ageMonths: 6, product: 'opv', label: 'first' },
  {
    code: 'mmr-extra',
    ageMonths: 9,
    product: 'mmr',
    label: 'extra',
    isConditional: true,
    note: {
      en: 'Confirm this extra dose with your family doctor. It does not replace the dose at 12 months.',
      tr: 'Bu ek dozu aile hekiminizle teyit edin. 12. aydaki dozun yerine geçmez.',
    },
  },
  { code: 'pcv-booster', ageMonths: 12, product: 'pcv', label: 'booster' },
  { code: 'mmr-1', ageMonths: 12, product: 'mmr', label: 'first' },
  { code: 'varicella-1', ageMonths: 12, product: 'varicella', label: 'first' },
  { code: 'combo-booster', ageMonths: 18, product: 'sixInOne', label: 'booster' },
  { code: 'opv-2', ageMonths: 18, product: 'opv', label: 'second' },
  { code: 'hepa-1', ageMonths: 18, product: 'hepA', label: 'first' },
  { code: 'hepa-2', ageMonths: 24, product: 'hepA', label: 'second' },
  { code: 'mmr-2', ageMonths: 48, product: 'mmr', label: 'second' },
  { code: 'dtap-ipv-booster', ageMonths: 48, product: 'fourInOne', label: 'booster' },
  {
    code: 'varicella-2',
    ageMonths: 48,
    product: 'varicella',
    label: 'second',
    minDueDate: '2024-09-01',
    routineFrom: '2026-09-01',
    note: {
      en: 'Added on 1 September 2026. If your child turned 4 before then, ask your family doctor about a catch-up dose.',
      tr: '1 Eylül 2026’da eklendi. Çocuğunuz 4 yaşını daha önce doldurduysa telafi dozu için aile hekiminize danışın.',
    },
  },
  { code: 'td-booster', ageMonths: 156, product: 'td', label: 'booster' },
];

/** Privately paid vaccines. `ageMonths` is a common age; the doctor sets the real plan. */
export const OPTIONAL_DOSES: readonly DoseDefinition[] = [
  { code: 'rota-1', ageMonths: 2, product: 'rotavirus', label: 'first' },
  { code: 'rota-2', ageMonths: 4, product: 'rotavirus', label: 'second' },
  { code: 'rota-3', ageMonths: 6, product: 'rotavirus', label: 'third' },
  { code: 'menacwy-1', ageMonths: 2, product: 'menAcwy', label: 'first' },
  { code: 'menacwy-2', ageMonths: 4, product: 'menAcwy', label: 'second' },
  { code: 'menacwy-booster', ageMonths: 12, product: 'menAcwy', label: 'booster' },
  { code: 'menb-1', ageMonths: 2, product: 'menB', label: 'first' },
  { code: 'menb-2', ageMonths: 4, product: 'menB', label: 'second' },
  { code: 'menb-booster', ageMonths: 12, product: 'menB', label: 'booster' },
  { code: 'flu-1', ageMonths: 6, product: 'influenza', label: 'first' },
  { code: 'flu-2', ageMonths: 7, product: 'influenza', label: 'second' },
];
