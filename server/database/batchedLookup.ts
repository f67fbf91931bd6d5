import DataLoader from 'dataloader';
import type { Pool, PoolClient, QueryConfig } from 'pg';

/** `text` takes an array of keys as `$1`, and returns each row with its `key`. */
type LookupStatement = Pick<QueryConfig, 'name' | 'text'>;

function createLoader<Row>(client: Pool | PoolClient, statement: LookupStatement) {
  return new DataLoader<string, Row | undefined>(
    async (keys) => {
      const { rows } = await client.query<Row & { key: string }>({ ...statement, values: [keys] });
      const rowsByKey = new Map(rows.map((row) => [row.key, row]));
      return keys.map((key) => rowsByKey.get(key));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
}

/**
 * Returns a function that reads one row by key. Concurrent calls on a `client` share one query, and
 * nothing is cached. Validate `key` first: a value that PostgreSQL rejects fails the whole batch.
 */
export function createBatchedLookup<Row>(statement: LookupStatement) {
  const loaders = new WeakMap<Pool | PoolClient, DataLoader<string, Row | undefined>>();
  return (client: Pool | PoolClient, key: string): Promise<Row | undefined> => {
    const loader = loaders.get(client) ?? createLoader<Row>(client, statement);
    loaders.set(client, loader);
    return loader.load(key);
  };
}
