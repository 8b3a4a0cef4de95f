import { z } from 'zod';
import { requireEventRecord } from '@/domain/access/eventRecords';
import { buildConversationFilter } from '@/domain/conversations/filters';
import { CONVERSATION_TYPES } from '@/domain/conversations/schema';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { eventSearchSchema, registerListRoute, registerRecordRoute } from '../http/readRoutes';

export function registerConversationRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/conversations',
    summary: 'List the conversations of an event, newest first',
    collection: 'conversations',
    criteria: eventSearchSchema.extend({
      standId: idField.optional(),
      personId: idField.optional(),
      type: z.enum(CONVERSATION_TYPES).optional(),
    }),
    buildFilter: buildConversationFilter,
  });

  registerRecordRoute(api, {
    path: '/conversations/:id',
    summary: 'Read a conversation',
    collection: 'conversations',
    load: (id, actor) => requireEventRecord('conversations', id, actor),
  });
}
