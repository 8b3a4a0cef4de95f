import { Kysely, PostgresDialect, sql } from 'kysely';
import type { Pool } from 'pg';
import { applyMigrations } from '../../migrations';
import type { Head, Store, StoreReader } from '../store';
import type { StoredTypes } from '../storedTypes';
import {
  createReadPool,
  createStatementRunner,
  createWritePool,
  type Statement,
  type StatementRunner,
} from './connections';
import { buildFeedStatement } from './feedStatement';
import { buildCountStatement, buildFindStatement } from './findStatement';
import { loadTables, type TableLookup } from './tables';
import { WriteQueue } from './writeQueue';
import { buildWriteStatement } from './writeStatement';

const LOCK_COUNTER_STATEMENT: Statement<Head> = {
  builder: sql`select version::float8, commit_id as "commitId" from change_counter for update`,
  isPrepared: true,
};

function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('Table change_counter has no row');
  return row;
}

function createReader(runStatement: StatementRunner, getTable: TableLookup): StoreReader {
  return {
    async find(collection, filter) {
      const rows = await runStatement(buildFindStatement<StoredTypes[typeof collection]>(getTable(collection), filter));
      return rows.map((row) => row.record);
    },
  };
}

function createStore(database: Kysely<unknown>, readPool: Pool, writePool: Pool, getTable: TableLookup): Store {
  const runRead = createStatementRunner(database, readPool);
  const writeQueue = new WriteQueue(writePool, async (client) => {
    const runStatement = createStatementRunner(database, client);
    return { runStatement, head: getOnlyRow(await runStatement(LOCK_COUNTER_STATEMENT)) };
  });
  return {
    ...createReader(runRead, getTable),
    countByValue: (collection, field, where) => runRead(buildCountStatement(getTable(collection), field, where)),
    readFeed: async (request) => getOnlyRow(await runRead(buildFeedStatement(getTable, request))),
    runTransaction: (work) =>
      writeQueue.enqueueWrite(async (transaction) => {
        const { runStatement } = transaction;
        const { changes, head, result } = await work(createReader(runStatement, getTable), transaction.head);
        if (changes.length === 0) return result;
        await runStatement(buildWriteStatement(getTable, changes, head));
        transaction.head = head;
        return result;
      }),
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
