import type { SQLiteDatabase } from 'expo-sqlite';
import type { Conversation } from '@/domain/conversations/schema';
import type { Person } from '@/domain/people/schema';
import type { FeedChange } from '@/domain/protocol/changeFeed';
import type { Replica, ScopeState } from '@/sync/ports';
import { readJsonRows } from './database';

const PREVIEW_CONVERSATION_COUNT = 60;

async function applyChanges(database: SQLiteDatabase, scope: string, changes: FeedChange[]): Promise<void> {
  const upserts = changes.filter((change) => change.record);
  const removals = changes.filter((change) => !change.record);
  if (upserts.length > 0) {
    // Without `where true`, SQLite parses `on conflict` as the start of a join.
    await database.runAsync(
      `insert into records (scope, collection, id, version, created_at, body)
       select ?, value ->> 'collection', value ->> 'id', value ->> 'version', value ->> '$.record.createdAt',
              value -> 'record'
       from json_each(?) where true
       on conflict do update set version = excluded.version, created_at = excluded.created_at, body = excluded.body
       where excluded.version >= version`,
      [scope, JSON.stringify(upserts)],
    );
  }
  for (const { collection, id, version } of removals) {
    await database.runAsync('delete from records where scope = ? and collection = ? and id = ? and version <= ?', [
      scope,
      collection,
      id,
      version,
    ]);
  }
}

export function clearReplica(database: SQLiteDatabase): Promise<void> {
  return database.withTransactionAsync(() => database.execAsync('delete from records; delete from scopes;'));
}

/** The replica holds the records of one account at a time. */
export async function belongsToOtherAccount(database: SQLiteDatabase, accountKey: string): Promise<boolean> {
  return (await database.getFirstAsync('select 1 from scopes where account <> ?', [accountKey])) !== null;
}

/** Returns the card photos and logos that the records outside `scope` refer to. */
export async function listImageUrlsOutsideScope(database: SQLiteDatabase, scope: string): Promise<string[]> {
  const rows = await database.getAllAsync<{ url: string | null }>(
    `select body ->> 'cardImageUrl' as url from records where collection = 'people' and scope <> ?
     union select value from records, json_each(body, '$.logoHistory') where collection = 'companies'`,
    [scope],
  );
  return rows.flatMap(({ url }) => url ?? []);
}

export function createSqliteReplica(database: SQLiteDatabase, accountKey: string): Replica {
  return {
    async readScopeStates() {
      const rows = await database.getAllAsync<{ scope: string; state: string }>('select scope, state from scopes');
      return Object.fromEntries(rows.map(({ scope, state }) => [scope, JSON.parse(state) as ScopeState]));
    },

    readRecords: (scope, collection, afterId, limit) =>
      readJsonRows(
        database,
        'select body from records where scope = ? and collection = ? and id > ? order by id limit ?',
        [scope, collection, afterId, limit],
      ),

    async readPreview(scope) {
      const conversations = await readJsonRows<Conversation>(
        database,
        `select body from records indexed by newest_conversations
         where scope = ? and collection = 'conversations' order by created_at desc limit ?`,
        [scope, PREVIEW_CONVERSATION_COUNT],
      );
      const people = await readJsonRows<Person>(
        database,
        `select body from records where scope = ? and collection = 'people' and id in (select value from json_each(?))`,
        [scope, JSON.stringify(conversations.map((conversation) => conversation.personId))],
      );
      return { people, conversations };
    },

    updateScope: (scope, { markStale, changes, removeStale, state }) =>
      database.withTransactionAsync(async () => {
        if (markStale) {
          await database.runAsync(
            `update records set version = 0, body = json_set(body, '$.version', 0) where scope = ?`,
            [scope],
          );
        }
        await applyChanges(database, scope, changes);
        if (removeStale) await database.runAsync('delete from records where scope = ? and version = 0', [scope]);
        if (state)
          await database.runAsync('insert or replace into scopes values (?, ?, ?)', [
            scope,
            accountKey,
            JSON.stringify(state),
          ]);
      }),

    removeScope: (scope) =>
      database.withTransactionAsync(async () => {
        await database.runAsync('delete from records where scope = ?', [scope]);
        await database.runAsync('delete from scopes where scope = ?', [scope]);
      }),
  };
}
