import type { Baby } from '@aydede/core/babies';
import { buildReport, type Report, type ReportRequest } from '@aydede/core/report';
import type { Language } from '@aydede/core/text';
import { addDaysToDate, getDateRangeInterval } from '@aydede/core/time';
import { useSyncStore } from '@/stores/sync';
import type { Account } from '../account';

const SYNC_TIMEOUT_MS = 10_000;

/** Resolves to whether the baby's records were brought up to date within the timeout. */
function trySync({ sync }: Account, babyId: string): Promise<boolean> {
  return Promise.race([
    sync.requestBabySync(babyId).then(() => !useSyncStore.getState().isOffline),
    new Promise<boolean>((resolve) => setTimeout(() => resolve(false), SYNC_TIMEOUT_MS)),
  ]);
}

/**
 * Builds the report from the local database, so it works offline. It syncs first, because a doctor
 * must not read "none recorded" for an allergy that has yet to reach this device.
 */
export async function loadReport(
  account: Account,
  baby: Baby,
  request: ReportRequest,
  language: Language,
): Promise<Report> {
  const isSynced = await trySync(account, baby.id);
  const { reader } = account;
  const { firstDate, lastDate } = request;
  const range = getDateRangeInterval(firstDate, lastDate, baby.timeZone);
  // The first day's night starts the day before, and the last day's night ends the day after.
  const eventRange = getDateRangeInterval(
    addDaysToDate(firstDate, -1),
    addDaysToDate(lastDate, 1),
    baby.timeZone,
  );
  const records = {
    careEvent: await reader.listRecords(baby.id, 'careEvent', eventRange),
    dose: await reader.listRecords(baby.id, 'dose', range),
    temperature: await reader.listRecords(baby.id, 'temperature', range),
    measurement: await reader.listRecords(baby.id, 'measurement'),
    vaccine: await reader.listRecords(baby.id, 'vaccine'),
    medication: await reader.listRecords(baby.id, 'medication'),
    allergy: await reader.listRecords(baby.id, 'allergy'),
    milestone: await reader.listRecords(baby.id, 'milestone'),
  };
  return buildReport({ baby, request, records, isSynced, language, nowMs: Date.now() });
}
