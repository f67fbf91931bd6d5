import type { Baby } from '@aydede/core/babies';
import { applyCareCommand, getCareStatus, type CareCommand } from '@aydede/core/care';
import type { CareEvent } from '@aydede/core/records';
import { getDayInterval, getLocalDate, toInstant } from '@aydede/core/time';
import type { LocalStore } from '../database/localStore';
import type { RecordReader } from '../database/recordReader';
import { createRecordListQuery, createRecordQuery, queryClient } from '../queryClient';

export function createCareStatusQuery(reader: RecordReader, babyId: string) {
  return createRecordQuery(babyId, 'careEvent', ['status'], () => reader.getCareStatus(babyId));
}

function upsertEvent(events: CareEvent[], event: CareEvent): CareEvent[] {
  const isListed = events.some(({ id }) => id === event.id);
  return isListed
    ? events.map((listed) => (listed.id === event.id ? event : listed))
    : [...events, event];
}

/**
 * Writes the expected result of `command` to Home's cached queries, so that it is painted before
 * the disk write ends. The caller must invalidate them if the command then saves nothing.
 */
export function applyOptimisticUpdate(
  { reader, userId }: LocalStore,
  { id: babyId, timeZone }: Baby,
  command: CareCommand,
): void {
  const statusKey = createCareStatusQuery(reader, babyId).queryKey;
  const status = queryClient.getQueryData(statusKey);
  const draft = status && applyCareCommand(command, status, timeZone);
  if (!draft) return;
  const event: CareEvent = {
    babyId,
    authorId: userId,
    updatedAt: toInstant(command.atMs),
    deleted: false,
    ...draft,
  };
  const today = getDayInterval(getLocalDate(command.atMs, timeZone), timeZone);
  const todayKey = createRecordListQuery(reader, babyId, 'careEvent', today).queryKey;
  void queryClient.cancelQueries({ queryKey: statusKey });
  void queryClient.cancelQueries({ queryKey: todayKey });
  queryClient.setQueryData(
    statusKey,
    getCareStatus(upsertEvent(Object.values(status).filter(Boolean), event)),
  );
  queryClient.setQueryData(todayKey, (events) => events && upsertEvent(events, event));
}
