import type { z } from 'zod';
import { Refusal } from '@/domain/commands/refusal';
import { matchFields } from '@/domain/records/query';
import type { signInRequestSchema, SignInResponse } from '@/domain/users/signIn';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { findById, findOne } from '../store/reads';
import { verifyPassword } from './passwords';
import { consumeAttempt, listGuessLimits, refundAttempt } from './rateLimit';
import { createSession } from './sessions';

export async function signInWithPassword(
  dependencies: ServerDependencies,
  { email, password, device }: z.output<typeof signInRequestSchema>,
  ipAddress: string,
): Promise<SignInResponse> {
  const { store, clock } = dependencies;
  const limits = listGuessLimits('sign-in', email, ipAddress);
  await consumeAttempt(dependencies, limits);

  const user = await findOne(store, 'users', matchFields({ email }));
  const storedPassword = user && (await findById(store, 'passwords', user.id));
  const isPasswordCorrect = await verifyPassword(password, storedPassword?.hash);
  if (!user || !isPasswordCorrect) throw new Refusal(401, 'invalid_credentials');

  return commitChanges(store, async (changes, reader) => {
    // Read again under the lock: the password or the account's status may have changed during verification.
    const currentUser = await findById(reader, 'users', user.id);
    const currentPassword = await findById(reader, 'passwords', user.id);
    if (!currentUser || currentPassword?.hash !== storedPassword?.hash) throw new Refusal(401, 'invalid_credentials');
    await refundAttempt(changes, reader, limits);
    return createSession(changes, reader, { user: currentUser, device, now: clock.now() });
  });
}
