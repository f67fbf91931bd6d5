import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { DEMO_LOGINS, seedDemoFamily } from './seed/demoFamily';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './server/database';
import { getLanAddress, startDevServer } from './server/devServer';

const appPort = process.env.APP_PORT ?? '8081';
const appUrl = `http://localhost:${appPort}`;
const databaseUrl = getDevDatabaseUrl();

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) =>
  exitWithMessage(
    `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  ),
);
const { app, context } = await startDevServer(databaseUrl, appUrl).catch((error: Error) =>
  exitWithMessage(error.message),
);
await seedDemoFamily(context);

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const bundler = spawn(process.execPath, [expoCliPath, 'start', '--go', '--port', appPort], {
  cwd: import.meta.dirname,
  // Without a TTY the Expo CLI does not clear the terminal, which holds the sign-in codes.
  stdio: ['ignore', 'pipe', 'inherit'],
  env: {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_PORT: String(context.settings.PORT),
  },
});
bundler.stdout.pipe(process.stdout);
bundler.once('exit', (exitCode) => void app.close().finally(() => process.exit(exitCode ?? 0)));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => bundler.kill(signal));

console.log(`
  Aydede is running. The first load bundles the app, which takes about a minute.

  Browser      ${appUrl}  (a private window is a second phone)
  Phone        open exp://${getLanAddress()}:${appPort} in Expo Go, on the same network
               (for photos there, start with PUBLIC_URL=http://${getLanAddress()}:${context.settings.PORT})
  Watch face   ${appUrl}/watch  (in a second tab)
  API          ${context.settings.PUBLIC_URL}
  Test logins  ${DEMO_LOGINS.owner.email} (parent, moderator), ${DEMO_LOGINS.carer.email} (co-carer)

  Any other address makes a new account. Sign-in codes are printed here. Ctrl-C stops everything.
`);
