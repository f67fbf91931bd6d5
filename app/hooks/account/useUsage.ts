import type { Usage } from '@aydede/core/plans';
import { useQuery } from '@tanstack/react-query';
import { USAGE_QUERY_KEY } from '@/data/account/queries';
import { useAccount } from '@/stores/session';

export function useUsage() {
  const { api } = useAccount();
  return useQuery({
    queryKey: USAGE_QUERY_KEY,
    queryFn: async () => (await api.get<Usage>('/me/usage')).data,
  });
}
