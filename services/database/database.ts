import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Applied in order; `user_version` counts the applied ones. A released migration is never edited. */
const MIGRATIONS = [
  `create table records (
     scope text not null, collection text not null, id text not null,
     version integer not null, created_at text, body text not null,
     primary key (scope, collection, id)
   );
   create index newest_conversations on records (scope, created_at) where collection = 'conversations';
   create table scopes (scope text primary key, account text not null, state text not null);
   create table accepted_writes (
     position integer primary key autoincrement, id text not null unique, account text not null,
     sequence integer not null, commit_id text not null, accepted_at integer not null, body text not null
   );
   create index accepted_writes_by_account on accepted_writes (account, position);`,
];

async function openAndMigrate(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('standbook.db');
  // Deleted rows hold personal data, so their pages are overwritten.
  await database.execAsync('pragma secure_delete = on');
  const appliedCount =
    (await database.getFirstAsync<{ user_version: number }>('pragma user_version'))?.user_version ?? 0;
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await database.withTransactionAsync(() => database.execAsync(`${migration} pragma user_version = ${index + 1};`));
  }
  return database;
}

let databasePromise: Promise<SQLiteDatabase> | undefined;

export function getDatabase(): Promise<SQLiteDatabase> {
  databasePromise ??= openAndMigrate().catch((error: unknown) => {
    databasePromise = undefined;
    throw error;
  });
  return databasePromise;
}

/** Parses the `body` column of all rows of `query`. One string crosses to JavaScript much faster than many rows. */
export async function readJsonRows<Item>(
  database: SQLiteDatabase,
  query: string,
  parameters: (string | number)[],
): Promise<Item[]> {
  const result = await database.getFirstAsync<{ json: string | null }>(
    `select group_concat(body) as json from (${query})`,
    parameters,
  );
  return JSON.parse(`[${result?.json ?? ''}]`) as Item[];
}
