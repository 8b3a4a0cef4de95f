import { Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import { applyMigrations } from '../../migrations';
import type { FindRequest, Store, TransactionWork } from '../store';
import { createReadPool, createStatementRunner, createWritePool, getOnlyRow } from './connections';
import { buildFeedStatement } from './feedStatement';
import { buildCountStatement } from './findStatement';
import { createReader } from './reader';
import { runWrites, type Write } from './runWrites';
import { loadTables, type TableLookup } from './tables';
import { WriteQueue } from './writeQueue';

function createStore(database: Kysely<unknown>, readPool: Pool, writePool: Pool, getTable: TableLookup): Store {
  const runRead = createStatementRunner(database, readPool);
  const writeQueue = new WriteQueue<Write>(writePool, (client, writes) =>
    runWrites(createStatementRunner(database, client), getTable, writes),
  );
  return {
    ...createReader(runRead, getTable),
    countByValue: (collection, field, where) => runRead(buildCountStatement(getTable(collection), field, where)),
    readFeed: async (request) => getOnlyRow(await runRead(buildFeedStatement(getTable, request))),
    runTransaction: <Result>(work: TransactionWork<Result>, expectedReads: FindRequest[] = []) =>
      writeQueue.enqueueWrite({ work, expectedReads }) as Promise<Result>,
    async close() {
      await Promise.all([database.destroy(), writePool.end()]);
    },
  };
}

/** Connects to the database at `databaseUrl` and applies pending migrations. */
export async function openPostgresStore(databaseUrl: string): Promise<Store> {
  const readPool = createReadPool(databaseUrl);
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool: readPool }) });
  try {
    await applyMigrations(database);
    return createStore(database, readPool, createWritePool(databaseUrl), await loadTables(database));
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
