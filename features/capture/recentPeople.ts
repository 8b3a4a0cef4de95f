import type { Person } from '@/domain/people/schema';
import type { RecordReader } from '@/domain/records/collections';
import { matchFields } from '@/domain/records/query';

const RECENT_PERSON_COUNT = 5;
/** Leaves room for repeated visits and erased people. */
const CONVERSATION_COUNT = 4 * RECENT_PERSON_COUNT;

/** Returns the people of the user's latest conversations at the event, followed by those of the team's. */
export function selectRecentPeople(records: RecordReader, eventId: string, ownUserId: string): Person[] {
  const conversations = [ownUserId, undefined].flatMap((userId) =>
    records.find('conversations', {
      where: matchFields({ eventId, userId }),
      orderBy: { field: 'createdAt', direction: 'desc' },
      limit: CONVERSATION_COUNT,
    }),
  );
  return [...new Set(conversations.map(({ personId }) => personId))]
    .flatMap((id) => records.find('people', { where: matchFields({ id, erasedAt: null }) }))
    .slice(0, RECENT_PERSON_COUNT);
}
