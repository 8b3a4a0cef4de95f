import { listStoredWrites } from '../device';
import { hasMissingReference } from '../model';
import { findCapturedName } from '../visitors';

/** Nothing links a write to its person once a restore has lost the record that it refers to. This is a known limit. */
function listUnlinkedWrites(world, account) {
  if (!world.counts['action.restoreBackup']) return [];
  return listStoredWrites(account).filter(({ id }) => hasMissingReference(world.model, world.savesById.get(id)));
}

async function dumpAccount(world, account) {
  const unlinkedWrites = listUnlinkedWrites(world, account);
  const writes = listStoredWrites(account).filter(({ id }) => !unlinkedWrites.some((write) => write.id === id));
  const mediaIds = [...account.files.keys()].filter(
    (id) => !unlinkedWrites.some((write) => write.mediaIds.includes(id)),
  );
  return JSON.stringify([writes, mediaIds, await account.acceptedWrites.list()]);
}

function dumpServer(tables) {
  const unsentQuotations = tables.quotations.filter(({ status }) => status !== 'sent');
  return JSON.stringify({ ...tables, quotations: unsentQuotations, erasures: [] });
}

/** After an erasure that the database holds, no text or photo about the visitor remains, except on sent quotations. */
export async function checkErasures(world, tables) {
  const serverDump = dumpServer(tables);
  for (const [name, personId] of world.erasedIdsByName) {
    const saves = [...world.savesById.values()].filter((save) => save.visitorName === name);
    // A clock that was set back makes a capture look like a visit after the erasure.
    const hasMisdatedCapture = saves.some((save) => findCapturedName(save) && save.hasClockJumped);
    if (hasMisdatedCapture || !tables.erasures.some(({ recordIds }) => recordIds.includes(personId))) continue;
    world.countEvent('erasure.checked');
    for (const save of saves) {
      const markers = [save.text, `"${name}"`, ...(save.file ? [save.file.id] : [])];
      const containsMarker = (dump) => markers.some((marker) => dump.includes(marker));
      if (containsMarker(serverDump)) world.reportViolation('erased_data_on_server', save);
      if (containsMarker(await dumpAccount(world, save.account))) world.reportViolation('erased_data_on_device', save);
    }
  }
}
