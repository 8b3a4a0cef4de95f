import { requireRecord } from '@/domain/records/reading';
import type { User } from '@/domain/users/schema';
import { runStoreReading } from '../store/reads';
import type { StoreReader } from '../store/store';

export function requireUser(reader: StoreReader, userId: string): Promise<User> {
  return runStoreReading(reader, requireRecord('users', userId));
}
