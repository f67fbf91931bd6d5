import { randomUUID } from 'node:crypto';
import { addDaysToDate, getLocalDate } from '@aydede/core/time';
import { createSession } from '@aydede/server/auth/sessions';
import { requireOwner } from '@aydede/server/babies/access';
import { getBaby } from '@aydede/server/babies/queries';
import { createServer } from '@aydede/server/server';
import { parseSettings } from '@aydede/server/settings';
import { createInvite, redeemInvite } from '@aydede/server/sharing/invites';
import { findOrCreateUser, updateUser } from '@aydede/server/users/queries';
import { seedRecords } from '../../dev/seed/seedRecords';
import { createFakeMailSender } from '../fakes/fakeMailSender';
import { createApiClient, getSuccessBody } from './apiClient';
import { createTestEnvironment } from './testDatabase';

export const TIME_ZONE = 'Europe/Istanbul';

export const createEmail = () => `${randomUUID()}@example.com`;

/**
 * Starts the real server on a loopback port with its own database. `environment` overrides
 * settings, and `clock.offsetMs` shifts the server's time.
 */
export async function startTestServer({
  environment: overrides = {},
  extendApp = undefined,
  mail = createFakeMailSender(),
} = {}) {
  const { environment, deleteEnvironment } = await createTestEnvironment();
  const settings = parseSettings(Object.assign(environment, overrides));
  const clock = { offsetMs: 0 };
  const { app, context } = await createServer({
    settings,
    mail,
    extendApp,
    getNowMs: () => Date.now() + clock.offsetMs,
  });
  const url = await app.listen({ host: settings.HOST, port: 0 });
  if (!('PUBLIC_URL' in overrides)) settings.PUBLIC_URL = url;

  /** Signs in, creating the user if needed. Call it again for a fresh token after moving `clock`. */
  async function createUser({
    email = createEmail(),
    displayName = 'Elif',
    language = 'en',
    timeZone = TIME_ZONE,
  } = {}) {
    const { id } = await findOrCreateUser(context, { email, language, timeZone });
    await updateUser(context, id, { displayName, language });
    const session = await createSession(context, id);
    return { id, email, displayName, session, api: createApiClient(url, session.token) };
  }

  async function createBaby(owner, profile = {}) {
    const birthDate = addDaysToDate(getLocalDate(context.getNowMs(), TIME_ZONE), -168);
    const body = {
      id: randomUUID(),
      name: 'Defne',
      sex: 'f',
      birthDate,
      timeZone: TIME_ZONE,
      ...profile,
    };
    return getSuccessBody(await owner.api.post('/babies', body));
  }

  /** Creates the owner Elif, the carer Mert and their 168-day-old baby Defne. */
  async function createFamily(profile = {}) {
    const owner = await createUser();
    const carer = await createUser({ displayName: 'Mert' });
    const { id } = await createBaby(owner, profile);
    const { code } = await createInvite(context, await requireOwner(context, owner.id, id));
    await redeemInvite(context, carer.id, code);
    return { owner, carer, baby: await getBaby(context, owner.id, id) };
  }

  return {
    url,
    app,
    context,
    environment,
    mail,
    clock,
    api: createApiClient(url),
    createUser,
    createBaby,
    createFamily,
    seedRecords: (user, baby, kind, records) =>
      seedRecords(
        context,
        user.id,
        baby.id,
        records.map((record) => ({ kind, record: { id: randomUUID(), ...record } })),
      ),
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await deleteEnvironment();
    },
  };
}
