import { createFieldRefusal, Refusal } from '@/domain/commands/refusal';
import type { PasswordChange } from '@/domain/users/passwords';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { findById } from '../store/reads';
import { hashPassword, verifyPassword } from './passwords';
import { consumeAttempt, refundAttempt } from './rateLimit';
import { revokeAccess } from './revocation';
import type { Caller } from './sessions';

/** Replaces the caller's password and ends their other sessions. */
export async function changePassword(
  dependencies: ServerDependencies,
  { user, session }: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { store } = dependencies;
  const storedPassword = await findById(store, 'passwords', user.id);
  if (!storedPassword) throw new Refusal(409, 'no_password');

  const limits = [{ key: `change-password ${user.id}`, maxAttempts: 10 }];
  await consumeAttempt(dependencies, limits);
  // Not a 401, which would end the session on the device.
  if (!(await verifyPassword(currentPassword, storedPassword.hash)))
    throw createFieldRefusal('currentPassword', 'wrong_password');
  const hash = await hashPassword(newPassword);

  await commitChanges(store, async (changes, reader) => {
    // A reset or another change may have ended this session during hashing.
    if (!(await findById(reader, 'sessions', session.id))) throw new Refusal(401, 'session_expired');
    await refundAttempt(changes, reader, limits);
    await revokeAccess(changes, reader, { userId: user.id, keptSessionId: session.id });
    changes.put('passwords', { id: user.id, hash });
  });
}
