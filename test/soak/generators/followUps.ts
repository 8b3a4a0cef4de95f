import { assignFields, editNote } from './context';

const isOpen = (followUp) => followUp.status === 'open';

function changeStatus({ id }, status) {
  return { recordId: id, input: { id }, fields: { status } };
}

function generateLink({ random, pickRecord }) {
  if (random.drawBoolean(0.2)) return {};
  return random.drawBoolean(0.7)
    ? { leadId: pickRecord('leads').id }
    : { conversationId: pickRecord('conversations').id };
}

export const followUpGenerators = {
  createFollowUp: {
    weight: 7,
    generateSave(context) {
      const { random, eventId, userId, createId, pickUserId, text } = context;
      const assigneeId = random.drawBoolean() ? userId : pickUserId();
      const fields = { eventId, assigneeId, title: text, dueAt: '2027-03-22T09:00:00.000Z' };
      return {
        ...assignFields(createId(), fields, { ...generateLink(context), note: text }),
        note: { field: 'note', deletedText: '' },
      };
    },
  },
  updateFollowUp: {
    weight: 6,
    permission: 'owner',
    generateSave(context) {
      const { random, pickRecord, pickUserId, text } = context;
      const followUp = pickRecord('followUps', isOpen);
      if (random.drawBoolean(0.3))
        return { ...assignFields(followUp.id, { assigneeId: pickUserId() }), permission: 'manager' };
      const { editedNote, note } = editNote(context, followUp, 'note');
      return { ...assignFields(followUp.id, { title: text }, { note: editedNote, baseNote: followUp.note }), note };
    },
  },
  completeFollowUp: {
    weight: 6,
    permission: 'owner',
    generateSave: ({ pickRecord }) => ({ ...changeStatus(pickRecord('followUps', isOpen), 'completed'), holdMs: 5000 }),
  },
  reopenFollowUp: {
    weight: 4,
    permission: 'manager',
    generateSave: ({ pickRecord }) =>
      changeStatus(
        pickRecord('followUps', (followUp) => !isOpen(followUp)),
        'open',
      ),
  },
};
