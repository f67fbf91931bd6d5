/** The prefix of every query that the `account.changed` message invalidates. */
export const ACCOUNT_QUERY_KEY = ['account'];
export const USAGE_QUERY_KEY = [...ACCOUNT_QUERY_KEY, 'usage'];
