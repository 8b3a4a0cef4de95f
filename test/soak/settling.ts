import { listStoredWrites } from './device';

/** Longer than any back-off, and than the interval at which unselected events are refreshed. */
const ROUND_INTERVAL_MS = 61_000;
const MAX_ROUND_COUNT = 100;

/** Ends every fault, except that a save which always fails on the server goes on failing. */
export function stopFaults(world) {
  world.faultRate = 0;
  world.pageSize = undefined;
  for (const device of world.devices)
    Object.assign(device, { link: 'online', killCountdown: 0, diskErrorCountdown: 0 });
  for (const save of world.savesById.values())
    if (save.persistentFault === 'lostResponse') save.persistentFault = undefined;
}

/** Repeats `runRound` until it leaves the result of `getState` unchanged. */
async function repeatUntilStable(getState, runRound) {
  for (let roundCount = 0; roundCount < MAX_ROUND_COUNT; roundCount++) {
    const previousState = JSON.stringify(getState());
    await runRound();
    if (JSON.stringify(getState()) === previousState) return;
  }
  throw new Error(`Devices have not settled after ${MAX_ROUND_COUNT} rounds`);
}

async function runRound({ loop }, devices, startWork) {
  await loop.advanceTime(ROUND_INTERVAL_MS);
  for (const device of devices) startWork(device.app);
  await loop.runTasks();
}

/** Lets `devices` poll and send until none has anything left to do. */
export function settleDevices(world, devices = world.devices) {
  const getDeviceState = ({ app, account }) => [
    listStoredWrites(account),
    Object.values(app.engine.confirmed.scopeStates.get()).map((state) => state.cursor),
  ];
  return repeatUntilStable(
    () => devices.map(getDeviceState),
    async () => {
      await runRound(world, devices, (app) => app.syncNow());
      await drainQueues(world, devices);
    },
  );
}

/** Ignores the requests about erasures, which a device repeats until its next poll. */
function drainQueues(world, devices) {
  return repeatUntilStable(
    () => world.counts['request.sent'],
    () => runRound(world, devices, (app) => app.flushQueue()),
  );
}

async function runUserTask(world, device, task) {
  device.app.blockUser(task);
  await world.loop.runTasks();
  await drainQueues(world, [device]);
}

function countCommits({ model, counts }) {
  return model.committedSaveIds.length + (counts['erasure.repeated'] ?? 0);
}

/** Each user signs in on each device that they have used and runs `handleQueue`, until nothing further commits. */
export function visitAccounts(world, handleQueue = async () => undefined) {
  const usedAccounts = new Set([...world.savesById.values()].map((save) => save.account));
  return repeatUntilStable(
    () => countCommits(world),
    async () => {
      const commitCount = countCommits(world);
      for (const device of world.devices) {
        await runUserTask(world, device, handleQueue(device));
        const otherAccount = device.accounts.find((account) => account !== device.account && usedAccounts.has(account));
        if (!otherAccount) continue;
        await runUserTask(world, device, device.switchAccount(otherAccount));
        // After a restore, the first poll only restarts the feeds; a later one purges erased people.
        await settleDevices(world, [device]);
        await runUserTask(world, device, handleQueue(device));
      }
      if (countCommits(world) > commitCount) await settleDevices(world);
    },
  );
}
