import { z } from 'zod';
import { requireEventRecord } from '../access/eventRecords';
import { assertAllowed, isAdministrator } from '../access/permissions';
import { claimId, defineCommand, type CommandContext } from '../commands/command';
import { createFieldRefusal } from '../commands/refusal';
import { applyPatch } from '../records/patch';
import { findRecords, requireRecord, type Reading } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { idField } from '../validation/fields';
import { archivedField, DEFAULT_CURRENCY, eventFieldsSchema, standFieldsSchema, type FairEvent } from './schema';

const membershipSchema = z.object({ id: idField, userId: idField });

function* saveEvent(event: FairEvent, { changes }: CommandContext): Reading<FairEvent> {
  if (event.endDate < event.startDate) throw createFieldRefusal('endDate', 'end_before_start');
  const members = yield* findRecords('users', { where: [{ field: 'id', oneOf: event.memberIds }] });
  if (members.length < event.memberIds.length) throw createFieldRefusal('memberIds', 'unknown_user');
  return changes.put('events', event);
}

export const createEvent = defineCommand({
  name: 'createEvent',
  summary: 'Create an event',
  method: 'POST',
  path: '/events',
  collection: 'events',
  input: eventFieldsSchema.extend({
    id: idField.optional(),
    timeZone: eventFieldsSchema.shape.timeZone.default('UTC'),
    currency: eventFieldsSchema.shape.currency.default(DEFAULT_CURRENCY),
    memberIds: eventFieldsSchema.shape.memberIds.default([]),
  }),
  *run(input, context) {
    assertAllowed(isAdministrator(context.actor));
    const id = yield* claimId('events', input.id, context);
    const origin = { createdBy: context.actor.id, createdAt: context.occurredAt };
    return yield* saveEvent({ ...input, ...origin, id, version: UNCOMMITTED_VERSION, archived: false }, context);
  },
});

export const updateEvent = defineCommand({
  name: 'updateEvent',
  summary: 'Edit, archive or restore an event, or replace its members',
  method: 'PUT',
  path: '/events/:id',
  collection: 'events',
  input: eventFieldsSchema.partial().extend({ id: idField, archived: archivedField.optional() }),
  *run({ id, ...patch }, context) {
    assertAllowed(isAdministrator(context.actor));
    const event = yield* requireRecord('events', id);
    return yield* saveEvent(applyPatch(event, patch), context);
  },
});

/** Changes one membership instead of the list, so concurrent changes by several administrators all apply. */
export const addEventMember = defineCommand({
  name: 'addEventMember',
  summary: 'Add an account to the members of an event',
  method: 'PUT',
  path: '/events/:id/members/:userId',
  collection: 'events',
  input: membershipSchema,
  *run({ id, userId }, context) {
    assertAllowed(isAdministrator(context.actor));
    const event = yield* requireRecord('events', id);
    return yield* saveEvent({ ...event, memberIds: [...new Set([...event.memberIds, userId])] }, context);
  },
});

export const removeEventMember = defineCommand({
  name: 'removeEventMember',
  summary: 'Remove an account from the members of an event',
  method: 'DELETE',
  path: '/events/:id/members/:userId',
  collection: 'events',
  input: membershipSchema,
  *run({ id, userId }, { actor, changes }) {
    assertAllowed(isAdministrator(actor));
    const event = yield* requireRecord('events', id);
    return changes.put('events', { ...event, memberIds: event.memberIds.filter((memberId) => memberId !== userId) });
  },
});

export const createStand = defineCommand({
  name: 'createStand',
  summary: 'Create a stand',
  method: 'POST',
  path: '/stands',
  collection: 'stands',
  input: standFieldsSchema.extend({ id: idField.optional(), eventId: idField }),
  *run({ name, hall, ...input }, context) {
    assertAllowed(isAdministrator(context.actor));
    const event = yield* requireRecord('events', input.eventId);
    const id = yield* claimId('stands', input.id, context);
    return context.changes.put('stands', {
      id,
      version: UNCOMMITTED_VERSION,
      eventId: event.id,
      name,
      hall: hall || null,
      archived: false,
    });
  },
});

export const updateStand = defineCommand({
  name: 'updateStand',
  summary: 'Edit, archive or restore a stand',
  method: 'PUT',
  path: '/stands/:id',
  collection: 'stands',
  input: standFieldsSchema.partial().extend({ id: idField, archived: archivedField.optional() }),
  *run({ id, ...patch }, { actor, changes }) {
    assertAllowed(isAdministrator(actor));
    const stand = applyPatch(yield* requireEventRecord('stands', id, actor), patch);
    return changes.put('stands', { ...stand, hall: stand.hall || null });
  },
});
