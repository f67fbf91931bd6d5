import type { LogContext } from './context';
import { listFeedingFacts } from './feedingFacts';
import { listHealthFacts } from './healthFacts';
import { listSleepFacts } from './sleepFacts';
import type { LogFact } from './types';

export * from './context';
export * from './feedingFacts';
export * from './format';
export * from './healthFacts';
export * from './sleepFacts';
export * from './types';

/** Lists what the log shows. A fact with too little data behind it is omitted. */
export function listLogFacts(context: LogContext): LogFact[] {
  return [...listSleepFacts(context), ...listFeedingFacts(context), ...listHealthFacts(context)];
}
