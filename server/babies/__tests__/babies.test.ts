import { DAY_MS } from '@aydede/core/time';
import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';

const server = await setUpTestServer();

it.each([
  ['name', ' '],
  ['name', 'a\0b'],
  ['birthDate', '2099-01-01'],
  ['birthDate', '2010-01-01'],
  ['birthDate', '2026-02-30'],
  ['sex', 'x'],
  ['timeZone', 'Mars/Olympus'],
  ['birthWeightKg', 3562],
])('names the field when %s is %j', async (field, value) => {
  const { owner, baby } = await server.createFamily();
  const reply = await owner.api.post('/babies', { ...baby, id: 'invalid', [field]: value });
  expect(reply).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } });
});

it('creates one baby when the request is repeated', async () => {
  const { owner, baby } = await server.createFamily();
  await owner.api.post('/babies', baby);
  expect((await owner.api.get('/babies')).body.babies).toEqual([baby]);
});

it("refuses to create a baby with another family's id", async () => {
  const { baby } = await server.createFamily();
  expect((await (await server.createUser()).api.post('/babies', baby)).status).toBe(403);
});

it('keeps the profile editable after the sixth birthday', async () => {
  const { owner, baby } = await server.createFamily();
  server.clock.offsetMs = 7 * 365 * DAY_MS;
  const { api } = await server.createUser({ email: owner.email });
  expect((await api.put(`/babies/${baby.id}`, { ...baby, name: 'Ada' })).body.name).toBe('Ada');
});

it('does not let a carer delete the baby', async () => {
  const { carer, baby } = await server.createFamily();
  expect((await carer.api.delete(`/babies/${baby.id}`)).body.code).toBe('not_owner');
});

it('reports a deletion as done when the file cleanup fails', async () => {
  const { owner, baby } = await server.createFamily();
  const area = server.context.areas.find(({ cleanUpAfterDeletion }) => cleanUpAfterDeletion);
  vi.spyOn(area, 'cleanUpAfterDeletion').mockRejectedValueOnce(new Error('EIO'));
  expect((await owner.api.delete(`/babies/${baby.id}`)).status).toBe(204);
});

it('removes a deleted baby for the carer too', async () => {
  const { owner, carer, baby } = await server.createFamily();
  await owner.api.delete(`/babies/${baby.id}`);
  expect((await carer.api.get('/babies')).body.babies).toEqual([]);
});
