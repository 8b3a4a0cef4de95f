export interface Session {
  id: string;
  tokenHash: string;
  userId: string;
  deviceName: string | null;
  installationCode: string | null;
  createdAt: string;
  lastUsedAt: string;
}

export interface AuthRecordTypes {
  /** `id` is the id of the user. */
  passwords: { id: string; hash: string };
  sessions: Session;
  /** `id` is the installation code. */
  installations: { id: string; createdAt: string };
  attemptCounters: { id: string; attemptCount: number; expiresAt: string };
}
