import type { SQLiteDatabase } from 'expo-sqlite';
import type { AcceptedWriteLog } from '@/sync/ports';
import { readJsonRows } from './database';

export function createSqliteAcceptedWriteLog(database: SQLiteDatabase, accountKey: string): AcceptedWriteLog {
  /** Runs a statement whose first parameter is the account. */
  async function runForAccount(statement: string, ...parameters: (string | number)[]): Promise<void> {
    await database.runAsync(statement, [accountKey, ...parameters]);
  }

  return {
    add: (entry) =>
      runForAccount(
        `insert or replace into accepted_writes (account, id, sequence, commit_id, accepted_at, body)
         values (?, ?, ?, ?, ?, ?)`,
        entry.write.id,
        entry.write.sequence,
        entry.commitId,
        entry.acceptedAt,
        JSON.stringify(entry),
      ),

    list: (filter) =>
      readJsonRows(
        database,
        'select body from accepted_writes where account = ? and accepted_at < ? order by position',
        [accountKey, filter?.acceptedBefore ?? Number.MAX_SAFE_INTEGER],
      ),

    async listMediaIds() {
      const query = "select json_extract(body, '$.write.mediaIds') as body from accepted_writes where account = ?";
      return (await readJsonRows<string[]>(database, query, [accountKey])).flat();
    },

    remove: (writeIds) =>
      runForAccount(
        'delete from accepted_writes where account = ? and id in (select value from json_each(?))',
        JSON.stringify(writeIds),
      ),

    async readLastSequence() {
      const query = 'select max(sequence) as sequence from accepted_writes where account = ?';
      return (await database.getFirstAsync<{ sequence: number | null }>(query, [accountKey]))?.sequence ?? 0;
    },

    async readLastCommitId() {
      const query = 'select commit_id from accepted_writes where account = ? order by position desc limit 1';
      return (await database.getFirstAsync<{ commit_id: string }>(query, [accountKey]))?.commit_id;
    },
  };
}
