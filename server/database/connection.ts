import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { createPool } from './pool';

/** The database or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

// This path must also resolve from server/dist.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 1;

async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: cannot connect (${cause.message || cause.code})`, { cause });
  });
  try {
    // Serializes processes that start together; closing the connection releases the lock.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    client.release(true);
  }
}

export async function openDatabase(connectionString: string, logger: FastifyBaseLogger) {
  const pool = createPool(connectionString);
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
  await migrateDatabase(pool);
  const db: Database = drizzle(pool, { casing: 'snake_case' });
  return { pool, db };
}

/** Runs `work` in a transaction on a raw client, for named prepared statements. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
