import { useTranslation } from 'react-i18next';
import { Badge, TimeLabel } from '@/components/ui';
import { PersonCard, StageBadge } from '@/features/people';
import { SyncBadge } from '@/features/shell';
import { useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import type { LeadRowData } from './leadList';

interface LeadRowProps {
  row: LeadRowData;
  /** Replaces the time of the last activity in the device's time zone. */
  timeLabel?: string;
}

export function LeadRow({ row: { lead, person, ownerName, needsNextStep, syncState }, timeLabel }: LeadRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useDateFormatter();
  const navigation = useStackNavigation();
  const lastActivityLabel = timeLabel ?? `${formatDay(lead.lastActivityAt)}\n${formatTime(lead.lastActivityAt)}`;
  const badges = (
    <>
      <StageBadge stage={lead.stage} />
      {ownerName !== undefined && <Badge tone="neutral" icon="user-line" label={ownerName} />}
      {needsNextStep && <Badge tone="warning" label={t('leads.noNextStep')} />}
      <SyncBadge state={syncState} />
    </>
  );
  return (
    <PersonCard
      testID="lead-row"
      person={person}
      trailing={<TimeLabel label={lastActivityLabel} />}
      badges={badges}
      onPress={() => navigation.navigate('Lead', { leadId: lead.id })}
    />
  );
}
