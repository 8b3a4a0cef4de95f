import { createFieldRefusal, Refusal } from '@/domain/commands/refusal';
import { applyPatch } from '@/domain/records/patch';
import { matchFields } from '@/domain/records/query';
import type { AccountFields } from '@/domain/users/accounts';
import { isLastAdministrator } from '@/domain/users/administrators';
import type { User } from '@/domain/users/schema';
import { buildUser } from '@/domain/users/userRecord';
import { revokeAccess, revokeMailedCode } from '../auth/revocation';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { findById, findOne, runStoreReading } from '../store/reads';
import type { Store, StoreReader } from '../store/store';
import { handOverWorkload } from './handover';
import { requireUser } from './requireUser';

async function assertNotLastAdministrator(reader: StoreReader, userId: string): Promise<void> {
  if (await runStoreReading(reader, isLastAdministrator(userId))) throw new Refusal(409, 'last_administrator');
}

export async function assertEmailAvailable(reader: StoreReader, { id, email }: User): Promise<void> {
  const owner = await findOne(reader, 'users', matchFields({ email }));
  if (owner && owner.id !== id) throw createFieldRefusal('email', 'email_in_use');
}

export async function updateUser(store: Store, userId: string, patch: Partial<AccountFields>): Promise<User> {
  await commitChanges(store, async (changes, reader) => {
    const previousUser = await requireUser(reader, userId);
    const user = buildUser(applyPatch(previousUser, patch));
    if (user.role !== 'admin') await assertNotLastAdministrator(reader, userId);
    if (user.email !== previousUser.email) {
      await assertEmailAvailable(reader, user);
      await revokeMailedCode(changes, reader, userId);
    }
    changes.put('users', user);
  });
  return requireUser(store, userId);
}

/** Can be repeated with a `successorId`, to hand over the work of an account that is already disabled. */
export async function disableUser(
  { store, clock }: ServerDependencies,
  userId: string,
  successorId: string | undefined,
): Promise<User> {
  await commitChanges(store, async (changes, reader) => {
    const user = await requireUser(reader, userId);
    await assertNotLastAdministrator(reader, userId);
    if (successorId) await handOverWorkload(changes, reader, { user, successorId, now: clock.now() });
    await revokeAccess(changes, reader, { userId });
    changes.put('users', { ...user, status: 'disabled' });
  });
  return requireUser(store, userId);
}

/**
 * An account that has never signed in returns to `invited`. The link to the provider's subject is removed, which
 * is how an administrator admits a colleague whose company account was recreated.
 */
export async function enableUser(store: Store, userId: string): Promise<User> {
  await commitChanges(store, async (changes, reader) => {
    const user = await requireUser(reader, userId);
    if (user.status !== 'disabled') return;
    const password = await findById(reader, 'passwords', userId);
    const ssoIdentity = await findById(reader, 'ssoIdentities', userId);
    if (ssoIdentity) changes.remove('ssoIdentities', ssoIdentity);
    changes.put('users', { ...user, status: password || ssoIdentity ? 'active' : 'invited' });
  });
  return requireUser(store, userId);
}
