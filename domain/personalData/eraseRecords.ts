import type { Conversation } from '../conversations/schema';
import type { Lead } from '../leads/schema';
import type { Person } from '../people/schema';
import type { ChangeWriter } from '../records/changeSet';
import type { Reading } from '../records/reading';
import { findLinkedRecords, listIds } from './linkedRecords';

// These builders name every field, so that a new field fails to compile until it is handled here.

function buildBlankPerson({ id, version, source, createdBy, createdAt }: Person, erasedAt: string): Person {
  return {
    id,
    version,
    firstName: '',
    lastName: '',
    company: '',
    jobTitle: null,
    email: null,
    phone: null,
    country: null,
    source,
    cardImageUrl: null,
    privacyNotice: null,
    marketingConsent: null,
    alternateValues: [],
    nameKey: '',
    searchText: '',
    createdBy,
    createdAt,
    erasedAt,
  };
}

function buildBlankConversation(conversation: Conversation): Conversation {
  const { id, version, eventId, standId, personId, userId, type, interestAreas, createdAt, updatedAt } = conversation;
  const blankTexts = { topics: [], interestNote: '', generalNote: '', searchText: '' };
  return { id, version, eventId, standId, personId, userId, type, interestAreas, createdAt, updatedAt, ...blankTexts };
}

function buildBlankLead(lead: Lead): Lead {
  const { id, version, eventId, personId, ownerId, stage, lastActivityAt, createdAt, updatedAt } = lead;
  const stageHistory = lead.stageHistory.map(({ reason, ...move }) => move);
  return { id, version, eventId, personId, ownerId, stage, stageHistory, lastActivityAt, createdAt, updatedAt };
}

/**
 * Removes all text about `people` except sent quotations. Conversations and leads stay, so the figures of an event
 * do not change. Returns the ids of all records about them.
 */
export function* eraseRecords(people: Person[], erasedAt: string, changes: ChangeWriter): Reading<string[]> {
  const linked = yield* findLinkedRecords(listIds(people));
  const { attendances, conversations, leads, followUps, quotations, aliases } = linked;
  for (const person of people) changes.put('people', buildBlankPerson(person, erasedAt));
  for (const attendance of attendances) changes.put('attendances', { ...attendance, badgeIds: [] });
  for (const conversation of conversations) changes.put('conversations', buildBlankConversation(conversation));
  for (const lead of leads) changes.put('leads', buildBlankLead(lead));
  for (const followUp of followUps) changes.remove('followUps', followUp);
  for (const quotation of quotations) if (quotation.status !== 'sent') changes.remove('quotations', quotation);
  return listIds([...people, ...aliases, ...conversations, ...leads, ...followUps, ...quotations]);
}
