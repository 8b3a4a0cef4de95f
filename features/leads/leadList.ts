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

/**
 * Counts the leads with each of `values` in `field` under the other criteria; undefined stands for any value. Returns
 * null during a search, which stops at one page.
 */
export function selectLeadCounts(
  records: LocalReader,
  criteria: LeadCriteria,
  field: 'stage' | 'ownerId',
  values: (string | undefined)[],
): number[] | null {
  if (criteria.q) return null;
  const actor = records.getActor();
  return values.map((value) => {
    const { where } = buildLeadFilter({ ...criteria, [field]: value }, actor);
    return records.find('leads', { where }).length;
  });
}
