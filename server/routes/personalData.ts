import { z } from 'zod';
import { assertAllowed, isAdministrator } from '@/domain/access/permissions';
import { auditLogPageSchema } from '@/domain/audit/schema';
import { buildProfile } from '@/domain/personalData/profile';
import { buildPersonSearchFilter } from '@/domain/personalData/filters';
import { personProfileListSchema } from '@/domain/personalData/schema';
import { LANGUAGES } from '@/domain/users/schema';
import { lineField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { requireAdministrator } from '../http/authorization';
import { pagingSchema, readPage } from '../http/paging';
import { idParamsSchema, registerListRoute } from '../http/readRoutes';
import { readAuditLog } from '../personalData/auditLog';
import { exportPerson } from '../personalData/export/exportPerson';
import { requireRecordsOfPerson } from '../personalData/recordsOfPerson';
import { runStoreReading } from '../store/reads';

export function registerPersonalDataRoutes(api: Api): void {
  const { store } = api.dependencies;
  const onRequest = requireAdministrator;

  registerListRoute(api, {
    path: '/personal-data',
    summary: 'Search the people of all events by name, company, email or phone',
    collection: 'people',
    criteria: z.object({ q: lineField.optional() }),
    buildFilter({ q }, actor) {
      assertAllowed(isAdministrator(actor));
      return buildPersonSearchFilter(q);
    },
  });

  api.get(
    '/personal-data/:id',
    {
      onRequest,
      schema: {
        summary: 'List the records that an export or erasure of a person covers',
        params: idParamsSchema,
        response: { 200: personProfileListSchema },
      },
    },
    async ({ caller: { actor }, params }) => {
      const people = await requireRecordsOfPerson(store, actor, params.id);
      return { items: await Promise.all(people.map((person) => runStoreReading(store, buildProfile(person, actor)))) };
    },
  );

  api.get(
    '/people/:id/export',
    {
      onRequest,
      // A HEAD request would be recorded as an export.
      exposeHeadRoute: false,
      schema: {
        summary: 'Export everything about a person as a ZIP archive',
        params: idParamsSchema,
        querystring: z.object({ language: z.enum(LANGUAGES).optional() }),
      },
    },
    async ({ caller: { actor, user }, params, query }, reply) => {
      const archive = await exportPerson(api.dependencies, actor, params.id, query.language ?? user.language);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="personal-data.zip"')
        .send(archive);
    },
  );

  api.get(
    '/audit-log',
    {
      onRequest,
      schema: {
        summary: 'List exports, merges and erasures, newest first',
        querystring: pagingSchema,
        response: { 200: auditLogPageSchema },
      },
    },
    ({ query }) => readPage(query, ({ offset, limit }) => readAuditLog(store, offset, limit)),
  );
}
