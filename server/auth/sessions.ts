import { randomUUID } from 'node:crypto';
import { matchOwnEvents, type Actor } from '@/domain/access/permissions';
import { Refusal } from '@/domain/commands/refusal';
import { matchFields } from '@/domain/records/query';
import type { User } from '@/domain/users/schema';
import {
  INSTALLATION_CODE_ALPHABET,
  INSTALLATION_CODE_LENGTH,
  type Device,
  type SignInResponse,
} from '@/domain/users/signIn';
import type { ServerDependencies } from '../dependencies';
import { commitChanges, type StoredChangeSet } from '../feed/commit';
import { findById } from '../store/reads';
import type { Store, StoreReader } from '../store/store';
import type { Session } from './records';
import { revokeMailedCode } from './revocation';
import { generateCode, generateToken, hashSecret } from './secrets';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60_000;
/** `lastUsedAt` is written at most this often, so reads rarely take the write lock. */
const LAST_USE_RESOLUTION_MS = 60_000;

export interface Caller {
  session: Session;
  user: User;
  actor: Actor;
  authenticatedAt: Date;
}

export function isSessionExpired(session: Session, now: Date): boolean {
  return now.getTime() - Date.parse(session.lastUsedAt) > SESSION_LIFETIME_MS;
}

async function generateInstallationCode(reader: StoreReader): Promise<string> {
  const code = generateCode(INSTALLATION_CODE_ALPHABET, INSTALLATION_CODE_LENGTH);
  return (await findById(reader, 'installations', code)) ? generateInstallationCode(reader) : code;
}

async function activateUser(changes: StoredChangeSet, reader: StoreReader, user: User): Promise<User> {
  await revokeMailedCode(changes, reader, user.id);
  return changes.put('users', { ...user, status: 'active' });
}

/** Starts a session for a verified user, activating an invited account. Every way of signing in ends here. */
export async function createSession(
  changes: StoredChangeSet,
  reader: StoreReader,
  { user, device, now }: { user: User; device: Device | undefined; now: Date },
): Promise<SignInResponse> {
  if (user.status === 'disabled') throw new Refusal(403, 'account_disabled');
  const createdAt = now.toISOString();
  const installationCode = device && (device.installationCode ?? (await generateInstallationCode(reader)));
  if (installationCode && !(await findById(reader, 'installations', installationCode))) {
    changes.put('installations', { id: installationCode, createdAt });
  }
  for (const session of await reader.find('sessions', { where: matchFields({ userId: user.id }) })) {
    if (isSessionExpired(session, now) || session.installationCode === installationCode)
      changes.remove('sessions', session);
  }
  const token = generateToken();
  changes.put('sessions', {
    id: randomUUID(),
    tokenHash: hashSecret(token),
    userId: user.id,
    deviceName: device?.name ?? null,
    installationCode: installationCode ?? null,
    createdAt,
    lastUsedAt: createdAt,
  });
  const activeUser = user.status === 'invited' ? await activateUser(changes, reader, user) : user;
  return { token, user: activeUser, installationCode };
}

function recordSessionUse(store: Store, sessionId: string, now: Date): Promise<void> {
  return commitChanges(store, async (changes, reader) => {
    // Read again under the lock, so a concurrent sign-out is not undone.
    const session = await findById(reader, 'sessions', sessionId);
    if (session) changes.put('sessions', { ...session, lastUsedAt: now.toISOString() });
  });
}

export async function loadActor(reader: StoreReader, user: User): Promise<Actor> {
  const events = await reader.find('events', { where: [matchOwnEvents(user)] });
  return { id: user.id, role: user.role, eventIds: events.map((event) => event.id) };
}

async function findSession(reader: StoreReader, token: string): Promise<{ session?: Session; user?: User }> {
  const where = matchFields({ tokenHash: hashSecret(token) });
  const hasSession = { field: 'id', joins: { collection: 'sessions', field: 'userId', where } };
  const [[session], [user]] = (await reader.findAll([
    { collection: 'sessions', filter: { where } },
    { collection: 'users', filter: { where: [hasSession] } },
  ])) as [Session[], User[]];
  return { session, user };
}

export async function authenticateRequest(
  { store, clock }: ServerDependencies,
  authorizationHeader = '',
): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1];
  const now = clock.now();
  const { session, user } = token ? await findSession(store, token) : {};
  if (!session || isSessionExpired(session, now) || user?.status !== 'active')
    throw new Refusal(401, 'session_expired');

  if (now.getTime() - Date.parse(session.lastUsedAt) > LAST_USE_RESOLUTION_MS)
    await recordSessionUse(store, session.id, now);
  return { session, user, actor: await loadActor(store, user), authenticatedAt: now };
}
