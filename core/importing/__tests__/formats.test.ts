import { describe, expect, it } from 'vitest';
import { createFile, getInstant, loadFixture, readFixture, readRecords } from './support';

const getSpan = (day, startTime, endTime, endDay = day) => ({
  startAt: getInstant(day, startTime),
  endAt: getInstant(endDay, endTime),
});

const NIGHT_SLEEP = { type: 'sleep_night', ...getSpan(14, '19:40', '05:55', 15) };

const EXPECTED_RECORDS = {
  'huckleberry.csv': [
    { ...NIGHT_SLEEP, note: 'on own in bed', source: 'import' },
    {
      type: 'breast',
      side: 'both',
      segments: [
        { side: 'L', ...getSpan(14, '18:50', '19:01') },
        { side: 'R', ...getSpan(14, '19:01', '19:08') },
      ],
    },
    { type: 'breast', side: 'L', ...getSpan(14, '16:00', '16:09') },
    { type: 'sleep_nap', note: 'Pusette uyudu, çok ağladı' },
    { type: 'bottle', amountMl: 133, milk: 'formula' },
    { type: 'diaper', diaper: 'both', note: 'pee:medium poo:small, yellow' },
    { type: 'solid', food: 'Pear, oatmeal' },
    { type: 'pump', amountMl: 100, side: 'both' },
    { name: 'Vitamin D', dose: '3 drops', at: getInstant(4, '09:00') },
    { celsius: 37.8 },
    { date: '2026-03-01', weightKg: 6.622, lengthCm: 64, headCm: 41.1 },
  ],
  'baby-tracker/Ada_sleep.csv': [
    NIGHT_SLEEP,
    { type: 'sleep_nap', ...getSpan(4, '12:05', '12:50'), note: 'in the cot' },
  ],
  'baby-tracker/Ada_nursing.csv': [
    { side: 'L', ...getSpan(4, '06:50', '07:01') },
    { ...getSpan(24, '18:50', '19:03'), segments: [{ side: 'R' }, { side: 'L' }] },
  ],
  'baby-tracker/Ada_formula.csv': [{ amountMl: 133, milk: 'formula' }, { amountMl: 59 }],
  'baby-tracker/Ada_diaper.csv': [
    { diaper: 'both' },
    { diaper: undefined, note: 'dry' },
    { diaper: 'both' },
  ],
  'baby-tracker/Ada_growth.csv': [{ weightKg: 6.622, lengthCm: 64, headCm: undefined }],
  'baby-tracker/Ada_medication.csv': [{ name: 'Calpol', dose: '2.5 ml' }],
  'baby-tracker/Ada_vaccine.csv': [{ name: 'Rotavirus', givenAt: '2026-03-14' }],
  'baby-tracker/pump.csv': [{ type: 'pump', amountMl: 100, ...getSpan(14, '10:00', '10:20') }],
  'glow/sleep.csv': [NIGHT_SLEEP, getSpan(4, '13:05', '13:50')],
  'glow/diaper.csv': [
    { diaper: 'both', startAt: getInstant(14, '12:00:31'), note: 'yellow, mushy' },
    { diaper: 'wet', startAt: getInstant(4, '00:10:59') },
  ],
  'glow/bottle.csv': [
    { amountMl: 120, milk: 'formula' },
    { amountMl: 89, milk: 'breast' },
  ],
  'glow/solids.csv': [{ food: 'Pears,Oatmeal', note: '40 g, like it!' }],
  'glow/growth.csv': [
    { date: '2026-03-21', weightKg: 6.825, lengthCm: 64.5, headCm: 41.2 },
    { date: '2026-03-01', weightKg: 6.6 },
  ],
  'nara-2021.csv': [
    { type: 'sleep_nap', ...getSpan(14, '10:05', '10:50') },
    { ...getSpan(14, '09:00', '09:23'), segments: [{ side: 'R' }, { side: 'L' }] },
    { amountMl: 118, milk: 'formula' },
    { diaper: 'both', note: 'green' },
    { date: '2026-03-01', weightKg: 6.622, lengthCm: 64 },
  ],
  'nara-2026.csv': [
    { type: 'sleep_night', ...getSpan(14, '16:40:12', '02:55', 15) },
    { amountMl: 60, milk: 'breast' },
    { amountMl: 44, milk: 'formula' },
    { type: 'breast', ...getSpan(14, '10:00', '10:10') },
    { amountMl: 30, milk: 'formula' },
    { food: 'Pear, Yogurt' },
    { name: 'Syrup', dose: '2.5 ml' },
    { celsius: 38 },
    { type: 'pump', amountMl: 100 },
  ],
  'baby-buddy/sleep.csv': [
    { type: 'sleep_nap', ...getSpan(14, '18:05', '18:35') },
    { type: 'sleep_night', ...getSpan(4, '17:30', '02:00', 5) },
  ],
  'baby-buddy/feeding.csv': [
    { type: 'breast', side: 'both', ...getSpan(14, '08:00', '08:15') },
    { type: 'bottle', amountMl: 133, milk: 'formula' },
    { type: 'solid', note: 'yoğurt' },
  ],
  'baby-buddy/diaper.csv': [{ diaper: 'both', note: 'green' }, { diaper: 'wet' }],
  'baby-buddy/pumping.csv': [{ type: 'pump', amountMl: 89 }],
  'baby-buddy/weight.csv': [{ date: '2026-03-14', weightKg: 6.6 }],
  'baby-buddy/temperature.csv': [{ celsius: 38 }],
  'baby-buddy/medication.csv': [{ name: 'Calpol', dose: '2.5 ml' }],
};

