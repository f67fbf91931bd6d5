import { listMilestones } from '@aydede/core/milestones';
import { addDaysToDate, DAY_MS, HOUR_MS, toInstant } from '@aydede/core/time';
import { createVaccineRecord, getVaccineSchedule } from '@aydede/core/vaccines';
import { generateCareHistory } from '../../../dev/seed/careHistory';
import { TIME_ZONE } from '../../support/testServer';
import { getInstant } from '../support/actions';

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

/**
 * Creates a family with `listLength` allergies, medicines, temperatures and milestones. The last
 * record is a running sleep, so a phone that shows it has synced everything.
 */
export async function createFamilyWithRecords(server, { ageDays, listLength, name, suffix = '' }) {
  const nowMs = Date.now();
  const today = getInstant('12:00').slice(0, 10);
  const birthDate = addDaysToDate(today, -ageDays);
  const { owner, baby } = await server.createFamily({ name, birthDate, birthWeightKg: 3.2 });
  const getPastInstant = (index) => toInstant(nowMs - (index + 1) * 7 * HOUR_MS);
  const recordsByKind = {
    careEvent: generateCareHistory({
      startMs: nowMs - 95 * DAY_MS,
      endMs: nowMs,
      timeZone: TIME_ZONE,
    }),
    measurement: createList(Math.floor(ageDays / 30), (index) => ({
      date: addDaysToDate(birthDate, (index + 1) * 30),
      weightKg: Number((2.3 + 1.95 * Math.sqrt(index + 1)).toFixed(2)),
      lengthCm: Number((45 + 8.4 * Math.sqrt(index + 1)).toFixed(1)),
      headCm: Number((36.3 + 3.3 * Math.log(index + 1)).toFixed(1)),
    })),
    allergy: createList(listLength, (index) => ({
      substance: `Allergen ${index}${suffix}`,
      severity: ['mild', 'severe', 'moderate'][index % 3],
    })),
    medication: createList(listLength, (index) => ({
      name: `Medicine ${index}${suffix}`,
      dose: '3 drops',
      times: ['08:00', '20:00'],
      startDate: birthDate,
    })),
    dose: createList(3, (index) => ({ name: 'Calpol', dose: '2.5 ml', at: getPastInstant(index) })),
    temperature: createList(listLength, (index) => ({
      celsius: 37 + ((index * 7) % 25) / 10,
      at: getPastInstant(index),
      note: suffix,
    })),
    vaccine: getVaccineSchedule({ birthDate, records: [], today, language: 'en' })
      .filter(({ dueDate }) => dueDate < addDaysToDate(today, -60))
      .map((vaccine) => createVaccineRecord(vaccine, vaccine.dueDate)),
    milestone: listMilestones([], 'en')
      .slice(0, listLength)
      .map(({ code, area }) => ({ id: code, code, area, achievedAt: today })),
  };
  for (const [kind, records] of Object.entries(recordsByKind)) {
    await server.seedRecords(owner, baby, kind, records);
  }
  const runningSleep = { type: 'sleep_nap', startAt: toInstant(nowMs) };
  await server.seedRecords(owner, baby, 'careEvent', [runningSleep]);
  return owner;
}
