import type { FollowUp } from '../followUps/schema';
import { matchFields } from '../records/query';
import { findRecords, getRecord, type Reading } from '../records/reading';
import type { Lead } from './schema';

/**
 * Returns the leads of one event that are neither won nor lost and whose person has no open follow-up. An erased
 * person is left out, because a follow-up for them would be refused.
 */
export function pickLeadsNeedingNextStep(leads: Lead[], followUps: FollowUp[], erasedIds: ReadonlySet<string>): Lead[] {
  const plannedPersonIds = new Set(followUps.filter(({ status }) => status === 'open').map(({ personId }) => personId));
  return leads.filter(
    ({ stage, personId }) =>
      stage !== 'won' && stage !== 'lost' && !plannedPersonIds.has(personId) && !erasedIds.has(personId),
  );
}

/** Reads what `pickLeadsNeedingNextStep` needs for a single lead. */
export function* needsNextStep(lead: Lead): Reading<boolean> {
  const { eventId, personId } = lead;
  const followUps = yield* findRecords('followUps', { where: matchFields({ eventId, personId }) });
  const person = yield* getRecord('people', personId);
  return pickLeadsNeedingNextStep([lead], followUps, new Set(person?.erasedAt ? [personId] : [])).length > 0;
}
