import { createFieldRefusal } from '@/domain/commands/refusal';
import { matchFields } from '@/domain/records/query';
import type { Workload } from '@/domain/users/accounts';
import type { User } from '@/domain/users/schema';
import type { StoredChangeSet } from '../feed/commit';
import { findById } from '../store/reads';
import type { StoreReader } from '../store/store';
import { addUserToEvents } from './memberships';

async function findAssignedRecords(reader: StoreReader, user: User) {
  const leads = await reader.find('leads', { where: matchFields({ ownerId: user.id }) });
  const followUps = await reader.find('followUps', { where: matchFields({ assigneeId: user.id, status: 'open' }) });
  const eventIds = [...new Set([...leads, ...followUps].map((record) => record.eventId))];
  return { leads, followUps, eventIds };
}

export async function readWorkload(reader: StoreReader, user: User): Promise<Workload> {
  const { leads, followUps, eventIds } = await findAssignedRecords(reader, user);
  return { leadCount: leads.length, openFollowUpCount: followUps.length, eventIds };
}

/** Gives the leads and open follow-ups of `user` to the successor, who joins their events in order to reach them. */
export async function handOverWorkload(
  changes: StoredChangeSet,
  reader: StoreReader,
  { user, successorId, now }: { user: User; successorId: string; now: Date },
): Promise<void> {
  const successor = await findById(reader, 'users', successorId);
  if (!successor || successor.id === user.id || successor.status === 'disabled')
    throw createFieldRefusal('successorId', 'invalid_successor');

  const { leads, followUps, eventIds } = await findAssignedRecords(reader, user);
  const updatedAt = now.toISOString();
  for (const lead of leads) changes.put('leads', { ...lead, ownerId: successorId, updatedAt });
  for (const followUp of followUps) changes.put('followUps', { ...followUp, assigneeId: successorId, updatedAt });
  await addUserToEvents(changes, reader, successor, eventIds);
}
