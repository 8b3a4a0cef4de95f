import { useSyncExternalStore } from 'react';
import { getFollowUpStatus, type FollowUp, type FollowUpStatus } from '@/domain/followUps/schema';
import { countLeadingMatches } from '@/domain/records/binarySearch';
import { matchFields } from '@/domain/records/query';
import { useActor, useRecordSelector } from '@/hooks';
import { subscribeToClock } from '@/i18n/useCurrentTime';
import type { LocalReader } from '@/sync/localRecords';

const MAX_TIMESTAMP = '9999-12-31T23:59:59.999Z';

const readCurrentTime = () => new Date().toISOString();

/** Memory holds only the selected event, so the result is empty while none is selected. */
function selectOpenDueTimes(records: LocalReader, assigneeId?: string): string[] {
  const where = matchFields({ status: 'open', assigneeId });
  return records.find('followUps', { where, orderBy: { field: 'dueAt', direction: 'asc' } }).map(({ dueAt }) => dueAt);
}

function countPassedTimes(sortedTimes: string[]): number {
  const now = readCurrentTime();
  return countLeadingMatches(sortedTimes, (time) => time < now);
}

/** The number of the user's overdue follow-ups in the selected event. */
export function useOverdueCount(): number {
  const dueTimes = useRecordSelector(selectOpenDueTimes, useActor().id);
  return useSyncExternalStore(subscribeToClock, () => countPassedTimes(dueTimes));
}

/**
 * The next due time. As the `now` of a filter it selects the same follow-ups as the current time, but it changes only
 * when one falls due, so a list is not rebuilt every second.
 */
export function useOverdueCutoff(): string {
  const dueTimes = useRecordSelector(selectOpenDueTimes);
  return useSyncExternalStore(subscribeToClock, () => dueTimes[countPassedTimes(dueTimes)] ?? MAX_TIMESTAMP);
}

/** Renders again when the follow-up falls due. */
export function useFollowUpStatus(followUp: FollowUp): FollowUpStatus {
  return useSyncExternalStore(subscribeToClock, () => getFollowUpStatus(followUp, readCurrentTime()));
}
