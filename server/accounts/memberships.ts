import { isEventMember } from '@/domain/events/members';
import { requireRecord } from '@/domain/records/reading';
import type { User } from '@/domain/users/schema';
import type { StoredChangeSet } from '../feed/commit';
import { runStoreReading } from '../store/reads';
import type { StoreReader } from '../store/store';

export async function addUserToEvents(
  changes: StoredChangeSet,
  reader: StoreReader,
  user: User,
  eventIds: string[],
): Promise<void> {
  for (const eventId of eventIds) {
    const event = await runStoreReading(reader, requireRecord('events', eventId));
    if (!isEventMember(user, event)) changes.put('events', { ...event, memberIds: [...event.memberIds, user.id] });
  }
}
