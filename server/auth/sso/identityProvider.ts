export const SSO_CALLBACK_PATH = '/auth/sso/callback';

/** The random values that tie the provider's answer to one authorization request. */
export interface AuthorizationSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProviderIdentity {
  issuer: string;
  subject: string;
  /** Null unless the provider vouches for the address. */
  verifiedEmail: string | null;
}

export interface IdentityProvider {
  buildAuthorizationUrl(secrets: AuthorizationSecrets): Promise<string>;
  /** Rejects unless `callbackParameters` are a successful answer to the request that was made with `secrets`. */
  fetchIdentity(callbackParameters: URLSearchParams, secrets: AuthorizationSecrets): Promise<ProviderIdentity>;
}

export interface SingleSignOn {
  provider: IdentityProvider;
  /** The only addresses to which a sign-in returns. They are compared exactly. */
  returnUrls: string[];
}
