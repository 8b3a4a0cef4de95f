import { z } from 'zod';
import { requireEvent, requireEventRecord } from '../access/eventRecords';
import { canEditRecord, type Actor } from '../access/permissions';
import { createFieldRefusal, Refusal } from '../commands/refusal';
import { getRecord, type Reading } from '../records/reading';
import { idField } from '../validation/fields';
import type { FollowUp } from './schema';

export const followUpLinksSchema = z.object({
  eventId: idField.optional().describe('Required unless leadId or conversationId is given.'),
  leadId: idField.nullish(),
  conversationId: idField.nullish(),
});

/** Covers completing too. */
export function canEditFollowUp(actor: Actor, { createdBy, assigneeId }: FollowUp): boolean {
  return canEditRecord(actor, createdBy, assigneeId);
}

/** Derives the event and person of a new follow-up, refusing links that disagree about either. */
export function* resolveLinks(
  links: z.output<typeof followUpLinksSchema>,
  actor: Actor,
): Reading<Pick<FollowUp, 'eventId' | 'personId'>> {
  const { leadId, conversationId } = links;
  const lead = leadId ? yield* requireEventRecord('leads', leadId, actor) : undefined;
  const conversation = conversationId ? yield* requireEventRecord('conversations', conversationId, actor) : undefined;
  const linkedRecord = lead ?? conversation;
  const eventId = links.eventId ?? linkedRecord?.eventId;
  if (!eventId) throw createFieldRefusal('eventId', 'required');
  yield* requireEvent(eventId, actor);

  if (lead && lead.eventId !== eventId) throw createFieldRefusal('leadId', 'different_event');
  if (conversation && conversation.eventId !== eventId) throw createFieldRefusal('conversationId', 'different_event');
  if (lead && conversation && lead.personId !== conversation.personId) {
    throw createFieldRefusal('conversationId', 'different_person');
  }
  if (!linkedRecord) return { eventId, personId: null };

  // After a merge, the answer to another write can give a device the linked record before the feed gives it the person.
  const person = yield* getRecord('people', linkedRecord.personId);
  if (person?.erasedAt) throw new Refusal(410, 'person_erased');
  return { eventId, personId: person?.id ?? linkedRecord.personId };
}
