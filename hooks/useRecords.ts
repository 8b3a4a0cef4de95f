import { useQuery } from '@tanstack/react-query';
import { startTransition, use, useState } from 'react';
import type { Actor } from '@/domain/access/permissions';
import type { CollectionName, RecordTypes } from '@/domain/records/collections';
import type { TrackedResult } from '@/domain/records/memoryTables';
import type { FilterOf } from '@/domain/records/query';
import { getRecord, runReading } from '@/domain/records/reading';
import type { LocalReader } from '@/sync/localRecords';
import { BackgroundCheckContext, RECORDS_QUERY_KEY, type RecordQueryMeta } from './recordRefresh';
import { shareStructure } from './shareStructure';
import { useWorkspace } from './useWorkspace';

/** About three screens of rows. */
const PAGE_SIZE = 25;

const selectorIds = new Map<unknown, number>();

function getSelectorId(selector: unknown): number {
  const selectorId = selectorIds.get(selector) ?? selectorIds.size;
  selectorIds.set(selector, selectorId);
  return selectorId;
}

function shareResult(previousData: unknown, nextData: unknown): TrackedResult {
  const previous = previousData as TrackedResult | undefined;
  const next = nextData as TrackedResult;
  if (!previous) return next;
  const result = shareStructure(previous.result, next.result);
  const isUnchanged = result === previous.result && next.collections.join() === previous.collections.join();
  return isUnchanged ? previous : { ...next, result };
}

/**
 * Returns what `selector` reads from the device's records, and renders again when that changes.
 * `selector` must be a module-level function and `parameters` JSON values, because together they are the cache key.
 */
export function useRecordSelector<Parameters extends unknown[], Result>(
  selector: (records: LocalReader, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const { records } = useWorkspace().engine;
  const readResult = () => records.trackReads(() => selector(records, ...parameters));
  const queryKey = [RECORDS_QUERY_KEY, getSelectorId(selector), parameters];
  const meta: RecordQueryMeta = { isInBackground: use(BackgroundCheckContext) };
  return useQuery({
    queryKey,
    meta,
    queryFn: readResult,
    initialData: readResult,
    structuralSharing: shareResult,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  }).data.result;
}

/** Follows the alias of a person or lead that was joined into another. */
function selectRecord<Name extends CollectionName>(
  records: LocalReader,
  collection: Name,
  id: string | null | undefined,
) {
  return id ? runReading(records, getRecord(collection, id)) : undefined;
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useRecordSelector(selectRecord<Name>, collection, id);
}

function selectRecords<Name extends CollectionName>(
  records: LocalReader,
  collection: Name,
  filter: FilterOf<RecordTypes[Name]>,
) {
  return records.find(collection, filter);
}

export function useRecords<Name extends CollectionName>(
  collection: Name,
  filter: FilterOf<RecordTypes[Name]>,
): RecordTypes[Name][] {
  return useRecordSelector(selectRecords<Name>, collection, filter);
}

const selectActor = (records: LocalReader) => records.getActor();

export function useActor(): Actor {
  return useRecordSelector(selectActor);
}

/** The number of rows that a list reads. It grows by a page on `loadMore` and starts over when `criteria` change. */
export function usePaging(criteria: unknown, pageSize = PAGE_SIZE) {
  const criteriaKey = JSON.stringify(criteria);
  const [state, setState] = useState({ criteriaKey, limit: pageSize });
  const limit = state.criteriaKey === criteriaKey ? state.limit : pageSize;
  // A transition, so that the next page does not interrupt scrolling.
  const loadMore = () => startTransition(() => setState({ criteriaKey, limit: limit + pageSize }));
  return { criteriaKey, limit, loadMore };
}
