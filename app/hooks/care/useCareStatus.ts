import { useRecordQuery } from '../useRecords';

export function useCareStatus(babyId: string) {
  return useRecordQuery(babyId, 'careEvent', ['status'], (reader) => reader.getCareStatus(babyId));
}
