import { userSchema } from '@/domain/users/schema';
import {
  emptyResponseSchema,
  signInOptionsSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@/domain/users/signIn';
import { signInWithPassword } from '../auth/signIn';
import { commitChanges } from '../feed/commit';
import type { Api } from '../http/api';

export function registerAuthRoutes(api: Api): void {
  api.get(
    '/auth/options',
    {
      config: { isPublic: true },
      schema: { summary: 'Read whether company sign-in and mail are set up', response: { 200: signInOptionsSchema } },
    },
    () => ({ hasCompanySignIn: api.dependencies.sso !== undefined, hasMail: api.dependencies.mail !== undefined }),
  );

  api.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in with email and password',
        body: signInRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    (request) => signInWithPassword(api.dependencies, request.body, request.ip),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: { 200: emptyResponseSchema } } },
    async ({ caller }) => {
      await commitChanges(api.dependencies.store, (changes) => changes.remove('sessions', caller.session));
      return {};
    },
  );

  api.get(
    '/me',
    { schema: { summary: 'Read the signed-in account', response: { 200: userSchema } } },
    ({ caller }) => caller.user,
  );
}
