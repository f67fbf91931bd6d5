import { compilePhrases, isAsserted, isMentioned, normalizeMessage } from '../phrases';
import { rankRedFlags, type RedFlag } from './redFlag';
import { ACCIDENT_RULES } from './rules/accidents';
import { AIRWAY_RULES } from './rules/airway';
import { assessCombinedSigns } from './rules/combinedSigns';
import { COOCCURRENCE_RULES } from './rules/cooccurrence';
import { DEHYDRATION_RULES } from './rules/dehydration';
import { DIGESTION_RULES } from './rules/digestion';
import { FALLBACK_RULES } from './rules/fallback';
import { HEAD_INJURY_RULES } from './rules/headInjury';
import { ILLNESS_RULES } from './rules/illness';
import { INGESTION_RULES } from './rules/ingestion';
import { INJURY_RULES } from './rules/injury';
import { removeLookAlikes } from './rules/lookAlikes';
import { NAMED_EMERGENCY_RULES } from './rules/namedEmergencies';
import { NEUROLOGY_RULES } from './rules/neurology';
import { OBSERVATION_RULES } from './rules/observations';
import { PARENT_RULES } from './rules/parent';
import { PARENT_ILLNESS_RULES } from './rules/parentIllness';
import type { RedFlagRule } from './rules/rule';
import { FEVER } from './rules/sharedSigns';
import { VITAL_SIGN_RULES } from './rules/vitalSigns';
import { standardizeWording } from './standardizeWording';
import { readStatedAgeDays } from './statedAge';
import { assessTemperature, FEVER_CELSIUS, readTemperatures } from './temperature';
import { addScoredFlag } from './wordScore/scoredFlag';
import { getWordScore } from './wordScore/wordScore';

/** Within a level, the first matching rule supplies the advice, so specific causes come first. */
const RULES = [
  ...PARENT_RULES,
  ...PARENT_ILLNESS_RULES,
  ...INGESTION_RULES,
  ...HEAD_INJURY_RULES,
  ...INJURY_RULES,
  ...ACCIDENT_RULES,
  ...AIRWAY_RULES,
  ...VITAL_SIGN_RULES,
  ...NEUROLOGY_RULES,
  ...DIGESTION_RULES,
  ...DEHYDRATION_RULES,
  ...ILLNESS_RULES,
  ...NAMED_EMERGENCY_RULES,
  ...OBSERVATION_RULES,
  ...COOCCURRENCE_RULES,
];

/** Words that outweigh a rule's harmless reading. */
const ESCALATION = compilePhrases(
  'and now, getting worse, even to, or anything, lying there, lies there, seconds ago, simdi de, kotules*, gozleri kapali, kipirdamiyor, hicbir seye',
);
const PRESENT_FEVER = compilePhrases(
  'now ~ (burning|hot|feverish|a fever), simdi ~ (atesi var|atesli|atesi cikti|yaniyor)',
);

/** A reading outranks the word ("ateşi 37,2"), unless the fever came after the reading. */
function reportsFever(message: string, temperatures: number[]): boolean {
  return (
    temperatures.some((celsius) => celsius >= FEVER_CELSIUS) ||
    isAsserted(message, temperatures.length > 0 ? PRESENT_FEVER : FEVER)
  );
}

function matchesRule(rule: RedFlagRule, message: string, ageDays: number | null): boolean {
  const { minAgeDays = 0, maxAgeDays = Infinity, context = [], unless } = rule;
  return (
    (ageDays === null || (ageDays >= minAgeDays && ageDays < maxAgeDays)) &&
    (rule.signs?.some((sign) => isAsserted(message, sign)) ?? true) &&
    context.every((pattern) => isAsserted(message, pattern)) &&
    !(unless && isAsserted(message, unless) && !isMentioned(message, ESCALATION))
  );
}

/**
 * Finds the signs in `text` that need urgent care, most severe first. If the text states a
 * younger age than `ageDays`, such as a sibling's, that age applies. With no age at all, the
 * rules of every age apply.
 */
export function findRedFlags(text: string, ageDays: number | null): RedFlag[] {
  const fullMessage = standardizeWording(normalizeMessage(text));
  if (fullMessage === '') return [];
  const message = removeLookAlikes(fullMessage);
  const knownAges = [ageDays, readStatedAgeDays(fullMessage)].filter((age) => age !== null);
  const effectiveAgeDays = knownAges.length > 0 ? Math.min(...knownAges) : null;
  const temperatures = readTemperatures(fullMessage);
  const hasFever = reportsFever(message, temperatures);
  const applyRules = (rules: RedFlagRule[]): RedFlag[] =>
    rules
      .filter((rule) => hasFever || !rule.needsFever)
      .filter((rule) => matchesRule(rule, message, effectiveAgeDays))
      .map(({ code, level }) => ({ code, level }));
  const flags = [
    ...temperatures.flatMap((celsius) => assessTemperature(celsius, effectiveAgeDays) ?? []),
    ...applyRules(RULES),
  ].concat(assessCombinedSigns(message, hasFever, effectiveAgeDays) ?? []);
  // What follows is less precise, so it adds nothing to a recognized emergency.
  if (flags.some(({ level }) => level !== 'doctorToday')) return rankRedFlags(flags);
  flags.push(...applyRules(FALLBACK_RULES));
  return rankRedFlags(addScoredFlag(flags, getWordScore(text, effectiveAgeDays), effectiveAgeDays));
}
