import { z } from 'zod';
import { userSchema } from '@/domain/users/schema';
import { signInRequestSchema, signInResponseSchema } from '@/domain/users/signIn';
import { signInWithPassword } from '../auth/signIn';
import { commitChanges } from '../feed/commit';
import type { Api } from '../http/api';

export function registerAuthRoutes(api: Api): void {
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
    { schema: { summary: 'End this session', response: { 200: z.object({}) } } },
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
