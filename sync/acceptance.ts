import { COMPANY_SCOPE, type CommitResponse } from '@/domain/protocol/changeFeed';
import type { SyncContext } from './context';
import type { QueuedWrite } from './queuedWrite';

const RETENTION_MS = 14 * 24 * 60 * 60_000;

/**
 * Stores the answer before the write leaves the queue, so an interruption only causes a harmless replay. The commit is
 * logged first, because it is what reveals that a restore lost the records of the answer.
 */
export async function acceptWrite(context: SyncContext, write: QueuedWrite, response: CommitResponse): Promise<void> {
  const { confirmed, records, acceptedWrites, queue } = context;
  const { commitId, serverTime, occurredAt, changesByScope } = response;
  await acceptedWrites.add({ write: { ...write, occurredAt }, commitId, acceptedAt: serverTime });
  for (const [scope, changes] of Object.entries(changesByScope)) {
    // An administrator is also answered with the records of events that their device does not replicate.
    if (scope !== COMPANY_SCOPE && !records.listConfirmedEventIds().includes(scope)) continue;
    const state = confirmed.getScopeState(scope);
    // The feed has already delivered, or superseded, every change up to its position.
    await confirmed.updateScope(scope, { changes: changes.filter((change) => change.version > state.position), state });
  }
  await queue.remove(write);
}

/** Removes expired writes and their files. Call it only after the server has confirmed that it has their commits. */
export async function pruneAcceptedWrites(context: SyncContext, serverTime: number): Promise<void> {
  const { acceptedWrites, mediaOutbox, queue } = context;
  const expiredEntries = await acceptedWrites.list({ acceptedBefore: serverTime - RETENTION_MS });
  if (expiredEntries.length === 0) return;
  const queuedMediaIds = queue.writes.get().flatMap((write) => write.mediaIds);
  for (const mediaId of expiredEntries.flatMap((entry) => entry.write.mediaIds)) {
    if (!queuedMediaIds.includes(mediaId)) await mediaOutbox.remove(mediaId);
  }
  await acceptedWrites.remove(expiredEntries.map((entry) => entry.write.id));
}
