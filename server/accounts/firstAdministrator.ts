import { randomUUID } from 'node:crypto';
import { matchFields } from '@/domain/records/query';
import type { AccountFields } from '@/domain/users/accounts';
import { ACTIVE_ADMINISTRATOR_CONDITIONS } from '@/domain/users/administrators';
import { buildUser } from '@/domain/users/userRecord';
import { hashPassword } from '../auth/passwords';
import { revokeAccess } from '../auth/revocation';
import { commitChanges } from '../feed/commit';
import { OperatorError } from '../operatorError';
import { findOne } from '../store/reads';
import type { Store } from '../store/store';

export async function createFirstAdministrator(
  store: Store,
  fields: Omit<AccountFields, 'role'>,
  password: string,
): Promise<void> {
  const hash = await hashPassword(password);
  await commitChanges(store, async (changes, reader) => {
    if (await findOne(reader, 'users', ACTIVE_ADMINISTRATOR_CONDITIONS))
      throw new OperatorError('An administrator already exists. Invite others in Admin, or use --reset-password.');
    const user = changes.put('users', buildUser({ ...fields, id: randomUUID(), role: 'admin', status: 'active' }));
    changes.put('passwords', { id: user.id, hash });
  });
}

/** Recovers an installation whose administrator cannot receive a reset code. */
export async function resetAdministratorPassword(store: Store, email: string, password: string): Promise<void> {
  const hash = await hashPassword(password);
  await commitChanges(store, async (changes, reader) => {
    const user = await findOne(reader, 'users', [...ACTIVE_ADMINISTRATOR_CONDITIONS, ...matchFields({ email })]);
    if (!user) throw new OperatorError(`No active administrator has the email ${email}.`);
    await revokeAccess(changes, reader, { userId: user.id });
    changes.put('passwords', { id: user.id, hash });
  });
}
