import { setImmediate } from 'node:timers/promises';
import { getStandLabel, type FairEvent } from '@/domain/events/schema';
import { compareByCreation, readEventActivity, type EventActivity } from '@/domain/overview/activity';
import { matchAttendees } from '@/domain/people/filters';
import { resolvePersonIds } from '@/domain/people/resolvePersonIds';
import type { Person } from '@/domain/people/schema';
import type { Translate } from '@/domain/protocol/describeRefusal';
import { matchFields } from '@/domain/records/query';
import type { Language } from '@/domain/users/schema';
import { getTranslator } from '../http/translation';
import { runStoreReading } from '../store/reads';
import type { StoreReader } from '../store/store';

/** The activity of an event, oldest first, with the records that it refers to by id. */
export interface ExportSource extends EventActivity {
  event: FairEvent;
  people: Map<string, Person>;
  badgeIdsByPersonId: Map<string, string[]>;
  userNames: Map<string, string>;
  standLabels: Map<string, string>;
  language: Language;
  /** Cached, because a lookup for every cell would dominate the export's duration. */
  getLabel: (key: string) => string;
}

function createLabelCache(translate: Translate): ExportSource['getLabel'] {
  const labelsByKey: Record<string, string> = {};
  return (key) => (labelsByKey[key] ??= translate(key));
}

/** Returns the attendees by id, also by each id in `activity` that a merge has replaced since it was read. */
async function readPeople(store: StoreReader, eventId: string, activity: EventActivity): Promise<Map<string, Person>> {
  const people = await store.find('people', { where: [matchAttendees([eventId])] });
  const peopleById = new Map(people.map((person) => [person.id, person]));
  const missingIds = [...activity.conversations, ...activity.leads, ...activity.followUps].flatMap(({ personId }) =>
    personId && !peopleById.has(personId) ? [personId] : [],
  );
  for (const [aliasId, personId] of await runStoreReading(store, resolvePersonIds(missingIds))) {
    const person = peopleById.get(personId);
    if (person) peopleById.set(aliasId, person);
  }
  return peopleById;
}

/** Reads one collection at a time, so that an export occupies one database connection. */
export async function readExportSource(
  store: StoreReader,
  event: FairEvent,
  language: Language,
): Promise<ExportSource> {
  const where = matchFields({ eventId: event.id });
  const activity = await runStoreReading(store, readEventActivity(event.id));
  const attendances = await store.find('attendances', { where });
  const people = await readPeople(store, event.id, activity);
  const users = await store.find('users', {});
  const stands = await store.find('stands', { where });

  for (const records of [activity.conversations, activity.leads, activity.followUps, activity.quotations]) {
    records.sort(compareByCreation);
    await setImmediate();
  }
  return {
    ...activity,
    event,
    people,
    badgeIdsByPersonId: new Map(attendances.map(({ personId, badgeIds }) => [personId, badgeIds])),
    userNames: new Map(users.map(({ id, displayName }) => [id, displayName])),
    standLabels: new Map(stands.map((stand) => [stand.id, getStandLabel(stand)])),
    language,
    getLabel: createLabelCache(getTranslator(language)),
  };
}
