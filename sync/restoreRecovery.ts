import { UNREAD_SCOPE_STATE } from './acceptance';
import type { SyncContext } from './context';

const RETENTION_MS = 14 * 24 * 60 * 60_000;

/** Queues the accepted writes again and restarts every feed. Each step can be repeated after an interruption. */
export async function recoverFromRestore({ acceptedWrites, queue, confirmed }: SyncContext): Promise<void> {
  const acceptedEntries = await acceptedWrites.list();
  for (const write of [...acceptedEntries.map((entry) => entry.write), ...queue.writes.get()]) {
    await queue.put({ ...write, isRecovering: true, isUploaded: write.mediaIds.length === 0, problem: null });
  }
  for (const [scope, { syncedAt }] of Object.entries(confirmed.scopeStates.get())) {
    await confirmed.updateScope(scope, { markStale: true, changes: [], state: { ...UNREAD_SCOPE_STATE, syncedAt } });
  }
  await acceptedWrites.remove(acceptedEntries.map((entry) => entry.write.id));
}

export async function pruneAcceptedWrites({ acceptedWrites, mediaOutbox, clock }: SyncContext): Promise<void> {
  const expiredEntries = await acceptedWrites.list({ acceptedBefore: clock.getWallTime() - RETENTION_MS });
  for (const mediaId of expiredEntries.flatMap((entry) => entry.write.mediaIds)) await mediaOutbox.remove(mediaId);
  await acceptedWrites.remove(expiredEntries.map((entry) => entry.write.id));
}
