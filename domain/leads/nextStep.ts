import { matchFields } from '../records/query';
import { findRecord, type Reading } from '../records/reading';
import type { Lead } from './schema';

/** Whether the lead is neither won nor lost and its person has no open follow-up at the event. */
export function* needsNextStep({ eventId, personId, stage }: Lead): Reading<boolean> {
  if (stage === 'won' || stage === 'lost') return false;
  return (yield* findRecord('followUps', matchFields({ eventId, personId, status: 'open' }))) === undefined;
}
