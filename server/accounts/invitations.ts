import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { Refusal } from '@/domain/commands/refusal';
import type { InvitationState, InvitedUser, InviteRequest } from '@/domain/users/accounts';
import type { User } from '@/domain/users/schema';
import { buildUser } from '@/domain/users/userRecord';
import { isExpired } from '../auth/expiry';
import { sendCode } from '../auth/mailedCodes';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { composeInvitationMail } from '../mail/messages';
import { findById } from '../store/reads';
import type { Store } from '../store/store';
import { assertEmailAvailable } from './editing';
import { addUserToEvents } from './memberships';
import { requireUser } from './requireUser';

const INVITATION_LIFETIME_DAYS = 7;
const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * 24 * 60 * 60_000;

function assertInvited(user: User): void {
  if (user.status !== 'invited') throw new Refusal(409, 'no_open_invitation');
}

export async function createInvitedUser(store: Store, request: InviteRequest, inviter: User): Promise<User> {
  const { id = randomUUID(), role = 'staff', language = inviter.language, eventIds = [], email, displayName } = request;
  const user = buildUser({ id, email, displayName, role, language, status: 'invited' });
  await commitChanges(store, async (changes, reader) => {
    const existingUser = await findById(reader, 'users', id);
    const isRepeatedRequest = existingUser?.status === 'invited' && existingUser.email === email;
    if (existingUser && !isRepeatedRequest) throw new Refusal(409, 'id_in_use');
    await assertEmailAvailable(reader, user);
    await addUserToEvents(changes, reader, user, eventIds);
    changes.put('users', user);
  });
  return requireUser(store, id);
}

export async function sendInvitation(
  dependencies: ServerDependencies,
  { user, inviter }: { user: User; inviter: User },
  log: FastifyBaseLogger,
): Promise<InvitedUser> {
  assertInvited(user);
  const composeMessage = (code: string) =>
    composeInvitationMail({
      user,
      inviter,
      code,
      lifetimeDays: INVITATION_LIFETIME_DAYS,
      publicUrl: dependencies.publicUrl,
      hasCompanySignIn: dependencies.sso !== undefined,
    });
  const codeMail = { user, purpose: 'invitation', lifetimeMs: INVITATION_LIFETIME_MS, composeMessage } as const;
  return { ...user, mailDelivery: await sendCode(dependencies, codeMail, log) };
}

export async function readInvitationState(
  { store, clock, mail }: ServerDependencies,
  user: User,
): Promise<InvitationState> {
  assertInvited(user);
  const mailedCode = await findById(store, 'mailedCodes', user.id);
  if (!mailedCode) return { status: mail ? 'not_sent' : 'not_configured', expiresAt: null };
  if (mailedCode.hasDeliveryFailed) return { status: 'failed', expiresAt: null };
  return { status: isExpired(mailedCode, clock.now()) ? 'expired' : 'sent', expiresAt: mailedCode.expiresAt };
}
