import { checkDisplayedRecords, checkReplica } from './checks/deviceRecords';
import { checkErasures } from './checks/erasures';
import { checkAutomaticRecovery, checkOutcomes, checkPendingRecords, checkProblems } from './checks/queues';
import { checkServerRecords, readTables } from './checks/serverRecords';
import { FAULT_ACTIONS } from './faultActions';
import { OPERATOR_ACTIONS } from './operatorActions';
import { DEFAULT_ACTION_COUNT } from './options';
import { settleDevices, stopFaults, visitAccounts } from './settling';
import { discardSave, listProblemSaves, USER_ACTIONS } from './userActions';
import { World } from './world';

const ACTIONS = { ...USER_ACTIONS, ...OPERATOR_ACTIONS, ...FAULT_ACTIONS };
/** A short pause makes an action overlap the storage calls and requests of the previous one. */
const MAX_PAUSES_MS = [30, 500, 3000, 8000];

/** Returns the device that acted. It is often `previousDevice`, so that saves build on pending ones. */
async function runAction(world, previousDevice) {
  const { random } = world;
  const name = random.pickWeightedKey(ACTIONS);
  const { run, isPossible = () => true } = ACTIONS[name];
  const isUserAction = name in USER_ACTIONS;
  const isAvailable = ({ app }) => !isUserAction || (app.isAlive && app.isIdle);
  const candidates = world.devices.filter((device) => isAvailable(device) && isPossible(world, device));
  if (candidates.length === 0) return runAction(world, previousDevice);

  const device =
    candidates.includes(previousDevice) && random.drawBoolean(0.4) ? previousDevice : random.pickItem(candidates);
  world.countEvent(`action.${name}`);
  world.writeTrace(device, name);
  if (isUserAction) device.app.blockUser(run(world, device));
  else await run(world, device);
  return device;
}

async function runActions(world, actionCount) {
  const { loop, random } = world;
  let actingDevice;
  await loop.runTasks();
  for (let index = 0; index < actionCount && world.violations.length === 0; index++) {
    actingDevice = await runAction(world, actingDevice);
    await loop.advanceTime(random.drawInteger(0, random.pickItem(MAX_PAUSES_MS)));
    for (const device of world.devices.filter(({ app }) => app.isAlive)) {
      checkProblems(world, device);
      checkPendingRecords(world, device);
      device.app.flushQueue();
    }
  }
}

async function retryProblems(world, device) {
  checkProblems(world, device);
  for (const save of listProblemSaves(world, device)) await device.app.engine.retryWrite(save.id);
}

/** The device goes offline first, so that no write which waited for a discarded one changes the server. */
async function discardQueue(world, device) {
  const { queue, connection } = device.app.engine;
  connection.markOffline();
  for (const { id } of queue.writes.get().toReversed()) await discardSave(world, device, world.savesById.get(id));
  // The engine refuses to discard a waiting write that the server may have, but the check needs an empty queue.
  for (const write of queue.writes.get()) await queue.remove(write);
}

async function checkPromises(world) {
  const { devices, server, loop } = world;
  stopFaults(world);
  await loop.runTasks();
  await settleDevices(world);
  // Checked before any further sign-in, which would replace a wrong replica with a fresh one.
  const settledTables = await readTables(server.dependencies);
  for (const device of devices) checkReplica(world, settledTables, device);

  await visitAccounts(world);
  checkAutomaticRecovery(world);
  await visitAccounts(world, (device) => retryProblems(world, device));
  checkOutcomes(world);
  const tables = await readTables(server.dependencies);
  await checkServerRecords(world, tables);
  await checkErasures(world, tables);

  for (const device of devices) device.app.blockUser(discardQueue(world, device));
  await loop.runTasks();
  for (const device of devices) checkDisplayedRecords(world, tables, device);
}

/** Runs one seed on `server`, whose database it resets first. The result depends only on the options. */
export async function runSeed(server, { seed, actionCount = DEFAULT_ACTION_COUNT, mutation = undefined }) {
  await server.restoreBackup(server.initialBackup);
  const world = new World(server, seed, mutation);
  try {
    await runActions(world, actionCount);
    await checkPromises(world);
  } catch (error) {
    world.reportViolation('simulation_error', { name: 'simulation' }, error.stack);
  }
  const { violations, counts, trace } = world;
  return { seed, violations, counts, trace };
}
