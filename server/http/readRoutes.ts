import { z } from 'zod';
import { assertEventAccess, type Actor } from '@/domain/access/permissions';
import { recordSchemas, type CollectionName, type RecordTypes } from '@/domain/records/collections';
import type { Filter, FilterOf } from '@/domain/records/query';
import type { Reading } from '@/domain/records/reading';
import { idField, lineField } from '@/domain/validation/fields';
import { parseInput } from '@/domain/validation/parseInput';
import { runStoreReading } from '../store/reads';
import type { Api } from './api';
import { pagingSchema, readPage } from './paging';

export const idParamsSchema = z.object({ id: idField });
export const eventSearchSchema = z.object({ eventId: idField, q: lineField.optional() });

interface ListRoute<Name extends CollectionName, Criteria extends z.ZodObject> {
  path: string;
  summary: string;
  collection: Name;
  criteria: Criteria;
  buildFilter(criteria: z.output<Criteria>, actor: Actor): FilterOf<RecordTypes[Name]>;
}

/** Serves one page of a filter. When the criteria contain `eventId`, the caller must reach that event. */
export function registerListRoute<Name extends CollectionName, Criteria extends z.ZodObject>(
  api: Api,
  route: ListRoute<Name, Criteria>,
): void {
  const documentedSchema = {
    querystring: route.criteria.extend(pagingSchema.shape),
    response: { 200: z.object({ items: z.array(recordSchemas[route.collection]), nextPage: z.number().nullable() }) },
  };
  api.get(route.path, { schema: { summary: route.summary }, config: { documentedSchema } }, async (request) => {
    // `?category=&q=&page=` means the same as omitting those parameters.
    const query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
    const paging = parseInput(pagingSchema, query);
    const criteria = parseInput(route.criteria, query);
    const { actor } = request.caller;
    if (typeof criteria.eventId === 'string') assertEventAccess(actor, criteria.eventId);

    const filter = route.buildFilter(criteria, actor) as Filter<'id'>;
    return readPage(paging, (range) => api.dependencies.store.find(route.collection, { ...filter, ...range }));
  });
}

interface RecordRoute<Name extends CollectionName> {
  path: `${string}/:id`;
  summary: string;
  collection: Name;
  /** Loads the record and checks that `actor` may read it. */
  load(id: string, actor: Actor): Reading<RecordTypes[Name]>;
}

export function registerRecordRoute<Name extends CollectionName>(api: Api, route: RecordRoute<Name>): void {
  const schema = { summary: route.summary, params: idParamsSchema };
  const documentedSchema = { response: { 200: recordSchemas[route.collection] } };
  api.get(route.path, { schema, config: { documentedSchema } }, ({ params, caller }) =>
    runStoreReading(api.dependencies.store, route.load(params.id, caller.actor)),
  );
}
