import { Piscina } from 'piscina';
import type { Settings } from '../settings';
import type { BriefingComposer, BriefingTask } from './composeFromLog';
import type { StoredBriefing } from './storedBriefing';

const THREAD_COUNT = 2;
/** One task computes while the other waits for the database. */
const TASKS_PER_THREAD = 2;
const IDLE_TIMEOUT_MS = 5000;
/** A task would otherwise wait forever if no thread can start. */
const TASK_TIMEOUT_MS = 30_000;

/** Composes on threads that exist only during a run, so that the job does not delay requests. */
export function createThreadedComposer(workerUrl: URL, settings: Settings): BriefingComposer {
  const threadPool = new Piscina<BriefingTask, StoredBriefing>({
    filename: workerUrl.href,
    workerData: settings,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    concurrentTasksPerWorker: TASKS_PER_THREAD,
    idleTimeout: IDLE_TIMEOUT_MS,
    // The default blocks an idle thread, which would stall its database connections.
    atomics: 'disabled',
  });
  // Without a listener, a thread that fails outside a task ends the process.
  threadPool.on('error', (error) => console.error('briefing thread failed', error));
  return (task) => threadPool.run(task, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
}
