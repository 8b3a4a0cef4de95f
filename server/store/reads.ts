import { matchFields, type ConditionOf, type Filter } from '@/domain/records/query';
import type { Reading } from '@/domain/records/reading';
import type { StoreReader } from './store';
import type { StoredCollection, StoredTypes } from './storedTypes';

export async function runStoreReading<Result>(reader: StoreReader, reading: Reading<Result>): Promise<Result> {
  let step = reading.next([]);
  while (!step.done) step = reading.next(await reader.find(step.value.collection, step.value.filter as Filter<'id'>));
  return step.value;
}

export async function findOne<Name extends StoredCollection>(
  reader: StoreReader,
  collection: Name,
  where: ConditionOf<StoredTypes[Name]>[],
): Promise<StoredTypes[Name] | undefined> {
  const [record] = await reader.find(collection, { where, limit: 1 });
  return record;
}

export function findById<Name extends StoredCollection>(reader: StoreReader, collection: Name, id: string) {
  return findOne(reader, collection, matchFields({ id }));
}

export function buildIdFilter(ids: string[]): Filter<'id'> {
  return { where: [{ field: 'id', oneOf: ids }] };
}

export async function findByIds<Name extends StoredCollection>(
  reader: StoreReader,
  collection: Name,
  ids: string[],
): Promise<StoredTypes[Name][]> {
  return ids.length === 0 ? [] : reader.find(collection, buildIdFilter(ids));
}
