import { Refusal } from '../commands/refusal';
import type { CollectionName, RecordReader, RecordTypes } from './collections';
import { matchFields, type ConditionOf, type Filter, type FilterOf, type Identified } from './query';

export interface ReadRequest {
  collection: CollectionName;
  filter: Filter;
}

/**
 * A computation that yields the reads it needs. The device answers them synchronously from memory and the server
 * asynchronously inside a transaction, so a rule is written once and performs no I/O itself.
 */
export type Reading<Result> = Generator<ReadRequest, Result, Identified[]>;

export function runReading<Result>(records: RecordReader, reading: Reading<Result>): Result {
  let step = reading.next([]);
  while (!step.done) step = reading.next(records.find(step.value.collection, step.value.filter as Filter<'id'>));
  return step.value;
}

export function* findRecords<Name extends CollectionName>(
  collection: Name,
  filter: FilterOf<RecordTypes[Name]>,
): Reading<RecordTypes[Name][]> {
  return (yield { collection, filter }) as RecordTypes[Name][];
}

export function* findRecord<Name extends CollectionName>(
  collection: Name,
  where: ConditionOf<RecordTypes[Name]>[],
): Reading<RecordTypes[Name] | undefined> {
  const [record] = yield* findRecords(collection, { where, limit: 1 });
  return record;
}

/**
 * Returns the id that `id` was joined into. After a restore a device can hold the aliases of two histories, which may
 * form a cycle, so an id in `visitedIds` has no target.
 */
export function* findAliasTarget(id: string, visitedIds: string[]): Reading<string | undefined> {
  return visitedIds.includes(id) ? undefined : (yield* findRecord('aliases', matchFields({ id })))?.targetId;
}

/** Returns the record with `id`, following the alias of a person or lead that was joined into another. */
export function* getRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  visitedIds: string[] = [],
): Reading<RecordTypes[Name] | undefined> {
  const record = yield* findRecord(collection, matchFields({ id }));
  if (record || (collection !== 'people' && collection !== 'leads')) return record;
  const targetId = yield* findAliasTarget(id, visitedIds);
  return targetId === undefined ? undefined : yield* getRecord(collection, targetId, [...visitedIds, id]);
}

export function* requireRecord<Name extends CollectionName>(collection: Name, id: string): Reading<RecordTypes[Name]> {
  const record = yield* getRecord(collection, id);
  if (!record) throw new Refusal(404, 'not_found');
  return record;
}
