import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { createEventChange, pushChanges } from '../../../test/support/syncRequests';
import { Cipher } from '../cipher';

const server = await setUpTestServer();

it('leaves no email, name, note or token in a database dump', async () => {
  const { owner, baby } = await server.createFamily({ name: 'Zeynepnaz' });
  await owner.api.patch('/me', { displayName: 'Gulbahar' });
  await server.api.post('/auth/email-code', { email: owner.email });
  await pushChanges(owner.api, baby, [
    createEventChange({ id: 'dumped-event', note: 'rash on the left leg' }),
  ]);
  const dump = execFileSync('pg_dump', [server.environment.DATABASE_URL], { encoding: 'utf8' });
  expect(dump).toContain('dumped-event');
  const secrets = [
    owner.email,
    'Zeynepnaz',
    'Gulbahar',
    'rash on the left leg',
    owner.session.refreshToken,
  ];
  expect(
    secrets.filter(
      (secret) => dump.includes(secret) || dump.includes(Buffer.from(secret).toString('hex')),
    ),
  ).toEqual([]);
});

it('does not decrypt a ciphertext that was moved to another row', () => {
  const cipher = new Cipher(randomBytes(32));
  expect(() => cipher.decryptJson('other-row', cipher.encryptJson('row', 'text'))).toThrow(
    /authenticate/,
  );
});
