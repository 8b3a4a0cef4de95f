import type { CollectionName } from '@/domain/records/collections';
import { matchFields } from '@/domain/records/query';
import { findRecords, getRecord, type Reading } from '@/domain/records/reading';
import type { SyncedChange } from './feedEntries';

/** Returns the records without which a device cannot follow `id` to the person or lead that it was merged into. */
function* listMergeLinks(id: string, targetId: string): Reading<SyncedChange[]> {
  const aliases = yield* findRecords('aliases', { where: matchFields({ id }) });
  const attendances = yield* findRecords('attendances', { where: matchFields({ personId: targetId }) });
  return [
    ...aliases.map((record): SyncedChange => ({ collection: 'aliases', record, isRemoved: false })),
    ...attendances.map((record): SyncedChange => ({ collection: 'attendances', record, isRemoved: false })),
  ];
}

/** Returns the current state of the records of an earlier commit. */
export function* listCurrentRecords(recordKeys: string[]): Reading<SyncedChange[]> {
  const changes: SyncedChange[] = [];
  for (const recordKey of recordKeys) {
    const [collection, id] = recordKey.split('/') as [CollectionName, string];
    const record = yield* getRecord(collection, id);
    if (!record) continue;
    changes.push({ collection, record, isRemoved: false });
    if (record.id !== id) changes.push(...(yield* listMergeLinks(id, record.id)));
  }
  return changes;
}
