import { erasureCheckRequestSchema, erasureCheckResponseSchema } from '@/domain/personalData/captures';
import { erasureReceiptSchema } from '@/domain/personalData/schema';
import { emptyResponseSchema } from '@/domain/users/signIn';
import type { Api } from '../http/api';
import { requireAdministrator } from '../http/authorization';
import { idParamsSchema } from '../http/readRoutes';
import { findErasedCaptureIds } from '../personalData/erasedIdentities';
import { erasePerson, readReceipt, repeatErasure } from '../personalData/erasure';

export function registerErasureRoutes(api: Api): void {
  const { store, clock } = api.dependencies;
  const onRequest = requireAdministrator;
  const actionSchema = { params: idParamsSchema, response: { 200: emptyResponseSchema } };

  api.post(
    '/people/:id/erase',
    { onRequest, schema: { ...actionSchema, summary: 'Erase a person everywhere except on sent quotations' } },
    async ({ caller, params }) => {
      await erasePerson(api.dependencies, caller.actor, params.id);
      return {};
    },
  );

  api.get(
    '/erasures/:id',
    {
      onRequest,
      schema: {
        summary: 'Read the receipt of an erasure',
        params: idParamsSchema,
        response: { 200: erasureReceiptSchema },
      },
    },
    ({ params }) => readReceipt(store, params.id),
  );

  api.put(
    '/erasures/:id',
    {
      onRequest,
      schema: { ...actionSchema, summary: 'Repeat an erasure that a restore lost', body: erasureReceiptSchema },
    },
    async ({ caller, params, body }) => {
      await repeatErasure(api.dependencies, caller.actor, params.id, body);
      return {};
    },
  );

  api.post(
    '/erasures/check',
    {
      schema: {
        summary: 'Find the unsent captures whose person has been erased since',
        body: erasureCheckRequestSchema,
        response: { 200: erasureCheckResponseSchema },
      },
    },
    async ({ body }) => ({ erasedIds: await findErasedCaptureIds(store, body.captures, clock.now()) }),
  );
}
