import { QueryClient } from '@tanstack/react-query';
import type { RecordsChangedEvent } from './database/recordTable';

// `always` makes a request fail offline instead of pausing, so screens can show their offline state.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export const OUTBOX_QUERY_KEY = 'outbox';
export const RECORDS_QUERY_KEY = 'records';

async function restartQueries(queryKey: string[]): Promise<void> {
  // Invalidation alone would keep a first fetch that started before the write.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function invalidateRecordQueries({ babyId, changes }: RecordsChangedEvent): void {
  for (const kind of new Set(changes.map((change) => change.kind))) {
    void restartQueries([RECORDS_QUERY_KEY, babyId, kind]);
  }
  void restartQueries([OUTBOX_QUERY_KEY]);
}
