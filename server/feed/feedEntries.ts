import type { Attendance } from '@/domain/people/schema';
import { COMPANY_SCOPE, type CommitResponse } from '@/domain/protocol/changeFeed';
import { getRecordKey } from '@/domain/records/changeSet';
import { COMPANY_COLLECTIONS, type CollectionName, type SyncedRecord } from '@/domain/records/collections';
import type { StoreReader } from '../store/store';
import type { FeedEntry } from './records';

export interface SyncedChange {
  collection: CollectionName;
  record: SyncedRecord;
  isRemoved: boolean;
}

export interface Publication {
  entry: FeedEntry;
  record: SyncedRecord;
}

function getOwnEventId({ collection, record }: SyncedChange): string | null {
  if (collection === 'events') return record.id;
  return 'eventId' in record ? record.eventId : null;
}

/** A person and their aliases have no event of their own: they are published in every event that they attend. */
function getPublishedPersonId(change: SyncedChange): string | undefined {
  if (change.collection === 'people') return change.record.id;
  return 'targetId' in change.record && getOwnEventId(change) === null ? change.record.targetId : undefined;
}

async function loadEventIdsByPerson(reader: StoreReader, changes: SyncedChange[]): Promise<Map<string, Set<string>>> {
  const personIds = changes.flatMap((change) => getPublishedPersonId(change) ?? []);
  const eventIdsByPerson = new Map(personIds.map((personId) => [personId, new Set<string>()]));
  if (personIds.length === 0) return eventIdsByPerson;

  const stored = await reader.find('attendances', { where: [{ field: 'personId', oneOf: personIds }] });
  const written = changes
    .filter((change) => change.collection === 'attendances')
    .map(({ record }) => record as Attendance);
  for (const { personId, eventId } of [...stored, ...written]) eventIdsByPerson.get(personId)?.add(eventId);
  return eventIdsByPerson;
}

/** Returns one publication for each scope in which each change is visible. */
export async function listPublications(reader: StoreReader, changes: SyncedChange[]): Promise<Publication[]> {
  const eventIdsByPerson = await loadEventIdsByPerson(reader, changes);
  const listScopes = (change: SyncedChange): string[] => {
    if (COMPANY_COLLECTIONS.includes(change.collection)) return [COMPANY_SCOPE];
    const eventId = getOwnEventId(change);
    return eventId ? [eventId] : [...(eventIdsByPerson.get(getPublishedPersonId(change) ?? '') ?? [])];
  };
  return changes.flatMap((change) => {
    const { collection, record, isRemoved } = change;
    return listScopes(change).map((scope) => {
      const id = `${scope}/${getRecordKey(collection, record.id)}`;
      const eventId = scope === COMPANY_SCOPE ? getOwnEventId(change) : scope;
      return {
        record,
        entry: { id, scope, version: record.version, collection, recordId: record.id, eventId, isRemoved },
      };
    });
  });
}

export function groupByScope(publications: Publication[]): CommitResponse['changesByScope'] {
  const changesByScope: CommitResponse['changesByScope'] = {};
  for (const { entry, record } of publications) {
    const { scope, collection, recordId, version, isRemoved } = entry;
    (changesByScope[scope] ??= []).push({ collection, id: recordId, version, record: isRemoved ? null : record });
  }
  return changesByScope;
}
