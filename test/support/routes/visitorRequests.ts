import { randomUUID } from 'node:crypto';
import { findMediaId } from '@/domain/media/mediaUrl';
import { buildConversation, buildPerson } from '../builders';
import { buildCardPhoto } from '../cardPhotos';
import { buildFollowUp, createCompletedFollowUp, createFollowUp } from '../followUps';

const queryEvent = ({ eventId }) => ({ query: { eventId } });
const addressRecord = (recordName, body) => (fixture) => ({ path: { id: fixture[recordName].id }, body });
const addressAssignedFollowUp =
  (create) =>
  async ({ admin, eventId, users }) => ({
    path: { id: (await create(admin, { eventId, assigneeId: users.owner.id })).id },
  });

export const VISITOR_REQUESTS = {
  'GET /changes': ({ eventId }) => ({ query: { scope: eventId } }),
  'POST /media': () => ({ file: buildCardPhoto() }),
  'GET /media/{id}': ({ person }) => ({ path: { id: findMediaId(person.cardImageUrl) } }),

  'GET /people': queryEvent,
  'POST /people': ({ eventId }) => ({
    body: buildPerson({ eventId, phone: '+49 171 2345678', lastName: randomUUID() }),
  }),
  'GET /people/{id}': addressRecord('person'),
  'PUT /people/{id}': addressRecord('person', { jobTitle: 'Orthodontist' }),
  'POST /people/{id}/badges': ({ eventId, person }) => ({
    path: { id: person.id },
    body: { eventId, badgeId: '100231' },
  }),

  'GET /conversations': queryEvent,
  'POST /conversations': ({ eventId, standId }) => ({
    body: buildConversation({ eventId, standId, leadId: randomUUID() }),
  }),
  'GET /conversations/{id}': addressRecord('conversation'),
  'PUT /conversations/{id}': addressRecord('conversation', { generalNote: 'Wants samples' }),

  'GET /leads': queryEvent,
  'POST /leads': ({ eventId }) => ({ body: { eventId, person: buildPerson() } }),
  'GET /leads/{id}': addressRecord('lead'),
  'PUT /leads/{id}': ({ lead }) => ({ path: { id: lead.id }, body: { ownerId: lead.ownerId } }),
  'POST /leads/{id}/stage': addressRecord('lead', { stage: 'qualified', reason: 'Has a budget' }),

  'GET /followups': queryEvent,
  'POST /followups': ({ eventId, lead }) => ({
    body: buildFollowUp({ eventId, leadId: lead.id, assigneeId: lead.ownerId }),
  }),
  'GET /followups/{id}': addressRecord('followUp'),
  'PUT /followups/{id}': addressRecord('followUp', { note: 'Call after lunch' }),
  'POST /followups/{id}/complete': addressAssignedFollowUp(createFollowUp),
  'POST /followups/{id}/reopen': addressAssignedFollowUp(createCompletedFollowUp),

  'GET /quotations': queryEvent,
  'GET /quotations/{id}': addressRecord('quotation'),
  'PUT /quotations/{clientRequestId}': ({ quotation }) => ({
    path: { clientRequestId: quotation.id },
    body: { ...quotation, generalNote: 'Delivery in May' },
  }),
};
