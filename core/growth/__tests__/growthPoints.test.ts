import { expect, it } from 'vitest';
import { listGrowthPoints, scoreMeasurement, zScore } from '..';
import { addDaysToDate } from '../../time';

const BABY = { birthDate: '2026-01-01', sex: 'f' };
const PRETERM_BABY = { ...BABY, dueDate: '2026-02-26' };

const createWeight = (date, weightKg) => ({ id: date, date, weightKg });

it('starts with the birth value and continues by date', () => {
  const measurements = [createWeight('2026-03-01', 5), createWeight('2026-02-01', 4)];
  const points = listGrowthPoints({ ...BABY, birthWeightKg: 3.2 }, measurements, 'weight');
  expect(points.map(({ value }) => value)).toEqual([3.2, 4, 5]);
});

it('skips a measurement without the indicator', () => {
  expect(listGrowthPoints(BABY, [createWeight('2026-02-01', 4)], 'head')).toEqual([]);
});

it.each([
  ['corrected', PRETERM_BABY, 50],
  ['uncorrected', BABY, 5],
])('scores 5.21 kg four months after birth by %s age', (_name, baby, expected) => {
  const { percentile } = scoreMeasurement(baby, createWeight('2026-05-01', 5.21), 'weight');
  expect(Math.round(percentile)).toBe(expected);
});

it('gives no percentile before the due date', () => {
  const score = scoreMeasurement(PRETERM_BABY, createWeight('2026-02-01', 2.4), 'weight');
  expect(score).toMatchObject({ value: 2.4, percentile: null });
});

it('gives a difference but no weekly rate for weights one day apart', () => {
  const measurements = [createWeight('2026-01-02', 2.49), createWeight('2026-01-03', 2.42)];
  expect(listGrowthPoints(BABY, measurements, 'weight')[1].change).toEqual({
    amount: -0.07,
    dayCount: 1,
    amountPerWeek: null,
  });
});

it('gives a weekly rate for weights two weeks apart', () => {
  const measurements = [createWeight('2026-02-01', 4), createWeight('2026-02-15', 4.4)];
  expect(listGrowthPoints(BABY, measurements, 'weight')[1].change.amountPerWeek).toBeCloseTo(0.2);
});

it.each([
  [730, 'standing', 0.7],
  [730, 'lying', 0],
  [731, 'lying', -0.7],
  [731, 'standing', 0],
  [731, null, 0],
  [200, 'standing', 0],
])('adjusts a length on day %i, measured %s, by %d cm', (ageDays, lengthPosition, adjustmentCm) => {
  const measurement = {
    date: addDaysToDate(BABY.birthDate, ageDays),
    lengthCm: 80,
    lengthPosition,
  };
  expect(scoreMeasurement(BABY, measurement, 'length').zScore).toBe(
    zScore({ indicator: 'length', sex: 'f', ageDays, value: 80 + adjustmentCm }),
  );
});
