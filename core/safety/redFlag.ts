import { z } from 'zod';

/** From the most to the least severe. Every level counts as urgent. */
export const URGENCY_LEVELS = ['call112', 'emergency', 'doctorToday'] as const;
export type UrgencyLevel = (typeof URGENCY_LEVELS)[number];

export const RED_FLAG_CODES = [
  'breathing',
  'choking',
  'skinColor',
  'unresponsive',
  'seizure',
  'nonBlanchingRash',
  'allergicReaction',
  'youngInfantFever',
  'fever',
  'lowTemperature',
  'seriousIllness',
  'dehydration',
  'digestive',
  'jaundice',
  'infection',
  'headInjury',
  'injury',
  'burn',
  'swallowedObject',
  'poisoning',
  'shaken',
  'parentCrisis',
  'parentDistress',
  'parentIllness',
  'violence',
] as const;
export type RedFlagCode = (typeof RED_FLAG_CODES)[number];

export const redFlagSchema = z.object({
  code: z.enum(RED_FLAG_CODES),
  level: z.enum(URGENCY_LEVELS),
});
export type RedFlag = z.infer<typeof redFlagSchema>;

/** Sorts `flags` from the most severe and keeps one per code. */
export function rankRedFlags(flags: readonly RedFlag[]): RedFlag[] {
  return URGENCY_LEVELS.flatMap((level) => flags.filter((flag) => flag.level === level)).filter(
    (flag, index, sorted) => sorted.findIndex(({ code }) => code === flag.code) === index,
  );
}
