import type { Conversation } from '@/domain/conversations/schema';
import type { FollowUp } from '@/domain/followUps/schema';
import type { StageMove } from '@/domain/leads/schema';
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
  const creationCount = lead.stageHistory.length - listStageMoves(lead).length;
  const moves = lead.stageHistory.map((move, index): TimelineEntry => ({
    kind: 'stageMove',
    id: `move-${index}`,
    at: move.at,
    move,
    isCreation: index < creationCount,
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

  const pastEntries = [...listFollowUps('completed'), ...quotations, ...moves.reverse(), ...conversations];
  return [...listFollowUps('open'), ...pastEntries.sort((left, right) => Date.parse(right.at) - Date.parse(left.at))];
}
