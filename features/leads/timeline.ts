import type { Conversation } from '@/domain/conversations/schema';
import type { FollowUp } from '@/domain/followUps/schema';
import type { Lead, StageMove } from '@/domain/leads/schema';
import { listStageMoves } from '@/domain/leads/stageMoves';
import type { Quotation } from '@/domain/quotations/schema';
import type { RecordReader } from '@/domain/records/collections';
import { matchFields } from '@/domain/records/query';

export type TimelineEntry = { id: string; at: string } & (
  | { kind: 'conversation'; conversation: Conversation }
  | { kind: 'followUp'; followUp: FollowUp }
  | { kind: 'quotation'; quotation: Quotation }
  | { kind: 'stageMove'; move: StageMove; isCreation: boolean }
);

/** An older move that arrived later set the stage, so a move never sorts before those that arrived ahead of it. */
function listMoveEntries(lead: Lead): TimelineEntry[] {
  const creationCount = lead.stageHistory.length - listStageMoves(lead).length;
  let latestTime = '';
  return lead.stageHistory.map((move, index) => {
    if (move.at > latestTime) latestTime = move.at;
    return { kind: 'stageMove', id: `move-${index}`, at: latestTime, move, isCreation: index < creationCount };
  });
}

/** Returns the open follow-ups of the lead's person, earliest due first, and then the past, newest first. */
export function selectTimeline(records: RecordReader, leadId: string): TimelineEntry[] {
  const lead = records.get('leads', leadId);
  if (!lead) return [];
  const where = matchFields({ eventId: lead.eventId, personId: lead.personId });

  const listFollowUps = (status: FollowUp['status']) =>
    records
      .find('followUps', {
        where: [...where, ...matchFields({ status })],
        orderBy: { field: 'dueAt', direction: 'asc' },
      })
      .map((followUp): TimelineEntry => ({
        kind: 'followUp',
        id: followUp.id,
        at: followUp.completedAt ?? followUp.dueAt,
        followUp,
      }));
  const conversations = records.find('conversations', { where }).map((conversation): TimelineEntry => ({
    kind: 'conversation',
    id: conversation.id,
    at: conversation.createdAt,
    conversation,
  }));
  const quotations = records
    .find('quotations', { where })
    .map((quotation): TimelineEntry => ({ kind: 'quotation', id: quotation.id, at: quotation.createdAt, quotation }));

  const pastEntries = [
    ...listFollowUps('completed'),
    ...quotations,
    ...listMoveEntries(lead).reverse(),
    ...conversations,
  ];
  return [...listFollowUps('open'), ...pastEntries.sort((left, right) => Date.parse(right.at) - Date.parse(left.at))];
}
