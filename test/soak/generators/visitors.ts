import { CONVERSATION_TYPES } from '@/domain/conversations/schema';
import { LEAD_STAGES } from '@/domain/leads/schema';
import { getVisitorName, VISITOR_COUNT } from '../visitors';
import { assignFields, editNote } from './context';

/** An erased visitor does not return, so every capture of them precedes their erasure. */
function generatePerson(context) {
  const { random, createId, isErased } = context;
  const index = random.drawInteger(1, VISITOR_COUNT);
  if (isErased(getVisitorName(index))) return generatePerson(context);
  return {
    id: createId(),
    firstName: 'Visitor',
    lastName: getVisitorName(index),
    company: 'Clinic',
    email: `visitor${index}@clinic.example`,
  };
}

function generateAttendee(context) {
  const { random, eventId, pickRecord } = context;
  return random.drawBoolean()
    ? { eventId, person: generatePerson(context) }
    : { eventId, personId: pickRecord('people').id };
}

export const visitorGenerators = {
  createPerson: {
    weight: 4,
    generateSave(context) {
      const person = generatePerson(context);
      return assignFields(person.id, { email: person.email }, { ...person, eventId: context.eventId });
    },
  },
  updatePerson: {
    weight: 8,
    generateSave: ({ random, pickRecord, attachFile, text }) =>
      assignFields(
        pickRecord('people').id,
        random.drawBoolean() ? { jobTitle: text } : { cardImageUrl: attachFile('photo') },
      ),
  },
  addBadge: {
    weight: 2,
    generateSave: ({ pickRecord, eventId, text }) =>
      assignFields(pickRecord('people').id, {}, { eventId, badgeId: text }),
  },
  createConversation: {
    weight: 10,
    generateSave(context) {
      const { random, eventId, userId, createId, pickRecord, text } = context;
      const fields = {
        standId: pickRecord('stands', (stand) => stand.eventId === eventId).id,
        type: 'sales',
        eventId,
        userId,
      };
      const otherInput = {
        ...generateAttendee(context),
        generalNote: text,
        leadId: random.drawBoolean() ? createId() : undefined,
      };
      return { ...assignFields(createId(), fields, otherInput), note: { field: 'generalNote', deletedText: '' } };
    },
  },
  updateConversation: {
    weight: 10,
    permission: 'owner',
    generateSave(context) {
      const { random, pickRecord } = context;
      const conversation = pickRecord('conversations');
      if (random.drawBoolean(0.3)) return assignFields(conversation.id, { type: random.pickItem(CONVERSATION_TYPES) });
      const field = random.pickItem(['generalNote', 'generalNote', 'interestNote']);
      const { editedNote, note } = editNote(context, conversation, field);
      return {
        ...assignFields(conversation.id, {}, { [field]: editedNote, baseNotes: { [field]: conversation[field] } }),
        note,
      };
    },
  },
  createLead: {
    weight: 6,
    generateSave: (context) => assignFields(context.createId(), {}, generateAttendee(context)),
  },
  moveLeadStage: {
    weight: 6,
    permission: 'manager',
    generateSave: ({ random, pickRecord, createId }) =>
      assignFields(pickRecord('leads').id, { stage: random.pickItem(LEAD_STAGES) }, { moveId: createId() }),
  },
  changeLeadOwner: {
    weight: 2,
    permission: 'manager',
    generateSave: ({ pickRecord, pickUserId }) => assignFields(pickRecord('leads').id, { ownerId: pickUserId() }),
  },
};
