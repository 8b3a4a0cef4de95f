import { matchFields, type FilterOf } from '../records/query';
import { matchOwnText, matchPersonText, matchSearch } from '../text/search';
import type { Conversation, ConversationType } from './schema';

export interface ConversationCriteria {
  eventId: string;
  standId?: string;
  personId?: string;
  type?: ConversationType;
  q?: string;
}

export function buildConversationFilter({
  eventId,
  standId,
  personId,
  type,
  q,
}: ConversationCriteria): FilterOf<Conversation> {
  return {
    where: [
      ...matchFields({ eventId, standId, personId, type }),
      ...matchSearch<'searchText' | 'personId'>(q, [matchOwnText, matchPersonText]),
    ],
    orderBy: { field: 'createdAt', direction: 'desc' },
  };
}
