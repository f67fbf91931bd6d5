import type { GuidanceKind } from '@aydede/core/guidance';
import { useInfiniteQuery } from '@tanstack/react-query';
import { getHistoryQueryOptions } from '@/data/guidance/guidanceRequests';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

/** `data` lists the user's exchanges about the selected baby, newest first. */
export function useGuidanceHistory<Kind extends GuidanceKind>(kind: Kind) {
  return useInfiniteQuery({
    ...getHistoryQueryOptions(useAccount(), useBaby().id, kind),
    select: ({ pages }) => pages.flatMap((page) => page.exchanges),
  });
}
