import type { Baby } from '@aydede/core/babies';
import { applyCareCommand, type CareCommand, type CareEventDraft } from '@aydede/core/care';
import type { LocalStore } from '../database/localStore';
import { createTaskQueue } from '../taskQueue';

const enqueueCommand = createTaskQueue();

/** Applies `command` to the stored log. Returns the saved event, or null if nothing changed. */
export function runCareCommand(
  { reader, writer }: LocalStore,
  baby: Pick<Baby, 'id' | 'timeZone'>,
  command: CareCommand,
): Promise<CareEventDraft | null> {
  return enqueueCommand(async () => {
    const event = applyCareCommand(command, await reader.getCareStatus(baby.id), baby.timeZone);
    if (event) await writer.saveRecord(baby.id, 'careEvent', event);
    return event;
  });
}
