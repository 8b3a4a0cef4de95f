import type { Change } from '@/domain/records/changeSet';
import type { Condition, Identified } from '@/domain/records/query';
import type { FindRequest, StoreReader } from '../store';
import type { StoredTypes } from '../storedTypes';

function getRequestKey({ collection, filter }: FindRequest): string {
  return collection + JSON.stringify(filter);
}

function joinsCollection(condition: Condition, collection: string): boolean {
  if ('anyOf' in condition) return condition.anyOf.some((alternative) => joinsCollection(alternative, collection));
  if (!('joins' in condition)) return false;
  return (
    condition.joins.collection === collection ||
    condition.joins.where.some((inner) => joinsCollection(inner, collection))
  );
}

/** Only recognizes the conditions of a lookup by key. */
function excludesRecord(condition: Condition, record: Identified): boolean {
  if ('equals' in condition) return record[condition.field as 'id'] !== condition.equals;
  return 'oneOf' in condition && !condition.oneOf.includes(record[condition.field as 'id']);
}

/** Returns false only when `request` certainly gives the same `records` after `change`. */
function mayAffectResult(change: Change, { collection, filter }: FindRequest, records: Identified[]): boolean {
  const { where = [], offset } = filter;
  if (where.some((condition) => joinsCollection(condition, change.collection))) return true;
  if (change.collection !== collection) return false;
  if (offset || records.some(({ id }) => id === change.record.id)) return true;
  return !where.some((condition) => excludesRecord(condition, change.record));
}

/** Answers each of `requests` from its entry in `results`, unless one of `laterChanges` may have outdated it. */
export function createPrefetchedReader(
  reader: StoreReader,
  requests: FindRequest[],
  results: Identified[][],
  laterChanges: Change[],
): StoreReader {
  const resultsByKey = new Map(requests.map((request, index) => [getRequestKey(request), results[index]]));
  return {
    ...reader,
    async find(collection, filter) {
      const request = { collection, filter };
      const records = resultsByKey.get(getRequestKey(request));
      const isCurrent = records && !laterChanges.some((change) => mayAffectResult(change, request, records));
      return isCurrent ? (records as StoredTypes[typeof collection][]) : reader.find(collection, filter);
    },
  };
}
