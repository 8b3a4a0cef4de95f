import { assertAllowed, isAdministrator } from '@/domain/access/permissions';
import { accountFieldsSchema, disableRequestSchema, workloadSchema } from '@/domain/users/accounts';
import { buildUserFilter, userCriteriaSchema } from '@/domain/users/filters';
import { userSchema } from '@/domain/users/schema';
import { disableUser, enableUser, updateUser } from '../accounts/editing';
import { readWorkload } from '../accounts/handover';
import { requireUser } from '../accounts/requireUser';
import type { Api } from '../http/api';
import { requireAdministrator } from '../http/authorization';
import { idParamsSchema, registerListRoute } from '../http/readRoutes';

export function registerUserRoutes(api: Api): void {
  const { store } = api.dependencies;
  const onRequest = requireAdministrator;
  const recordSchema = { params: idParamsSchema, response: { 200: userSchema } };

  registerListRoute(api, {
    path: '/users',
    summary: 'List the accounts by name',
    collection: 'users',
    criteria: userCriteriaSchema,
    buildFilter(criteria, actor) {
      assertAllowed(isAdministrator(actor));
      return buildUserFilter(criteria);
    },
  });

  api.get('/users/:id', { onRequest, schema: { ...recordSchema, summary: 'Read an account' } }, ({ params }) =>
    requireUser(store, params.id),
  );

  api.put(
    '/users/:id',
    { onRequest, schema: { ...recordSchema, summary: 'Edit an account', body: accountFieldsSchema.partial() } },
    ({ params, body }) => updateUser(store, params.id, body),
  );

  api.post(
    '/users/:id/disable',
    {
      onRequest,
      schema: { ...recordSchema, summary: 'Disable an account and end its sessions', body: disableRequestSchema },
    },
    ({ params, body }) => disableUser(api.dependencies, params.id, body.successorId),
  );

  api.post(
    '/users/:id/enable',
    { onRequest, schema: { ...recordSchema, summary: 'Enable a disabled account' } },
    ({ params }) => enableUser(store, params.id),
  );

  api.get(
    '/users/:id/workload',
    {
      onRequest,
      schema: {
        summary: 'Count the leads and open follow-ups of an account in all events',
        params: idParamsSchema,
        response: { 200: workloadSchema },
      },
    },
    async ({ params }) => readWorkload(store, await requireUser(store, params.id)),
  );
}
