import type { FollowUp } from '../followUps/schema';
import { matchFields } from '../records/query';
import { findRecord, getRecord, type Reading } from '../records/reading';
import type { Lead, LeadStage } from './schema';

const isClosedStage = (stage: LeadStage) => stage === 'won' || stage === 'lost';

/** Whether the lead is neither won nor lost and its person, unless erased, has no open follow-up at the event. */
export function* needsNextStep({ eventId, personId, stage }: Lead): Reading<boolean> {
  if (isClosedStage(stage) || (yield* getRecord('people', personId))?.erasedAt) return false;
  return (yield* findRecord('followUps', matchFields({ eventId, personId, status: 'open' }))) === undefined;
}

/** Applies `needsNextStep` to the leads of one event without a read for each. */
export function pickLeadsNeedingNextStep(leads: Lead[], followUps: FollowUp[]): Lead[] {
  const plannedPersonIds = new Set(followUps.filter(({ status }) => status === 'open').map(({ personId }) => personId));
  return leads.filter(({ stage, personId }) => !isClosedStage(stage) && !plannedPersonIds.has(personId));
}
