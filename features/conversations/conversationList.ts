import dayjs from 'dayjs';
import { buildConversationFilter, type ConversationCriteria } from '@/domain/conversations/filters';
import type { Conversation } from '@/domain/conversations/schema';
import { findLead } from '@/domain/leads/leadRecord';
import type { Person } from '@/domain/people/schema';
import { countLeadingMatches } from '@/domain/records/binarySearch';
import { runReading } from '@/domain/records/reading';
import type { LocalReader } from '@/sync/localRecords';
import type { SyncState } from '@/sync/overlay';

export interface ConversationRowData {
  kind: 'row';
  id: string;
  conversation: Conversation;
  person: Person | undefined;
  hasLead: boolean;
  syncState: SyncState;
}

export interface DayHeadingData {
  kind: 'day';
  /** The start of the day as an ISO timestamp. */
  id: string;
  conversationCount: number | null;
}

export type ConversationListItem = ConversationRowData | DayHeadingData;

export function selectConversationRow(records: LocalReader, conversation: Conversation): ConversationRowData {
  return {
    kind: 'row',
    id: conversation.id,
    conversation,
    person: records.get('people', conversation.personId),
    hasLead: runReading(records, findLead(conversation)) !== undefined,
    syncState: records.getSyncState('conversations', conversation.id),
  };
}

/** Returns the first `limit` conversations with a heading before each day. */
export function selectConversationList(
  records: LocalReader,
  criteria: ConversationCriteria,
  limit: number,
): ConversationListItem[] {
  // A search stops at one page, so it cannot count the conversations of a day.
  const isSearch = Boolean(criteria.q);
  const conversations = records.find('conversations', {
    ...buildConversationFilter(criteria),
    limit: isSearch ? limit : undefined,
  });
  const items: ConversationListItem[] = [];
  let dayEndIndex = 0;

  conversations.slice(0, limit).forEach((conversation, index) => {
    if (index === dayEndIndex) {
      const dayStart = dayjs(conversation.createdAt).startOf('day').toISOString();
      dayEndIndex = countLeadingMatches(conversations, ({ createdAt }) => createdAt >= dayStart);
      items.push({ kind: 'day', id: dayStart, conversationCount: isSearch ? null : dayEndIndex - index });
    }
    items.push(selectConversationRow(records, conversation));
  });
  return items;
}
