import type { Mutex } from 'async-mutex';
import type { ConfirmedRecords } from './confirmedRecords';
import type { Connection } from './connection';
import type { LocalRecords } from './localRecords';
import type { SyncPorts } from './ports';
import type { WriteQueue } from './writeQueue';

/** The state that the parts of one engine share. */
export interface SyncContext extends SyncPorts {
  queue: WriteQueue;
  records: LocalRecords;
  confirmed: ConfirmedRecords;
  connection: Connection;
  /** Held for every change to the queue, the replica or the accepted writes, and never during a request. */
  storageLock: Mutex;
}
