import type { FastifyBaseLogger } from 'fastify';
import { createFieldRefusal } from '@/domain/commands/refusal';
import { matchFields } from '@/domain/records/query';
import type { MailDelivery } from '@/domain/users/accounts';
import { MAILED_CODE_LENGTH, type CodePurpose, type CodeRequest } from '@/domain/users/passwords';
import type { User } from '@/domain/users/schema';
import { INSTALLATION_CODE_ALPHABET, type SignInResponse } from '@/domain/users/signIn';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { describeMailError, type MailMessage } from '../mail/mailer';
import { findById, findOne } from '../store/reads';
import { computeExpiry, isExpired } from './expiry';
import { hashPassword, verifyPassword } from './passwords';
import { consumeAttempt, listGuessLimits, refundAttempt } from './rateLimit';
import { revokeAccess } from './revocation';
import { generateCode } from './secrets';
import { createSession } from './sessions';

interface CodeMail {
  user: User;
  purpose: CodePurpose;
  lifetimeMs: number;
  composeMessage: (code: string) => MailMessage;
}

/** Mails a new code, which replaces the account's previous one. The code exists in clear only in that mail. */
export async function sendCode(
  { store, clock, mail }: ServerDependencies,
  { user, purpose, lifetimeMs, composeMessage }: CodeMail,
  log: FastifyBaseLogger,
): Promise<MailDelivery> {
  if (!mail) return 'not_configured';
  const code = generateCode(INSTALLATION_CODE_ALPHABET, MAILED_CODE_LENGTH);
  // A code that is short enough to type needs a slow hash, like a password.
  const hash = await hashPassword(code);
  const mailedCode = { id: user.id, purpose, hash, expiresAt: computeExpiry(clock.now(), lifetimeMs) };

  const isStored = await commitChanges(store, async (changes, reader) => {
    // The account may have been disabled or given another address during hashing.
    const currentUser = await findById(reader, 'users', user.id);
    if (currentUser?.email !== user.email || currentUser.status !== user.status) return false;
    changes.put('mailedCodes', { ...mailedCode, hasDeliveryFailed: false });
    return true;
  });
  if (!isStored) return 'failed';

  try {
    await mail.sendMessage(composeMessage(code));
    return 'sent';
  } catch (error) {
    log.error({ purpose, ...describeMailError(error) }, 'Mail delivery failed');
    await commitChanges(store, async (changes, reader) => {
      const isCurrent = (await findById(reader, 'mailedCodes', user.id))?.hash === hash;
      if (isCurrent) changes.put('mailedCodes', { ...mailedCode, hasDeliveryFailed: true });
    });
    return 'failed';
  }
}

/** Sets the password, ends all other sessions and signs in. Every reason for refusing gets the same answer. */
export async function redeemCode(
  dependencies: ServerDependencies,
  { purpose, email, code, password, device }: CodeRequest & { purpose: CodePurpose },
  ipAddress: string,
): Promise<SignInResponse> {
  const { store, clock } = dependencies;
  const limits = listGuessLimits('mailed-code', email, ipAddress);
  await consumeAttempt(dependencies, limits);

  const userId = (await findOne(store, 'users', matchFields({ email })))?.id;
  const mailedCode = userId ? await findOne(store, 'mailedCodes', matchFields({ id: userId, purpose })) : undefined;
  const isCodeCorrect = await verifyPassword(code, mailedCode?.hash);
  if (!mailedCode || !isCodeCorrect || isExpired(mailedCode, clock.now()))
    throw createFieldRefusal('code', 'invalid_code');
  const passwordHash = await hashPassword(password);

  return commitChanges(store, async (changes, reader) => {
    // Read again under the lock, so that only one of two concurrent requests uses the code.
    const isUnused = (await findById(reader, 'mailedCodes', mailedCode.id))?.hash === mailedCode.hash;
    const user = await findById(reader, 'users', mailedCode.id);
    if (!isUnused || !user) throw createFieldRefusal('code', 'invalid_code');
    await refundAttempt(changes, reader, limits);
    await revokeAccess(changes, reader, { userId: user.id });
    changes.put('passwords', { id: user.id, hash: passwordHash });
    return createSession(changes, reader, { user, device, now: clock.now() });
  });
}
