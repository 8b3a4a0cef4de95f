import { requireEvent } from '@/domain/access/eventRecords';
import { isEventMember } from '@/domain/events/members';
import { deviceListSchema } from '@/domain/users/accounts';
import { emptyResponseSchema } from '@/domain/users/signIn';
import { idField } from '@/domain/validation/fields';
import { listDevices, signOutDevice } from '../accounts/devices';
import { requireUser } from '../accounts/requireUser';
import type { Api } from '../http/api';
import { requireAdministrator, requireManager } from '../http/authorization';
import { idParamsSchema } from '../http/readRoutes';
import { runStoreReading } from '../store/reads';

export function registerDeviceRoutes(api: Api): void {
  const { store } = api.dependencies;
  const listSchema = { params: idParamsSchema, response: { 200: deviceListSchema } };

  api.get(
    '/events/:id/devices',
    {
      onRequest: requireManager,
      schema: { ...listSchema, summary: "List the signed-in devices of an event's team, latest sync first" },
    },
    async ({ params, caller }) => {
      const event = await runStoreReading(store, requireEvent(params.id, caller.actor));
      const members = (await store.find('users', {})).filter((user) => isEventMember(user, event));
      return listDevices(api.dependencies, members, caller.session.id);
    },
  );

  api.get(
    '/users/:id/devices',
    {
      onRequest: requireAdministrator,
      schema: { ...listSchema, summary: 'List the signed-in devices of an account, latest sync first' },
    },
    async ({ params, caller }) =>
      listDevices(api.dependencies, [await requireUser(store, params.id)], caller.session.id),
  );

  api.delete(
    '/users/:id/devices/:deviceId',
    {
      onRequest: requireAdministrator,
      schema: {
        summary: 'Sign a device out',
        params: idParamsSchema.extend({ deviceId: idField }),
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ params }) => {
      await signOutDevice(store, params.id, params.deviceId);
      return {};
    },
  );
}
