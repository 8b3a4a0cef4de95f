import { isAdministrator, type Actor } from '../access/permissions';
import type { ConditionOf, FilterOf } from '../records/query';
import { matchOwnText, matchSearch } from '../text/search';
import type { Person } from './schema';

export function matchAttendees(eventIds: string[]): ConditionOf<Person> {
  return {
    field: 'id',
    joins: { collection: 'attendances', field: 'personId', where: [{ field: 'eventId', oneOf: eventIds }] },
  };
}

export function matchAccessiblePeople(actor: Actor): ConditionOf<Person>[] {
  return isAdministrator(actor) ? [] : [matchAttendees(actor.eventIds)];
}

export function buildAttendeeFilter(eventIds: string[], q: string | undefined): FilterOf<Person> {
  return {
    where: [...matchSearch(q, [matchOwnText]), { field: 'erasedAt', equals: null }, matchAttendees(eventIds)],
    orderBy: { field: 'searchText', direction: 'asc' },
  };
}

export function buildPeopleFilter({ eventId, q }: { eventId: string; q?: string }): FilterOf<Person> {
  return buildAttendeeFilter([eventId], q);
}
