import { Refusal } from '@/domain/commands/refusal';
import { commands } from '@/domain/commands/registry';
import { EVENT_COLLECTIONS } from '@/domain/records/collections';
import { DiskError } from './appProcess';
import { generators } from './generators';
import { createGeneratorContext, NoRecordError } from './generators/context';
import { findVisitorName } from './visitors';

const QUOTED_ID_PATTERN = /(?<=")[\da-f-]{36}(?=")/g;
const HIDDEN_PERMISSIONS_BY_ROLE = { staff: ['manager', 'admin'], manager: ['admin'], admin: [] };

/** The record of one tap on Save. Its id is also the id of the queued write. */
function createSave(world, device, commandName) {
  const index = world.savesById.size;
  const { collection } = commands[commandName];
  return {
    id: world.random.drawId(),
    name: `save${index}:${commandName}`,
    text: `<text${index}>`,
    order: index,
    commandName,
    collection,
    account: device.account,
    userId: device.account.user.id,
    eventId: EVENT_COLLECTIONS.includes(collection) ? device.eventId : null,
    savedAt: world.server.getTime(),
    createdIds: [],
    /** The form reported success. */
    isAccepted: false,
    /** The user has asked to discard, undo or replace it; `isWithdrawn` follows once the app has confirmed that. */
    mayBeWithdrawn: false,
    isWithdrawn: false,
    /** The app reported that the save failed or was undone. */
    mustBeAbsent: false,
    refusalCodes: new Set(),
    failureCount: 0,
    persistentFault: undefined,
  };
}

function addReferences(save) {
  const ids = JSON.stringify(save.input).match(QUOTED_ID_PATTERN) ?? [];
  return { ...save, referencedIds: ids.filter((id) => !save.createdIds.includes(id)) };
}

/** Returns a save that the screens of `device` offer at this moment. */
export function generateSave(world, device) {
  const { records } = device.app.engine;
  const commandName = world.random.pickWeightedKey(generators);
  const { permission } = generators[commandName];
  if (HIDDEN_PERMISSIONS_BY_ROLE[records.getActor().role].includes(permission)) return generateSave(world, device);
  try {
    const save = createSave(world, device, commandName);
    const content = generators[commandName].generateSave(createGeneratorContext(world, records, save));
    return addReferences({ ...save, permission, ...content });
  } catch (error) {
    if (error instanceof NoRecordError) return generateSave(world, device);
    throw error;
  }
}

/** Returns the save that results from reopening the form of `original` and changing its text. */
export function deriveEditedSave(world, device, original) {
  const save = createSave(world, device, original.commandName);
  const { input, fields, createdIds, order, savedAt } = original;
  let json = JSON.stringify({ input, fields, createdIds }).replaceAll(original.text, save.text);
  if (input.editId) json = json.replaceAll(input.editId, world.random.drawId());
  return addReferences({ ...original, ...save, ...JSON.parse(json), order, savedAt });
}

/** Submits `save` as a form does, and records what the user is told. */
export async function submitSave(world, device, save, draft = undefined) {
  const { app, account } = device;
  const { commandName, input, file, holdMs } = save;
  save.visitorName = findVisitorName(world, save);
  world.savesById.set(save.id, save);
  world.writeTrace(device, `submits ${save.name} ${JSON.stringify(input)}`);
  if (file) account.files.set(file.id, file.content);
  app.nextWriteId = save.id;
  try {
    await app.engine.submit(commands[commandName], input, {
      subject: save.name,
      mediaIds: file && [file.id],
      holdMs,
      draft,
    });
    save.isAccepted = true;
    world.countEvent(`save.${commandName}`);
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof DiskError)) throw error;
    save.mustBeAbsent = true;
    // The user discards the form, which deletes its file. That of an edit still belongs to the original write.
    if (file && !draft) account.files.delete(file.id);
    world.writeTrace(device, `rejects ${save.name}: ${error.message}`);
  }
}
