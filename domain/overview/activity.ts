import type { Conversation } from '../conversations/schema';
import type { FollowUp } from '../followUps/schema';
import { pickLeadsNeedingNextStep } from '../leads/nextStep';
import type { Lead } from '../leads/schema';
import type { Erasure } from '../personalData/schema';
import { pickLatestRevisions } from '../quotations/revisions';
import type { Quotation } from '../quotations/schema';
import { matchFields } from '../records/query';
import { findRecords, type Reading } from '../records/reading';

/** What the team recorded at one event, in no particular order. */
export interface EventActivity {
  conversations: Conversation[];
  leads: Lead[];
  followUps: FollowUp[];
  quotations: Quotation[];
  /** Those of all events. */
  erasures: Erasure[];
}

export function* readEventActivity(eventId: string): Reading<EventActivity> {
  const filter = { where: matchFields({ eventId }) };
  return {
    conversations: yield* findRecords('conversations', filter),
    leads: yield* findRecords('leads', filter),
    followUps: yield* findRecords('followUps', filter),
    quotations: yield* findRecords('quotations', filter),
    erasures: yield* findRecords('erasures', {}),
  };
}

export function pickLeadsToFollowUp({ leads, followUps, erasures }: EventActivity): Lead[] {
  const erasedIds = new Set(erasures.flatMap(({ recordIds }) => recordIds));
  return pickLeadsNeedingNextStep(leads, followUps, erasedIds);
}

/**
 * `quoted` is the latest revision of each quotation, and `won` the part of it whose buyer's lead is won.
 * A draft has not been offered, so it neither counts nor replaces the revision before it.
 */
export function pickCountedQuotations({ quotations, leads }: EventActivity): Record<'quoted' | 'won', Quotation[]> {
  const quoted = pickLatestRevisions(quotations.filter(({ status }) => status !== 'draft'));
  const wonPersonIds = new Set(leads.filter(({ stage }) => stage === 'won').map(({ personId }) => personId));
  return { quoted, won: quoted.filter(({ personId }) => wonPersonIds.has(personId)) };
}

type Created = { id: string; createdAt: string };

/** Oldest first. */
export function compareByCreation(left: Created, right: Created): number {
  if (left.createdAt === right.createdAt) return left.id < right.id ? -1 : 1;
  return left.createdAt < right.createdAt ? -1 : 1;
}
