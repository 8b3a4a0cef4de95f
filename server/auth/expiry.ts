import type { StoredChangeSet } from '../feed/commit';
import type { StoreReader } from '../store/store';

const MAX_REMOVALS_PER_CALL = 20;

export function computeExpiry(now: Date, lifetimeMs: number): string {
  return new Date(now.getTime() + lifetimeMs).toISOString();
}

export function isExpired({ expiresAt }: { expiresAt: string }, now: Date): boolean {
  return expiresAt <= now.toISOString();
}

/** Called wherever a record is added to `collection`, which bounds its size without a scheduled job. */
export async function removeExpiredRecords(
  changes: StoredChangeSet,
  reader: StoreReader,
  collection: 'attemptCounters' | 'ssoAttempts' | 'ssoCodes',
  now: Date,
): Promise<void> {
  const expiredRecords = await reader.find(collection, {
    where: [{ field: 'expiresAt', lessThan: now.toISOString() }],
    limit: MAX_REMOVALS_PER_CALL,
  });
  for (const record of expiredRecords) changes.remove(collection, record);
}
