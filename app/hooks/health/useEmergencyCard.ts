import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { EMERGENCY_CARD_KEY, readCachedCard, refreshCard } from '@/data/health/emergencyCard';
import { useServerMessage } from '@/hooks/useServerMessage';
import { useBabies } from '@/stores/babies';
import { useAccount } from '@/stores/session';

const PREFETCH_DELAY_MS = 1000;

/** Returns the cached card at once, and refreshes it from the server. */
export function useEmergencyCard(babyId: string) {
  const account = useAccount();
  const { data: card } = useQuery({
    queryKey: [EMERGENCY_CARD_KEY, babyId],
    queryFn: () => readCachedCard(account, babyId),
    staleTime: Infinity,
  });
  const refreshQuery = useQuery({
    queryKey: [EMERGENCY_CARD_KEY, babyId, 'refresh'],
    queryFn: () => refreshCard(account, babyId),
  });
  return { card, refreshQuery };
}

/** Keeps every baby's card cached, also on a phone where it has never been opened. */
export function useEmergencyCardPrefetch(): void {
  const account = useAccount();
  const babies = useBabies();
  const [invalidationCount, setInvalidationCount] = useState(0);

  useServerMessage(({ type }) => {
    if (type === 'ready' || type === 'babies.changed') setInvalidationCount((count) => count + 1);
  });

  useEffect(() => {
    const timer = setTimeout(() => {
      // A failed refresh is repeated by the `ready` message of the next connection.
      for (const { id } of babies) refreshCard(account, id).catch(() => undefined);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [account, babies, invalidationCount]);
}
