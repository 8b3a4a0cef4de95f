import type { Conversation } from '@/domain/conversations/schema';
import type { FollowUp } from '@/domain/followUps/schema';
import type { ExportSource } from '../exportSource';
import { createColumn, createTable, type Table } from '../table';
import { formatInterestAreas, joinList } from './cells';
import { listContactColumns } from './personColumns';

export function buildConversationTable(source: ExportSource): Table {
  const { getLabel, userNames, standLabels, event } = source;
  return createTable<Conversation>(getLabel('conversations.title'), source.conversations, [
    createColumn(
      `${getLabel('exports.columns.heldAt')} (${event.timeZone})`,
      'timestamp',
      ({ createdAt }) => createdAt,
    ),
    ...listContactColumns(source),
    createColumn(getLabel('stand.stand'), 'text', ({ standId }) => standLabels.get(standId)),
    createColumn(getLabel('exports.columns.colleague'), 'text', ({ userId }) => userNames.get(userId)),
    createColumn(getLabel('conversations.type'), 'text', ({ type }) => getLabel(`conversationTypes.${type}`)),
    createColumn(getLabel('conversations.interestAreas'), 'note', ({ interestAreas }) =>
      formatInterestAreas(source, interestAreas),
    ),
    createColumn(getLabel('conversations.topics'), 'text', ({ topics }) => joinList(topics)),
    createColumn(getLabel('conversations.interestNote'), 'note', ({ interestNote }) => interestNote),
    createColumn(getLabel('conversations.generalNote'), 'note', ({ generalNote }) => generalNote),
    createColumn(getLabel('exports.columns.personId'), 'text', ({ personId }) => personId),
  ]);
}

export function buildFollowUpTable(source: ExportSource): Table {
  const { getLabel, userNames } = source;
  return createTable<FollowUp>(getLabel('tabs.followUps'), source.followUps, [
    createColumn(getLabel('followUps.detailTitle'), 'note', ({ title }) => title),
    createColumn(getLabel('followUps.due'), 'timestamp', ({ dueAt }) => dueAt),
    createColumn(getLabel('followUps.status'), 'text', ({ status }) => getLabel(`followUpStatuses.${status}`)),
    createColumn(getLabel('followUps.assignee'), 'text', ({ assigneeId }) => userNames.get(assigneeId)),
    ...listContactColumns(source),
    createColumn(getLabel('followUps.note'), 'note', ({ note }) => note),
    createColumn(getLabel('exports.columns.completedAt'), 'timestamp', ({ completedAt }) => completedAt),
    createColumn(getLabel('followUps.author'), 'text', ({ createdBy }) => userNames.get(createdBy)),
    createColumn(getLabel('exports.columns.personId'), 'text', ({ personId }) => personId),
  ]);
}
