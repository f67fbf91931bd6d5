import { describe, expect, it } from 'vitest';
import { createLogContext, listLogFacts } from '..';
import {
  createBabyLog,
  createSleepDay,
  getLogDate,
  getLogInstant,
  repeatDaily,
} from '../../../test/support/babyLog';

const listFacts = (records, language = 'en') =>
  listLogFacts(createLogContext(createBabyLog(records), language));
const findFact = (kind, records, language?) =>
  listFacts(records, language).find((fact) => fact.kind === kind);
const createFeeds = (count) => (dayOffset) =>
  Array(count).fill({ type: 'bottle', startAt: getLogInstant('10:00', dayOffset) });

describe('listLogFacts', () => {
  it('reports nothing for an empty log', () => {
    expect(listFacts({})).toEqual([]);
  });

  it('gives no sleep average from a single complete day', () => {
    expect(findFact('sleep', { careEvent: repeatDaily(-2, -1, createSleepDay) })).toBeUndefined();
  });

  it("compares recent sleep with the baby's usual and the age's range", () => {
    const careEvent = [
      ...repeatDaily(-12, -4, createSleepDay),
      ...repeatDaily(-3, -1, (dayOffset) => createSleepDay(dayOffset, '13:30')),
    ];
    expect(findFact('sleep', { careEvent })).toEqual({
      kind: 'sleep',
      signal: 'lessSleep',
      text: 'Daily sleep lately: 11 h 30 min (usually 13 h). Typical at this age: 12–16 h',
    });
  });

  it("uses the corrected age for a preterm baby's range", () => {
    const records = { dueDate: getLogDate(-100), careEvent: repeatDaily(-5, -1, createSleepDay) };
    expect(findFact('sleep', records).text).toContain('14–17 h');
  });

  it('signals a long time awake before bed', () => {
    expect(
      findFact('wakeWindow', { careEvent: repeatDaily(-5, -1, createSleepDay) }),
    ).toMatchObject({
      signal: 'longWakeWindow',
      text: expect.stringContaining('Awake 5 h before bed'),
    });
  });

  it('signals more feeds than usual', () => {
    const careEvent = [
      ...repeatDaily(-10, -4, createFeeds(6)),
      ...repeatDaily(-3, -1, createFeeds(9)),
    ];
    expect(findFact('feeds', { careEvent }).signal).toBe('moreFeeds');
  });

  it('does not read a pause in logging as days without a stool', () => {
    const careEvent = [{ type: 'diaper', diaper: 'dirty', startAt: getLogInstant('09:00', -5) }];
    expect(findFact('stool', { careEvent }).signal).toBeUndefined();
  });

  it.each([
    [-10, 'newTooth'],
    [-11, undefined],
  ])('gives a tooth at day offset %i the signal %s', (dayOffset, expectedSignal) => {
    const tooth = [{ id: '71', toothCode: '71', eruptedAt: getLogDate(dayOffset) }];
    expect(findFact('tooth', { tooth })?.signal).toBe(expectedSignal);
  });

  it('writes Turkish figures with a decimal comma', () => {
    const temperature = [{ at: getLogInstant('09:15'), celsius: 38.2 }];
    expect(findFact('temperature', { temperature }, 'tr').text).toBe(
      'Son ateş ölçümü: 38,2 °C, bugün saat 09:15',
    );
  });
});
