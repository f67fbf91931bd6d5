import { expect, it, onTestFinished } from 'vitest';
import { startFakeSmtpServer } from '../fakes/fakeSmtpServer';
import { createApiClient } from '../support/apiClient';
import { startReleaseServer } from '../support/releaseServer';
import { setUpTestServer } from '../support/serverFixture';
import { createEventChange, pullRecords, pushChanges } from '../support/syncRequests';

const server = await setUpTestServer();

it('signs in with a code delivered over SMTP', async () => {
  const smtp = await startFakeSmtpServer();
  onTestFinished(smtp.stop);
  const release = await startReleaseServer({ ...server.environment, SMTP_URL: smtp.url });
  onTestFinished(() => release.stop());
  const api = createApiClient(release.url);
  await api.post('/auth/email-code', { email: 'ada@example.com', language: 'en' });
  const [{ recipient, source }] = smtp.messages;
  const reply = await api.post('/auth/verify', {
    email: recipient,
    code: source.match(/code: (\d{6})/)[1],
  });
  expect(reply.body.user.email).toBe('ada@example.com');
});

it('refuses to start without SECRET_KEY, naming it', async () => {
  await expect(startReleaseServer({ ...server.environment, SECRET_KEY: '' })).rejects.toThrow(
    /^SECRET_KEY: /,
  );
});

it('loses and duplicates nothing when killed during syncs', async () => {
  const release = await startReleaseServer(server.environment);
  const { owner, baby } = await server.createFamily();
  const releaseApi = createApiClient(release.url, owner.session.token);
  const batches = Array.from({ length: 20 }, () =>
    Array.from({ length: 200 }, () => createEventChange()),
  );
  const requests = batches.map((batch) => pushChanges(releaseApi, baby, batch));
  await Promise.any(requests);
  await release.stop('SIGKILL');

  const outcomes = await Promise.allSettled(requests);
  const unacknowledgedBatches = batches.filter(
    (_batch, index) => outcomes[index].status === 'rejected',
  );
  expect(unacknowledgedBatches).not.toHaveLength(0);
  for (const batch of unacknowledgedBatches) await pushChanges(owner.api, baby, batch);
  const storedIds = (await pullRecords(owner.api, baby)).map(({ id }) => id);
  expect(storedIds.sort()).toEqual(
    batches
      .flat()
      .map(({ record }) => record.id)
      .sort(),
  );
});
