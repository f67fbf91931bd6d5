import {
  describeLatestMeasurement,
  getAllergyFact,
  getMedicationFact,
  getStoolFact,
  getTemperatureFact,
  type LogContext,
} from '../../logFacts';
import { compilePhrasePair, compilePhrases, isMentioned } from '../../phrases';
import {
  describeDiaperTotal,
  describeFeedTotal,
  describeLastDiaper,
  describeLastFeed,
  describeLastNight,
  describeLastSleep,
  describeNextSleep,
  describeSleepTotal,
  type PeriodName,
} from './careAnswers';
import {
  describeBirthDate,
  describeLastDose,
  describeNextAppointment,
  describeNextMilestones,
  describeNextVaccine,
  describeOverdueVaccines,
  describeTeeth,
  describeTriedFoods,
} from './healthAnswers';

/** A longer message describes a problem, even if it mentions the last feed. */
const MAX_WORD_COUNT = 16;
const ADVICE_REQUEST =
  compilePhrases(`should, why, normal, typical, ideal, olds?(?! is), babies, bebekler, can (i|we), needs?, supposed, refus*, fights?, wont, neden, niye, gerek*, lazim,
  \\w+m[ae]li\\w*, \\w+[ae]bilir\\w*, diren*`);
const PERIOD_PATTERNS: [PeriodName, RegExp][] = [
  ['today', compilePhrases('today, so far, bugun*')],
  ['yesterday', compilePhrases('yesterday, dun, dunku')],
];
const NO_RECORDS = {
  en: "There isn't enough in your recent records to answer that. Once it is logged, I can tell you.",
  tr: 'Son kayıtlarınızda bunu yanıtlayacak kadar bilgi yok. Kaydettiğinizde söyleyebilirim.',
};

interface RecordQuestion {
  pattern: RegExp;
  /** Words that make the message a different question. */
  exclusion?: RegExp;
  /** Each returns one sentence without its period, or nothing when the records do not tell. */
  describers: ((context: LogContext, periodName: PeriodName) => string | null | undefined)[];
}

const WHEN = '(when|what time|how long ago)';
const WHEN_TURKISH = '(ne zaman*|kacta*)';

const MEDICINE =
  '(medic|calpol|paracetamol|parasetamol|parol|ibuprofen|nurofen|tylenol|dolven|antibi|vitamin|syrup|suru[pb]|ilac|damla|drops|dose|doz)*';

