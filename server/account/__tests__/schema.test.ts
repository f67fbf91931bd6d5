import { getTableName } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';

/** Tables that outlive an account. They hold only keyed hashes, which jobs delete on expiry. */
const EXPIRING_TABLES = [
  'deleted_account_tokens',
  'passkey_challenges',
  'rate_limits',
  'sign_in_codes',
];

/** Rows that stand for files, which `cleanUpAfterDeletion` removes first. */
const FILE_TABLES = ['images'];

const { context } = await setUpTestServer();
const exportSections = context.areas.flatMap((area) => area.exportSections ?? []);

async function queryNames(statement) {
  return (await context.pool.query(statement)).rows.map(({ name }) => name).sort();
}

const tableNames = await queryNames(
  "select tablename as name from pg_tables where schemaname = 'public'",
);

it('exports every table, unless its area declares it unexported', () => {
  const declaredNames = [
    ...exportSections.flatMap((section) => section.tables),
    ...context.areas.flatMap((area) => area.unexportedTables ?? []),
  ].map(getTableName);
  // The user's own row is in the export's header rather than in a section.
  expect(tableNames.filter((name) => !declaredNames.includes(name))).toEqual(['users']);
});

it('gives each export section its own name', () => {
  const names = exportSections.map(({ name }) => name);
  expect(names).toEqual([...new Set(names)]);
});

it("cascades a user's deletion to every table that holds personal data", async () => {
  const cascadedNames = await queryNames(`
    with recursive cascaded (table_id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join cascaded on confrelid = table_id
      where confdeltype = 'c'
    )
    select table_id::regclass::text as name from cascaded`);
  const coveredNames = [...cascadedNames, ...EXPIRING_TABLES, ...FILE_TABLES];
  expect(tableNames.filter((name) => !coveredNames.includes(name))).toEqual([]);
});

it('has no foreign key that blocks a deletion', async () => {
  const blockingNames = await queryNames(`
    select conname as name from pg_constraint
    where connamespace = 'public'::regnamespace and confdeltype in ('a', 'r')`);
  expect(blockingNames).toEqual([]);
});

it('has a foreign key on every column that names a user or a baby', async () => {
  const unconstrainedNames = await queryNames(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public'
      and column_name ~ '(user|owner|author|seller|buyer|sender|reporter|uploader|baby)_id$'
      and not exists (
        select from pg_constraint
        where contype = 'f' and conrelid::regclass::text = table_name
          and ordinal_position = any(conkey)
      )`);
  expect(unconstrainedNames).toEqual([]);
});
