import { z } from 'zod';
import { requireEvent, requireEventRecord } from '../access/eventRecords';
import { assertAllowed, canManageTeam } from '../access/permissions';
import { claimId, defineCommand } from '../commands/command';
import { Refusal } from '../commands/refusal';
import { requireEventMember } from '../events/members';
import { attendeeReferenceSchema, resolveAttendee } from '../people/attendees';
import { requirePerson } from '../people/lookup';
import { idField, noteField } from '../validation/fields';
import { addLead, ensureLead, findLead } from './leadRecord';
import { LEAD_STAGES } from './schema';

export const createLead = defineCommand({
  name: 'createLead',
  summary: 'Create a lead; a second one for a person and event answers 409 with existingLeadId',
  method: 'POST',
  path: '/leads',
  collection: 'leads',
  input: attendeeReferenceSchema.extend({
    id: idField.optional(),
    ownerId: idField.optional(),
    joinsExistingLead: z
      .boolean()
      .optional()
      .describe('Makes id an alias of an existing lead instead of answering 409.'),
  }),
  *run(input, context) {
    const { actor } = context;
    const { id: eventId } = yield* requireEvent(input.eventId, actor);
    const { id: personId } = yield* resolveAttendee(input, context);
    const leadFields = { eventId, personId, isNewPerson: personId === input.person?.id };
    const existingLead = yield* findLead(leadFields);
    // A refusal would discard the inline person, who was just joined into the person of that lead.
    if (existingLead && (!input.personId || input.joinsExistingLead)) {
      return yield* ensureLead({ ...leadFields, id: input.id ?? existingLead.id }, context);
    }
    if (existingLead) throw new Refusal(409, 'lead_exists', { existingLeadId: existingLead.id });

    const ownerId = input.ownerId ?? actor.id;
    if (ownerId !== actor.id) {
      assertAllowed(canManageTeam(actor));
      yield* requireEventMember(eventId, ownerId, 'ownerId');
    }
    const id = yield* claimId('leads', input.id, context);
    return yield* addLead({ ...leadFields, id, ownerId }, context);
  },
});

export const moveLeadStage = defineCommand({
  name: 'moveLeadStage',
  summary: 'Move a lead to any stage and append the move to its history',
  method: 'POST',
  path: '/leads/:id/stage',
  collection: 'leads',
  input: z.object({
    id: idField,
    stage: z.enum(LEAD_STAGES),
    reason: noteField.nullish(),
    moveId: idField.optional().describe('The id of the history entry. A move with a known id changes nothing.'),
  }),
  *run({ id, stage, reason, moveId }, { actor, occurredAt, changes }) {
    const lead = yield* requireEventRecord('leads', id, actor);
    assertAllowed(canManageTeam(actor));
    if (moveId && lead.stageHistory.some((move) => move.id === moveId)) return lead;
    // Refuses a reason when the person was erased, so a late write cannot store text about them.
    if (reason) yield* requirePerson(lead.personId, actor);

    const move = { id: moveId, stage, at: occurredAt, by: actor.id, reason: reason || undefined };
    return changes.put('leads', {
      ...lead,
      stage,
      stageHistory: [...lead.stageHistory, move],
      lastActivityAt: occurredAt > lead.lastActivityAt ? occurredAt : lead.lastActivityAt,
      updatedAt: occurredAt,
    });
  },
});

export const changeLeadOwner = defineCommand({
  name: 'changeLeadOwner',
  summary: 'Give a lead to another member of its event',
  method: 'PUT',
  path: '/leads/:id',
  collection: 'leads',
  input: z.object({ id: idField, ownerId: idField }),
  *run({ id, ownerId }, { actor, occurredAt, changes }) {
    const lead = yield* requireEventRecord('leads', id, actor);
    assertAllowed(canManageTeam(actor));
    yield* requireEventMember(lead.eventId, ownerId, 'ownerId');
    return changes.put('leads', { ...lead, ownerId, updatedAt: occurredAt });
  },
});
