import { setImmediate } from 'node:timers/promises';

const CHUNK_SIZE = 200;

/** Yields `items` in chunks and returns to the event loop between them, so that other requests are served. */
export async function* iterateChunks<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    yield items.slice(start, start + CHUNK_SIZE);
    await setImmediate();
  }
}
