import { requireEvent } from '../access/eventRecords';
import { assertAllowed, canManageTeam } from '../access/permissions';
import { claimId, defineCommand } from '../commands/command';
import { Refusal } from '../commands/refusal';
import { requireEventMember } from '../events/members';
import { attendeeReferenceSchema, resolveAttendee } from '../people/attendees';
import { idField } from '../validation/fields';
import { addLead, ensureLead, findLead } from './leadRecord';

export const createLead = defineCommand({
  name: 'createLead',
  summary: 'Create a lead; a second one for a person and event answers 409 with existingLeadId',
  method: 'POST',
  path: '/leads',
  collection: 'leads',
  input: attendeeReferenceSchema.extend({ id: idField.optional(), ownerId: idField.optional() }),
  *run(input, context) {
    const { actor } = context;
    const { id: eventId } = yield* requireEvent(input.eventId, actor);
    const { id: personId } = yield* resolveAttendee(input, context);
    const existingLead = yield* findLead({ eventId, personId });
    // A refusal would discard the inline person, who was just joined into the person of that lead.
    if (existingLead && !input.personId) {
      return yield* ensureLead({ id: input.id ?? existingLead.id, eventId, personId }, context);
    }
    if (existingLead) throw new Refusal(409, 'lead_exists', { existingLeadId: existingLead.id });

    const ownerId = input.ownerId ?? actor.id;
    if (ownerId !== actor.id) {
      assertAllowed(canManageTeam(actor));
      yield* requireEventMember(eventId, ownerId, 'ownerId');
    }
    const id = yield* claimId('leads', input.id, context);
    return addLead({ id, eventId, personId, ownerId }, context);
  },
});
