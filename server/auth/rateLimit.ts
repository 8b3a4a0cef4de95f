import { Refusal } from '@/domain/commands/refusal';
import type { ServerDependencies } from '../dependencies';
import { commitChanges, type StoredChangeSet } from '../feed/commit';
import { findByIds } from '../store/reads';
import type { StoreReader } from '../store/store';
import { computeExpiry, isExpired, removeExpiredRecords } from './expiry';
import { hashSecret } from './secrets';

const WINDOW_MS = 15 * 60_000;

/** At most `maxAttempts` per `key` in a window of 15 minutes. */
export interface RateLimit {
  key: string;
  maxAttempts: number;
}

/** Limits guessing an account's secret. The strict limit is per account and address, because a stand shares one address. */
export function listGuessLimits(action: string, email: string, ipAddress: string): RateLimit[] {
  return [
    { key: `${action} ${ipAddress} ${email}`, maxAttempts: 10 },
    { key: `${action} ${email}`, maxAttempts: 100 },
    { key: `${action} ${ipAddress}`, maxAttempts: 1000 },
  ];
}

function findCounters(reader: StoreReader, limits: RateLimit[]) {
  return findByIds(
    reader,
    'attemptCounters',
    limits.map(({ key }) => hashSecret(key)),
  );
}

/** Returns the counters of `limits` with one more attempt, or refuses with 429. */
async function computeNextCounters(reader: StoreReader, limits: RateLimit[], now: Date) {
  const activeCounters = (await findCounters(reader, limits)).filter((counter) => !isExpired(counter, now));
  return limits.map(({ key, maxAttempts }) => {
    const id = hashSecret(key);
    const newCounter = { id, attemptCount: 0, expiresAt: computeExpiry(now, WINDOW_MS) };
    const counter = activeCounters.find((candidate) => candidate.id === id) ?? newCounter;
    if (counter.attemptCount >= maxAttempts) {
      const remainingMinutes = Math.ceil((Date.parse(counter.expiresAt) - now.getTime()) / 60_000);
      throw new Refusal(429, 'too_many_attempts', { values: { count: remainingMinutes } });
    }
    return { ...counter, attemptCount: counter.attemptCount + 1 };
  });
}

/** Counts one attempt against each limit, or refuses with 429. Counters are stored, so all processes share them. */
export async function consumeAttempt(
  { store, clock }: Pick<ServerDependencies, 'store' | 'clock'>,
  limits: RateLimit[],
): Promise<void> {
  const now = clock.now();
  // Checks first without the write lock, so that refused attempts do not delay the writes of signed-in users.
  await computeNextCounters(store, limits, now);
  await commitChanges(store, async (changes, reader) => {
    await removeExpiredRecords(changes, reader, 'attemptCounters', now);
    for (const counter of await computeNextCounters(reader, limits, now)) changes.put('attemptCounters', counter);
  });
}

/** Reverts `consumeAttempt` after a success, so only failures count. */
export async function refundAttempt(changes: StoredChangeSet, reader: StoreReader, limits: RateLimit[]): Promise<void> {
  for (const counter of await findCounters(reader, limits)) {
    changes.put('attemptCounters', { ...counter, attemptCount: Math.max(0, counter.attemptCount - 1) });
  }
}
