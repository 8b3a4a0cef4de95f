import { z } from 'zod';
import { requireEventRecord } from '../access/eventRecords';
import { assertAllowed, canManageTeam } from '../access/permissions';
import { claimId, defineCommand } from '../commands/command';
import { Refusal } from '../commands/refusal';
import { requireEventMember } from '../events/members';
import { recordLeadActivity } from '../leads/leadRecord';
import { requirePerson } from '../people/lookup';
import { applyPatch } from '../records/patch';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { mergeNote } from '../text/mergeNote';
import { baseNoteField, idField } from '../validation/fields';
import { canEditFollowUp, followUpLinksSchema, resolveLinks } from './followUpRecord';
import { followUpFieldsSchema } from './schema';

export const createFollowUp = defineCommand({
  name: 'createFollowUp',
  summary: 'Create a follow-up, assigned to the caller unless assigneeId is given',
  method: 'POST',
  path: '/followups',
  collection: 'followUps',
  input: followUpFieldsSchema
    .partial({ assigneeId: true, note: true })
    .extend({ ...followUpLinksSchema.shape, id: idField.optional() }),
  *run(input, context) {
    const { actor, occurredAt, changes } = context;
    const { title, dueAt, note = '', assigneeId = actor.id, conversationId = null } = input;
    const { eventId, personId } = yield* resolveLinks(input, actor);
    yield* requireEventMember(eventId, assigneeId, 'assigneeId');
    const id = yield* claimId('followUps', input.id, context);
    const lead = personId ? yield* recordLeadActivity({ eventId, personId }, context) : undefined;
    return changes.put('followUps', {
      id,
      version: UNCOMMITTED_VERSION,
      eventId,
      personId,
      leadId: lead?.id ?? null,
      conversationId,
      assigneeId,
      title,
      dueAt,
      note,
      status: 'open',
      completedAt: null,
      createdBy: actor.id,
      createdAt: occurredAt,
      updatedAt: occurredAt,
    });
  },
});

export const updateFollowUp = defineCommand({
  name: 'updateFollowUp',
  summary: 'Edit the given fields of an open follow-up; only managers change its assignee',
  method: 'PUT',
  path: '/followups/:id',
  collection: 'followUps',
  input: followUpFieldsSchema.partial().extend({
    id: idField,
    baseNote: baseNoteField
      .optional()
      .describe('The note that this edit started from. With it, a concurrent edit of the note is kept too.'),
  }),
  *run({ id, note, baseNote, ...patch }, { actor, occurredAt, changes }) {
    const followUp = yield* requireEventRecord('followUps', id, actor);
    assertAllowed(canEditFollowUp(actor, followUp));
    if (followUp.status === 'completed') throw new Refusal(409, 'follow_up_completed');
    // Refuses text when the person was erased, so a late write cannot restore notes about them.
    if (followUp.personId && (note || patch.title)) yield* requirePerson(followUp.personId, actor);
    if (patch.assigneeId && patch.assigneeId !== followUp.assigneeId) {
      assertAllowed(canManageTeam(actor));
      yield* requireEventMember(followUp.eventId, patch.assigneeId, 'assigneeId');
    }
    return changes.put('followUps', {
      ...applyPatch(followUp, patch),
      note: mergeNote(followUp.note, note, baseNote),
      updatedAt: occurredAt,
    });
  },
});

export const completeFollowUp = defineCommand({
  name: 'completeFollowUp',
  summary: 'Complete a follow-up and lock its fields; completing it again changes nothing',
  method: 'POST',
  path: '/followups/:id/complete',
  collection: 'followUps',
  input: z.object({ id: idField }),
  *run({ id }, context) {
    const { actor, occurredAt, changes } = context;
    const followUp = yield* requireEventRecord('followUps', id, actor);
    assertAllowed(canEditFollowUp(actor, followUp));
    if (followUp.status === 'completed') return followUp;
    const { eventId, personId } = followUp;
    if (personId) yield* recordLeadActivity({ eventId, personId }, context);
    return changes.put('followUps', {
      ...followUp,
      status: 'completed',
      completedAt: occurredAt,
      updatedAt: occurredAt,
    });
  },
});

export const reopenFollowUp = defineCommand({
  name: 'reopenFollowUp',
  summary: 'Reopen a completed follow-up; reopening an open one changes nothing',
  method: 'POST',
  path: '/followups/:id/reopen',
  collection: 'followUps',
  input: z.object({ id: idField }),
  *run({ id }, { actor, occurredAt, changes }) {
    const followUp = yield* requireEventRecord('followUps', id, actor);
    assertAllowed(canManageTeam(actor));
    if (followUp.status === 'open') return followUp;
    return changes.put('followUps', { ...followUp, status: 'open', completedAt: null, updatedAt: occurredAt });
  },
});
