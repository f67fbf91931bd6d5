import PgBoss from 'pg-boss';
import { SERVER_AREAS } from './areas';
import { registerAuthentication } from './auth/authentication';
import type { ServerContext } from './context';
import { Keyring } from './crypto/keyring';
import { openDatabase } from './database/connection';
import { createApp, type App } from './http/app';
import type { MailSender } from './mail/mailSender';
import { RealtimeHub } from './realtime/hub';
import type { Settings } from './settings';

export interface ServerOptions extends Pick<ServerContext, 'composeDueBriefing'> {
  settings: Settings;
  mail: MailSender;
  getNowMs?: () => number;
  /** Lets an entry point add plugins, hooks or routes before the product's routes. */
  extendApp?: (app: App, context: ServerContext) => void | Promise<void>;
}

/** Migrates the database and builds the server. `app.close()` releases every resource. */
export async function createServer({
  settings,
  mail,
  getNowMs = Date.now,
  composeDueBriefing,
  extendApp,
}: ServerOptions) {
  const app = await createApp(settings);
  const logger = app.log;
  const { pool, db } = await openDatabase(settings.DATABASE_URL, logger);
  const realtime = new RealtimeHub(settings.DATABASE_URL, pool, logger);
  const jobs = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  jobs.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  const keyring = new Keyring(settings.SECRET_KEY);
  const context: ServerContext = {
    settings,
    pool,
    db,
    keyring,
    mail,
    realtime,
    jobs,
    logger,
    getNowMs,
    areas: SERVER_AREAS,
    composeDueBriefing,
  };

  app.addHook('onClose', async () => {
    await jobs.stop({ timeout: 5000 });
    await realtime.stop();
    await pool.end();
  });
  await Promise.all([realtime.start(), jobs.start()]);
  await extendApp?.(app, context);
  registerAuthentication(app, context);
  for (const area of SERVER_AREAS) {
    await area.registerRoutes?.(app, context);
    await area.startJobs?.(context);
  }
  await app.ready();
  return { app, context };
}
