import type { CommitResponse } from '@/domain/protocol/changeFeed';
import type { SyncContext } from './context';
import type { ScopeState } from './ports';
import { listStrings, mapStrings, type QueuedWrite } from './queuedWrite';

export const UNREAD_SCOPE_STATE: ScopeState = { cursor: null, position: 0, isResetting: true, syncedAt: null };

/** Stores the answer before the write leaves the queue, so an interruption only causes a harmless replay. */
export async function acceptWrite(context: SyncContext, write: QueuedWrite, response: CommitResponse): Promise<void> {
  const { confirmed, acceptedWrites, queue, clock } = context;
  for (const [scope, changes] of Object.entries(response.changesByScope)) {
    const state = confirmed.scopeStates.get()[scope] ?? UNREAD_SCOPE_STATE;
    // The feed has already delivered, or superseded, every change up to its position.
    await confirmed.updateScope(scope, { changes: changes.filter((change) => change.version > state.position), state });
  }
  await acceptedWrites.add({ write, commitId: response.commitId, acceptedAt: clock.getWallTime() });
  await queue.remove(write);
}

/** Handles a 409 for a second lead: later writes and open screens switch to the existing lead. */
export async function adoptExistingLead(
  { confirmed, queue }: SyncContext,
  write: QueuedWrite,
  existingLeadId: string,
): Promise<void> {
  const { eventId, recordId } = write;
  if (eventId !== null && recordId !== existingLeadId) {
    const alias = { id: recordId, version: 1, targetId: existingLeadId, eventId };
    await confirmed.updateScope(eventId, {
      changes: [{ collection: 'aliases', id: alias.id, version: alias.version, record: alias }],
    });
    for (const later of queue.writes.get()) {
      if (later.id === write.id || !listStrings(later).includes(recordId)) continue;
      await queue.put(mapStrings(later, (value) => (value === recordId ? existingLeadId : value)));
    }
  }
  await queue.remove(write);
}
