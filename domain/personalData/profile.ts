import { canAccessEvent, type Actor } from '../access/permissions';
import type { FairEvent } from '../events/schema';
import type { Attendance, Person } from '../people/schema';
import { pickLatestRevisions } from '../quotations/revisions';
import { findRecords, type Reading } from '../records/reading';
import { findLinkedRecords, type LinkedRecords } from './linkedRecords';
import type { EventActivity, PersonProfile } from './schema';

export function findAttendedEvents(attendances: Attendance[]): Reading<FairEvent[]> {
  return findRecords('events', {
    where: [{ field: 'id', oneOf: attendances.map(({ eventId }) => eventId) }],
    orderBy: { field: 'startDate', direction: 'desc' },
  });
}

function summarizeActivity(event: FairEvent, linked: LinkedRecords): EventActivity {
  const isInEvent = ({ eventId }: { eventId: string }) => eventId === event.id;
  const revisions = linked.quotations.filter(isInEvent);
  const sentQuotationCount = pickLatestRevisions(revisions.filter(({ status }) => status === 'sent')).length;
  return {
    eventId: event.id,
    eventName: event.name,
    leadStage: linked.leads.find(isInEvent)?.stage ?? null,
    conversationCount: linked.conversations.filter(isInEvent).length,
    followUpCount: linked.followUps.filter(isInEvent).length,
    unsentQuotationCount: pickLatestRevisions(revisions).length - sentQuotationCount,
    sentQuotationCount,
  };
}

export function* buildProfile(person: Person, actor: Actor): Reading<PersonProfile> {
  const linked = yield* findLinkedRecords([person.id]);
  const events = yield* findAttendedEvents(linked.attendances.filter(({ eventId }) => canAccessEvent(actor, eventId)));
  return { person, activities: events.map((event) => summarizeActivity(event, linked)) };
}
