import { useTranslation } from 'react-i18next';
import { SearchSelectField, type Option } from '@/components/ui';
import { buildLeadFilter } from '@/domain/leads/filters';
import type { Person } from '@/domain/people/schema';
import { getDisplayName } from '@/features/people';
import { useCurrentStand, useRecord, useWorkspace } from '@/hooks';

const MAX_SEARCH_RESULTS = 50;

function describePerson(person: Person | undefined): string {
  return [getDisplayName(person), person?.company].filter(Boolean).join(' · ');
}

interface LeadFieldProps {
  value: string | undefined;
  onChange: (leadId: string) => void;
  error?: string;
}

/** Picks the lead of a follow-up. The empty string means no lead. */
export function LeadField(props: LeadFieldProps) {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const { event } = useCurrentStand();
  const lead = useRecord('leads', props.value);
  const person = useRecord('people', lead?.personId);

  function searchLeads(query: string): Option[] {
    const filter = buildLeadFilter({ eventId: event.id, q: query }, records.getActor());
    const options = records
      .find('leads', { ...filter, limit: MAX_SEARCH_RESULTS })
      .map(({ id, personId }) => ({ value: id, label: describePerson(records.get('people', personId)) }));
    return query === '' ? [{ value: '', label: t('followUps.noLead') }, ...options] : options;
  }

  return (
    <SearchSelectField
      label={t('common.optional', { label: t('leads.detailTitle') })}
      valueLabel={lead && describePerson(person)}
      searchOptions={searchLeads}
      {...props}
    />
  );
}
