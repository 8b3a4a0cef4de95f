import * as openId from 'openid-client';
import { SSO_RETURN_PATH } from '@/domain/users/companySignIn';
import { normalizeEmail } from '@/domain/validation/fields';
import type { SsoSettings } from '../../settings';
import { SSO_CALLBACK_PATH, type IdentityProvider, type SingleSignOn } from './identityProvider';

const REQUEST_TIMEOUT_SECONDS = 10;
/** The `scheme` in app.json. */
const APP_SCHEME = 'standbook';

function readVerifiedEmail(claims: Record<string, unknown>): string | null {
  return claims.email_verified === true && typeof claims.email === 'string' ? normalizeEmail(claims.email) : null;
}

function createProvider(settings: SsoSettings): IdentityProvider {
  const issuer = new URL(settings.OIDC_ISSUER);
  const redirectUri = settings.PUBLIC_URL + SSO_CALLBACK_PATH;
  let cachedConfiguration: openId.Configuration | undefined;

  /** Runs discovery at first use, so the server starts while the provider is down. */
  async function getConfiguration(): Promise<openId.Configuration> {
    const { OIDC_CLIENT_ID: clientId, OIDC_CLIENT_SECRET: clientSecret } = settings;
    cachedConfiguration ??= await openId.discovery(issuer, clientId, clientSecret, undefined, {
      timeout: REQUEST_TIMEOUT_SECONDS,
      // The settings accept plain HTTP only on loopback.
      execute: issuer.protocol === 'http:' ? [openId.allowInsecureRequests] : [],
    });
    return cachedConfiguration;
  }

  return {
    async buildAuthorizationUrl({ state, nonce, codeVerifier }) {
      return openId.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        state,
        nonce,
        code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async fetchIdentity(callbackParameters, { state, nonce, codeVerifier }) {
      const configuration = await getConfiguration();
      const callbackUrl = new URL(`${redirectUri}?${callbackParameters.toString()}`);
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
      const tokens = await openId.authorizationCodeGrant(configuration, callbackUrl, checks);
      const claims = tokens.claims();
      if (!claims) throw new Error('The token response has no ID token');
      // Providers may leave the email claims to the UserInfo endpoint.
      const emailClaims =
        'email_verified' in claims
          ? claims
          : await openId.fetchUserInfo(configuration, tokens.access_token, claims.sub);
      return { issuer: claims.iss, subject: claims.sub, verifiedEmail: readVerifiedEmail(emailClaims) };
    },
  };
}

export function createSingleSignOn(settings: SsoSettings): SingleSignOn {
  return {
    provider: createProvider(settings),
    returnUrls: [`${APP_SCHEME}://${SSO_RETURN_PATH}`, `${settings.PUBLIC_URL}/app/${SSO_RETURN_PATH}`],
  };
}
