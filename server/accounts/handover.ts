import { createFieldRefusal } from '@/domain/commands/refusal';
import { matchFields } from '@/domain/records/query';
import type { Workload } from '@/domain/users/accounts';
import type { User } from '@/domain/users/schema';
import type { StoredChangeSet } from '../feed/commit';
import { findById } from '../store/reads';
import type { Store, StoreReader, ValueCount } from '../store/store';
import { addUserToEvents } from './memberships';

const matchOwnedLeads = (user: User) => matchFields({ ownerId: user.id });
const matchOpenFollowUps = (user: User) => matchFields({ assigneeId: user.id, status: 'open' });
const sumCounts = (counts: ValueCount[]) => counts.reduce((sum, { count }) => sum + count, 0);

export async function readWorkload(store: Store, user: User): Promise<Workload> {
  const [leadCounts, followUpCounts] = await Promise.all([
    store.countByValue('leads', 'eventId', matchOwnedLeads(user)),
    store.countByValue('followUps', 'eventId', matchOpenFollowUps(user)),
  ]);
  return {
    leadCount: sumCounts(leadCounts),
    openFollowUpCount: sumCounts(followUpCounts),
    eventIds: [...new Set([...leadCounts, ...followUpCounts].map(({ value }) => value))],
  };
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

  const leads = await reader.find('leads', { where: matchOwnedLeads(user) });
  const followUps = await reader.find('followUps', { where: matchOpenFollowUps(user) });
  const eventIds = [...new Set([...leads, ...followUps].map(({ eventId }) => eventId))];
  const updatedAt = now.toISOString();
  for (const lead of leads) changes.put('leads', { ...lead, ownerId: successorId, updatedAt });
  for (const followUp of followUps) changes.put('followUps', { ...followUp, assigneeId: successorId, updatedAt });
  await addUserToEvents(changes, reader, successor, eventIds);
}
