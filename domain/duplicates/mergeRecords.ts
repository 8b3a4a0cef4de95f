import type { CommandContext } from '../commands/command';
import { Refusal } from '../commands/refusal';
import type { Lead } from '../leads/schema';
import { getAttendanceId } from '../people/attendees';
import { joinPeople } from '../people/personRecord';
import { CONTACT_FIELDS, type Attendance, type Person } from '../people/schema';
import { findLinkedRecords } from '../personalData/linkedRecords';
import type { Reading } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { mergeLeads } from './mergeLeads';
import type { MergeRequest } from './schema';

type MergeContext = Pick<CommandContext, 'changes' | 'occurredAt'>;

/** The values that were not chosen stay visible as alternates. */
function applyChoices(kept: Person, duplicate: Person, values: MergeRequest['values']): Person {
  const isOutdated = CONTACT_FIELDS.some(
    (field) => ![undefined, kept[field], duplicate[field]].includes(values[field]),
  );
  if (isOutdated) throw new Refusal(409, 'person_changed');
  return joinPeople(joinPeople({ ...kept, ...values }, kept), duplicate);
}

function moveAttendances(attendances: Attendance[], personId: string, { changes }: MergeContext): void {
  for (const attendance of attendances.filter((other) => other.personId !== personId)) {
    const { eventId } = attendance;
    const badgeIds = attendances.filter((other) => other.eventId === eventId).flatMap((other) => other.badgeIds);
    const id = getAttendanceId(eventId, personId);
    changes.remove('attendances', attendance);
    changes.put('attendances', { ...attendance, id, personId, badgeIds: [...new Set(badgeIds)].sort() });
  }
}

/** Leaves one lead per event and returns those leads by event id. */
function moveLeads(leads: Lead[], personId: string, { changes, occurredAt }: MergeContext): Map<string, Lead> {
  const leadsByEventId = new Map<string, Lead>();
  for (const lead of leads) {
    const { eventId } = lead;
    const otherLead = leadsByEventId.get(eventId);
    const keptLead = otherLead ? mergeLeads(otherLead, lead, occurredAt) : lead;
    leadsByEventId.set(eventId, changes.put('leads', { ...keptLead, personId }));
    if (!otherLead) continue;
    const removedLead = keptLead.id === lead.id ? otherLead : lead;
    changes.remove('leads', removedLead);
    changes.put('aliases', { id: removedLead.id, version: UNCOMMITTED_VERSION, targetId: keptLead.id, eventId });
  }
  return leadsByEventId;
}

/** Moves everything from `duplicate` to `kept`, in every event. Each id that disappears becomes an alias. */
export function* mergeRecords(
  kept: Person,
  duplicate: Person,
  values: MergeRequest['values'],
  context: MergeContext,
): Reading<void> {
  const { changes } = context;
  const { id: personId } = changes.put('people', applyChoices(kept, duplicate, values));
  changes.put('aliases', { id: duplicate.id, version: UNCOMMITTED_VERSION, targetId: personId, eventId: null });

  const linked = yield* findLinkedRecords([personId, duplicate.id]);
  moveAttendances(linked.attendances, personId, context);
  const leadsByEventId = moveLeads(linked.leads, personId, context);
  const getLinks = (eventId: string) => ({ personId, leadId: leadsByEventId.get(eventId)?.id ?? null });
  for (const conversation of linked.conversations) changes.put('conversations', { ...conversation, personId });
  for (const followUp of linked.followUps) changes.put('followUps', { ...followUp, ...getLinks(followUp.eventId) });
  for (const quotation of linked.quotations) {
    changes.put('quotations', { ...quotation, ...getLinks(quotation.eventId) });
  }
  // Aliases never form a chain, so one lookup by target finds them all.
  for (const alias of linked.aliases) {
    const lead = alias.eventId === null ? undefined : leadsByEventId.get(alias.eventId);
    changes.put('aliases', { ...alias, targetId: lead?.id ?? personId });
  }
  changes.remove('people', duplicate);
}
