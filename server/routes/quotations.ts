import { z } from 'zod';
import { requireEventRecord } from '@/domain/access/eventRecords';
import { buildQuotationFilter } from '@/domain/quotations/filters';
import { QUOTATION_STATUSES } from '@/domain/quotations/schema';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { eventSearchSchema, registerListRoute, registerRecordRoute } from '../http/readRoutes';

export function registerQuotationRoutes(api: Api): void {
  registerListRoute(api, {
    path: '/quotations',
    summary: 'List every revision of the quotations of an event, last changed first',
    collection: 'quotations',
    criteria: eventSearchSchema.extend({ personId: idField.optional(), status: z.enum(QUOTATION_STATUSES).optional() }),
    buildFilter: buildQuotationFilter,
  });

  registerRecordRoute(api, {
    path: '/quotations/:id',
    summary: 'Read one revision of a quotation',
    collection: 'quotations',
    load: (id, actor) => requireEventRecord('quotations', id, actor),
  });
}
