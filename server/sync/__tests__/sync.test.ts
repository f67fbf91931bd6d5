import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { openSocket } from '../../../test/support/socketClient';
import { createEventChange, pullRecords, pushChanges } from '../../../test/support/syncRequests';

const server = await setUpTestServer();

it('changes nothing when a request is sent twice', async () => {
  const { owner, baby } = await server.createFamily();
  const changes = [createEventChange(), createEventChange({ type: 'sleep_nap' })];
  const { body } = await pushChanges(owner.api, baby, changes);
  expect((await pushChanges(owner.api, baby, changes)).body).toMatchObject({
    cursor: 2,
    changes: body.changes,
  });
});

it('sends the winner to the loser of a conflict, even with a current cursor', async () => {
  const { owner, carer, baby } = await server.createFamily();
  const { body } = await pushChanges(owner.api, baby, [
    createEventChange({ id: 'event', note: 'newer' }),
  ]);
  const changes = [
    createEventChange({ id: 'event', note: 'older', updatedAt: '2020-01-01T00:00:00Z' }),
  ];
  const reply = await carer.api.post('/sync', { babyId: baby.id, cursor: body.cursor, changes });
  expect(reply.body.changes).toMatchObject([{ record: { note: 'newer' } }]);
});

it('rejects an invalid record by field without blocking the others', async () => {
  const { owner, baby } = await server.createFamily();
  const { body } = await pushChanges(owner.api, baby, [
    createEventChange({ id: 'invalid', amountMl: -1 }),
    createEventChange({ id: 'valid' }),
  ]);
  expect(body).toMatchObject({
    rejected: [{ id: 'invalid', reason: expect.stringContaining('amountMl') }],
    changes: [{ record: { id: 'valid' } }],
  });
});

it('refuses more than 500 changes, naming the field', async () => {
  const { owner, baby } = await server.createFamily();
  const reply = await pushChanges(
    owner.api,
    baby,
    Array.from({ length: 501 }, () => createEventChange()),
  );
  expect(reply).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('changes') },
  });
});

it('attributes a record to its creator, whatever authorId a client sends', async () => {
  const { owner, carer, baby } = await server.createFamily();
  await pushChanges(owner.api, baby, [createEventChange({ id: 'event', authorId: carer.id })]);
  await pushChanges(carer.api, baby, [
    createEventChange({ id: 'event', authorId: carer.id, note: 'edited' }),
  ]);
  expect(await pullRecords(owner.api, baby)).toMatchObject([
    { authorId: owner.id, note: 'edited' },
  ]);
});

it('keeps no content in a tombstone', async () => {
  const { owner, baby } = await server.createFamily();
  const { body } = await pushChanges(owner.api, baby, [
    createEventChange({ deleted: true, note: 'private' }),
  ]);
  expect(Object.keys(body.changes[0].record).sort()).toEqual([
    'authorId',
    'babyId',
    'deleted',
    'id',
    'updatedAt',
  ]);
});

it('resumes a paged history from the cursor', async () => {
  const { owner, baby } = await server.createFamily();
  await server.seedRecords(
    owner,
    baby,
    'careEvent',
    Array.from({ length: 2100 }, () => createEventChange().record),
  );
  const firstPage = (await pushChanges(owner.api, baby, [])).body;
  const secondPage = (await owner.api.post('/sync', { babyId: baby.id, cursor: firstPage.cursor }))
    .body;
  expect([firstPage, secondPage].map((page) => [page.changes.length, page.more])).toEqual([
    [2000, true],
    [100, false],
  ]);
});

it('gives a reader that polls during parallel writes every record', async () => {
  const { owner, carer, baby } = await server.createFamily();
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 60 }, () => pushChanges(owner.api, baby, [createEventChange()])),
  );
  void writes.then(() => (isWriting = false));
  const receivedIds = new Set();
  for (let cursor = 0, isLastPoll = false; !isLastPoll;) {
    isLastPoll = !isWriting;
    const { body } = await carer.api.post('/sync', { babyId: baby.id, cursor });
    body.changes.forEach(({ record }) => receivedIds.add(record.id));
    cursor = body.cursor;
  }
  expect(receivedIds.size).toBe(60);
});

it('leaves one open sleep when many start at once', async () => {
  const { owner, baby } = await server.createFamily();
  await Promise.all(
    Array.from({ length: 12 }, () =>
      pushChanges(owner.api, baby, [createEventChange({ type: 'sleep_nap' })]),
    ),
  );
  expect(await pullRecords(owner.api, baby)).toHaveLength(1);
});

it('announces a started sleep to members only', async () => {
  const { owner, carer, baby } = await server.createFamily();
  const strangerSocket = await openSocket(server.url, (await server.createUser()).session.token);
  const carerSocket = await openSocket(server.url, carer.session.token);
  await pushChanges(owner.api, baby, [createEventChange({ type: 'sleep_nap' })]);
  await expect
    .poll(() => carerSocket.messages)
    .toContainEqual({ type: 'sleep.started', babyId: baby.id, revision: 1 });
  expect(strangerSocket.messages).toEqual([{ type: 'ready' }]);
});

it('closes a socket with an invalid token', async () => {
  expect(await (await openSocket(server.url, 'invalid')).closeCode).toBe(4401);
});

it('does not send the capped stamps of a record that was stamped in the future', async () => {
  const { owner, baby } = await server.createFamily();
  await pushChanges(owner.api, baby, [createEventChange({ updatedAt: '2099-01-01T00:00:00Z' })]);
  const { body } = await owner.api.post('/sync', { babyId: baby.id, cursor: 0 });
  expect(body.changes.map(Object.keys)).toEqual([['kind', 'record']]);
});

it('returns a note that contains JSON syntax unchanged', async () => {
  const { owner, baby } = await server.createFamily();
  const note = '"}}},{"change":\\ ğ 👶]}';
  await pushChanges(owner.api, baby, [createEventChange({ note })]);
  expect(await pullRecords(owner.api, baby)).toMatchObject([{ note }]);
});
