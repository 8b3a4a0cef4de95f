import { z } from 'zod';
import { requireEventRecord } from '../access/eventRecords';
import { assertAllowed, assertEventAccess, canEditRecord } from '../access/permissions';
import { claimId, defineCommand } from '../commands/command';
import { createFieldRefusal } from '../commands/refusal';
import { ensureLead, recordLeadActivity } from '../leads/leadRecord';
import { attendeeReferenceSchema, resolveAttendee } from '../people/attendees';
import { requirePerson } from '../people/lookup';
import { applyPatch } from '../records/patch';
import { getRecord } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { mergeNote } from '../text/mergeNote';
import { buildSearchText } from '../text/search';
import { baseNoteField, idField, timestampField } from '../validation/fields';
import { conversationFieldsSchema, type Conversation } from './schema';

function addSearchText(conversation: Omit<Conversation, 'searchText'>): Conversation {
  const { topics, interestNote, generalNote } = conversation;
  return { ...conversation, searchText: buildSearchText(...topics, interestNote, generalNote) };
}

export const createConversation = defineCommand({
  name: 'createConversation',
  summary: 'Log a conversation, optionally with a new person and a lead',
  method: 'POST',
  path: '/conversations',
  collection: 'conversations',
  input: conversationFieldsSchema.partial().extend({
    ...attendeeReferenceSchema.shape,
    id: idField.optional(),
    standId: idField,
    type: conversationFieldsSchema.shape.type,
    createdAt: timestampField.optional().describe('When the conversation was held. A future time counts as now.'),
    leadId: idField.optional().describe('Creates a lead with this id, or makes it an alias of the existing lead.'),
  }),
  *run(input, context) {
    const { eventId, standId, type, topics = [], interestAreas = [], interestNote = '', generalNote = '' } = input;
    const { actor, occurredAt, changes } = context;
    assertEventAccess(actor, eventId);
    const stand = yield* getRecord('stands', standId);
    if (stand?.eventId !== eventId) throw createFieldRefusal('standId', 'unknown_stand');

    const id = yield* claimId('conversations', input.id, context);
    const { id: personId } = yield* resolveAttendee(input, context);
    const createdAt = input.createdAt && input.createdAt < occurredAt ? input.createdAt : occurredAt;
    const leadContext = { ...context, occurredAt: createdAt };
    const isNewPerson = personId === input.person?.id;
    if (input.leadId) yield* ensureLead({ id: input.leadId, eventId, personId, isNewPerson }, leadContext);
    else yield* recordLeadActivity({ eventId, personId }, leadContext);

    return changes.put(
      'conversations',
      addSearchText({
        id,
        version: UNCOMMITTED_VERSION,
        eventId,
        standId,
        personId,
        userId: actor.id,
        type,
        topics,
        interestAreas,
        interestNote,
        generalNote,
        createdAt,
        updatedAt: createdAt,
      }),
    );
  },
});

export const updateConversation = defineCommand({
  name: 'updateConversation',
  summary: 'Edit the given fields of a conversation',
  method: 'PUT',
  path: '/conversations/:id',
  collection: 'conversations',
  input: conversationFieldsSchema.partial().extend({
    id: idField,
    baseNotes: z
      .object({ interestNote: baseNoteField, generalNote: baseNoteField })
      .partial()
      .optional()
      .describe('The notes that this edit started from. With them, a concurrent edit of a note is kept too.'),
  }),
  *run({ id, baseNotes, interestNote, generalNote, ...patch }, { actor, occurredAt, changes }) {
    const conversation = yield* requireEventRecord('conversations', id, actor);
    assertAllowed(canEditRecord(actor, conversation.userId));
    // Refuses the edit when the person was erased, so a late write cannot restore their notes.
    yield* requirePerson(conversation.personId, actor);
    return changes.put(
      'conversations',
      addSearchText({
        ...applyPatch(conversation, patch),
        interestNote: mergeNote(conversation.interestNote, interestNote, baseNotes?.interestNote),
        generalNote: mergeNote(conversation.generalNote, generalNote, baseNotes?.generalNote),
        updatedAt: occurredAt,
      }),
    );
  },
});
