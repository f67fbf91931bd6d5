import type { Baby } from '@aydede/core/babies';
import { getRecentDoseRange } from '@aydede/core/medications';
import type { RecordKind } from '@aydede/core/records';
import type { ReminderPreferences, ReminderSource } from '@aydede/core/reminders';
import { PREDICTION_HISTORY_MS, predictNextSleep } from '@aydede/core/sleep';
import { DAY_MS, getLocalDate } from '@aydede/core/time';
import { getVaccineSchedule, listVaccineVisits } from '@aydede/core/vaccines';
import { getLanguage } from '@/locales/i18n';
import type { RecordReader } from '../database/recordReader';

const SOURCE_KINDS: RecordKind[] = ['medication', 'dose', 'appointment', 'vaccine'];

export function affectsReminders(kind: RecordKind, preferences: ReminderPreferences): boolean {
  return SOURCE_KINDS.includes(kind) || (kind === 'careEvent' && preferences.nap);
}

async function predictNextSleepMs(
  reader: RecordReader,
  baby: Baby,
  nowMs: number,
): Promise<number | null> {
  const range = { startMs: nowMs - PREDICTION_HISTORY_MS, endMs: nowMs + DAY_MS };
  const sleeps = await reader.listRecords(baby.id, 'careEvent', range);
  const prediction = predictNextSleep({ ...baby, sleeps, now: nowMs });
  return prediction && Date.parse(prediction.at);
}

export async function loadReminderSource(
  reader: RecordReader,
  baby: Baby,
  preferences: ReminderPreferences,
  nowMs: number,
): Promise<ReminderSource> {
  const today = getLocalDate(nowMs, baby.timeZone);
  const [medications, doses, appointments, vaccines, nextSleepAtMs] = await Promise.all([
    reader.listRecords(baby.id, 'medication'),
    reader.listRecords(baby.id, 'dose', getRecentDoseRange(today, baby.timeZone)),
    reader.listRecords(baby.id, 'appointment'),
    reader.listRecords(baby.id, 'vaccine'),
    preferences.nap ? predictNextSleepMs(reader, baby, nowMs) : null,
  ]);
  const schedule = getVaccineSchedule({
    birthDate: baby.birthDate,
    records: vaccines,
    today,
    language: getLanguage(),
  });
  return {
    baby,
    medications,
    doses,
    appointments,
    vaccineVisits: listVaccineVisits(schedule),
    nextSleepAtMs,
  };
}
