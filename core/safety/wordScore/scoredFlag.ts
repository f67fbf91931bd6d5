import type { RedFlag, RedFlagCode, UrgencyLevel } from '../redFlag';
import { THREE_MONTHS_DAYS } from '../temperature';
import type { WordScore } from './wordScore';

/** Chosen so that under 10% of ordinary questions are flagged, rules included. */
const MIN_URGENT_SCORE = 4;
/** Few false alarms reach this. A lower score neither gets the level `call112` nor outranks a rule. */
const MIN_CONFIDENT_SCORE = 8;

const LEVELS: Record<RedFlagCode, UrgencyLevel> = {
  breathing: 'call112',
  choking: 'call112',
  skinColor: 'call112',
  unresponsive: 'call112',
  seizure: 'call112',
  nonBlanchingRash: 'call112',
  allergicReaction: 'call112',
  youngInfantFever: 'emergency',
  fever: 'doctorToday',
  lowTemperature: 'emergency',
  seriousIllness: 'emergency',
  dehydration: 'doctorToday',
  digestive: 'emergency',
  jaundice: 'doctorToday',
  infection: 'doctorToday',
  headInjury: 'emergency',
  injury: 'emergency',
  burn: 'emergency',
  swallowedObject: 'emergency',
  poisoning: 'emergency',
  shaken: 'call112',
  parentCrisis: 'call112',
  parentDistress: 'doctorToday',
  parentIllness: 'emergency',
  violence: 'doctorToday',
};

/** Under three months, these cannot wait for an appointment. */
const YOUNG_INFANT_EMERGENCIES: RedFlagCode[] = ['dehydration', 'jaundice', 'infection'];

function toRedFlag({ code, score }: WordScore, ageDays: number | null): RedFlag {
  const isYoungInfant = ageDays !== null && ageDays < THREE_MONTHS_DAYS;
  if (isYoungInfant && code === 'fever') return { code: 'youngInfantFever', level: 'emergency' };
  if (isYoungInfant && YOUNG_INFANT_EMERGENCIES.includes(code)) return { code, level: 'emergency' };
  if (LEVELS[code] === 'call112' && score < MIN_CONFIDENT_SCORE)
    return { code, level: 'emergency' };
  return { code, level: LEVELS[code] };
}

/** Adds the flag that `wordScore` calls for, if any. It never removes or lowers one of `ruleFlags`. */
export function addScoredFlag(
  ruleFlags: RedFlag[],
  wordScore: WordScore,
  ageDays: number | null,
): RedFlag[] {
  const minScore = ruleFlags.length > 0 ? MIN_CONFIDENT_SCORE : MIN_URGENT_SCORE;
  if (wordScore.score < minScore) return ruleFlags;
  const scoredFlag = toRedFlag(wordScore, ageDays);
  // For the same cause, a rule knows the level better.
  const hasSameCode = ruleFlags.some(({ code }) => code === scoredFlag.code);
  return hasSameCode ? ruleFlags : [...ruleFlags, scoredFlag];
}
