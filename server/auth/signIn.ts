import type { z } from 'zod';
import { Refusal } from '@/domain/commands/refusal';
import { matchFields } from '@/domain/records/query';
import type { signInRequestSchema, SignInResponse } from '@/domain/users/signIn';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { findById, findOne } from '../store/reads';
import { verifyPassword } from './passwords';
import { consumeAttempt, refundAttempt, type RateLimit } from './rateLimit';
import { createSession } from './sessions';

/** The strict limit is per account and address, because a whole stand shares one address. */
function listSignInLimits(email: string, ipAddress: string): RateLimit[] {
  return [
    { key: `sign-in ${ipAddress} ${email}`, maxAttempts: 10 },
    { key: `sign-in ${email}`, maxAttempts: 100 },
    { key: `sign-in ${ipAddress}`, maxAttempts: 1000 },
  ];
}

export async function signInWithPassword(
  dependencies: ServerDependencies,
  { email, password, device }: z.output<typeof signInRequestSchema>,
  ipAddress: string,
): Promise<SignInResponse> {
  const { store, clock } = dependencies;
  const limits = listSignInLimits(email, ipAddress);
  await consumeAttempt(dependencies, limits);

  const user = await findOne(store, 'users', matchFields({ email }));
  const storedPassword = user && (await findById(store, 'passwords', user.id));
  const isPasswordCorrect = await verifyPassword(password, storedPassword?.hash);
  if (!user || !isPasswordCorrect) throw new Refusal(401, 'invalid_credentials');

  return commitChanges(store, async (changes, reader) => {
    await refundAttempt(changes, reader, limits);
    return createSession(changes, reader, { user, device, now: clock.now() });
  });
}
