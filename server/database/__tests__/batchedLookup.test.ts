import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { createBatchedLookup } from '../batchedLookup';

const { pool } = (await setUpTestServer()).context;
await pool.query(`create table samples as
  select * from (values ('a', 1), ('b', 2), ('c', 3)) as sample (key, value)`);
const findSample = createBatchedLookup({ text: 'select * from samples where key = any($1)' });

it('gives each concurrent caller the row of its own key', async () => {
  const rows = await Promise.all(['b', 'unknown', 'a', 'b'].map((key) => findSample(pool, key)));
  expect(rows.map((row) => row?.value)).toEqual([2, undefined, 1, 2]);
});

it('sends one query for concurrent calls', async () => {
  const observedPool = { query: vi.fn((statement) => pool.query(statement)) };
  await Promise.all([findSample(observedPool, 'a'), findSample(observedPool, 'b')]);
  expect(observedPool.query).toHaveBeenCalledOnce();
});

it('does not return a row that was deleted after an earlier call', async () => {
  await findSample(pool, 'c');
  await pool.query(`delete from samples where key = 'c'`);
  expect(await findSample(pool, 'c')).toBeUndefined();
});
