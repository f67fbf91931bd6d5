import { queryClient } from '../queryClient';

const ACCOUNT_QUERY_KEY = 'account';

export const USAGE_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'usage'];
export const PLAN_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'plan'];
export const PASSKEYS_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'passkeys'];

/** Reloads the usage, plan and passkeys wherever they are shown. It never rejects. */
export function invalidateAccountQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
}
