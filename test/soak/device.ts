import { createMemoryAcceptedWriteLog, createMemoryKeyValueStorage, createMemoryReplica } from '../support/memoryPorts';
import { AppProcess } from './appProcess';
import { DAY_MS, EVENT_IDS, startSession } from './fixture';

const MAX_CLOCK_SKEW_MS = 5 * DAY_MS;
const RELAUNCH_DELAY_MS = 1000;

/** What one user keeps on one device, also while signed out. */
function createAccount(user) {
  return {
    user,
    storage: createMemoryKeyValueStorage(),
    acceptedWrites: createMemoryAcceptedWriteLog(),
    files: new Map(),
  };
}

/** Reads the queue of `account` from its disk, without the engine. */
export function listStoredWrites(account) {
  const entries = [...account.storage.values].filter(([key]) => key.startsWith('queue/'));
  const writes = entries.map(([, json]) => JSON.parse(json));
  return writes.sort((left, right) => left.sequence - right.sequence);
}

/** A phone: its disk, link and clock, which outlive each `AppProcess`. */
export class Device {
  link = 'online';
  replica = createMemoryReplica();
  /** The number of kill points, or writing storage calls, until the fault. It never occurs once this is below 1. */
  killCountdown = 0;
  diskErrorCountdown = 0;
  /** Saves whose requests failed since the last successful health check. */
  failedSaves = [];

  /** The first of `users` is signed in at the start. */
  constructor(world, name, users) {
    this.world = world;
    this.name = name;
    this.accounts = users.map(createAccount);
    this.account = this.accounts[0];
    this.token = world.server.initialTokens.get(users[0].id);
    // Most devices share one event, so that their writes conflict.
    this.eventId = EVENT_IDS[world.random.drawBoolean(0.75) ? 0 : 1];
    this.clockOffsetMs = world.random.drawInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
    this.launchApp();
  }

  killApp() {
    this.world.countEvent('fault.kill');
    this.world.writeTrace(this, 'killed');
    this.app.isAlive = false;
    void this.world.loop.scheduleTask(RELAUNCH_DELAY_MS, () => this.launchApp());
  }

  /** Signs out as `openWorkspace` does, which clears the replica, and signs in as the user of `account`. */
  async switchAccount(account) {
    const { world, app } = this;
    await app.engine.close();
    app.isAlive = false;
    world.writeTrace(this, `signs in as ${account.user.displayName}`);
    this.replica = createMemoryReplica();
    this.account = account;
    this.token = await world.loop.scheduleTask(RELAUNCH_DELAY_MS, () =>
      startSession(world.server.dependencies, account.user),
    );
    this.launchApp();
  }

  private launchApp() {
    this.app = new AppProcess(this.world, this);
    this.app.blockUser(this.app.start());
  }
}
