import { buildLeadFilter, type LeadCriteria } from '@/domain/leads/filters';
import { needsNextStep } from '@/domain/leads/nextStep';
import type { Lead } from '@/domain/leads/schema';
import type { Person } from '@/domain/people/schema';
import { runReading } from '@/domain/records/reading';
import type { LocalReader } from '@/sync/localRecords';
import type { SyncState } from '@/sync/overlay';

export interface LeadRowData {
  id: string;
  lead: Lead;
  person: Person | undefined;
  ownerName: string | undefined;
  needsNextStep: boolean;
  syncState: SyncState;
}

export function selectLeadRow(records: LocalReader, lead: Lead): LeadRowData {
  return {
    id: lead.id,
    lead,
    person: records.get('people', lead.personId),
    ownerName: records.get('users', lead.ownerId)?.displayName,
    needsNextStep: runReading(records, needsNextStep(lead)),
    syncState: records.getSyncState('leads', lead.id),
  };
}

export function selectLeadList(records: LocalReader, criteria: LeadCriteria, limit: number): LeadRowData[] {
  const leads = records.find('leads', { ...buildLeadFilter(criteria, records.getActor()), limit });
  return leads.map((lead) => selectLeadRow(records, lead));
}

export interface LeadCounts {
  total: number;
  byValue: Record<string, number>;
}

/**
 * Counts the leads for each value of `field` under the other criteria. Returns null during a search, which stops at
 * one page.
 */
export function selectLeadCounts(
  records: LocalReader,
  criteria: LeadCriteria,
  field: 'stage' | 'ownerId',
): LeadCounts | null {
  if (criteria.q) return null;
  const { where } = buildLeadFilter({ ...criteria, [field]: undefined }, records.getActor());
  const leads = records.find('leads', { where });
  const byValue: Record<string, number> = {};
  for (const lead of leads) byValue[lead[field]] = (byValue[lead[field]] ?? 0) + 1;
  return { total: leads.length, byValue };
}
