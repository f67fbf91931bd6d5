import type { SqlDatabase } from './sqlDatabase';

/** Append only: `user_version` counts the migrations that a database has applied. */
const MIGRATIONS = [
  `create table records (
     baby_id text not null,
     kind text not null,
     id text not null,
     status text not null check (status in ('synced', 'pending', 'rejected')),
     rejection_reason text,
     updated_at text not null,
     deleted integer not null,
     event_type text,
     start_ms integer,
     end_ms integer,
     json text not null,
     primary key (baby_id, id, kind)
   );
   create index records_by_start on records (baby_id, kind, start_ms);
   create index records_by_type on records (baby_id, event_type, start_ms) where event_type is not null;
   create index records_multi_day on records (baby_id, kind, end_ms) where end_ms - start_ms > 86400000;
   create index records_unsynced on records (status, baby_id, updated_at) where status != 'synced';
   create table documents (
     baby_id text not null,
     key text not null,
     json text not null,
     primary key (baby_id, key)
   );`,
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (let index = row?.user_version ?? 0; index < MIGRATIONS.length; index++) {
    await database.execAsync(
      `begin; ${MIGRATIONS[index]} pragma user_version = ${index + 1}; commit;`,
    );
  }
}
