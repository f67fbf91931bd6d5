import { queryClient } from '../queryClient';

export const REMOTE_QUERY_KEY = 'remote';

/** Reloads the community and marketplace data on the focused screen; others reload on focus. */
export function refreshRemoteQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [REMOTE_QUERY_KEY] });
}
