import type { Pool, PoolClient } from 'pg';

/** Bounds how long the first write of a group waits for the others. */
const MAX_GROUP_SIZE = 32;

type Outcome = PromiseSettledResult<unknown>;

interface QueuedWrite<Write> {
  write: Write;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs the writes of this process in order. Those that wait together share one transaction and one disk flush. */
export class WriteQueue<Write> {
  private readonly waitingWrites: QueuedWrite<Write>[] = [];
  private isDraining = false;

  /** `runWrites` is called inside each transaction and returns one outcome for each write. */
  constructor(
    private readonly pool: Pool,
    private readonly runWrites: (client: PoolClient, writes: Write[]) => Promise<Outcome[]>,
  ) {}

  /** Settles once the transaction that contains `write` has ended. */
  enqueueWrite(write: Write): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.waitingWrites.push({ write, resolve, reject });
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.waitingWrites.length > 0) await this.commitGroup(this.waitingWrites.splice(0, MAX_GROUP_SIZE));
    this.isDraining = false;
  }

  /** Even a refusal is reported only after the commit, because it may rest on an earlier write of the group. */
  private async commitGroup(group: QueuedWrite<Write>[]): Promise<void> {
    try {
      const { outcomes, isCommitted } = await this.runTransaction(group.map(({ write }) => write));
      if (!isCommitted && group.length > 1) {
        // A failed statement aborts the whole transaction. Repeated separately, only its own write fails.
        for (const queuedWrite of group) await this.commitGroup([queuedWrite]);
        return;
      }
      for (const [index, outcome] of outcomes.entries()) {
        if (outcome.status === 'rejected') group[index]?.reject(outcome.reason);
        else if (isCommitted) group[index]?.resolve(outcome.value);
        else throw new Error('PostgreSQL answered the commit with ROLLBACK');
      }
    } catch (error) {
      for (const queuedWrite of group) queuedWrite.reject(error);
    }
  }

  /** Throws when the commit itself fails. It may have taken effect, so `writes` must not be repeated then. */
  private async runTransaction(writes: Write[]): Promise<{ outcomes: Outcome[]; isCommitted: boolean }> {
    const client = await this.pool.connect();
    try {
      await client.query('begin');
      const outcomes = await this.runWrites(client, writes);
      const { command } = await client.query('commit');
      client.release();
      return { outcomes, isCommitted: command === 'COMMIT' };
    } catch (error) {
      // Closing the connection rolls the transaction back.
      client.release(true);
      throw error;
    }
  }
}
