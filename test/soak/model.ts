import { EVENT_IDS, INITIAL_WRITES, OPERATOR, USERS } from './fixture';

/*
 * The simulation's own account of what the database should hold. It is built from what users entered and the order in
 * which their saves committed, and uses no rule of domain/. It is plain data, so a backup can copy it.
 */

export function createModel() {
  return {
    committedSaveIds: [],
    /** The kept person of each merge, and the number of saves that had committed before it. */
    merges: [],
    uploadedMediaIds: new Set(),
    /** Who created each id, and in which event; `eventId` is null for company data. */
    originsById: new Map([
      ...USERS.map(({ id }) => [id, { userId: OPERATOR.id, eventId: null }]),
      ...INITIAL_WRITES.map(([, { id }]) => [id, { userId: OPERATOR.id, eventId: null }]),
    ]),
    fieldsById: new Map(INITIAL_WRITES.map(([, input]) => [input.id, input])),
    rolesByUserId: new Map(USERS.map(({ id, role }) => [id, role])),
    memberships: new Set(EVENT_IDS.flatMap((eventId) => USERS.map((user) => `${eventId}/${user.id}`))),
  };
}

export function setMembership(model, { eventId, userId, isMember }) {
  if (isMember) model.memberships.add(`${eventId}/${userId}`);
  else model.memberships.delete(`${eventId}/${userId}`);
}

export function applySave(model, { id, userId, eventId, recordId, createdIds, fields, membership }) {
  model.committedSaveIds.push(id);
  for (const createdId of createdIds) model.originsById.set(createdId, { userId, eventId, saveId: id });
  model.fieldsById.set(recordId, { ...model.fieldsById.get(recordId), ...fields });
  if (membership) setMembership(model, membership);
}

export function hasRole(model, userId, role) {
  return model.rolesByUserId.get(userId) === role;
}

export function isMember(model, eventId, userId) {
  return model.memberships.has(`${eventId}/${userId}`);
}

export function canReachEvent(model, eventId, userId) {
  return eventId === null || hasRole(model, userId, 'admin') || isMember(model, eventId, userId);
}

export function hasMissingReference(model, save) {
  return save.referencedIds.some((id) => !model.originsById.has(id));
}
