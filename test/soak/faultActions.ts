import { matchFields } from '@/domain/records/query';
import { commitChanges } from '@/server/feed/commit';
import { listStoredWrites } from './device';
import { DAY_MS, EVENT_IDS, START_TIME, USERS } from './fixture';
import { hasRole, isMember, setMembership } from './model';
import { LINK_RESPONSES } from './network';
import { sendAsOperator } from './operatorActions';

/** Exceeds the 14 days for which a device keeps accepted writes. */
const MAX_CLOCK_JUMP_MS = 40 * DAY_MS;
const EXPIRED_SESSION_TIME = new Date(START_TIME - 31 * DAY_MS).toISOString();

function armKill({ random }, device) {
  device.killCountdown = random.drawInteger(1, 30);
}

/** Each runs between two tasks of the event loop. `device` is a random one. */
export const FAULT_ACTIONS = {
  disconnect: { weight: 3, run: ({ random }, device) => (device.link = random.pickItem(Object.keys(LINK_RESPONSES))) },
  reconnect: {
    weight: 4,
    isPossible: (_world, device) => device.link !== 'online',
    run(_world, device) {
      device.link = 'online';
      if (device.app.isIdle) device.app.syncNow();
    },
  },
  armKill: { weight: 4, run: armKill },
  armDiskError: { weight: 1.5, run: ({ random }, device) => (device.diskErrorCountdown = random.drawInteger(1, 8)) },
  jumpClock: {
    weight: 1.5,
    run(world, device) {
      device.clockOffsetMs += world.random.drawInteger(-MAX_CLOCK_JUMP_MS, MAX_CLOCK_JUMP_MS);
      // Only the device's clock measures the age of a write that the server has never answered.
      const unansweredWrites = device.accounts.flatMap(listStoredWrites).filter((write) => !write.occurredAt);
      for (const { id } of unansweredWrites) world.savesById.get(id).hasClockJumped = true;
    },
    isPossible: (_world, device) => device.app.isIdle,
  },
  expireSessions: {
    weight: 0.7,
    run: ({ server }, device) =>
      commitChanges(server.dependencies.store, async (changes, reader) => {
        const sessions = await reader.find('sessions', { where: matchFields({ userId: device.account.user.id }) });
        for (const session of sessions) changes.put('sessions', { ...session, lastUsedAt: EXPIRED_SESSION_TIME });
      }),
  },
  /** Demotes a manager or administrator, or gives a demoted one their role back. */
  changeRole: {
    weight: 1,
    async run(world) {
      const user = world.random.pickItem(USERS.filter(({ role }) => role !== 'staff'));
      const role = hasRole(world.model, user.id, 'staff') ? user.role : 'staff';
      await sendAsOperator(world, { method: 'PUT', path: `/users/${user.id}`, body: { role } });
      world.model.rolesByUserId.set(user.id, role);
    },
  },
  changeMembership: {
    weight: 1.5,
    async run(world) {
      const { random, model } = world;
      const changes = EVENT_IDS.flatMap((eventId) =>
        USERS.map(({ id: userId }) => ({ eventId, userId, isMember: !isMember(model, eventId, userId) })),
      );
      const readmissions = changes.filter((change) => change.isMember);
      const change = random.pickItem(readmissions.length > 0 && random.drawBoolean() ? readmissions : changes);
      const path = `/events/${change.eventId}/members/${change.userId}`;
      await sendAsOperator(world, { method: change.isMember ? 'PUT' : 'DELETE', path, body: {} });
      setMembership(model, change);
    },
  },
  restartServer: { weight: 0.1, run: ({ server }) => server.restartProcess() },
  takeBackup: {
    weight: 1.5,
    run: async ({ backups, server, model }) =>
      backups.push({ ...(await server.takeBackup()), model: structuredClone(model) }),
  },
  /** Any backup can be chosen, including one from a history that an earlier restore abandoned. */
  restoreBackup: {
    weight: 0.5,
    async run(world, device) {
      const backup = world.random.pickItem(world.backups);
      await world.server.restoreBackup(backup);
      world.model = structuredClone(backup.model);
      world.writeTrace({ name: 'operator' }, `restored backup ${world.backups.indexOf(backup)}`);
      // Makes a kill in the middle of a recovery likely.
      armKill(world, device);
    },
  },
};
