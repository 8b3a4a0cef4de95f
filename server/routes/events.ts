import { z } from 'zod';
import { requireEvent } from '@/domain/access/eventRecords';
import { isAdministrator } from '@/domain/access/permissions';
import { buildEventFilter, buildStandFilter } from '@/domain/events/filters';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { registerListRoute, registerRecordRoute } from '../http/readRoutes';

const archiveCriteriaSchema = z.object({ includeArchived: z.stringbool().optional() });

export function registerEventRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/events',
    summary: 'List the events that the caller reaches, latest first',
    collection: 'events',
    criteria: archiveCriteriaSchema,
    buildFilter: (criteria, actor) =>
      buildEventFilter({ ...criteria, eventIds: isAdministrator(actor) ? undefined : actor.eventIds }),
  });

  registerRecordRoute(api, { path: '/events/:id', summary: 'Read an event', collection: 'events', load: requireEvent });

  registerListRoute(api, {
    path: '/stands',
    summary: 'List the stands of an event',
    collection: 'stands',
    criteria: archiveCriteriaSchema.extend({ eventId: idField }),
    buildFilter: buildStandFilter,
  });
}
