import { claimId, type CommandContext } from '../commands/command';
import { matchFields } from '../records/query';
import { findRecord, type Reading } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import type { Lead } from './schema';

/** A person has at most one lead per event, so this pair identifies it. */
export type LeadKey = Pick<Lead, 'eventId' | 'personId'>;

export function findLead({ eventId, personId }: LeadKey): Reading<Lead | undefined> {
  return findRecord('leads', matchFields({ eventId, personId }));
}

export function addLead(
  fields: LeadKey & Pick<Lead, 'id' | 'ownerId'>,
  { actor, occurredAt, changes }: CommandContext,
): Lead {
  return changes.put('leads', {
    ...fields,
    version: UNCOMMITTED_VERSION,
    stage: 'new',
    stageHistory: [{ stage: 'new', at: occurredAt, by: actor.id }],
    lastActivityAt: occurredAt,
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
  { id: requestedId, ...key }: LeadKey & { id: string },
  context: CommandContext,
): Reading<Lead> {
  const lead = yield* recordLeadActivity(key, context);
  if (lead?.id === requestedId) return lead;
  const id = yield* claimId('leads', requestedId, context);
  if (!lead) return addLead({ ...key, id, ownerId: context.actor.id }, context);
  context.changes.put('aliases', { id, version: UNCOMMITTED_VERSION, targetId: lead.id, eventId: lead.eventId });
  // Written again, so that the answer never gives a device an alias without its target.
  return context.changes.put('leads', lead);
}
