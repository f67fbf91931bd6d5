import { z } from 'zod';
import { MAX_AGE_MONTHS } from '../babies';
import { FACT_KINDS, FACT_SIGNALS } from '../logFacts';
import type { Localized } from '../text';
import behavior from './topics/behavior.json' with { type: 'json' };
import bottleFeeding from './topics/bottleFeeding.json' with { type: 'json' };
import breastfeeding from './topics/breastfeeding.json' with { type: 'json' };
import crying from './topics/crying.json' with { type: 'json' };
import development from './topics/development.json' with { type: 'json' };
import digestion from './topics/digestion.json' with { type: 'json' };
import familyLife from './topics/familyLife.json' with { type: 'json' };
import illness from './topics/illness.json' with { type: 'json' };
import minorAilments from './topics/minorAilments.json' with { type: 'json' };
import nightSleep from './topics/nightSleep.json' with { type: 'json' };
import parents from './topics/parents.json' with { type: 'json' };
import safety from './topics/safety.json' with { type: 'json' };
import skin from './topics/skin.json' with { type: 'json' };
import sleepRoutine from './topics/sleepRoutine.json' with { type: 'json' };
import solids from './topics/solids.json' with { type: 'json' };
import teeth from './topics/teeth.json' with { type: 'json' };

const TOPIC_FILES = [
  behavior,
  bottleFeeding,
  breastfeeding,
  crying,
  development,
  digestion,
  familyLife,
  illness,
  minorAilments,
  nightSleep,
  parents,
  safety,
  skin,
  sleepRoutine,
  solids,
  teeth,
];

const sourceSchema = z.enum(['aap', 'cdc', 'ministryOfHealth', 'nhs', 'nice', 'who']);

export const SOURCE_NAMES: Record<z.infer<typeof sourceSchema>, Localized> = {
  aap: { en: 'American Academy of Pediatrics', tr: 'Amerikan Pediatri Akademisi' },
  cdc: { en: 'CDC', tr: 'CDC (ABD)' },
  ministryOfHealth: { en: 'Turkish Ministry of Health', tr: 'T.C. Sağlık Bakanlığı' },
  nhs: { en: 'NHS', tr: 'NHS (Birleşik Krallık)' },
  nice: { en: 'NICE', tr: 'NICE (Birleşik Krallık)' },
  who: { en: 'World Health Organization', tr: 'Dünya Sağlık Örgütü' },
};

const sentenceSchema = z.string().min(1);
const topicTextSchema = z.strictObject({
  title: sentenceSchema,
  explanation: sentenceSchema,
  tips: z.array(sentenceSchema).min(2),
  doctorAdvice: sentenceSchema,
  /** The ways in which parents describe the topic. */
  phrasings: z.array(sentenceSchema).min(3),
  /** Space-separated words that point to the topic even alone. */
  keywords: sentenceSchema,
});

const ageMonthsSchema = z.int().min(0).max(MAX_AGE_MONTHS);
const topicSchema = z.strictObject({
  id: z.string().regex(/^[a-z-]+$/),
  /** Inclusive, in completed months of corrected age. */
  ageMonths: z.tuple([ageMonthsSchema, ageMonthsSchema]).refine(([min, max]) => min <= max),
  source: sourceSchema,
  /** Log facts that are shown with the topic. */
  facts: z.array(z.enum(FACT_KINDS)).default([]),
  /** Log signals that make the topic more likely. */
  signals: z.array(z.enum(FACT_SIGNALS)).default([]),
  /** Ids of the topics that can be behind this one. */
  possibleCauses: z.array(z.string()).default([]),
  en: topicTextSchema,
  tr: topicTextSchema,
});
export type Topic = z.infer<typeof topicSchema>;

export const TOPICS = z.array(topicSchema).parse(TOPIC_FILES.flat());

const topicsById = new Map(TOPICS.map((topic) => [topic.id, topic]));

/** Skips unknown ids, because a stored answer can name a topic that no longer exists. */
export function findTopics(ids: readonly string[]): Topic[] {
  return ids.flatMap((id) => topicsById.get(id) ?? []);
}

export function findTopicByTitle(title: string): Topic | undefined {
  return TOPICS.find(({ en, tr }) => en.title === title || tr.title === title);
}

export function isTopicForAge({ ageMonths: [min, max] }: Topic, ageMonths: number): boolean {
  return ageMonths >= min && ageMonths <= max;
}
