import { listMilestones } from '@aydede/core/milestones';
import type { DraftChange } from '@aydede/core/records';
import {
  addDaysToDate,
  addMonthsToDate,
  getLocalDate,
  listDates,
  toEpochMs,
  toInstant,
} from '@aydede/core/time';
import { createVaccineRecord, getVaccineSchedule } from '@aydede/core/vaccines';
import type { ServerContext } from '@aydede/server/context';
import { requireMember } from '@aydede/server/babies/access';
import { getCard, updateCard } from '@aydede/server/emergency/queries';
import { seedRecords, type DemoFamily } from './seedRecords';

type DemoBaby = DemoFamily['baby'];

const VITAMIN = { id: 'demo-vitamin-d', name: 'D vitamini', dose: '3 damla' };
const VITAMIN_START_AGE_DAYS = 7;
const OPTIONAL_VACCINE_CODES = ['rota-1', 'rota-2'];
const DOCTOR = 'Dr. Ayşe Demir';

function getInstant({ timeZone }: DemoBaby, date: string, time: string): string {
  return toInstant(toEpochMs(date, time, timeZone));
}

function createVaccines({ birthDate }: DemoBaby, today: string): DraftChange[] {
  return getVaccineSchedule({ birthDate, records: [], today, language: 'tr' })
    .filter(({ canBackfill, code }) => canBackfill || OPTIONAL_VACCINE_CODES.includes(code))
    .map((vaccine) => ({ kind: 'vaccine', record: createVaccineRecord(vaccine, vaccine.dueDate) }));
}

function createMilestones({ birthDate }: DemoBaby, today: string): DraftChange[] {
  return listMilestones([], 'tr').flatMap(({ code, area, ageMonths }, index) => {
    const daysEarly = 5 + ((index * 7) % 30);
    const achievedAt = addDaysToDate(addMonthsToDate(birthDate, ageMonths), -daysEarly);
    return achievedAt > today
      ? []
      : { kind: 'milestone', record: { id: code, code, area, achievedAt } };
  });
}

function createDoses(baby: DemoBaby, today: string): DraftChange[] {
  const { id: medicationId, name, dose } = VITAMIN;
  return listDates(
    addDaysToDate(baby.birthDate, VITAMIN_START_AGE_DAYS),
    addDaysToDate(today, -1),
  ).map((date) => ({
    kind: 'dose',
    record: {
      id: `demo-dose-${date}`,
      medicationId,
      name,
      dose,
      scheduledAt: getInstant(baby, date, '09:00'),
      at: getInstant(baby, date, '09:10'),
    },
  }));
}

function createOtherRecords(baby: DemoBaby): DraftChange[] {
  const getDate = (ageDays: number) => addDaysToDate(baby.birthDate, ageDays);
  const fourMonthDate = addMonthsToDate(baby.birthDate, 4);
  const sixMonthDate = addMonthsToDate(baby.birthDate, 6);
  const createAppointment = (date: string, note: string): DraftChange => ({
    kind: 'appointment',
    record: {
      id: `demo-appointment-${date}`,
      doctor: DOCTOR,
      at: getInstant(baby, date, '10:30'),
      remindMinutes: 1440,
      note,
    },
  });
  return [
    {
      kind: 'medication',
      record: { ...VITAMIN, times: ['09:00'], startDate: getDate(VITAMIN_START_AGE_DAYS) },
    },
    {
      kind: 'allergy',
      record: { id: 'demo-allergy', substance: 'Penisilin', severity: 'moderate' },
    },
    { kind: 'tooth', record: { id: '81', toothCode: '81', eruptedAt: getDate(164) } },
    {
      kind: 'temperature',
      record: {
        id: 'demo-temperature',
        celsius: 37.1,
        at: getInstant(baby, getDate(164), '19:20'),
      },
    },
    createAppointment(fourMonthDate, '4. ay kontrolü'),
    createAppointment(sixMonthDate, '6. ay kontrolü, ek gıdayı soralım'),
  ];
}

async function seedEmergencyCard(
  context: ServerContext,
  { baby, ownerId }: DemoFamily,
): Promise<void> {
  const access = await requireMember(context, ownerId, baby.id);
  if ((await getCard(context, access)).publicToken) return;
  await updateCard(context, access, {
    enabled: true,
    bloodType: 'A Rh+',
    contactsText: 'Elif (anne) 0500 000 00 01\nMert (baba) 0500 000 00 02',
  });
}

export async function seedHealth(context: ServerContext, family: DemoFamily): Promise<void> {
  const { baby, ownerId, carerId } = family;
  const today = getLocalDate(context.getNowMs(), baby.timeZone);
  await seedRecords(context, ownerId, baby.id, [
    ...createVaccines(baby, today),
    ...createMilestones(baby, today),
    ...createOtherRecords(baby),
  ]);
  await seedRecords(context, carerId, baby.id, createDoses(baby, today));
  await seedEmergencyCard(context, family);
}
