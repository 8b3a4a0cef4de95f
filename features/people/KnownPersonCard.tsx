import { useTranslation } from 'react-i18next';
import { Badge, type ListRowProps } from '@/components/ui';
import { buildConversationFilter } from '@/domain/conversations/filters';
import { findLead } from '@/domain/leads/leadRecord';
import type { Person } from '@/domain/people/schema';
import { runReading } from '@/domain/records/reading';
import { useCurrentStand, useRecordSelector } from '@/hooks';
import { getCountryName } from '@/i18n/countries';
import { useDateFormatter } from '@/i18n/dates';
import type { LocalReader } from '@/sync/localRecords';
import { PersonCard } from './PersonCard';
import { StageBadge } from './StageBadge';

function selectVisitHistory(records: LocalReader, eventId: string, personId: string) {
  const [conversation] = records.find('conversations', { ...buildConversationFilter({ eventId, personId }), limit: 1 });
  return {
    lastVisit: conversation && {
      at: conversation.createdAt,
      by: records.get('users', conversation.userId)?.displayName,
    },
    stage: runReading(records, findLead({ eventId, personId }))?.stage,
  };
}

/** A person with who last met them, when, and the stage of their lead. */
export function KnownPersonCard({ person, ...props }: Pick<ListRowProps, 'onPress' | 'trailing'> & { person: Person }) {
  const { t, i18n } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { lastVisit, stage } = useRecordSelector(selectVisitHistory, useCurrentStand().event.id, person.id);
  const badges = (lastVisit ?? stage) && (
    <>
      {lastVisit && (
        <Badge tone="warning" label={t('person.metBy', { name: lastVisit.by, time: formatDayAndTime(lastVisit.at) })} />
      )}
      {stage && <StageBadge stage={stage} />}
    </>
  );
  const details = [person.company, person.country && getCountryName(person.country, i18n.language)];
  return <PersonCard testID="person-row" person={person} details={details} badges={badges} {...props} />;
}
