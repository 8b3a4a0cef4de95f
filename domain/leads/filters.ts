import { canManageTeam, type Actor } from '../access/permissions';
import { matchFields, type FilterOf, type Ordering } from '../records/query';
import { matchPersonText, matchSearch } from '../text/search';
import type { Lead, LeadStage } from './schema';

export interface LeadCriteria {
  eventId: string;
  stage?: LeadStage;
  ownerId?: string;
  personId?: string;
  q?: string;
  /** The sort direction of `lastActivityAt`. */
  order?: Ordering['direction'];
}

/** Staff list only their own leads, except that `personId` also finds the lead of a colleague. */
export function buildLeadFilter(
  { eventId, stage, ownerId, personId, q, order = 'desc' }: LeadCriteria,
  actor: Actor,
): FilterOf<Lead> {
  const isRestricted = !canManageTeam(actor) && personId === undefined;
  return {
    where: [
      ...matchFields({ eventId, stage, ownerId, personId }),
      ...(isRestricted ? matchFields({ ownerId: actor.id }) : []),
      ...matchSearch(q, [matchPersonText]),
    ],
    orderBy: { field: 'lastActivityAt', direction: order },
  };
}
