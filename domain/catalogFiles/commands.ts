import { assertAllowed, isAdministrator } from '../access/permissions';
import { claimId, defineCommand } from '../commands/command';
import { applyPatch } from '../records/patch';
import { requireRecord } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { idField } from '../validation/fields';
import { catalogFileFieldsSchema } from './schema';

export const createCatalogFile = defineCommand({
  name: 'createCatalogFile',
  summary: 'Add an uploaded PDF to the catalog of an event',
  method: 'POST',
  path: '/catalog-files',
  collection: 'catalogFiles',
  input: catalogFileFieldsSchema.partial({ active: true }).extend({ id: idField.optional(), eventId: idField }),
  *run({ active = true, ...input }, context) {
    assertAllowed(isAdministrator(context.actor));
    const { id: eventId } = yield* requireRecord('events', input.eventId);
    const id = yield* claimId('catalogFiles', input.id, context);
    return context.changes.put('catalogFiles', { ...input, id, eventId, active, version: UNCOMMITTED_VERSION });
  },
});

export const updateCatalogFile = defineCommand({
  name: 'updateCatalogFile',
  summary: 'Rename, replace or withdraw a catalog file',
  method: 'PUT',
  path: '/catalog-files/:id',
  collection: 'catalogFiles',
  input: catalogFileFieldsSchema.partial().extend({ id: idField }),
  *run({ id, ...patch }, { actor, changes }) {
    assertAllowed(isAdministrator(actor));
    return changes.put('catalogFiles', applyPatch(yield* requireRecord('catalogFiles', id), patch));
  },
});
