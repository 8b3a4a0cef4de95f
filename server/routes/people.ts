import { z } from 'zod';
import { buildAttendeeFilter } from '@/domain/people/filters';
import { requirePerson } from '@/domain/people/lookup';
import type { Api } from '../http/api';
import { eventSearchSchema, registerListRoute, registerRecordRoute } from '../http/readRoutes';

export function registerPeopleRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/people',
    summary: 'Search the people of an event by name, company or email',
    collection: 'people',
    criteria: eventSearchSchema.extend({
      scope: z.enum(['event', 'own_events']).optional().describe('own_events searches every event of the caller.'),
    }),
    buildFilter: ({ eventId, q, scope }, actor) =>
      buildAttendeeFilter(scope === 'own_events' ? [eventId, ...actor.eventIds] : [eventId], q),
  });

  registerRecordRoute(api, {
    path: '/people/:id',
    summary: 'Read a person',
    collection: 'people',
    load: requirePerson,
  });
}
