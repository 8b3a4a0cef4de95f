import {
  CODE_REDEMPTION_PATHS,
  codeRequestSchema,
  passwordChangeSchema,
  resetRequestSchema,
  type CodePurpose,
} from '@/domain/users/passwords';
import { emptyResponseSchema, signInResponseSchema } from '@/domain/users/signIn';
import { changePassword } from '../auth/changePassword';
import { redeemCode } from '../auth/mailedCodes';
import { requestPasswordReset } from '../auth/passwordReset';
import type { Api } from '../http/api';

function registerCodeRoute(api: Api, purpose: CodePurpose, summary: string): void {
  api.post(
    CODE_REDEMPTION_PATHS[purpose],
    {
      config: { isPublic: true },
      schema: { summary, body: codeRequestSchema, response: { 200: signInResponseSchema } },
    },
    ({ body, ip }) => redeemCode(api.dependencies, { ...body, purpose }, ip),
  );
}

export function registerPasswordRoutes(api: Api): void {
  registerCodeRoute(api, 'invitation', 'Accept an invitation with its mailed code, choose a password and sign in');
  registerCodeRoute(api, 'reset', 'Choose a new password with a mailed code and sign in; other sessions end');

  api.post(
    '/auth/password-reset',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Mail a reset code; the answer is the same whether or not the address has an account',
        body: resetRequestSchema,
        response: { 202: emptyResponseSchema },
      },
    },
    async ({ body, ip, log }, reply) => {
      await requestPasswordReset(api.dependencies, { email: body.email, ipAddress: ip }, log);
      return reply.status(202).send({});
    },
  );

  api.put(
    '/me/password',
    {
      schema: {
        summary: 'Change the password of the signed-in account; its other sessions end',
        body: passwordChangeSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ caller, body }) => {
      await changePassword(api.dependencies, caller, body);
      return {};
    },
  );
}
