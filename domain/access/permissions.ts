import { Refusal } from '../commands/refusal';
import type { FairEvent } from '../events/schema';
import type { ConditionOf } from '../records/query';
import type { Role, User } from '../users/schema';

export interface Actor {
  id: string;
  role: Role;
  /** The events in the actor's picker. An administrator also reaches all others. */
  eventIds: string[];
}

/** Matches the events that `user` belongs to or, for an administrator, created. */
export function matchOwnEvents(user: Pick<User, 'id' | 'role'>): ConditionOf<FairEvent> {
  const isMember = { field: 'memberIds', hasElement: user.id } as const;
  return user.role === 'admin' ? { anyOf: [isMember, { field: 'createdBy', equals: user.id }] } : isMember;
}

export function isAdministrator(actor: Pick<Actor, 'role'>): boolean {
  return actor.role === 'admin';
}

/** Covers stage moves, owner changes, reassigning, reopening, merging, exports and the event overview. */
export function canManageTeam(actor: Pick<Actor, 'role'>): boolean {
  return actor.role !== 'staff';
}

export function canAccessEvent(actor: Actor, eventId: string): boolean {
  return isAdministrator(actor) || actor.eventIds.includes(eventId);
}

/** Staff edit a record only when they are one of its `ownerIds`. */
export function canEditRecord(actor: Actor, ...ownerIds: string[]): boolean {
  return canManageTeam(actor) || ownerIds.includes(actor.id);
}

export function assertAllowed(isAllowed: boolean): void {
  if (!isAllowed) throw new Refusal(403, 'forbidden');
}

export function assertEventAccess(actor: Actor, eventId: string): void {
  if (!canAccessEvent(actor, eventId)) throw new Refusal(403, 'event_forbidden');
}
