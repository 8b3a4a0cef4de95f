import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Observable } from '@/sync/observable';
import { RECORDS_QUERY_KEY, subscribeToRecords } from './recordRefresh';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Each list shows the version of the leads at which it was last read. */
function createDevice() {
  const queryClient = new QueryClient();
  const changedCollections = new Observable(new Set());
  let version = 1;
  subscribeToRecords(queryClient, { changedCollections });
  return {
    changeCollection(collection) {
      if (collection === 'leads') version++;
      changedCollections.set(new Set([collection]));
    },
    mountList(name, isInBackground) {
      const readResult = vi.fn(() => ({ result: version, collections: ['leads'] }));
      const list = { isInBackground, readResult, readVersion: () => observer.getCurrentResult().data.result };
      const observer = new QueryObserver(queryClient, {
        queryKey: [RECORDS_QUERY_KEY, name],
        queryFn: readResult,
        initialData: readResult(),
        staleTime: Infinity,
        meta: { isInBackground: () => list.isInBackground },
      });
      observer.subscribe(() => {});
      return list;
    },
  };
}

const readVersions = (lists) => lists.map((list) => list.readVersion());

test('a change reaches a visible list before a hidden one', async () => {
  const device = createDevice();
  const lists = [device.mountList('hidden', true), device.mountList('visible', false)];
  device.changeCollection('leads');
  await vi.advanceTimersByTimeAsync(0);
  expect(readVersions(lists)).toEqual([1, 2]);
});

test('hidden lists are refreshed one at a time', async () => {
  const device = createDevice();
  const lists = [device.mountList('first', true), device.mountList('second', true)];
  device.changeCollection('leads');
  await vi.advanceTimersByTimeAsync(100);
  expect(readVersions(lists)).toEqual([2, 1]);
  await vi.advanceTimersByTimeAsync(100);
  expect(readVersions(lists)).toEqual([2, 2]);
});

test('a stale list that becomes visible does not wait for its turn', async () => {
  const device = createDevice();
  const lists = ['first', 'second', 'third'].map((name) => device.mountList(name, true));
  device.changeCollection('leads');
  lists[2].isInBackground = false;
  await vi.advanceTimersByTimeAsync(100);
  expect(readVersions(lists)).toEqual([2, 1, 2]);
});

test('a change during the refresh of a hidden list is not lost', async () => {
  const device = createDevice();
  const list = device.mountList('hidden', true);
  device.changeCollection('leads');
  // Runs the timer, but not the promise that delivers the result.
  vi.advanceTimersByTime(100);
  device.changeCollection('leads');
  await vi.advanceTimersByTimeAsync(1000);
  expect(list.readVersion()).toBe(3);
});

test('a change of another collection runs no selector', async () => {
  const device = createDevice();
  const list = device.mountList('visible', false);
  list.readResult.mockClear();
  device.changeCollection('products');
  await vi.advanceTimersByTimeAsync(1000);
  expect(list.readResult).not.toHaveBeenCalled();
});
