import { HOUR_MS } from '@aydede/core/time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';

const server = await setUpTestServer();

const redeemCode = (user, code) => user.api.post('/invites/redeem', { code });
const redeemAsNewUser = async (code) => redeemCode(await server.createUser(), code);

async function createInvitingOwner() {
  const owner = await server.createUser();
  const baby = await server.createBaby(owner);
  return {
    owner,
    baby,
    createCode: async () => (await owner.api.post(`/babies/${baby.id}/invites`)).body.code,
  };
}

it('accepts a code in lower case with a space', async () => {
  const { baby, createCode } = await createInvitingOwner();
  const code = (await createCode()).toLowerCase();
  expect((await redeemAsNewUser(`${code.slice(0, 4)} ${code.slice(4)}`)).body.id).toBe(baby.id);
});

it('admits one carer when several redeem at once', async () => {
  const { createCode } = await createInvitingOwner();
  const codes = [await createCode(), await createCode()];
  const users = await Promise.all(Array.from({ length: 6 }, () => server.createUser()));
  const replies = await Promise.all(users.map((user, index) => redeemCode(user, codes[index % 2])));
  expect(replies.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4, 4, 4, 4, 4]);
});

it('refuses a code after 48 hours', async () => {
  const code = await (await createInvitingOwner()).createCode();
  server.clock.offsetMs = 48 * HOUR_MS + 1000;
  expect((await redeemAsNewUser(code)).body.code).toBe('invalid_invite');
});

it('does not readmit a removed carer with a used or an unused code', async () => {
  const { owner, baby, createCode } = await createInvitingOwner();
  const codes = [await createCode(), await createCode()];
  const carer = await server.createUser();
  await redeemCode(carer, codes[0]);
  await owner.api.delete(`/babies/${baby.id}/members/${carer.id}`);
  for (const code of codes)
    expect((await redeemCode(carer, code)).body.code).toBe('invalid_invite');
});

it('limits guessing to ten codes an hour', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 10; index++) await redeemCode(user, 'AAAAAAAA');
  expect((await redeemCode(user, 'AAAAAAAA')).status).toBe(429);
});

it('lets a carer leave', async () => {
  const { carer, baby } = await server.createFamily();
  await carer.api.delete(`/babies/${baby.id}/members/${carer.id}`);
  expect((await carer.api.get('/babies')).body.babies).toEqual([]);
});

it('does not let a carer manage sharing', async () => {
  const { owner, carer, baby } = await server.createFamily();
  expect((await carer.api.post(`/babies/${baby.id}/invites`)).status).toBe(403);
  expect((await carer.api.delete(`/babies/${baby.id}/members/${owner.id}`)).status).toBe(403);
});

it("invalidates the emergency card's URL when the carer is removed", async () => {
  const { owner, carer, baby } = await server.createFamily();
  const { body: card } = await carer.api.put(`/babies/${baby.id}/emergency-card`, {
    enabled: true,
  });
  await owner.api.delete(`/babies/${baby.id}/members/${carer.id}`);
  expect((await fetch(card.url)).status).toBe(404);
});
