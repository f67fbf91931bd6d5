import { parseCommandBatch } from '@aydede/core/watch';
import { getServices, type PlatformServices } from '@/platform/services';
import { useBabiesStore } from '@/stores/babies';
import { useSessionStore } from '@/stores/session';
import type { Account } from '../account';
import { bootstrapApp } from '../bootstrap';
import { createTaskQueue } from '../taskQueue';
import { storeCommands } from './commandInbox';
import { readCompanionState, type CompanionState } from './companionState';

const SYNC_TIMEOUT_MS = 3000;

const enqueuePublication = createTaskQueue();

/** Sends the current state to every companion, and resolves to that state. */
export function publishCompanionState(): Promise<CompanionState> {
  return enqueuePublication(async () => {
    const state = await readCompanionState();
    // The system can refuse one companion, such as a Live Activity that the user has turned off.
    await Promise.allSettled(
      getServices().companions.map((companion) => companion.publishState(state)),
    );
    return state;
  });
}

function syncWithTimeout({ sync }: Account): Promise<unknown> {
  const timeout = new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
  return Promise.race([sync.requestFullSync(), timeout]);
}

async function handleCommandBatch(batch: unknown): Promise<CompanionState> {
  const commands = parseCommandBatch(batch);
  const { account } = useSessionStore.getState();
  if (!account) return publishCompanionState();

  // A suspended app has a stale log, on which a stop would overwrite a co-carer's earlier stop.
  await syncWithTimeout(account);
  const { babies } = useBabiesStore.getState();
  if (babies && commands.length > 0) {
    await storeCommands(account, babies, commands);
    // The system may suspend the app as soon as it has replied.
    await syncWithTimeout(account);
  }
  return publishCompanionState();
}

/** Call at the entry point's module scope: a command can launch the app without any UI. */
export function listenForCompanionCommands(services: PlatformServices): void {
  for (const companion of services.companions) {
    companion.setBatchHandler?.(async (batch) => {
      await bootstrapApp(services);
      return handleCommandBatch(batch);
    });
  }
}
