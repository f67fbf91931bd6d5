import type { Tooth } from '../records';
import type { Language, Localized } from '../text';

export type Jaw = 'upper' | 'lower';

/** FDI quadrants of the primary teeth. `side` is the child's own. */
const QUADRANTS = [
  { digit: 5, jaw: 'upper', side: 'right', name: { en: 'Upper right', tr: 'Sağ üst' } },
  { digit: 6, jaw: 'upper', side: 'left', name: { en: 'Upper left', tr: 'Sol üst' } },
  { digit: 7, jaw: 'lower', side: 'left', name: { en: 'Lower left', tr: 'Sol alt' } },
  { digit: 8, jaw: 'lower', side: 'right', name: { en: 'Lower right', tr: 'Sağ alt' } },
] as const;

type ToothType = { name: Localized } & Record<Jaw, [fromMonths: number, toMonths: number]>;

/** From the midline outward. Ranges are the mean ± 1 SD (Lunt and Law, 1974). */
const TOOTH_TYPES: ToothType[] = [
  { name: { en: 'central incisor', tr: 'orta kesici' }, upper: [8, 12], lower: [6, 10] },
  { name: { en: 'lateral incisor', tr: 'yan kesici' }, upper: [9, 13], lower: [10, 16] },
  { name: { en: 'canine', tr: 'köpek dişi' }, upper: [16, 22], lower: [17, 23] },
  { name: { en: 'first molar', tr: 'birinci süt azısı' }, upper: [13, 19], lower: [14, 18] },
  { name: { en: 'second molar', tr: 'ikinci süt azısı' }, upper: [25, 33], lower: [23, 31] },
];

export interface ToothItem {
  /** The FDI code, which is also the id of the tooth's record. */
  code: string;
  jaw: Jaw;
  side: 'left' | 'right';
  /** From 1 at the midline to 5 at the back. */
  position: number;
  name: string;
  fromMonths: number;
  toMonths: number;
  eruptedAt: string | null;
}

type ToothRecords = readonly Pick<Tooth, 'toothCode' | 'eruptedAt'>[];

export function listTeeth(records: ToothRecords, language: Language): ToothItem[] {
  return QUADRANTS.flatMap(({ digit, jaw, side, name }) =>
    TOOTH_TYPES.map((type, index) => {
      const position = index + 1;
      const code = `${digit}${position}`;
      const [fromMonths, toMonths] = type[jaw];
      return {
        code,
        jaw,
        side,
        position,
        name: `${name[language]} ${type.name[language]}`,
        fromMonths,
        toMonths,
        eruptedAt: records.find(({ toothCode }) => toothCode === code)?.eruptedAt ?? null,
      };
    }),
  );
}

/** Whether `tooth` has not erupted and `ageMonths` is within its usual range. */
export function isToothExpected(tooth: ToothItem, ageMonths: number): boolean {
  return !tooth.eruptedAt && ageMonths >= tooth.fromMonths && ageMonths <= tooth.toMonths;
}

/** Lists the erupted teeth in the order of their eruption. */
export function listEruptedTeeth(teeth: readonly ToothItem[]) {
  return teeth
    .flatMap(({ eruptedAt, ...tooth }) => (eruptedAt ? { ...tooth, eruptedAt } : []))
    .sort((first, second) => Date.parse(first.eruptedAt) - Date.parse(second.eruptedAt));
}
