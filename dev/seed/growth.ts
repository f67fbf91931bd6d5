import { getValueAtZScore, type GrowthIndicator, type GrowthProfile } from '@aydede/core/growth';
import type { RecordDraft } from '@aydede/core/records';
import { addDaysToDate, countDaysBetween, getLocalDate } from '@aydede/core/time';
import type { ServerContext } from '@aydede/server/context';
import { createRandom } from './random';
import { seedRecords, type DemoFamily } from './seedRecords';

const CHECKUP_AGES_DAYS = [15, 41, 62, 92, 123, 165, 274, 365];

/** Generates a measurement near the WHO median; the same `ageDays` gives the same values. */
export function generateMeasurement(
  { birthDate, sex }: GrowthProfile,
  ageDays: number,
): RecordDraft<'measurement'> {
  const getRandom = createRandom(ageDays);
  function generateValue(indicator: GrowthIndicator, fractionDigits: number): number | null {
    const value = getValueAtZScore({ indicator, sex, ageDays }, getRandom(-0.1, 0.3));
    return value && Number(value.toFixed(fractionDigits));
  }
  return {
    id: `seed-measurement-${ageDays}`,
    date: addDaysToDate(birthDate, ageDays),
    weightKg: generateValue('weight', 2),
    lengthCm: generateValue('length', 1),
    headCm: generateValue('head', 1),
  };
}

export async function seedGrowth(
  context: ServerContext,
  { baby, ownerId }: DemoFamily,
): Promise<void> {
  const today = getLocalDate(context.getNowMs(), baby.timeZone);
  const changes = CHECKUP_AGES_DAYS.filter(
    (ageDays) => ageDays <= countDaysBetween(baby.birthDate, today),
  ).map((ageDays) => ({
    kind: 'measurement' as const,
    record: generateMeasurement(baby, ageDays),
  }));
  await seedRecords(context, ownerId, baby.id, changes);
}
