import type { CodePurpose } from '@/domain/users/passwords';
import type { ProviderIdentity } from './sso/identityProvider';

export interface Session {
  id: string;
  tokenHash: string;
  userId: string;
  deviceName: string | null;
  installationCode: string | null;
  createdAt: string;
  lastUsedAt: string;
}

/** An account has at most one. `id` is the id of the user. */
interface MailedCode {
  id: string;
  purpose: CodePurpose;
  hash: string;
  expiresAt: string;
  hasDeliveryFailed: boolean;
}

/** A company sign-in that waits for the provider's answer. `id` is the digest of its state. */
interface SsoAttempt {
  id: string;
  nonce: string;
  /** The server's PKCE verifier towards the provider. */
  codeVerifier: string;
  /** The device's PKCE challenge towards the server. */
  deviceChallenge: string;
  returnUrl: string;
  expiresAt: string;
}

export interface AuthRecordTypes {
  /** `id` is the id of the user. */
  passwords: { id: string; hash: string };
  sessions: Session;
  /** `id` is the installation code. */
  installations: { id: string; createdAt: string };
  attemptCounters: { id: string; attemptCount: number; expiresAt: string };
  mailedCodes: MailedCode;
  /** `id` is the id of the user. */
  ssoIdentities: { id: string; issuer: string; subject: string };
  ssoAttempts: SsoAttempt;
  /** `id` is the digest of the one-time code. */
  ssoCodes: ProviderIdentity & { id: string; deviceChallenge: string; expiresAt: string };
}
