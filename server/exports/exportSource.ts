import { setImmediate } from 'node:timers/promises';
import { getStandLabel, type FairEvent } from '@/domain/events/schema';
import { compareByCreation, readEventActivity, type EventActivity } from '@/domain/overview/activity';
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

/** Reads one collection at a time, so that an export occupies one database connection. */
export async function readExportSource(
  store: StoreReader,
  event: FairEvent,
  language: Language,
): Promise<ExportSource> {
  const where = matchFields({ eventId: event.id });
  const activity = await runStoreReading(store, readEventActivity(event.id));
  const attendances = await store.find('attendances', { where });
  const people = await store.find('people', {
    where: [{ field: 'id', joins: { collection: 'attendances', field: 'personId', where } }],
  });
  const users = await store.find('users', {});
  const stands = await store.find('stands', { where });

  for (const records of [activity.conversations, activity.leads, activity.followUps, activity.quotations]) {
    records.sort(compareByCreation);
    await setImmediate();
  }
  return {
    ...activity,
    event,
    people: new Map(people.map((person) => [person.id, person])),
    badgeIdsByPersonId: new Map(attendances.map(({ personId, badgeIds }) => [personId, badgeIds])),
    userNames: new Map(users.map(({ id, displayName }) => [id, displayName])),
    standLabels: new Map(stands.map((stand) => [stand.id, getStandLabel(stand)])),
    language,
    getLabel: createLabelCache(getTranslator(language)),
  };
}
