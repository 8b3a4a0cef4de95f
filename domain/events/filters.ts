import { matchFields, type FilterOf } from '../records/query';
import type { FairEvent, Stand } from './schema';

interface ArchiveCriteria {
  includeArchived?: boolean;
}

function matchArchiveState({ includeArchived }: ArchiveCriteria) {
  return matchFields({ archived: includeArchived ? undefined : false });
}

/** Without `eventIds`, matches the events of the whole company. */
export function buildEventFilter(criteria: ArchiveCriteria & { eventIds?: string[] } = {}): FilterOf<FairEvent> {
  const { eventIds } = criteria;
  return {
    where: [...matchArchiveState(criteria), ...(eventIds ? [{ field: 'id', oneOf: eventIds } as const] : [])],
    orderBy: { field: 'startDate', direction: 'desc' },
  };
}

export function buildStandFilter(criteria: ArchiveCriteria & { eventId: string }): FilterOf<Stand> {
  return {
    where: [...matchFields({ eventId: criteria.eventId }), ...matchArchiveState(criteria)],
    orderBy: { field: 'name', direction: 'asc' },
  };
}
