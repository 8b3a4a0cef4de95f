import dayjs from 'dayjs';
import { buildFollowUpFilter, type FollowUpCriteria } from '@/domain/followUps/filters';
import { canEditFollowUp } from '@/domain/followUps/followUpRecord';
import type { FollowUp, FollowUpStatus } from '@/domain/followUps/schema';
import type { Person } from '@/domain/people/schema';
import type { LocalReader } from '@/sync/localRecords';
import type { SyncState } from '@/sync/overlay';

export interface FollowUpRowData {
  kind: 'row';
  id: string;
  followUp: FollowUp;
  person: Person | undefined;
  /** The name of the assignee, unless that is the user. */
  colleagueName: string | undefined;
  canComplete: boolean;
  syncState: SyncState;
}

/** The `id` of a day is its start as an ISO timestamp. */
export type FollowUpListItem = FollowUpRowData | { kind: 'day'; id: string };

/** Returns the first `limit` follow-ups, with a heading before each due day or completion day. */
export function selectFollowUpList(
  records: LocalReader,
  criteria: FollowUpCriteria,
  now: string,
  limit: number,
): FollowUpListItem[] {
  const actor = records.getActor();
  const items: FollowUpListItem[] = [];
  let day = { start: '', end: '' };
  for (const followUp of records.find('followUps', { ...buildFollowUpFilter(criteria, now), limit })) {
    const { id, personId, assigneeId, status } = followUp;
    const time = followUp.completedAt ?? followUp.dueAt;
    if (time < day.start || time > day.end) {
      day = { start: dayjs(time).startOf('day').toISOString(), end: dayjs(time).endOf('day').toISOString() };
      items.push({ kind: 'day', id: day.start });
    }
    items.push({
      kind: 'row',
      id,
      followUp,
      person: personId === null ? undefined : records.get('people', personId),
      colleagueName: assigneeId === actor.id ? undefined : records.get('users', assigneeId)?.displayName,
      canComplete: status === 'open' && canEditFollowUp(actor, followUp),
      syncState: records.getSyncState('followUps', id),
    });
  }
  return items;
}

export function selectStatusCounts(
  records: LocalReader,
  criteria: FollowUpCriteria,
  now: string,
): Record<FollowUpStatus, number> {
  const countFollowUps = (status: FollowUpStatus) =>
    records.find('followUps', { where: buildFollowUpFilter({ ...criteria, status }, now).where }).length;
  return { open: countFollowUps('open'), overdue: countFollowUps('overdue'), completed: countFollowUps('completed') };
}
