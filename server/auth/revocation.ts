import { matchFields } from '@/domain/records/query';
import type { StoredChangeSet } from '../feed/commit';
import { findById } from '../store/reads';
import type { StoreReader } from '../store/store';

export async function revokeMailedCode(changes: StoredChangeSet, reader: StoreReader, userId: string): Promise<void> {
  const mailedCode = await findById(reader, 'mailedCodes', userId);
  if (mailedCode) changes.remove('mailedCodes', mailedCode);
}

/** Revokes the mailed code of `userId` and every session except `keptSessionId`. */
export async function revokeAccess(
  changes: StoredChangeSet,
  reader: StoreReader,
  { userId, keptSessionId }: { userId: string; keptSessionId?: string },
): Promise<void> {
  await revokeMailedCode(changes, reader, userId);
  for (const session of await reader.find('sessions', { where: matchFields({ userId }) })) {
    if (session.id !== keptSessionId) changes.remove('sessions', session);
  }
}