it.each(Object.entries(EXPECTED_RECORDS))('reads %s', async (path, expectedRecords) => {
  const { apps, records } = await readFixture(path, { volumeUnit: 'oz', weightUnit: 'kg' });
  expect(path.startsWith(apps[0])).toBe(true);
  expect(records).toMatchObject(expectedRecords);
});

describe('Baby Tracker', () => {
  it('does not read another activity as a sleep', async () => {
    const { records, skippedRows } = await readFixture('baby-tracker/Ada_other_activity.csv');
    expect(records).toEqual([]);
    expect(skippedRows).toMatchObject([{ reason: 'unsupportedType', detail: 'Bath' }]);
  });

  it('asks for the milk of a renamed bottle file', async () => {
    const file = createFile(loadFixture('baby-tracker/Ada_formula.csv').text, 'bottles.csv');
    const { records } = await readRecords(file, { milk: 'breast' });
    expect(records.map(({ milk }) => milk)).toEqual(['breast', 'breast']);
  });

  it('keeps an unquoted note that has commas', async () => {
    const file = createFile('Baby,Time,Status,Note\nAda,"3/14/26, 12:00",Wet,red, sore');
    expect((await readRecords(file)).records).toMatchObject([{ note: 'red, sore' }]);
  });
});

describe('Nara', () => {
  it('does not ask for a time zone', async () => {
    expect((await readFixture('nara-2026.csv')).questions).toEqual([]);
  });

  it('ignores an epoch that a spreadsheet rounded and expanded again', async () => {
    const text = loadFixture('nara-2021.csv').text.replaceAll('1.7735E+12', '1773500000000');
    const { records } = await readRecords(createFile(text));
    expect(records).toEqual((await readFixture('nara-2021.csv')).records);
  });

  it("takes the baby's profile from the profile row", async () => {
    expect((await readFixture('nara-2026.csv')).children).toMatchObject([
      { profile: { name: 'Ada', birthDate: '2025-09-20', sex: 'f' } },
    ]);
  });
});

describe('Baby Buddy', () => {
  it('asks once for the unit of its amounts', async () => {
    const { questions } = await readFixture('baby-buddy/feeding.csv', { volumeUnit: 'ml' });
    expect(questions).toMatchObject([
      { topic: 'timeZone' },
      { topic: 'volumeUnit', fileName: 'feeding.csv', example: '4.5' },
    ]);
  });

  it('refuses a feeding file without its method instead of reading it as pumping', async () => {
    const text = loadFixture('baby-buddy/feeding.csv').text.replace('method', 'other');
    expect((await readRecords(createFile(text))).refusedFiles).toMatchObject([
      { reason: 'missingColumn', detail: 'method' },
    ]);
  });
});
