import type { MediaStorage } from './media/mediaStorage';
import type { Store } from './store/store';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** The parts that an entry point passes to `buildServer`. */
export interface ServerDependencies {
  store: Store;
  media: MediaStorage;
  clock: Clock;
}
