import { sql } from 'kysely';
import type { Change } from '@/domain/records/changeSet';
import type { FindRequest, Head, TransactionWork } from '../store';
import { getOnlyRow, type Statement, type StatementRunner } from './connections';
import { createPrefetchedReader } from './prefetch';
import { createReader } from './reader';
import type { TableLookup } from './tables';
import { buildWriteStatement } from './writeStatement';

const LOCK_COUNTER_STATEMENT: Statement<Head> = {
  builder: sql`select version::float8, commit_id as "commitId" from change_counter for update`,
  isPrepared: true,
};

export interface Write {
  work: TransactionWork<unknown>;
  expectedReads: FindRequest[];
}

/** Keeps `promise` from counting as an unhandled rejection until it is awaited. */
function deferRejection<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => undefined);
  return promise;
}

/**
 * Runs `writes` in order inside one transaction, and returns the outcome of each. The connection is pipelined: it
 * executes statements in the order sent, so a write need not wait until the changes before it are stored.
 */
export async function runWrites(
  runStatement: StatementRunner,
  getTable: TableLookup,
  writes: Write[],
): Promise<PromiseSettledResult<unknown>[]> {
  const reader = createReader(runStatement, getTable);
  const lock = runStatement(LOCK_COUNTER_STATEMENT);
  const startedWrites = writes.map((write) => ({
    ...write,
    prefetch: deferRejection(reader.findAll(write.expectedReads)),
  }));
  let head = getOnlyRow(await lock);
  let groupChanges: Change[] = [];

  const outcomes: Promise<unknown>[] = [];
  for (const { work, expectedReads, prefetch } of startedWrites) {
    try {
      const output = await work(createPrefetchedReader(reader, expectedReads, await prefetch, groupChanges), head);
      const { changes, result } = output;
      const storing =
        changes.length > 0 ? runStatement(buildWriteStatement(getTable, changes, output.head)) : Promise.resolve();
      outcomes.push(deferRejection(storing.then(() => result)));
      head = output.head;
      groupChanges = groupChanges.concat(changes);
    } catch (error) {
      outcomes.push(deferRejection(Promise.reject(error as Error)));
    }
  }
  return Promise.allSettled(outcomes);
}
