import type { RecordKind } from '@aydede/core/records';
import type { Interval } from '@aydede/core/time';
import { notifyManager, QueryClient, queryOptions } from '@tanstack/react-query';
import { waitForCareCommands } from './care/careCommands';
import type { RecordReader } from './database/recordReader';
import type { RecordsChangedEvent } from './database/recordTable';

// The default scheduler is a timer, which would delay the result of a tap by a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

// `always` makes a request fail offline instead of pausing, so screens can show their offline state.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export const OUTBOX_QUERY_KEY = 'outbox';
export const RECORDS_QUERY_KEY = 'records';

/** Returns the options of a local query that stays fresh until a record of `kind` changes. */
export function createRecordQuery<Result>(
  babyId: string,
  kind: RecordKind,
  queryKey: readonly unknown[],
  readResult: () => Promise<Result>,
) {
  return queryOptions({
    queryKey: [RECORDS_QUERY_KEY, babyId, kind, ...queryKey],
    async queryFn() {
      // A read between two quick taps would undo the optimistic update of the second.
      if (kind === 'careEvent') await waitForCareCommands();
      return readResult();
    },
    staleTime: Infinity,
  });
}

export function createRecordListQuery<Kind extends RecordKind>(
  reader: RecordReader,
  babyId: string,
  kind: Kind,
  range?: Interval,
) {
  return createRecordQuery(babyId, kind, ['list', range], () =>
    reader.listRecords(babyId, kind, range),
  );
}

async function restartQueries(queryKey: string[]): Promise<void> {
  // Invalidation alone would keep a first fetch that started before the write.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function invalidateRecordKind(babyId: string, kind: RecordKind): void {
  void restartQueries([RECORDS_QUERY_KEY, babyId, kind]);
}

export function invalidateRecordQueries({ babyId, changes }: RecordsChangedEvent): void {
  for (const kind of new Set(changes.map((change) => change.kind)))
    invalidateRecordKind(babyId, kind);
  void restartQueries([OUTBOX_QUERY_KEY]);
}
