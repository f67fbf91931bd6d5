import { parseCommandBatch } from '@aydede/core/watch';
import { getServices, type PlatformServices } from '@/platform/services';
import { useBabiesStore } from '@/stores/babies';
import { useSessionStore } from '@/stores/session';
import { bootstrapApp } from '../bootstrap';
import { createTaskQueue } from '../taskQueue';
import { storeCommands } from './commandInbox';
import { readCompanionState, type CompanionState } from './companionState';

const SYNC_TIMEOUT_MS = 4000;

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

async function handleCommandBatch(batch: unknown): Promise<CompanionState> {
  const { account } = useSessionStore.getState();
  const { babies } = useBabiesStore.getState();
  if (account && babies) {
    await storeCommands(account, babies, parseCommandBatch(batch));
    await publishCompanionState();
    // The system may suspend the app once it has replied, so the sync comes before the reply.
    const timeout = new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
    await Promise.race([account.sync.requestFullSync(), timeout]);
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
