import pg from 'pg';

const ignoreError = () => undefined;

/** Returns a pool whose connection errors fail only the affected query. */
export function createPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Idle and checked-out clients both emit errors, which without a listener end the process.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
