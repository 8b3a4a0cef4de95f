import { assertAllowed, isAdministrator } from '@/domain/access/permissions';
import { requireRecord } from '@/domain/records/reading';
import type { User } from '@/domain/users/schema';
import type { Caller } from '../auth/sessions';
import { runStoreReading } from '../store/reads';
import type { StoreReader } from '../store/store';

/** An `onRequest` hook, so other roles are refused before their input is validated. */
export function requireAdministrator({ caller }: { caller: Caller }, _reply: unknown, done: () => void): void {
  assertAllowed(isAdministrator(caller.actor));
  done();
}

export function requireUser(reader: StoreReader, userId: string): Promise<User> {
  return runStoreReading(reader, requireRecord('users', userId));
}
