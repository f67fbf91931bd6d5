import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { createCareStatusQuery } from '@/data/care/careQueries';
import { useAccount } from '@/stores/session';

export function useCareStatus(babyId: string) {
  const { reader } = useAccount();
  return useQuery({ ...createCareStatusQuery(reader, babyId), subscribed: useIsFocused() });
}
