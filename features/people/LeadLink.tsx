import { useTranslation } from 'react-i18next';
import { IconBox, ListRow } from '@/components/ui';
import { buildLeadFilter } from '@/domain/leads/filters';
import type { LeadKey } from '@/domain/leads/leadRecord';
import { useActor, useRecords, useStackNavigation } from '@/hooks';

/** Opens the lead of a person, whoever owns it. Renders nothing if the person has no lead at the event. */
export function LeadLink({ eventId, personId }: LeadKey) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [lead] = useRecords('leads', buildLeadFilter({ eventId, personId }, useActor()));
  if (!lead) return null;
  return (
    <ListRow
      title={t('leads.open')}
      details={[t(`leadStages.${lead.stage}`)]}
      leading={<IconBox icon="user-star-line" />}
      onPress={() => navigation.navigate('Lead', { leadId: lead.id })}
    />
  );
}
