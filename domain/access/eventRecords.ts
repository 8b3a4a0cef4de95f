import { Refusal } from '../commands/refusal';
import type { FairEvent } from '../events/schema';
import type { CollectionName, RecordTypes } from '../records/collections';
import { requireRecord, type Reading } from '../records/reading';
import { assertEventAccess, canAccessEvent, type Actor } from './permissions';

type EventRecordCollection = {
  [Name in CollectionName]: RecordTypes[Name] extends { eventId: string } ? Name : never;
}[CollectionName];

export function* requireEvent(eventId: string, actor: Actor): Reading<FairEvent> {
  assertEventAccess(actor, eventId);
  return yield* requireRecord('events', eventId);
}

/** A record of an inaccessible event is refused like a missing one, so its existence does not leak. */
export function* requireEventRecord<Name extends EventRecordCollection>(
  collection: Name,
  id: string,
  actor: Actor,
): Reading<RecordTypes[Name]> {
  const record = yield* requireRecord(collection, id);
  if (!canAccessEvent(actor, record.eventId)) throw new Refusal(404, 'not_found');
  return record;
}
