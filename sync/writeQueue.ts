import { Observable } from './observable';
import type { KeyValueStorage } from './ports';
import { queuedWriteSchema, type QueuedWrite } from './queuedWrite';
import { readDocuments } from './storedDocuments';

const KEY_PREFIX = 'queue/';

function sortBySequence(writes: QueuedWrite[]): QueuedWrite[] {
  return writes.sort((left, right) => left.sequence - right.sequence);
}

/** Unsent writes in order, one storage key each. Memory changes only after the disk has. */
export class WriteQueue {
  readonly writes = new Observable<readonly QueuedWrite[]>([]);
  /** Entries that are damaged or come from a newer version of the app. They stay on disk and are not sent. */
  unreadableEntries: string[] = [];
  private lastSequence = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async load(lastAcceptedSequence: number): Promise<void> {
    const { documents, unreadableEntries } = await readDocuments(this.storage, KEY_PREFIX, queuedWriteSchema);
    const unreadableSequences = Object.keys(unreadableEntries).map((key) => Number(key.slice(KEY_PREFIX.length)));
    this.lastSequence = Math.max(
      lastAcceptedSequence,
      ...unreadableSequences,
      ...documents.map((write) => write.sequence),
    );
    this.unreadableEntries = Object.values(unreadableEntries);
    this.writes.set(sortBySequence(documents));
  }

  allocateSequence(): number {
    return ++this.lastSequence;
  }

  find(writeId: string): QueuedWrite | undefined {
    return this.writes.get().find((write) => write.id === writeId);
  }

  /** Keyed by sequence, so an edited write replaces its predecessor in a single storage call. */
  async put(write: QueuedWrite): Promise<void> {
    await this.storage.write(`${KEY_PREFIX}${write.sequence}`, JSON.stringify(write));
    this.writes.set(sortBySequence([...this.listOthers(write), write]));
  }

  /** Does nothing if the write has left the queue. */
  async update(writeId: string, patch: Partial<QueuedWrite>): Promise<void> {
    const write = this.find(writeId);
    if (write) await this.put({ ...write, ...patch });
  }

  async remove(write: QueuedWrite): Promise<void> {
    await this.storage.remove(`${KEY_PREFIX}${write.sequence}`);
    this.writes.set(this.listOthers(write));
  }

  private listOthers({ sequence }: QueuedWrite): QueuedWrite[] {
    return this.writes.get().filter((write) => write.sequence !== sequence);
  }
}
