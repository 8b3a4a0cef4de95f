import { claimId, type CommandContext } from '../commands/command';
import type { ChangeWriter } from '../records/changeSet';
import { matchFields } from '../records/query';
import { findRecord, findRecords, type Reading } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import type { Lead } from './schema';

/** A person has at most one lead per event, so this pair identifies it. */
export type LeadKey = Pick<Lead, 'eventId' | 'personId'>;

export function findLead({ eventId, personId }: LeadKey): Reading<Lead | undefined> {
  return findRecord('leads', matchFields({ eventId, personId }));
}

interface NewLead extends LeadKey, Pick<Lead, 'id' | 'ownerId'> {
  /** The same command creates the person, so there are no earlier records to read. */
  isNewPerson: boolean;
}

/** Sets `leadId` in the follow-ups and quotations that precede a new lead. Returns the times of all earlier activity. */
function* linkEarlierRecords(leadId: string, { eventId, personId }: LeadKey, changes: ChangeWriter): Reading<string[]> {
  const filter = { where: matchFields({ eventId, personId }) };
  const conversations = yield* findRecords('conversations', filter);
  const followUps = yield* findRecords('followUps', filter);
  const quotations = yield* findRecords('quotations', filter);
  for (const followUp of followUps) changes.put('followUps', { ...followUp, leadId });
  for (const quotation of quotations) changes.put('quotations', { ...quotation, leadId });
  return [
    ...conversations.map(({ createdAt }) => createdAt),
    ...followUps.map(({ completedAt, createdAt }) => completedAt ?? createdAt),
    ...quotations.map(({ updatedAt }) => updatedAt),
  ];
}

export function* addLead(
  { isNewPerson, ...fields }: NewLead,
  { actor, occurredAt, changes }: CommandContext,
): Reading<Lead> {
  // A queued lead can be older than the activity that reached the server before it.
  const activityTimes = isNewPerson ? [] : yield* linkEarlierRecords(fields.id, fields, changes);
  return changes.put('leads', {
    ...fields,
    version: UNCOMMITTED_VERSION,
    stage: 'new',
    stageHistory: [{ stage: 'new', at: occurredAt, by: actor.id }],
    lastActivityAt: activityTimes.reduce((latest, time) => (time > latest ? time : latest), occurredAt),
    createdAt: occurredAt,
    updatedAt: occurredAt,
  });
}

/** Advances `lastActivityAt` of the person's lead, if there is one, and returns that lead. */
export function* recordLeadActivity(key: LeadKey, { occurredAt, changes }: CommandContext): Reading<Lead | undefined> {
  const lead = yield* findLead(key);
  if (!lead || lead.lastActivityAt >= occurredAt) return lead;
  return changes.put('leads', { ...lead, lastActivityAt: occurredAt });
}

/** Creates the lead with `id`. If the person already has one, `id` becomes its alias. */
export function* ensureLead(
  { id: requestedId, ...fields }: Omit<NewLead, 'ownerId'>,
  context: CommandContext,
): Reading<Lead> {
  const lead = yield* recordLeadActivity(fields, context);
  if (lead?.id === requestedId) return lead;
  const id = yield* claimId('leads', requestedId, context);
  if (!lead) return yield* addLead({ ...fields, id, ownerId: context.actor.id }, context);
  context.changes.put('aliases', { id, version: UNCOMMITTED_VERSION, targetId: lead.id, eventId: lead.eventId });
  // Written again, so that the answer never gives a device an alias without its target.
  return context.changes.put('leads', lead);
}
