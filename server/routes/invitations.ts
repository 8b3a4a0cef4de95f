import { invitationStateSchema, invitedUserSchema, inviteRequestSchema } from '@/domain/users/accounts';
import { createInvitedUser, readInvitationState, sendInvitation } from '../accounts/invitations';
import { requireUser } from '../accounts/requireUser';
import type { Api } from '../http/api';
import { requireAdministrator } from '../http/authorization';
import { idParamsSchema } from '../http/readRoutes';

export function registerInvitationRoutes(api: Api): void {
  const { store } = api.dependencies;

  api.post(
    '/users',
    {
      onRequest: requireAdministrator,
      schema: {
        summary: 'Invite a colleague; the account is created even when the mail is not delivered',
        body: inviteRequestSchema,
        response: { 201: invitedUserSchema },
      },
    },
    async ({ body, caller, log }, reply) => {
      const user = await createInvitedUser(store, body, caller.user);
      return reply.status(201).send(await sendInvitation(api.dependencies, { user, inviter: caller.user }, log));
    },
  );

  api.get(
    '/users/:id/invitation',
    {
      onRequest: requireAdministrator,
      schema: {
        summary: 'Read the state of an invitation',
        params: idParamsSchema,
        response: { 200: invitationStateSchema },
      },
    },
    async ({ params }) => readInvitationState(api.dependencies, await requireUser(store, params.id)),
  );

  api.post(
    '/users/:id/invitation',
    {
      onRequest: requireAdministrator,
      schema: {
        summary: 'Send an invitation again, with a new code',
        params: idParamsSchema,
        response: { 200: invitedUserSchema },
      },
    },
    async ({ params, caller, log }) =>
      sendInvitation(api.dependencies, { user: await requireUser(store, params.id), inviter: caller.user }, log),
  );
}
