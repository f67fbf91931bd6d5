import { getCorrectedAge, type BirthDates } from '../correctedAge';
import { getAge } from '../time';
import type { Passage } from './passage';
import { PRESCHOOL_SEASONS } from './stages/preschoolYears';
import { SECOND_YEAR_MONTHS } from './stages/secondYear';
import { WEEKS_14_TO_26 } from './stages/weeks14To26';
import { WEEKS_1_TO_13 } from './stages/weeks1To13';
import { WEEKS_27_TO_39 } from './stages/weeks27To39';
import { WEEKS_40_TO_52 } from './stages/weeks40To52';

const FIRST_YEAR_WEEKS = [
  ...WEEKS_1_TO_13,
  ...WEEKS_14_TO_26,
  ...WEEKS_27_TO_39,
  ...WEEKS_40_TO_52,
];
const MONTHS_PER_SEASON = 3;

/** The first two weekly passages describe the days after birth, so a corrected age skips them. */
const BIRTH_WEEK_COUNT = 2;

const PRETERM_STAGE: Passage = {
  title: { tr: 'Kendi hızında büyüyor', en: 'Growing at their own pace' },
  text: {
    tr: 'Erken doğan bebekler daha çok uyur ve beslenirken çabuk yorulur. Gelişimini beklenen doğum tarihinden sayıyoruz. Beslenmede doktorunuzun planına uyun; ten tene temas ona iyi gelir.',
    en: "Babies born early sleep more and tire quickly at feeds. We count development from the due date. Follow your doctor's feeding plan, and enjoy plenty of skin-to-skin time.",
  },
};

const SCHOOL_AGE_STAGE: Passage = {
  title: { tr: 'Okul çağında', en: 'School age' },
  text: {
    tr: 'Uzun bir günün ardından yorgun ve alıngan olabilir. Soru sormadan önce ona atıştırmalık ve oyun zamanı tanıyın; birlikte okumayı sürdürün.',
    en: 'A long day can end in tiredness and short tempers. Offer a snack and free play before any questions, and keep reading together.',
  },
};

/** Goes by week in the first year, by month in the second, and then by three-month season. */
export function selectStage(baby: BirthDates, date: string): Passage {
  const { isCorrected, originDate } = getCorrectedAge(baby, date);
  const { totalDays, months } = getAge(originDate, date);
  const weekIndex = Math.floor(totalDays / 7);
  if (isCorrected && weekIndex < BIRTH_WEEK_COUNT) return PRETERM_STAGE;
  return (
    FIRST_YEAR_WEEKS[weekIndex] ??
    SECOND_YEAR_MONTHS[Math.max(0, months - 12)] ??
    PRESCHOOL_SEASONS[Math.floor((months - 24) / MONTHS_PER_SEASON)] ??
    SCHOOL_AGE_STAGE
  );
}
