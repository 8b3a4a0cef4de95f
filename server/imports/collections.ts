import { setImmediate } from 'node:timers/promises';

const CHUNK_SIZE = 200;

/** Yields `items` in chunks and returns to the event loop between them, so that other requests are served. */
export async function* iterateChunks<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    yield items.slice(start, start + CHUNK_SIZE);
    await setImmediate();
  }
}

/** Returns the first of the items with the highest score. */
export function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
