import { z } from 'zod';
import { requireEvent } from '../access/eventRecords';
import { defineCommand } from '../commands/command';
import { createFieldRefusal } from '../commands/refusal';
import { idField } from '../validation/fields';
import { addAttendee, linkToEvent } from './attendees';
import { requirePerson } from './lookup';
import { editPerson } from './personRecord';
import { badgeIdField, hasContactChannel, newPersonSchema, personFieldsSchema } from './schema';

export const createPerson = defineCommand({
  name: 'createPerson',
  summary: 'Add a person to an event, joining them into the same person if one exists',
  method: 'POST',
  path: '/people',
  collection: 'people',
  input: newPersonSchema.safeExtend({ eventId: idField }),
  *run({ eventId, ...person }, context) {
    const event = yield* requireEvent(eventId, context.actor);
    return yield* addAttendee(event.id, person, context);
  },
});

export const updatePerson = defineCommand({
  name: 'updatePerson',
  summary: 'Correct the given fields of a person',
  method: 'PUT',
  path: '/people/:id',
  collection: 'people',
  input: personFieldsSchema.partial().extend({ id: idField }),
  *run({ id, ...fields }, context) {
    const person = editPerson(yield* requirePerson(id, context.actor), fields, context);
    if (!hasContactChannel(person)) throw createFieldRefusal('email', 'contact_required');
    return context.changes.put('people', person);
  },
});

export const addBadge = defineCommand({
  name: 'addBadge',
  summary: 'Record the badge id that a person has at an event',
  method: 'POST',
  path: '/people/:id/badges',
  collection: 'people',
  input: z.object({ id: idField, eventId: idField, badgeId: badgeIdField.min(1) }),
  *run({ id, eventId, badgeId }, context) {
    const event = yield* requireEvent(eventId, context.actor);
    return yield* linkToEvent(yield* requirePerson(id, context.actor), event.id, badgeId, context);
  },
});
