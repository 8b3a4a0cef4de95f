import type { Pool, PoolClient } from 'pg';

/** Each write is a subtransaction, and PostgreSQL slows all readers when a transaction has more than 64. */
const MAX_GROUP_SIZE = 32;

interface QueuedWrite<Transaction> {
  run(transaction: Transaction): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs the writes of this process in order. Those that wait together share one transaction and one disk flush. */
export class WriteQueue<Transaction> {
  private readonly waitingWrites: QueuedWrite<Transaction>[] = [];
  private isDraining = false;

  /** `prepareTransaction` runs first in each transaction and returns what its writes receive. */
  constructor(
    private readonly pool: Pool,
    private readonly prepareTransaction: (client: PoolClient) => Promise<Transaction>,
  ) {}

  /** Settles once the transaction that contains `run` has ended. */
  enqueueWrite<Result>(run: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return new Promise<Result>((resolve, reject) => {
      this.waitingWrites.push({ run, resolve, reject });
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.waitingWrites.length > 0) {
      const writes = this.waitingWrites.splice(0, MAX_GROUP_SIZE);
      await this.commitGroup(writes).catch((error: unknown) => {
        for (const write of writes) write.reject(error);
      });
    }
    this.isDraining = false;
  }

  /** Even a refusal is reported only after the commit, because it may rest on an earlier write of the group. */
  private async commitGroup(writes: QueuedWrite<Transaction>[]): Promise<void> {
    const client = await this.pool.connect();
    const settleCallbacks = [];
    try {
      await client.query('begin');
      const transaction = await this.prepareTransaction(client);
      for (const write of writes) settleCallbacks.push(await this.runInSavepoint(client, transaction, write));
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

  /** The savepoint keeps a failure of `write` from affecting its group. Returns a callback that settles it. */
  private async runInSavepoint(client: PoolClient, transaction: Transaction, write: QueuedWrite<Transaction>) {
    await client.query('savepoint queued_write');
    try {
      const result = await write.run(transaction);
      return () => write.resolve(result);
    } catch (error) {
      await client.query('rollback to savepoint queued_write');
      return () => write.reject(error);
    }
  }
}