const RECORD_QUESTIONS: RecordQuestion[] = [
  {
    pattern:
      compilePhrases(`(next|upcoming) (vaccin|jab|shot|immuni)*, (when is|when are|which|what|any) ~ (vaccin|jab|shot)* ~ (due|next|overdue), when (is|are) ~ (vaccin|jab|shot)*,
      (sonraki|siradaki|gelecek) asi*, asi(si|miz|lari)? ${WHEN_TURKISH}, hangi asi* ~ (var|kaldi|olacak|sirada)`),
    exclusion: compilePhrases(
      'last, son, rota*, mmr, kkk, bcg, verem*, hep*, mening*, menenjit*, flu, grip*, measles, kizamik*, polio, chickenpox, su ?cice*, pneumo*, zaturre*',
    ),
    describers: [describeNextVaccine, describeOverdueVaccines],
  },
  {
    pattern: compilePhrasePair(
      'appointment*, check ?up, randevu*, kontrol(u|umuz)',
      `next, ${WHEN}, sonraki, siradaki, ${WHEN_TURKISH}`,
    ),
    describers: [describeNextAppointment],
  },
  {
    pattern: compilePhrases(
      `next (nap|sleep), ${WHEN} is ~ (bedtime|nap), (sonraki|siradaki) uyku*, ${WHEN_TURKISH} uyuyacak`,
    ),
    describers: [describeNextSleep, describeLastSleep],
  },
  {
    pattern: compilePhrases(
      `how ~ (sleep|wake|was) ~ last night, ${WHEN} ~ (bed|asleep) last night, dun gece ~ (kac*|nasil*|ne kadar)`,
    ),
    exclusion: compilePhrases('ates*, derece*, emdi*, bez*, kaka*'),
    describers: [describeLastNight],
  },
  {
    pattern: compilePhrases(
      `${WHEN} did ~ (wake|last (sleep|nap)), ${WHEN} was ~ last (nap|sleep), how long ~ been (awake|asleep), ${WHEN_TURKISH} (uyandi|uyudu), (ne zamandir|kac saattir) (uyanik|uyuyor)`,
    ),
    describers: [describeLastSleep],
  },
  {
    pattern:
      compilePhrases(`how (much|long|many hours) (did|has|does|is) ~ (sleep*|slept), how (much|many hours of) sleep (did|has|is s?he|is my), how (is|was|has) ~ (sleep*|slept), sleep (total|summary|average), (average|total) sleep,
      (kac saat|ne kadar) (uyudu|uyumus|uyuyor), uyku(su|lari) nasil*, (ortalama|toplam) uyku*`),
    describers: [describeSleepTotal],
  },
  {
    pattern:
      compilePhrases(`${WHEN} ~ last (feed|fed|eat|ate|bottle|nurs*|breastfe*|meal), ${WHEN} did ~ (feed|eat|nurse), which (side|breast) ~ last,
      son ~ ${WHEN_TURKISH} ~ (emdi|emzirdim|yedi|beslendi|icti), son (besle|emzir|ogun|mama)\\w* ${WHEN_TURKISH}, son hangi (taraf|meme|gog)*`),
    exclusion: compilePhrases(MEDICINE),
    describers: [describeLastFeed],
  },
  {
    pattern:
      compilePhrases(`how (many|much) (feeds|bottles|ml|milk|formula) ~ (today|yesterday|week|had), how (much|often|many times) (did|has) ~ (eat*|feed|fed|drink|drunk|nurs*|breastfe*),
      (kac|ne kadar) ~ (emdi|emzirdim|yedi|beslendi|icti)`),
    exclusion: compilePhrases(`${MEDICINE}, water, su`),
    describers: [describeFeedTotal],
  },
  {
    pattern: compilePhrases(
      `${WHEN} ~ last (poo*|dirty|stool), son ~ ${WHEN_TURKISH} kaka*, son kaka* ${WHEN_TURKISH}`,
    ),
    describers: [(context) => getStoolFact(context)?.text],
  },
  {
    pattern: compilePhrases(
      `${WHEN} ~ last (diaper|nappy|change*), son ~ (bez|alt)* ${WHEN_TURKISH}, ${WHEN_TURKISH} ~ degis(ti|tirdi)*`,
    ),
    describers: [describeLastDiaper],
  },
  {
    pattern: compilePhrases(
      'how many ~ (diapers|nappies|poo*) ~ (today|yesterday|week|had), (bugun|dun|hafta) kac ~ (bez*|kaka*), kac bez degis*',
    ),
    describers: [describeDiaperTotal],
  },
  {
    pattern:
      compilePhrases(`(how much|what) does ~ weigh, (what is|whats|what was) ~ (weight|height|length), (what|which) (per)?centile, how (tall|heavy) is, (last|latest) (weight|measurement),
      kac kilo(ydu)?$, (kilosu|boyu|persentili) (kac*|ne|nedir|neydi), (hangi|kacinci) persentil*, son (kilo|olcum)*`),
    describers: (['weight', 'length', 'head'] as const).map(
      (indicator) => (context) => describeLatestMeasurement(indicator, context),
    ),
  },
  {
    pattern:
      compilePhrases(`${WHEN} ~ last ~ (dose|medicine|calpol|paracetamol|ibuprofen|vitamin), (what|which) medic* is ~ (taking|on), how (many|much) ~ ${MEDICINE} ~ had, (kac|ne kadar|ne zaman) ~ ${MEDICINE} ~ (icti|aldi), did (i|we) give ~ (medicine|vitamin|dose),
      (ilac|vitamin|suru|calpol|doz)* ~ (${WHEN_TURKISH} ver(di|ildi)*|verdi(k|m) mi), ${WHEN_TURKISH} (ilac|vitamin|suru|calpol)* ver*, hangi ilac* kullaniyor`),
    describers: [describeLastDose, (context) => getMedicationFact(context)?.text],
  },
  {
    pattern: compilePhrases('(last|latest) temp*, what was ~ temp*, son ates*, atesi ~ kacti'),
    describers: [(context) => getTemperatureFact(context)?.text],
  },
  {
    pattern: compilePhrases(
      'what ~ allergic to, (what|which|any) allergies, (neye|nelere) alerji*, alerjileri ne*, kayitli alerji*',
    ),
    describers: [(context) => getAllergyFact(context)?.text],
  },
  { pattern: compilePhrases('how many teeth, kac (tane )?disi'), describers: [describeTeeth] },
  {
    pattern: compilePhrasePair('milestone*, gelisim basama*, beceri*', 'next, siradaki, sonraki'),
    describers: [describeNextMilestones],
  },
  {
    pattern: compilePhrases(
      '(what|which) foods ~ tried, (hangi (besin|gida|yiyecek)*|neler*) ~ (denedi|tatti)*',
    ),
    describers: [describeTriedFoods],
  },
  {
    pattern: compilePhrases(
      'how old is, how many (days|weeks) old, kac (gunluk|haftalik|aylik)( oldu|$)',
    ),
    describers: [describeBirthDate],
  },
];

/** Answers a look-up in the baby's records; null if the normalized `message` is not one. */
export function answerRecordQuestion(message: string, context: LogContext): string[] | null {
  if (message.split(' ').length > MAX_WORD_COUNT || isMentioned(message, ADVICE_REQUEST))
    return null;
  const sentence = message.replace(/( \.)+$/, '');
  const question = RECORD_QUESTIONS.find(
    ({ pattern, exclusion }) =>
      isMentioned(sentence, pattern) && !(exclusion && isMentioned(sentence, exclusion)),
  );
  if (!question) return null;
  const periodName =
    PERIOD_PATTERNS.find(([, pattern]) => isMentioned(message, pattern))?.[0] ?? 'week';
  const lines = question.describers.flatMap((describe) => describe(context, periodName) ?? []);
  return lines.length > 0 ? lines.map((line) => `${line}.`) : [NO_RECORDS[context.language]];
}
