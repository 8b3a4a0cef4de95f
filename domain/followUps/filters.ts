import { matchFields, type ConditionOf, type FilterOf } from '../records/query';
import { matchPersonText, matchSearch } from '../text/search';
import type { FollowUp, FollowUpStatus } from './schema';

export interface FollowUpCriteria {
  eventId: string;
  status?: FollowUpStatus;
  assigneeId?: string;
  personId?: string;
  leadId?: string;
  conversationId?: string;
  /** Searches the name, company and email of the person. */
  q?: string;
}

function matchStatus(status: FollowUpStatus | undefined, now: string): ConditionOf<FollowUp>[] {
  if (status !== 'overdue') return matchFields({ status });
  return [...matchFields({ status: 'open' }), { field: 'dueAt', lessThan: now }];
}

/** Completed follow-ups sort by latest completion, all others by earliest due time. `now` is an ISO timestamp. */
export function buildFollowUpFilter(criteria: FollowUpCriteria, now: string): FilterOf<FollowUp> {
  const { eventId, status, assigneeId, personId, leadId, conversationId, q } = criteria;
  return {
    where: [
      ...matchFields({ eventId, assigneeId, personId, leadId, conversationId }),
      ...matchStatus(status, now),
      ...matchSearch(q, [matchPersonText]),
    ],
    orderBy:
      status === 'completed' ? { field: 'completedAt', direction: 'desc' } : { field: 'dueAt', direction: 'asc' },
  };
}
