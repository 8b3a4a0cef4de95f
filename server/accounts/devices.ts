import { matchFields } from '@/domain/records/query';
import type { DeviceList } from '@/domain/users/accounts';
import type { User } from '@/domain/users/schema';
import { isSessionExpired } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { findOne } from '../store/reads';
import type { Store } from '../store/store';

/** A device is a live session. An open app polls for changes, so the session's last use is its last sync. */
export async function listDevices(
  { store, clock }: ServerDependencies,
  users: User[],
  currentSessionId: string,
): Promise<DeviceList> {
  const sessions = await store.find('sessions', {
    where: [{ field: 'userId', oneOf: users.map((user) => user.id) }],
    orderBy: { field: 'lastUsedAt', direction: 'desc' },
  });
  const items = sessions
    .filter((session) => !isSessionExpired(session, clock.now()))
    .map((session) => ({
      id: session.id,
      userId: session.userId,
      name: session.deviceName || null,
      signedInAt: session.createdAt,
      lastSyncAt: session.lastUsedAt,
      isCurrent: session.id === currentSessionId,
    }));
  return { items, nextPage: null };
}

/** Also succeeds when the device is already signed out. */
export function signOutDevice(store: Store, userId: string, deviceId: string): Promise<void> {
  return commitChanges(store, async (changes, reader) => {
    const session = await findOne(reader, 'sessions', matchFields({ id: deviceId, userId }));
    if (session) changes.remove('sessions', session);
  });
}
