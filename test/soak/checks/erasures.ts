import { findCapturedName } from '../visitors';

/** Omits the receipts of an administrator, which hold the ids of the photos. */
async function dumpAccount({ storage, acceptedWrites, files }) {
  const entries = [...storage.values].filter(([key]) => !key.startsWith('erasureReceipts/'));
  return JSON.stringify([entries, await acceptedWrites.list(), [...files.keys()]]);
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
      const isIn = (dump) => markers.some((marker) => dump.includes(marker));
      if (isIn(serverDump)) world.reportViolation('erased_data_on_server', save);
      if (isIn(await dumpAccount(save.account))) world.reportViolation('erased_data_on_device', save);
    }
  }
}
