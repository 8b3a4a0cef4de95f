import { z } from 'zod';
import { ssoStartRequestSchema, ssoStartResponseSchema, ssoTokenRequestSchema } from '@/domain/users/companySignIn';
import type { Language } from '@/domain/users/schema';
import { signInResponseSchema } from '@/domain/users/signIn';
import { handleSsoCallback, signInWithSsoCode, startSso } from '../auth/sso/flow';
import { SSO_CALLBACK_PATH } from '../auth/sso/identityProvider';
import type { Api } from '../http/api';
import { getRequestLanguage, getTranslator } from '../http/translation';

/** With an unknown state there is no app to return to, so the browser itself shows the message. */
function renderExpiredPage(language: Language): string {
  return `<!doctype html>
    <html lang="${language}">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <meta name="color-scheme" content="light dark">
      <title>Standbook</title>
      <main style="max-width: 26rem; margin: 20vh auto; padding: 1rem; font: 1rem/1.5 system-ui">
        <h1>Standbook</h1>
        <p>${getTranslator(language)('errors.sso_expired')}</p>
      </main>
    </html>`;
}

export function registerSsoRoutes(api: Api): void {
  const config = { isPublic: true };

  api.post(
    '/auth/sso/start',
    {
      config,
      schema: {
        summary: 'Begin a company sign-in',
        body: ssoStartRequestSchema,
        response: { 200: ssoStartResponseSchema },
      },
    },
    async ({ body, ip, log }) => ({
      authorizationUrl: await startSso(api.dependencies, { ...body, ipAddress: ip }, log),
    }),
  );

  api.get(
    SSO_CALLBACK_PATH,
    {
      config,
      schema: {
        summary: "Receive the OpenID provider's answer and redirect to the app with a one-time code",
        querystring: z.object({}).catchall(z.string()),
      },
    },
    async (request, reply) => {
      const appUrl = await handleSsoCallback(api.dependencies, new URLSearchParams(request.query), request.log);
      void reply.header('cache-control', 'no-store');
      if (appUrl) return reply.redirect(appUrl);
      const page = renderExpiredPage(getRequestLanguage(request));
      return reply.status(400).type('text/html; charset=utf-8').send(page);
    },
  );

  api.post(
    '/auth/sso/token',
    {
      config,
      schema: {
        summary: 'Exchange the one-time code of a company sign-in for a session',
        body: ssoTokenRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    ({ body }) => signInWithSsoCode(api.dependencies, body),
  );
}
