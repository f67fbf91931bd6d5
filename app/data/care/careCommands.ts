import type { Baby } from '@aydede/core/babies';
import { applyCareCommand, type CareCommand, type CareEventDraft } from '@aydede/core/care';
import { OPEN_END_MS } from '@aydede/core/records';
import { DAY_MS } from '@aydede/core/time';
import { applyWatchCommand, getCommandTarget, type WatchCommand } from '@aydede/core/watch';
import type { LocalStore } from '../database/localStore';
import { createTaskQueue } from '../taskQueue';

const enqueueCommand = createTaskQueue();

export function waitForCareCommands(): Promise<void> {
  return enqueueCommand(async () => undefined);
}

function markTappedEnd(event: CareEventDraft): CareEventDraft {
  return event.endAt ? { ...event, isEndedByTap: true } : event;
}

/** Applies `command` to the stored log. Returns the saved event, or null if nothing changed. */
export function runCareCommand(
  { reader, writer }: LocalStore,
  baby: Pick<Baby, 'id' | 'timeZone'>,
  command: CareCommand,
): Promise<CareEventDraft | null> {
  return enqueueCommand(async () => {
    const event = applyCareCommand(command, await reader.getCareStatus(baby.id), baby.timeZone);
    if (event) await writer.saveRecord(baby.id, 'careEvent', markTappedEnd(event));
    return event;
  });
}

/** Applies a `command` from the watch or a notification, in the same queue as Home's taps. */
export function runWatchCommand(
  { database, reader, writer }: LocalStore,
  { id: babyId, timeZone }: Pick<Baby, 'id' | 'timeZone'>,
  command: WatchCommand,
): Promise<void> {
  const target = getCommandTarget(command);
  const range = { startMs: target.startMs - DAY_MS, endMs: OPEN_END_MS };
  return enqueueCommand(async () => {
    const events = await reader.listRecords(babyId, 'careEvent', range);
    // Unlike the reader's queries, this one includes tombstones.
    const targetRows = await database.getAllAsync(
      `select 1 from records where baby_id = ? and id = ? and kind = 'careEvent'`,
      [babyId, target.id],
    );
    const isTargetStored = targetRows.length > 0;
    const event = applyWatchCommand(command, { events, isTargetStored, timeZone });
    if (event) await writer.saveRecord(babyId, 'careEvent', markTappedEnd(event));
  });
}
