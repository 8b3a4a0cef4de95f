import type { Pool, PoolClient } from 'pg';

/** Each write is a subtransaction, and PostgreSQL slows all readers when a transaction has more than 64. */
const MAX_GROUP_SIZE = 32;

interface QueuedWrite {
  run(client: PoolClient): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs `write` in a savepoint, so its failure leaves the rest of its group intact. Returns how to settle it. */
async function runInSavepoint(client: PoolClient, write: QueuedWrite): Promise<() => void> {
  await client.query('savepoint queued_write');
  try {
    const result = await write.run(client);
    return () => write.resolve(result);
  } catch (error) {
    await client.query('rollback to savepoint queued_write');
    return () => write.reject(error);
  }
}

/** Even a refusal is reported only after the commit, because it may rest on an earlier write of the group. */
async function commitGroup(pool: Pool, writes: QueuedWrite[]): Promise<void> {
  const client = await pool.connect();
  const settleCallbacks = [];
  try {
    await client.query('begin');
    for (const write of writes) settleCallbacks.push(await runInSavepoint(client, write));
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error(`PostgreSQL answered the commit with ${command}`);
  } catch (error) {
    // Closing the connection rolls the transaction back.
    client.release(true);
    throw error;
  }
  client.release();
  for (const settleWrite of settleCallbacks) settleWrite();
}

/** Runs the writes of this process in order. Those that wait together share one transaction and one disk flush. */
export class WriteQueue {
  private readonly waitingWrites: QueuedWrite[] = [];
  private isDraining = false;

  constructor(private readonly pool: Pool) {}

  /** Settles once the transaction that contains `run` has ended. */
  enqueueWrite<Result>(run: (client: PoolClient) => Promise<Result>): Promise<Result> {
    return new Promise<Result>((resolve, reject) => {
      this.waitingWrites.push({ run, resolve, reject });
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.waitingWrites.length > 0) {
      const writes = this.waitingWrites.splice(0, MAX_GROUP_SIZE);
      await commitGroup(this.pool, writes).catch((error: unknown) => {
        for (const write of writes) write.reject(error);
      });
    }
    this.isDraining = false;
  }
}
