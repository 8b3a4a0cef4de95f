import { Mutex } from 'async-mutex';
import type { FeedChange } from '@/domain/protocol/changeFeed';
import { MemoryTables } from '@/domain/records/memoryTables';
import { matchFields, type Filter } from '@/domain/records/query';
import type { Head, Store, StoreReader } from '@/server/store/store';
import type { StoredTypes } from '@/server/store/storedTypes';

/** The stand-in for PostgreSQL. Its contents end with the process. */
export function createMemoryStore(): Store {
  const tables = new MemoryTables<StoredTypes>();
  const counterLock = new Mutex();
  const reader: StoreReader = {
    find: (collection, filter) => Promise.resolve(tables.find(collection, filter)),
    findAll: (requests) =>
      Promise.resolve(requests.map(({ collection, filter }) => tables.find(collection, filter as Filter<'id'>))),
  };
  let head: Head = { version: 0, commitId: '' };

  return {
    ...reader,

    countByValue(collection, field, where) {
      const countsByValue = new Map<string, number>();
      for (const record of tables.find(collection, { where })) {
        const value = record[field] as string;
        countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
      }
      return Promise.resolve([...countsByValue].map(([value, count]) => ({ value, count })));
    },

    readFeed({ scope, afterVersion, limit, visibleEventIds }) {
      const entries = tables
        .find('feedEntries', { where: matchFields({ scope }), orderBy: { field: 'version', direction: 'asc' } })
        .filter(({ version }) => version > afterVersion)
        .filter(({ eventId }) => eventId === null || (visibleEventIds?.includes(eventId) ?? true));
      const changes: FeedChange[] = entries.slice(0, limit).map(({ collection, recordId: id, version, isRemoved }) => {
        return { collection, id, version, record: isRemoved ? null : (tables.get(collection, id) ?? null) };
      });
      const lastVersion = changes.at(-1)?.version ?? afterVersion;
      return Promise.resolve({
        head,
        changesJson: JSON.stringify(changes),
        lastVersion,
        remainingCount: entries.length - changes.length,
      });
    },

    runTransaction: (work) =>
      counterLock.runExclusive(async () => {
        const output = await work(reader, head);
        for (const { collection, record, isRemoved } of output.changes) {
          if (isRemoved) tables.remove(collection, record.id);
          else tables.put(collection, record);
        }
        head = output.head;
        return output.result;
      }),

    close: () => Promise.resolve(),
  };
}
