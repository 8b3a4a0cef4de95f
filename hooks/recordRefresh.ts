import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import { createContext } from 'react';
import type { TrackedResult } from '@/domain/records/memoryTables';
import type { LocalRecords } from '@/sync/localRecords';

export const RECORDS_QUERY_KEY = 'records';
/** Leaves the main thread to the visible screen between two refreshes of a hidden one. */
const BACKGROUND_INTERVAL_MS = 100;

/** Tells whether a component is on a tab that is not selected. A function, so that a tab switch renders nothing. */
export const BackgroundCheckContext = createContext<() => boolean>(() => false);

export type RecordQueryMeta = { isInBackground: () => boolean };

const STALE_QUERIES: QueryFilters = { queryKey: [RECORDS_QUERY_KEY], stale: true, type: 'active', exact: false };

/** A run that has not delivered its result yet is outdated by any change, and would mark its query as fresh. */
const isRunning = ({ state }: Query) => state.fetchStatus !== 'idle';

function isInForeground({ observers }: Query): boolean {
  return observers.some(({ options }) => !(options.meta as RecordQueryMeta).isInBackground());
}

/**
 * Runs a selector again when a collection that it has read changes: at once for the screens that the user can see, and
 * one by one afterwards for the other tabs. Returns the function that unsubscribes.
 */
export function subscribeToRecords(queryClient: QueryClient, { changedCollections }: LocalRecords): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isAffected = (query: Query) =>
    isRunning(query) ||
    (query.state.data as TrackedResult).collections.some((collection) => changedCollections.get().has(collection));

  function refreshLater(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      const [nextQuery] = queryClient.getQueryCache().findAll(STALE_QUERIES);
      if (nextQuery) refreshQueries((query) => query === nextQuery || isInForeground(query));
    }, BACKGROUND_INTERVAL_MS);
  }

  function refreshQueries(predicate: QueryFilters['predicate']): void {
    void queryClient.refetchQueries({ ...STALE_QUERIES, predicate });
    refreshLater();
  }

  const unsubscribe = changedCollections.subscribe(() => {
    void queryClient.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY], predicate: isAffected, refetchType: 'none' });
    refreshQueries((query) => isRunning(query) || isInForeground(query));
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
