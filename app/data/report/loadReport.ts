import type { Baby } from '@aydede/core/babies';
import { buildReport, type Report, type ReportRequest } from '@aydede/core/report';
import type { Language } from '@aydede/core/text';
import { addDaysToDate, getDateRangeInterval } from '@aydede/core/time';
import type { RecordReader } from '../database/recordReader';

/** Builds the report from the local database, so it works offline. */
export async function loadReport(
  reader: RecordReader,
  baby: Baby,
  request: ReportRequest,
  language: Language,
): Promise<Report> {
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
  return buildReport({ baby, request, records, language, nowMs: Date.now() });
}
