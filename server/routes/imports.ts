import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireEvent } from '@/domain/access/eventRecords';
import { createFieldRefusal } from '@/domain/commands/refusal';
import { importOptionsSchema, type ImportOptions } from '@/domain/imports/options';
import {
  IMPORT_KINDS,
  importCountsSchema,
  importPreviewSchema,
  MAX_IMPORT_MEGABYTES,
  SPREADSHEET_FORMATS,
  SPREADSHEET_MEDIA_TYPES,
  type ImportKind,
} from '@/domain/imports/schema';
import { BYTES_PER_MEGABYTE } from '@/domain/media/mediaTypes';
import { idField } from '@/domain/validation/fields';
import type { Api } from '../http/api';
import { requireAdministrator } from '../http/authorization';
import { getRequestLanguage } from '../http/translation';
import { UPLOAD_DOCUMENTATION } from '../http/uploads';
import { readUpload } from '../imports/files/readUpload';
import { buildSampleFile } from '../imports/files/sampleFile';
import { commitPeople } from '../imports/people/commitPeople';
import { personItemSchema } from '../imports/people/personItem';
import { planPeople } from '../imports/people/planPeople';
import { MAX_BATCH_SIZE } from '../imports/plan';
import { previewImport, type Planner } from '../imports/previewImport';
import { commitProducts } from '../imports/products/commitProducts';
import { planProducts } from '../imports/products/planProducts';
import { productItemSchema } from '../imports/products/productItem';
import { readTable } from '../imports/table';
import { runStoreReading } from '../store/reads';

const kindParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });

export function registerImportRoutes(api: Api): void {
  const { store, clock } = api.dependencies;

  async function createPeopleContext({ caller: { actor } }: FastifyRequest, eventId: string | undefined) {
    if (!eventId) throw createFieldRefusal('eventId', 'required');
    await runStoreReading(store, requireEvent(eventId, actor));
    return { actor, eventId, occurredAt: clock.now().toISOString() };
  }

  async function createPlanner(request: FastifyRequest, kind: ImportKind, options: ImportOptions): Promise<Planner> {
    if (kind === 'products') return (rows) => planProducts(rows, store, options);
    const context = await createPeopleContext(request, options.eventId);
    return (rows) => planPeople(rows, store, context);
  }

  api.get(
    '/imports/:kind/sample',
    {
      onRequest: requireAdministrator,
      schema: {
        summary: 'Download a blank file with the headings of an import',
        params: kindParamsSchema,
        querystring: z.object({ format: z.enum(SPREADSHEET_FORMATS).default('xlsx') }),
      },
    },
    async (request, reply) => {
      const { format } = request.query;
      const file = await buildSampleFile(request.params.kind, format, getRequestLanguage(request));
      return reply.type(SPREADSHEET_MEDIA_TYPES[format]).send(file);
    },
  );

  api.post(
    '/imports/:kind/preview',
    {
      onRequest: requireAdministrator,
      config: { documentedSchema: UPLOAD_DOCUMENTATION },
      schema: {
        summary: 'Plan the import of a CSV or XLSX file without storing anything',
        params: kindParamsSchema,
        querystring: importOptionsSchema,
        response: { 200: importPreviewSchema },
      },
    },
    async (request) => {
      const { kind } = request.params;
      const planRows = await createPlanner(request, kind, request.query);
      const table = await readTable(await readUpload(request), kind, request.query);
      return previewImport(table, kind, planRows, getRequestLanguage(request));
    },
  );

  api.post(
    '/imports/people/batches',
    {
      onRequest: requireAdministrator,
      schema: {
        summary: 'Import one batch of a preview of people',
        body: z.object({ eventId: idField, items: z.array(personItemSchema).max(MAX_BATCH_SIZE) }),
        response: { 200: importCountsSchema },
      },
    },
    async (request) =>
      commitPeople(store, request.body.items, await createPeopleContext(request, request.body.eventId)),
  );

  api.post(
    '/imports/products/batches',
    {
      // A product is never divided, so one with very many components can exceed the limit for other JSON bodies.
      bodyLimit: MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE,
      onRequest: requireAdministrator,
      schema: {
        summary: 'Import one batch of a preview of products',
        body: z.object({ items: z.array(productItemSchema).max(MAX_BATCH_SIZE) }),
        response: { 200: importCountsSchema },
      },
    },
    ({ body }) => commitProducts(store, body.items),
  );
}
