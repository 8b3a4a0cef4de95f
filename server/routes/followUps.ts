import { z } from 'zod';
import { requireEventRecord } from '@/domain/access/eventRecords';
import { buildFollowUpFilter } from '@/domain/followUps/filters';
import { FOLLOW_UP_STATUSES } from '@/domain/followUps/schema';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { eventSearchSchema, registerListRoute, registerRecordRoute } from '../http/readRoutes';

export function registerFollowUpRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/followups',
    summary: 'List the follow-ups of an event, earliest due first; completed ones by latest completion',
    collection: 'followUps',
    criteria: eventSearchSchema.extend({
      status: z.enum(FOLLOW_UP_STATUSES).optional().describe('"open" includes the overdue ones.'),
      assigneeId: idField.optional(),
      personId: idField.optional(),
      leadId: idField.optional(),
      conversationId: idField.optional(),
    }),
    buildFilter: (criteria) => buildFollowUpFilter(criteria, api.dependencies.clock.now().toISOString()),
  });

  registerRecordRoute(api, {
    path: '/followups/:id',
    summary: 'Read a follow-up',
    collection: 'followUps',
    load: (id, actor) => requireEventRecord('followUps', id, actor),
  });
}
