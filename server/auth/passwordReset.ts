import type { FastifyBaseLogger } from 'fastify';
import { Refusal } from '@/domain/commands/refusal';
import { matchFields } from '@/domain/records/query';
import type { ServerDependencies } from '../dependencies';
import { composeResetMail } from '../mail/messages';
import { findOne } from '../store/reads';
import { sendCode } from './mailedCodes';
import { consumeAttempt } from './rateLimit';

const RESET_LIFETIME_MINUTES = 30;

async function sendResetCode(dependencies: ServerDependencies, email: string, log: FastifyBaseLogger): Promise<void> {
  const user = await findOne(dependencies.store, 'users', matchFields({ email, status: 'active' }));
  if (!user) return;
  const composeMessage = (code: string) => composeResetMail({ user, code, lifetimeMinutes: RESET_LIFETIME_MINUTES });
  const lifetimeMs = RESET_LIFETIME_MINUTES * 60_000;
  await sendCode(dependencies, { user, purpose: 'reset', lifetimeMs, composeMessage }, log);
}

/** Returns before the account is looked up, so neither the answer nor its timing reveals whether `email` has one. */
export async function requestPasswordReset(
  dependencies: ServerDependencies,
  { email, ipAddress }: { email: string; ipAddress: string },
  log: FastifyBaseLogger,
): Promise<void> {
  if (!dependencies.mail) throw new Refusal(409, 'mail_not_configured');
  await consumeAttempt(dependencies, [
    { key: `reset-request ${email}`, maxAttempts: 5 },
    { key: `reset-request ${ipAddress}`, maxAttempts: 100 },
  ]);
  sendResetCode(dependencies, email, log).catch((error: unknown) => log.error({ err: error }, 'Password reset failed'));
}
