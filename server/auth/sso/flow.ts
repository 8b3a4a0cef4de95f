import type { FastifyBaseLogger } from 'fastify';
import { Refusal } from '@/domain/commands/refusal';
import type { SsoStartRequest, SsoTokenRequest } from '@/domain/users/companySignIn';
import type { SignInResponse } from '@/domain/users/signIn';
import type { ServerDependencies } from '../../dependencies';
import { commitChanges } from '../../feed/commit';
import { findById } from '../../store/reads';
import type { Store } from '../../store/store';
import { computeExpiry, isExpired, removeExpiredRecords } from '../expiry';
import { consumeAttempt } from '../rateLimit';
import { generateToken, hashSecret } from '../secrets';
import { createSession } from '../sessions';
import type { SingleSignOn } from './identityProvider';
import { linkIdentity } from './linkIdentity';

const ATTEMPT_LIFETIME_MS = 15 * 60_000;
const CODE_LIFETIME_MS = 2 * 60_000;

function requireSso({ sso }: ServerDependencies): SingleSignOn {
  if (!sso) throw new Refusal(404, 'sso_not_configured');
  return sso;
}

/** Leaves out the `cause`, which can hold tokens. `error` is the provider's OAuth error code. */
function logProviderError(log: FastifyBaseLogger, { message, error }: Error & { error?: string }): null {
  log.warn({ reason: message, oauthError: error }, 'OpenID Connect request failed');
  return null;
}

/** Removes and returns the record that is stored under the digest of `secret`, so each secret works once. */
async function consumeSecret<Name extends 'ssoAttempts' | 'ssoCodes'>(store: Store, collection: Name, secret: string) {
  const id = hashSecret(secret);
  // Anyone can send an unknown secret, so that must not take the write lock.
  if (!(await findById(store, collection, id))) return undefined;
  return commitChanges(store, async (changes, reader) => {
    const record = await findById(reader, collection, id);
    if (record) changes.remove(collection, record);
    return record;
  });
}

/** Step 1: returns the provider's address, which the device opens in a browser. */
export async function startSso(
  dependencies: ServerDependencies,
  { returnUrl, codeChallenge, ipAddress }: SsoStartRequest & { ipAddress: string },
  log: FastifyBaseLogger,
): Promise<string> {
  const { provider, returnUrls } = requireSso(dependencies);
  if (!returnUrls.includes(returnUrl)) throw new Refusal(400, 'unknown_return_url');
  await consumeAttempt(dependencies, [{ key: `sso ${ipAddress}`, maxAttempts: 300 }]);

  const state = generateToken();
  const secrets = { nonce: generateToken(), codeVerifier: generateToken() };
  const authorizationUrl = await provider
    .buildAuthorizationUrl({ ...secrets, state })
    .catch((error: Error) => logProviderError(log, error));
  if (!authorizationUrl) throw new Refusal(424, 'sso_unavailable');

  const now = dependencies.clock.now();
  await commitChanges(dependencies.store, async (changes, reader) => {
    await removeExpiredRecords(changes, reader, 'ssoAttempts', now);
    changes.put('ssoAttempts', {
      ...secrets,
      id: hashSecret(state),
      deviceChallenge: codeChallenge,
      returnUrl,
      expiresAt: computeExpiry(now, ATTEMPT_LIFETIME_MS),
    });
  });
  return authorizationUrl;
}

/** Step 2: returns the app's address with a one-time `code` or an `error`, or null for an unknown state. */
export async function handleSsoCallback(
  dependencies: ServerDependencies,
  parameters: URLSearchParams,
  log: FastifyBaseLogger,
): Promise<string | null> {
  const { store, clock } = dependencies;
  const { provider } = requireSso(dependencies);
  const state = parameters.get('state') ?? '';
  const attempt = await consumeSecret(store, 'ssoAttempts', state);
  if (!attempt) return null;
  const { nonce, codeVerifier, deviceChallenge, returnUrl } = attempt;
  if (isExpired(attempt, clock.now())) return `${returnUrl}?error=sso_expired`;

  const identity = await provider
    .fetchIdentity(parameters, { state, nonce, codeVerifier })
    .catch((error: Error) => logProviderError(log, error));
  if (!identity) return `${returnUrl}?error=sso_failed`;

  const code = generateToken();
  const now = clock.now();
  await commitChanges(store, async (changes, reader) => {
    await removeExpiredRecords(changes, reader, 'ssoCodes', now);
    const expiresAt = computeExpiry(now, CODE_LIFETIME_MS);
    changes.put('ssoCodes', { ...identity, id: hashSecret(code), deviceChallenge, expiresAt });
  });
  return `${returnUrl}?code=${code}`;
}

/** Step 3: signs in the device that holds the verifier of the challenge from step 1. */
export async function signInWithSsoCode(
  { store, clock }: ServerDependencies,
  { code, codeVerifier, device }: SsoTokenRequest,
): Promise<SignInResponse> {
  const now = clock.now();
  const ssoCode = await consumeSecret(store, 'ssoCodes', code);
  if (!ssoCode || isExpired(ssoCode, now) || ssoCode.deviceChallenge !== hashSecret(codeVerifier))
    throw new Refusal(400, 'sso_expired');
  return commitChanges(store, async (changes, reader) =>
    createSession(changes, reader, { user: await linkIdentity(changes, reader, ssoCode), device, now }),
  );
}
