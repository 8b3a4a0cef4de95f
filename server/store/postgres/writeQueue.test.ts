import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase, runSql } from '@/test/support/database';
import { createWritePool } from './connections';
import { WriteQueue } from './writeQueue';

let database, pool, queue;

beforeAll(async () => {
  database = await createTestDatabase();
  await runSql(database.url, 'create table numbers (value integer check (value > 0) unique initially deferred)');
  pool = createWritePool(database.url);
  queue = new WriteQueue(pool, (client, writes) => Promise.allSettled(writes.map((write) => write(client))));
});
beforeEach(() => runSql(database.url, 'delete from numbers'));
afterAll(async () => {
  await pool.end();
  await database.drop();
});

const insertNumber = (value) => (client) => client.query('insert into numbers values ($1)', [value]);

async function readCommittedNumbers() {
  return (await runSql(database.url, 'select value from numbers order by value')).map(({ value }) => value);
}

/** Enqueues `writes` behind a running write, which makes them one group. */
function enqueueGroup(writes) {
  void queue.enqueueWrite(async () => undefined);
  return writes.map((write) => queue.enqueueWrite(write));
}

async function readStatuses(promises) {
  return (await Promise.allSettled(promises)).map(({ status }) => status);
}

describe('WriteQueue', () => {
  it('runs waiting writes in one transaction', async () => {
    const readTransactionId = async (client) => (await client.query('select txid_current() as id')).rows[0].id;
    const [firstId, secondId] = await Promise.all(enqueueGroup([readTransactionId, readTransactionId]));
    expect(secondId).toBe(firstId);
  });

  it('commits the rest of a group when one statement fails', async () => {
    const statuses = await readStatuses(enqueueGroup([1, -2, 3].map(insertNumber)));
    expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await readCommittedNumbers()).toEqual([1, 3]);
  });

  it('rejects every write of a group whose commit fails', async () => {
    const statuses = await readStatuses(enqueueGroup([1, 2, 2].map(insertNumber)));
    expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  });

  it('rejects only the write whose swallowed error aborted its group', async () => {
    const swallowError = (client) => insertNumber(-2)(client).catch(() => undefined);
    expect(await readStatuses(enqueueGroup([insertNumber(1), swallowError]))).toEqual(['fulfilled', 'rejected']);
    expect(await readCommittedNumbers()).toEqual([1]);
  });

  it('continues on a new connection after losing one', async () => {
    const endConnection = (client) => client.query('select pg_terminate_backend(pg_backend_pid())');
    await Promise.allSettled(enqueueGroup([insertNumber(1), endConnection]));
    await queue.enqueueWrite(insertNumber(2));
    expect(await readCommittedNumbers()).toEqual([2]);
  });
});
