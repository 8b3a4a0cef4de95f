import { z } from 'zod';
import { comparisonSchema, duplicatePageSchema, mergeRequestSchema } from '@/domain/duplicates/schema';
import { personSchema } from '@/domain/people/schema';
import { emptyResponseSchema } from '@/domain/users/signIn';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { requireManager } from '../http/authorization';
import { pagingSchema, readPage } from '../http/paging';
import { idParamsSchema } from '../http/readRoutes';
import { listDuplicates, mergePeople, readComparison, setPairDistinct } from '../personalData/duplicates';

const pairParamsSchema = idParamsSchema.extend({ otherId: idField });

export function registerDuplicateRoutes(api: Api): void {
  const { store } = api.dependencies;
  const onRequest = requireManager;

  api.get(
    '/duplicates',
    {
      onRequest,
      schema: {
        summary: 'List likely duplicates among the people whom the caller reaches, most likely first',
        querystring: pagingSchema,
        response: { 200: duplicatePageSchema },
      },
    },
    async ({ caller, query }) => {
      const pairs = await listDuplicates(store, caller.actor);
      const page = await readPage(query, ({ offset, limit }) => pairs.slice(offset, offset + limit));
      return { ...page, totalCount: pairs.length };
    },
  );

  api.get(
    '/duplicates/:id/:otherId',
    {
      onRequest,
      schema: {
        summary: 'Read two people with their activity at each event that the caller reaches',
        params: pairParamsSchema,
        response: { 200: comparisonSchema },
      },
    },
    ({ caller, params }) => readComparison(store, caller.actor, params.id, params.otherId),
  );

  api.post(
    '/people/:id/merge',
    {
      onRequest,
      schema: {
        summary: 'Merge a duplicate into this person, in every event',
        params: idParamsSchema,
        body: mergeRequestSchema,
        response: { 200: personSchema },
      },
    },
    ({ caller, params, body }) => mergePeople(api.dependencies, caller.actor, params.id, body),
  );

  api.put(
    '/duplicates/:id/:otherId',
    {
      onRequest,
      schema: {
        summary: 'Record that two people are not the same, or take that back',
        params: pairParamsSchema,
        body: z.object({ isDistinct: z.boolean() }),
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ caller, params, body }) => {
      await setPairDistinct(store, caller.actor, { ...params, ...body });
      return {};
    },
  );
}
