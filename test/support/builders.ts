import { randomUUID } from 'node:crypto';
import { DEV_USERS } from '@/dev/accounts';
import { SAMPLE_FAIR } from '@/dev/sample/fair';

export const { eventId, standId } = SAMPLE_FAIR;

/** A valid person who is never the same as another one. */
export function buildPerson(fields = {}) {
  return {
    firstName: 'Elif',
    lastName: 'Aydın',
    company: 'Aydın Dental',
    email: `${randomUUID()}@visitor.example`,
    ...fields,
  };
}

export function buildConversation(fields = {}) {
  return { eventId, standId, type: 'sales', person: buildPerson(), ...fields };
}

export function createPerson(client, fields = {}) {
  return client.create('/people', buildPerson({ eventId, ...fields }));
}

export function createConversation(client, fields = {}) {
  return client.create('/conversations', buildConversation(fields));
}

export function createLead(client, fields = {}) {
  return client.create('/leads', { eventId, person: buildPerson(), ...fields });
}

/** Creates an event with one stand and returns both ids. */
export async function createFair(admin, memberNames, name = 'Istanbul Dental Show') {
  const memberIds = memberNames.map((userName) => DEV_USERS[userName].id);
  const event = await admin.create('/events', {
    name,
    startDate: '2026-05-06',
    endDate: '2026-05-09',
    timeZone: 'Europe/Istanbul',
    memberIds,
  });
  const stand = await admin.create('/stands', { eventId: event.id, name: 'B-12' });
  return { eventId: event.id, standId: stand.id };
}
