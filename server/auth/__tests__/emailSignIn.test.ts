import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@aydede/core/time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { createEmail } from '../../../test/support/testServer';

const server = await setUpTestServer();

const createClientHeader = () => ({
  'x-forwarded-for': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`,
});
const sendCodeRequest = (email, headers = createClientHeader()) =>
  server.api.post('/auth/email-code', { email }, headers);
const verifyCode = (email, code) => server.api.post('/auth/verify', { email, code });
const countStatus = (replies, status) => replies.filter((reply) => reply.status === status).length;
const sendInParallel = (requestCount, sendRequest) =>
  Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));

async function requestCode() {
  const email = createEmail();
  await sendCodeRequest(email);
  return { email, code: server.mail.getLatestCode(email) };
}

it('treats differently typed forms of an address as one account', async () => {
  const user = await server.createUser({ email: 'ada@example.com' });
  await sendCodeRequest(' Ada@Example.com ');
  const { body } = await verifyCode('ADA@example.com', server.mail.getLatestCode(user.email));
  expect(body.user.id).toBe(user.id);
});

it('replies identically for known and unknown addresses', async () => {
  const known = await sendCodeRequest((await server.createUser()).email);
  expect(await sendCodeRequest(createEmail())).toMatchObject({
    status: known.status,
    body: known.body,
  });
});

it('accepts a code once, also under parallel requests', async () => {
  const { email, code } = await requestCode();
  expect(countStatus(await sendInParallel(4, () => verifyCode(email, code)), 200)).toBe(1);
});

it('refuses an expired code', async () => {
  const { email, code } = await requestCode();
  server.clock.offsetMs = 11 * MINUTE_MS;
  expect((await verifyCode(email, code)).body.code).toBe('invalid_code');
});

it('refuses the correct code after five wrong guesses', async () => {
  const { email, code } = await requestCode();
  await sendInParallel(5, () => verifyCode(email, code === '000000' ? '000001' : '000000'));
  expect((await verifyCode(email, code)).status).toBe(401);
});

it('limits code requests per address across clients', async () => {
  const email = createEmail();
  expect(countStatus(await sendInParallel(8, () => sendCodeRequest(email)), 429)).toBe(3);
});

it('limits a client behind a proxy, whatever it prepends to X-Forwarded-For', async () => {
  const replies = await sendInParallel(62, (index) =>
    sendCodeRequest(createEmail(), { 'x-forwarded-for': `198.51.100.${index}, 203.0.113.7` }),
  );
  expect(countStatus(replies, 429)).toBe(2);
  expect((await sendCodeRequest(createEmail(), { 'x-forwarded-for': '203.0.113.8' })).status).toBe(
    200,
  );
});

it('refuses an address that contains a header line', async () => {
  expect(await sendCodeRequest('a@example.com\r\nBcc: b@example.com')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('email') },
  });
});
