import { userInfo } from 'node:os';
import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/aydede_dev`
  );
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

export async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 20_000 });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runStatement(databaseUrl, 'select 1').catch((error: pg.DatabaseError) => {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    return runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${pg.escapeIdentifier(name)}`,
    );
  });
}
