import { hash as hashWithArgon2 } from '@node-rs/argon2';
import type { Role, User } from '@/domain/users/schema';
import { buildUser } from '@/domain/users/userRecord';
import { commitChanges } from '@/server/feed/commit';
import type { Store } from '@/server/store/store';

export const DEV_PASSWORD = 'standbook-dev';

function defineUser(idSuffix: number, mailbox: string, displayName: string, role: Role): User {
  const id = `00000000-0000-4000-8000-00000000000${idSuffix}`;
  return buildUser({ id, email: `${mailbox}@standbook.test`, displayName, role, language: 'en', status: 'active' });
}

/** The names are invented. `newcomer` belongs to no event. */
export const DEV_USERS = {
  staff: defineUser(1, 'staff', 'Deniz Kaya', 'staff'),
  manager: defineUser(2, 'manager', 'Miriam Vogt', 'manager'),
  admin: defineUser(3, 'admin', 'Arda Yalçın', 'admin'),
  newcomer: defineUser(4, 'newcomer', 'Nora Lindner', 'staff'),
};

export type DevUserName = keyof typeof DEV_USERS;

/** Adds the test logins and returns true, unless the store already has any account. */
export async function seedAccounts(store: Store): Promise<boolean> {
  // The password is public, so it gets the lowest cost, which speeds up every sign-in of a test.
  const hash = await hashWithArgon2(DEV_PASSWORD, { memoryCost: 8, timeCost: 1 });
  return commitChanges(store, async (changes, reader) => {
    if ((await reader.find('users', { limit: 1 })).length > 0) return false;
    for (const user of Object.values(DEV_USERS)) {
      changes.put('users', user);
      changes.put('passwords', { id: user.id, hash });
    }
    return true;
  });
}
