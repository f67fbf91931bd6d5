import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getDevDatabaseUrl, replaceDatabaseName, runStatement } from '../../dev/server/database';

const ADMIN_URL = replaceDatabaseName(getDevDatabaseUrl(), 'postgres');

/** Creates an empty database and photo directory, and returns the settings that point to them. */
export async function createTestEnvironment() {
  const databaseName = `aydede_test_${randomBytes(6).toString('hex')}`;
  await runStatement(ADMIN_URL, `create database ${databaseName}`);
  const environment = {
    DATABASE_URL: replaceDatabaseName(ADMIN_URL, databaseName),
    SECRET_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'aydede@example.com',
    PHOTO_DIR: await mkdtemp(join(tmpdir(), 'aydede-photos-')),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
  };
  async function deleteEnvironment() {
    await runStatement(ADMIN_URL, `drop database ${databaseName} with (force)`);
    await rm(environment.PHOTO_DIR, { recursive: true, force: true });
  }
  return { environment, deleteEnvironment };
}
