import { z } from 'zod';
import { requireEvent } from '@/domain/access/eventRecords';
import { isAdministrator } from '@/domain/access/permissions';
import { matchFields } from '@/domain/records/query';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { registerListRoute, registerRecordRoute } from '../http/readRoutes';

export function registerEventRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/events',
    summary: 'List the events that the caller reaches, latest first',
    collection: 'events',
    criteria: z.object({}),
    buildFilter: (_criteria, actor) => ({
      where: isAdministrator(actor) ? [] : [{ field: 'id', oneOf: actor.eventIds }],
      orderBy: { field: 'startDate', direction: 'desc' },
    }),
  });

  registerRecordRoute(api, { path: '/events/:id', summary: 'Read an event', collection: 'events', load: requireEvent });

  registerListRoute(api, {
    path: '/stands',
    summary: 'List the stands of an event',
    collection: 'stands',
    criteria: z.object({ eventId: idField }),
    buildFilter: ({ eventId }) => ({ where: matchFields({ eventId }), orderBy: { field: 'name', direction: 'asc' } }),
  });
}
