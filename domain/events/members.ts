import { createFieldRefusal } from '../commands/refusal';
import { getRecord, requireRecord, type Reading } from '../records/reading';
import type { User } from '../users/schema';
import type { FairEvent } from './schema';

/** An administrator keeps the events that they created, whether or not `memberIds` lists them. */
export function isEventCreator(user: User, event: FairEvent): boolean {
  return user.role === 'admin' && event.createdBy === user.id;
}

/** Whether `user` can be given leads and follow-ups of `event`. */
export function isEventMember(user: User, event: FairEvent): boolean {
  return user.status !== 'disabled' && (isEventCreator(user, event) || event.memberIds.includes(user.id));
}

/** Returns the member with `userId`, or refuses the input field named `field`. */
export function* requireEventMember(eventId: string, userId: string, field: string): Reading<User> {
  const event = yield* requireRecord('events', eventId);
  const user = yield* getRecord('users', userId);
  if (!user || !isEventMember(user, event)) throw createFieldRefusal(field, 'not_event_member');
  return user;
}
