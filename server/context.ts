import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type PgBoss from 'pg-boss';
import type { ServerArea } from './area';
import type { BriefingComposer } from './briefing/composeFromLog';
import type { Keyring } from './crypto/keyring';
import type { Database } from './database/connection';
import type { MailSender } from './mail/mailSender';
import type { RealtimeHub } from './realtime/hub';
import type { Settings } from './settings';

/** The dependencies that every route and job receives. */
export interface ServerContext {
  settings: Settings;
  pool: Pool;
  db: Database;
  keyring: Keyring;
  mail: MailSender;
  realtime: RealtimeHub;
  jobs: PgBoss;
  logger: FastifyBaseLogger;
  getNowMs: () => number;
  areas: readonly ServerArea[];
  /** Without it, the briefing job composes on the main thread. */
  composeDueBriefing?: BriefingComposer;
}
