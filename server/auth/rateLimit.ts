import { Refusal } from '@/domain/commands/refusal';
import type { ServerDependencies } from '../dependencies';
import { commitChanges, type StoredChangeSet } from '../feed/commit';
import type { StoreReader } from '../store/store';
import { hashSecret } from './secrets';

const WINDOW_MS = 15 * 60_000;
const EXPIRED_COUNTERS_REMOVED_PER_ATTEMPT = 20;

/** At most `maxAttempts` per `key` in a window of 15 minutes. */
export interface RateLimit {
  key: string;
  maxAttempts: number;
}

function findCounters(reader: StoreReader, limits: RateLimit[]) {
  return reader.find('attemptCounters', { where: [{ field: 'id', oneOf: limits.map(({ key }) => hashSecret(key)) }] });
}

/** Counts one attempt against each limit, or refuses with 429. Counters are stored, so all processes share them. */
export function consumeAttempt(
  { store, clock }: Pick<ServerDependencies, 'store' | 'clock'>,
  limits: RateLimit[],
): Promise<void> {
  const now = clock.now();
  return commitChanges(store, async (changes, reader) => {
    const expiredCounters = await reader.find('attemptCounters', {
      where: [{ field: 'expiresAt', lessThan: now.toISOString() }],
      limit: EXPIRED_COUNTERS_REMOVED_PER_ATTEMPT,
    });
    for (const counter of expiredCounters) changes.remove('attemptCounters', counter);

    const activeCounters = (await findCounters(reader, limits)).filter(
      ({ expiresAt }) => expiresAt > now.toISOString(),
    );
    for (const { key, maxAttempts } of limits) {
      const id = hashSecret(key);
      const newCounter = { id, attemptCount: 0, expiresAt: new Date(now.getTime() + WINDOW_MS).toISOString() };
      const counter = activeCounters.find((candidate) => candidate.id === id) ?? newCounter;
      if (counter.attemptCount >= maxAttempts) {
        const remainingMinutes = Math.ceil((Date.parse(counter.expiresAt) - now.getTime()) / 60_000);
        throw new Refusal(429, 'too_many_attempts', { values: { count: remainingMinutes } });
      }
      changes.put('attemptCounters', { ...counter, attemptCount: counter.attemptCount + 1 });
    }
  });
}

/** Reverts `consumeAttempt` after a success, so only failures count. */
export async function refundAttempt(changes: StoredChangeSet, reader: StoreReader, limits: RateLimit[]): Promise<void> {
  for (const counter of await findCounters(reader, limits)) {
    changes.put('attemptCounters', { ...counter, attemptCount: Math.max(0, counter.attemptCount - 1) });
  }
}
