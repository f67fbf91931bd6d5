import { describe, expect, it } from 'vitest';
import {
  buildReport,
  createReportFormSchema,
  fitSections,
  getRecentPeriod,
  html,
  splitQuestions,
} from '..';

const TODAY = '2026-06-30';
const BABY = { name: 'Ada', sex: 'f', birthDate: '2026-01-01', timeZone: 'Europe/Istanbul' };
const NO_RECORDS = {
  careEvent: [],
  dose: [],
  temperature: [],
  measurement: [],
  vaccine: [],
  medication: [],
  allergy: [],
  milestone: [],
};

function createReport(records, dayCount = 14) {
  return buildReport({
    baby: BABY,
    request: { ...getRecentPeriod(TODAY, dayCount), questions: '' },
    records: { ...NO_RECORDS, ...records },
    language: 'en',
    nowMs: Date.parse(`${TODAY}T09:00Z`),
  });
}

describe('buildReport', () => {
  it('starts the period no earlier than the birth', () => {
    expect(createReport({}, 365).period.firstDate).toBe(BABY.birthDate);
  });

  it('charts the last 31 days of a longer period', () => {
    const { chartDays } = createReport({}, 90);
    expect([chartDays[0].date, chartDays.at(-1).date]).toEqual(['2026-05-31', TODAY]);
  });

  it('averages the days that the chart leaves out', () => {
    const careEvent = [
      { type: 'bottle', startAt: '2026-04-10T09:00:00.000Z', amountMl: 100 },
      { type: 'bottle', startAt: '2026-06-20T09:00:00.000Z', amountMl: 200 },
    ];
    expect(createReport({ careEvent }, 90).feeding.feeds).toMatchObject({ bottleMl: 150 });
  });

  it('lists severe allergies first', () => {
    const allergy = ['mild', 'severe', 'moderate'].map((severity) => ({ severity }));
    const severities = createReport({ allergy }).allergies.map(({ severity }) => severity);
    expect(severities).toEqual(['severe', 'moderate', 'mild']);
  });

  it('finds the highest temperature', () => {
    const temperature = [37.2, 39.1, 38].map((celsius) => ({ celsius }));
    expect(createReport({ temperature }).highestTemperature).toEqual({ celsius: 39.1 });
  });

  it('counts the doses of a medicine separately for each amount', () => {
    const medication = [
      { id: 'iron', name: 'Iron', dose: '6 drops', times: ['09:00'], startDate: '2026-05-01' },
    ];
    const dose = ['5 drops', '6 drops', '6 drops'].map((amount, index) => ({
      medicationId: 'iron',
      name: 'Iron',
      dose: amount,
      at: `2026-06-2${index}T06:00:00.000Z`,
    }));
    expect(createReport({ medication, dose }).medicines).toMatchObject([
      { dose: '6 drops', givenCount: 2, lastGivenAt: '2026-06-22T06:00:00.000Z' },
      { dose: '5 drops', givenCount: 1, course: null },
    ]);
  });

  it('leaves out a course that ended before the period', () => {
    const medication = [{ name: 'Antibiotic', startDate: '2026-05-01', endDate: '2026-05-10' }];
    expect(createReport({ medication }).medicines).toEqual([]);
  });
});

describe('fitSections', () => {
  const createSection = (rowCount, text = 'row') => ({
    title: 'Title',
    rows: Array.from({ length: rowCount }, () => ({ text, value: '' })),
  });

  it('keeps a short section whole and counts what a long one loses', () => {
    const sections = [createSection(100), createSection(2)];
    const fittedSections = fitSections(sections, { lineCount: 20, widthEm: 28 });
    expect(fittedSections.map(({ omittedCount }) => omittedCount)).toEqual([88, 0]);
  });

  it('gives wide text more lines', () => {
    const [{ rows }] = fitSections([createSection(1, 'W'.repeat(40))], {
      lineCount: 20,
      widthEm: 28,
    });
    expect(rows[0].lineCount).toBe(2);
  });
});

it('escapes text but not nested markup', () => {
  const items = ['<img src="x">', 'a & b'].map((text) => html`<i>${text}</i>`);
  expect(html`<b>${items}</b>`.markup).toBe(
    '<b><i>&lt;img src=&quot;x&quot;&gt;</i><i>a &amp; b</i></b>',
  );
});

it('joins the questions beyond the tenth instead of dropping them', () => {
  const questions = splitQuestions([...'abcdefghijkl'].join('\n\n'));
  expect(questions).toEqual([...'abcdefghi', 'j · k · l']);
});

it.each([
  ['2026-06-20', '2026-07-01', 'inFuture'],
  ['2026-06-20', '2026-06-19', 'endBeforeStart'],
  ['2025-12-01', '2025-12-31', 'beforeBirth'],
])('rejects the period from %s to %s as %s', (firstDate, lastDate, code) => {
  const schema = createReportFormSchema(BABY.birthDate, TODAY);
  const { error } = schema.safeParse({ firstDate, lastDate, questions: '' });
  expect(error.issues).toMatchObject([{ params: { code } }]);
});
