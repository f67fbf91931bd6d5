import { getCareStatus, type CareStatus } from '@aydede/core/care';
import {
  CARE_EVENT_TYPES,
  OPEN_END_MS,
  type CareEvent,
  type RecordKind,
  type RecordOf,
} from '@aydede/core/records';
import { DAY_MS, type Interval } from '@aydede/core/time';
import type { SqlDatabase, SqlValue } from './sqlDatabase';

// Records longer than a day, including running timers, have their own partial index. The other
// records of a range therefore start at most a day before it.
const MULTI_DAY_RECORDS_SQL = `
  select json, start_ms from records indexed by records_multi_day
  where baby_id = ?1 and kind = ?2 and end_ms - start_ms > ${DAY_MS}`;

const RANGE_SQL = `
  select json, start_ms from records
  where baby_id = ?1 and kind = ?2 and start_ms >= ?3 - ${DAY_MS} and start_ms < ?4
    and (end_ms > ?3 or start_ms >= ?3)
  union all ${MULTI_DAY_RECORDS_SQL} and end_ms > ?3 and start_ms < ?3 - ${DAY_MS}
  order by start_ms`;

const LATEST_EVENTS_SQL = `
  select json, start_ms from records where rowid in (
    select (select rowid from records where baby_id = ?1 and event_type = types.value
            order by start_ms desc limit 1)
    from json_each(?3) types)
  union ${MULTI_DAY_RECORDS_SQL} and end_ms = ${OPEN_END_MS}
  order by start_ms desc`;

/** Indexed queries over the live records. */
export class RecordReader {
  constructor(private readonly database: SqlDatabase) {}

  async getRecord<Kind extends RecordKind>(
    babyId: string,
    kind: Kind,
    id: string,
  ): Promise<RecordOf<Kind> | null> {
    const sql =
      'select json from records where baby_id = ? and kind = ? and id = ? and not deleted';
    const [record] = await this.queryRecords<Kind>(sql, [babyId, kind, id]);
    return record ?? null;
  }

  /** Lists the records of `kind` by start; with `range`, only those that overlap it. */
  listRecords<Kind extends RecordKind>(
    babyId: string,
    kind: Kind,
    range?: Interval,
  ): Promise<RecordOf<Kind>[]> {
    if (range) return this.queryRecords(RANGE_SQL, [babyId, kind, range.startMs, range.endMs]);
    const sql =
      'select json from records where baby_id = ? and kind = ? and not deleted order by start_ms';
    return this.queryRecords(sql, [babyId, kind]);
  }

  /** Lists the latest event of each type and every running timer, newest first. */
  listLatestEvents(babyId: string): Promise<CareEvent[]> {
    return this.queryRecords<'careEvent'>(LATEST_EVENTS_SQL, [
      babyId,
      'careEvent',
      JSON.stringify(CARE_EVENT_TYPES),
    ]);
  }

  async getCareStatus(babyId: string): Promise<CareStatus> {
    return getCareStatus(await this.listLatestEvents(babyId));
  }

  private async queryRecords<Kind extends RecordKind>(
    sql: string,
    parameters: SqlValue[],
  ): Promise<RecordOf<Kind>[]> {
    const rows = await this.database.getAllAsync<{ json: string }>(sql, parameters);
    return rows.map(({ json }) => JSON.parse(json) as RecordOf<Kind>);
  }
}
