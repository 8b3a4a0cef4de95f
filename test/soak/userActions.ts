import { buildEditDraft } from '../support/testDevice';
import { EVENT_IDS } from './fixture';
import { deriveEditedSave, generateSave, submitSave } from './saves';

const PERSISTENT_FAULT_RATE = 0.02;
/** An Undo can be handled after its hold has ended, for example when the app was suspended. */
const MAX_UNDO_LATENESS_MS = 3000;

/** Returns `root` with the queued saves that use an id which it creates, transitively. */
function listDependentSaves(world, engine, root) {
  const saves = [root];
  for (const write of engine.queue.writes.get()) {
    const save = world.savesById.get(write.id);
    if (saves.some(({ createdIds }) => createdIds.some((id) => save.referencedIds.includes(id)))) saves.push(save);
  }
  return saves;
}

export async function discardSave(world, device, save) {
  const { engine } = device.app;
  const saves = listDependentSaves(world, engine, save).filter((dependent) => !dependent.mayBeWithdrawn);
  world.writeTrace(device, `discards ${saves.map(({ name }) => name)}`);
  for (const dependent of saves) dependent.mayBeWithdrawn = true;
  save.isWithdrawn = await engine.discardWrite(save.id);
  for (const dependent of saves) dependent.mayBeWithdrawn = save.isWithdrawn && !engine.queue.find(dependent.id);
}

async function undoSave(world, device, save) {
  const { app } = device;
  await world.loop.resolveAfter(world.random.drawInteger(0, save.holdMs + MAX_UNDO_LATENESS_MS));
  if (!app.isAlive) return;
  await discardSave(world, device, save);
  save.mustBeAbsent = save.isWithdrawn;
  world.countEvent(save.isWithdrawn ? 'user.undo' : 'user.undoTooLate');
}

async function editSave(world, device, original) {
  const isEditable =
    JSON.stringify(original.input).includes(original.text) && [null, device.eventId].includes(original.eventId);
  if (!isEditable || original.mayBeWithdrawn) return;
  const save = deriveEditedSave(world, device, original);
  original.mayBeWithdrawn = true;
  world.writeTrace(device, `edits ${original.name}`);
  await submitSave(world, device, save, buildEditDraft(original.id));
  original.mayBeWithdrawn = save.isAccepted;
}

const PROBLEM_ACTIONS = {
  retry: (_world, device, save) => device.app.engine.retryWrite(save.id),
  edit: editSave,
  discard: discardSave,
};

export function listProblemSaves(world, device) {
  const writes = device.app.engine.queue.writes.get();
  return writes.filter((write) => write.problem).map((write) => world.savesById.get(write.id));
}

/** Each runs on an idle device for which `isPossible` holds, while the other devices go on. */
export const USER_ACTIONS = {
  save: {
    weight: 50,
    async run(world, device) {
      const { random } = world;
      const save = generateSave(world, device);
      if (random.drawBoolean(PERSISTENT_FAULT_RATE))
        save.persistentFault = random.pickItem(['beforeCommit', 'lostResponse']);
      await submitSave(world, device, save);
      if (save.isAccepted && save.holdMs && random.drawBoolean()) await undoSave(world, device, save);
    },
  },
  poll: { weight: 22, run: async (_world, device) => device.app.syncNow() },
  handleProblem: {
    weight: 5,
    isPossible: (world, device) => listProblemSaves(world, device).length > 0,
    async run(world, device) {
      const actionName = world.random.pickItem(Object.keys(PROBLEM_ACTIONS));
      world.countEvent(`user.${actionName}`);
      await PROBLEM_ACTIONS[actionName](world, device, world.random.pickItem(listProblemSaves(world, device)));
    },
  },
  switchEvent: {
    weight: 2,
    async run(_world, device) {
      device.eventId = EVENT_IDS.find((eventId) => eventId !== device.eventId);
      const load = device.app.engine.confirmed.selectEvent(device.eventId);
      device.app.syncNow();
      await load;
    },
  },
  switchUser: {
    weight: 1,
    isPossible: (_world, device) => device.accounts.length > 1,
    run: (_world, device) => device.switchAccount(device.accounts.find((account) => account !== device.account)),
  },
};
