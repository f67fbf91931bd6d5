import type { Baby } from '@aydede/core/babies';
import { MAX_BATCH_SIZE, type WatchCommand } from '@aydede/core/watch';
import { runWatchCommand } from '../care/careCommands';
import { ACCOUNT_SCOPE } from '../database/documentStore';
import type { LocalStore } from '../database/localStore';
import { createTaskQueue } from '../taskQueue';

const ACKNOWLEDGED_IDS_KEY = 'acknowledgedCommandIds';
const MAX_ACKNOWLEDGED_IDS = 2 * MAX_BATCH_SIZE;

const enqueueBatch = createTaskQueue();

export async function readAcknowledgedIds({ documents }: LocalStore): Promise<string[]> {
  return (await documents.getDocument<string[]>(ACCOUNT_SCOPE, ACKNOWLEDGED_IDS_KEY)) ?? [];
}

/**
 * Applies `commands` and acknowledges each one after its event is stored. A command of another
 * account stays unacknowledged, so its sender keeps it until that account signs in again.
 */
export function storeCommands(
  store: LocalStore,
  babies: readonly Baby[],
  commands: readonly WatchCommand[],
): Promise<void> {
  return enqueueBatch(async () => {
    let acknowledgedIds = await readAcknowledgedIds(store);
    for (const command of commands) {
      if (command.userId !== store.userId || acknowledgedIds.includes(command.id)) continue;
      // A baby that was deleted or is no longer shared has no log to write to.
      const baby = babies.find(({ id }) => id === command.babyId);
      if (baby) await runWatchCommand(store, baby, command);
      acknowledgedIds = [...acknowledgedIds, command.id].slice(-MAX_ACKNOWLEDGED_IDS);
      await store.documents.setDocument(ACCOUNT_SCOPE, ACKNOWLEDGED_IDS_KEY, acknowledgedIds);
    }
  });
}
