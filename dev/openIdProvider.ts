import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Provider } from 'oidc-provider';
import { generateToken } from '@/server/auth/secrets';
import { SSO_CALLBACK_PATH } from '@/server/auth/sso/identityProvider';
import type { SsoSettings } from '@/server/settings';

const CLIENT_ID = 'standbook';
const LIFETIME_SECONDS = 600;

/** Replaces the library's development pages, which load a font from the internet. */
const LOGIN_PAGE = `<!doctype html>
  <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>Local OpenID provider</title>
    <form style="display: grid; gap: 1rem; max-width: 22rem; margin: 15vh auto; font-family: system-ui">
      <h1>Local OpenID provider</h1>
      <label>Company account <input name="login" inputmode="email" autofocus required></label>
      <button>Continue</button>
      <button name="deny" formnovalidate>Deny</button>
    </form>
  </html>`;

async function handleInteraction(provider: Provider, request: IncomingMessage, response: ServerResponse) {
  const parameters = new URL(request.url ?? '', provider.issuer).searchParams;
  const accountId = parameters.get('login');
  if (parameters.has('deny')) {
    await provider.interactionFinished(request, response, { error: 'access_denied' });
  } else if (accountId) {
    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid email');
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  } else {
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(LOGIN_PAGE);
  }
}

/**
 * The stand-in for a company's OpenID provider, for the server at `publicUrl`. It signs in any login without a
 * password, so it listens on loopback only. A login is its own verified email unless `claimsByLogin` says otherwise.
 */
export async function startOpenIdProvider(publicUrl: string) {
  // Loaded on demand, because most test servers need no provider.
  const { Provider } = await import('oidc-provider');
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const settings: SsoSettings = {
    OIDC_ISSUER: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    OIDC_CLIENT_ID: CLIENT_ID,
    OIDC_CLIENT_SECRET: generateToken(),
    PUBLIC_URL: publicUrl,
  };
  const claimsByLogin = new Map<string, { email?: string; email_verified?: boolean }>();

  const provider = new Provider(settings.OIDC_ISSUER, {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: settings.OIDC_CLIENT_SECRET,
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: [publicUrl + SSO_CALLBACK_PATH],
      },
    ],
    pkce: { required: () => true },
    claims: { email: ['email', 'email_verified'] },
    findAccount: (_context, login) => ({
      accountId: login,
      claims: () => ({ sub: login, email: login, email_verified: true, ...claimsByLogin.get(login) }),
    }),
    features: { devInteractions: { enabled: false } },
    cookies: { keys: [generateToken()] },
    jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
    // A session of one second lets the next sign-in choose another account.
    expiresWithSession: () => false,
    ttl: {
      Session: 1,
      Interaction: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      AccessToken: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
    },
  });

  const handleProtocolRequest = provider.callback();
  server.on('request', (request, response) => {
    const handling = request.url?.startsWith('/interaction/')
      ? handleInteraction(provider, request, response)
      : handleProtocolRequest(request, response);
    handling.catch((error: Error) => response.writeHead(400).end(error.message));
  });

  return { settings, claimsByLogin, stop: () => server.close().closeAllConnections() };
}
