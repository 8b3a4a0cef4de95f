import type { FollowUp } from '@/domain/followUps/schema';
import type { Lead } from '@/domain/leads/schema';
import { pickLeadsToFollowUp } from '@/domain/overview/activity';
import { groupItems } from '@/domain/overview/groups';
import type { ExportSource } from '../exportSource';
import { createColumn, createTable, type Column, type Table } from '../table';
import { formatAnswer, formatInterestAreas, joinList, joinNotes } from './cells';
import { listContactColumns, listPersonDetailColumns } from './personColumns';

/** What the person's conversations at the event recorded, combined. */
function listConversationColumns(source: ExportSource): Column<Lead>[] {
  const { getLabel } = source;
  const conversationsByPersonId = groupItems(source.conversations, ({ personId }) => personId);
  const listConversations = (lead: Lead) => conversationsByPersonId.get(lead.personId) ?? [];
  return [
    createColumn(getLabel('conversations.title'), 'number', (lead) => listConversations(lead).length),
    createColumn(getLabel('conversations.interestAreas'), 'note', (lead) =>
      formatInterestAreas(
        source,
        listConversations(lead).flatMap(({ interestAreas }) => interestAreas),
      ),
    ),
    createColumn(getLabel('conversations.topics'), 'text', (lead) =>
      joinList(listConversations(lead).flatMap(({ topics }) => topics)),
    ),
    createColumn(getLabel('conversations.interestNote'), 'note', (lead) =>
      joinNotes(listConversations(lead).map(({ interestNote }) => interestNote)),
    ),
    createColumn(getLabel('conversations.generalNote'), 'note', (lead) =>
      joinNotes(listConversations(lead).map(({ generalNote }) => generalNote)),
    ),
  ];
}

/** The next step is the person's open follow-up that is due first. */
function listNextStepColumns(source: ExportSource): Column<Lead>[] {
  const { getLabel, userNames, followUps } = source;
  const nextStepsByPersonId = new Map<string | null, FollowUp>();
  for (const followUp of followUps.filter(({ status }) => status === 'open')) {
    const nextStep = nextStepsByPersonId.get(followUp.personId);
    if (!nextStep || followUp.dueAt < nextStep.dueAt) nextStepsByPersonId.set(followUp.personId, followUp);
  }
  const findNextStep = (lead: Lead) => nextStepsByPersonId.get(lead.personId);
  const leadsNeedingNextStep = new Set(pickLeadsToFollowUp(source));
  return [
    createColumn(getLabel('exports.columns.nextStep'), 'text', (lead) => findNextStep(lead)?.title),
    createColumn(getLabel('exports.columns.nextStepDueAt'), 'timestamp', (lead) => findNextStep(lead)?.dueAt),
    createColumn(getLabel('exports.columns.nextStepAssignee'), 'text', (lead) => {
      const nextStep = findNextStep(lead);
      return nextStep && userNames.get(nextStep.assigneeId);
    }),
    createColumn(getLabel('exports.columns.needsNextStep'), 'text', (lead) =>
      formatAnswer(source, leadsNeedingNextStep.has(lead)),
    ),
  ];
}

export function buildLeadTable(source: ExportSource): Table {
  const { getLabel, userNames } = source;
  return createTable<Lead>(getLabel('tabs.leads'), source.leads, [
    ...listContactColumns(source),
    createColumn(getLabel('leads.stage'), 'text', (lead) => getLabel(`leadStages.${lead.stage}`)),
    createColumn(
      getLabel('exports.columns.stageReason'),
      'text',
      (lead) => lead.stageHistory.findLast(({ stage }) => stage === lead.stage)?.reason,
    ),
    createColumn(getLabel('leads.owner'), 'text', (lead) => userNames.get(lead.ownerId)),
    ...listConversationColumns(source),
    ...listNextStepColumns(source),
    ...listPersonDetailColumns(source),
    createColumn(getLabel('stand.event'), 'text', () => source.event.name),
    createColumn(getLabel('exports.columns.createdAt'), 'timestamp', (lead) => lead.createdAt),
    createColumn(getLabel('leads.lastActivity'), 'timestamp', (lead) => lead.lastActivityAt),
    createColumn(getLabel('exports.columns.personId'), 'text', (lead) => lead.personId),
  ]);
}
