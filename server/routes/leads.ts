import { z } from 'zod';
import { requireEventRecord } from '@/domain/access/eventRecords';
import { buildLeadFilter } from '@/domain/leads/filters';
import { LEAD_STAGES } from '@/domain/leads/schema';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { eventSearchSchema, registerListRoute, registerRecordRoute } from '../http/readRoutes';

export function registerLeadRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/leads',
    summary: 'List the leads of an event by last activity; staff get their own unless they pass personId',
    collection: 'leads',
    criteria: eventSearchSchema.extend({
      stage: z.enum(LEAD_STAGES).optional(),
      ownerId: idField.optional(),
      personId: idField.optional(),
      order: z.enum(['desc', 'asc']).optional(),
    }),
    buildFilter: buildLeadFilter,
  });

  registerRecordRoute(api, {
    path: '/leads/:id',
    summary: 'Read a lead',
    collection: 'leads',
    load: (id, actor) => requireEventRecord('leads', id, actor),
  });
}
