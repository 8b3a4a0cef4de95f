import type { Person } from '../people/schema';
import type { ChangeWriter } from '../records/changeSet';
import type { Reading } from '../records/reading';
import { findLinkedRecords, listIds } from './linkedRecords';

/** Names every field without a spread, so that a field added to `Person` fails to compile until it is handled here. */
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

/**
 * Removes all text about `people` except sent quotations. Conversations and leads stay, so the figures of an event
 * do not change. Returns the ids of all records about them.
 */
export function* eraseRecords(people: Person[], erasedAt: string, changes: ChangeWriter): Reading<string[]> {
  const linked = yield* findLinkedRecords(listIds(people));
  const { attendances, conversations, leads, followUps, quotations, aliases } = linked;
  for (const person of people) changes.put('people', buildBlankPerson(person, erasedAt));
  for (const attendance of attendances) changes.put('attendances', { ...attendance, badgeIds: [] });
  for (const conversation of conversations) {
    changes.put('conversations', { ...conversation, topics: [], interestNote: '', generalNote: '', searchText: '' });
  }
  for (const lead of leads) {
    changes.put('leads', { ...lead, stageHistory: lead.stageHistory.map(({ reason, ...move }) => move) });
  }
  for (const followUp of followUps) changes.remove('followUps', followUp);
  for (const quotation of quotations) if (quotation.status !== 'sent') changes.remove('quotations', quotation);
  return listIds([...people, ...aliases, ...conversations, ...leads, ...followUps, ...quotations]);
}
