import type { RecordKind } from '@aydede/core/records';
import type { Interval } from '@aydede/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { RecordReader } from '@/data/database/recordReader';
import { createRecordListQuery, createRecordQuery } from '@/data/queryClient';
import { useAccount } from '@/stores/session';

/**
 * Runs a local query again whenever a record of `kind` changes. A screen that is not focused
 * catches up when it regains focus, so a tap on Home does no work for other screens.
 */
export function useRecordQuery<Result>(
  babyId: string,
  kind: RecordKind,
  queryKey: readonly unknown[],
  readResult: (reader: RecordReader) => Promise<Result>,
) {
  const { reader } = useAccount();
  return useQuery({
    ...createRecordQuery(babyId, kind, queryKey, () => readResult(reader)),
    subscribed: useIsFocused(),
  });
}

/** Lists live records by start. Pass `range` for kinds that grow daily, such as care events. */
export function useRecords<Kind extends RecordKind>(babyId: string, kind: Kind, range?: Interval) {
  const { reader } = useAccount();
  return useQuery({
    ...createRecordListQuery(reader, babyId, kind, range),
    subscribed: useIsFocused(),
  });
}

/** Reads a record once, uncached, as the initial state of an editor. Null for a new record. */
export function useRecordSnapshot<Kind extends RecordKind>(
  babyId: string,
  kind: Kind,
  id: string | undefined,
) {
  const { reader } = useAccount();
  return useQuery({
    queryKey: ['recordSnapshot', babyId, kind, id],
    queryFn: () => (id ? reader.getRecord(babyId, kind, id) : null),
    staleTime: Infinity,
    gcTime: 0,
  });
}
