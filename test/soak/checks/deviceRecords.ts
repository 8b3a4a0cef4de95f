import { isDeepStrictEqual } from 'node:util';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { COMPANY_COLLECTIONS, EVENT_COLLECTIONS } from '@/domain/records/collections';
import { canReachEvent, hasRole, isMember } from '../model';

const listCollections = (scope) => (scope === COMPANY_SCOPE ? COMPANY_COLLECTIONS : EVENT_COLLECTIONS);

function isOwnEvent(model, eventId, userId) {
  const isCreator = hasRole(model, userId, 'admin') && model.originsById.get(eventId)?.userId === userId;
  return isCreator || isMember(model, eventId, userId);
}

function listExpectedRecords({ model, tables, userId }, scope, collection) {
  const records = tables[collection];
  if (collection === 'events') return records.filter(({ id }) => canReachEvent(model, id, userId));
  if (scope === COMPANY_SCOPE) return records.filter(({ eventId = null }) => canReachEvent(model, eventId, userId));
  if (!isOwnEvent(model, scope, userId)) return [];
  const isAttendee = (id) => tables.attendances.some(({ eventId, personId }) => eventId === scope && personId === id);
  return records.filter(({ id, eventId, targetId }) => (eventId ? eventId === scope : isAttendee(targetId ?? id)));
}

function compareScope(world, tables, device, scope, listRecords) {
  const { model } = world;
  for (const collection of listCollections(scope)) {
    const actualById = new Map(listRecords(collection).map((record) => [record.id, record]));
    for (const expected of listExpectedRecords({ model, tables, userId: device.account.user.id }, scope, collection)) {
      const actual = actualById.get(expected.id);
      actualById.delete(expected.id);
      // An alias is needed only in the event in which its id was used.
      const isOptional = collection === 'aliases' && model.originsById.get(expected.id)?.eventId !== scope;
      if (isDeepStrictEqual(actual, expected) || (isOptional && !actual)) continue;
      world.reportViolation(
        'device_differs',
        device,
        `${collection}/${expected.id} has version ${actual?.version}, expected ${expected.version}`,
      );
    }
    for (const id of actualById.keys())
      world.reportViolation('device_differs', device, `${collection}/${id} is unexpected`);
  }
}

/** The replica holds exactly the records that the user reaches, in every scope. */
export function checkReplica(world, tables, device) {
  const { rowsByScope } = device.replica;
  for (const scope of new Set([COMPANY_SCOPE, ...tables.events.map(({ id }) => id), ...rowsByScope.keys()])) {
    const rows = [...(rowsByScope.get(scope)?.values() ?? [])];
    compareScope(world, tables, device, scope, (collection) =>
      rows.filter((row) => row.collection === collection).map((row) => row.record),
    );
  }
}

/** With an empty queue, screens read exactly the server's records. */
export function checkDisplayedRecords(world, tables, device) {
  for (const scope of [COMPANY_SCOPE, device.eventId]) {
    compareScope(world, tables, device, scope, (collection) => device.app.engine.records.find(collection));
  }
}
