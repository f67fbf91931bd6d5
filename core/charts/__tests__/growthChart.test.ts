import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getGrowthChart } from '..';
import { listGrowthPoints } from '../../growth';
import { addDaysToDate } from '../../time';

const BABY = { birthDate: '2026-01-01', sex: 'f', birthWeightKg: 3.2 };

function createChart(ageDays, { baby = BABY, indicator = 'weight', weightKg } = {}) {
  const today = addDaysToDate(baby.birthDate, ageDays);
  const points = listGrowthPoints(baby, [{ id: 'latest', date: today, weightKg }], indicator);
  return getGrowthChart({ baby, indicator, points, today, width: 320, height: 260 });
}

const listPathYs = (path) => [...path.matchAll(/ ([\d.]+)/g)].map(([, y]) => Number(y));

it.each([
  [3, 'weeks', [0, 1, 2, 3, 4]],
  [168, 'months', [0, 2, 4, 6]],
  [400, 'months', [0, 6, 12, 18]],
  [1200, 'years', [0, 1, 2, 3, 4]],
])('fits the age axis to day %i', (ageDays, expectedUnit, expectedTicks) => {
  const { ageUnit, ageTicks } = createChart(ageDays);
  expect([ageUnit, ageTicks.map(({ value }) => value)]).toEqual([expectedUnit, expectedTicks]);
});

it('orders the five curves from P97 at the top to P3', () => {
  const curves = createChart(168).curves.toSorted((first, second) => first.end.y - second.end.y);
  expect(curves.map(({ percentile }) => percentile)).toEqual([97, 85, 50, 15, 3]);
});

it('keeps the step of the length curves at two years', () => {
  const ys = listPathYs(createChart(900, { indicator: 'length' }).curves[2].path);
  expect(ys.filter((y, index) => y > ys[index - 1])).toHaveLength(1);
});

it('plots the birth of a preterm baby before age zero', () => {
  const { markers, ageTicks } = createChart(120, { baby: { ...BABY, dueDate: '2026-02-26' } });
  expect(markers[0].x).toBeLessThan(ageTicks.find(({ value }) => value === 0).x);
});

it('keeps every allowed weight inside the plot', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 2500 }),
    fc.double({ min: 0.3, max: 30, noNaN: true }),
    (ageDays, weightKg) => {
      const { markers, plot } = createChart(ageDays, { weightKg });
      return markers.every(
        ({ x, y }) =>
          x >= plot.x && x <= plot.x + plot.width && y >= plot.y && y <= plot.y + plot.height,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});
