import { useTranslation } from 'react-i18next';
import { Badge, GroupHeading, TimeLabel } from '@/components/ui';
import { PersonCard } from '@/features/people';
import { SyncBadge } from '@/features/shell';
import { useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import type { ConversationRowData, DayHeadingData } from './conversationList';

export function DayHeading({ day }: { day: DayHeadingData }) {
  const { formatDay } = useDateFormatter();
  return <GroupHeading label={[formatDay(day.id), day.conversationCount].filter(Boolean).join(' · ')} />;
}

interface ConversationRowProps {
  row: ConversationRowData;
  /** Replaces the time of day in the device's time zone. */
  timeLabel?: string;
}

export function ConversationRow({
  row: { conversation, person, hasLead, syncState },
  timeLabel,
}: ConversationRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const navigation = useStackNavigation();
  const badges = (
    <>
      <Badge label={t(`conversationTypes.${conversation.type}`)} />
      {hasLead && <Badge tone="success" label={t('conversations.leadBadge')} />}
      <SyncBadge state={syncState} />
    </>
  );
  return (
    <PersonCard
      testID="conversation-row"
      person={person}
      trailing={<TimeLabel label={timeLabel ?? formatTime(conversation.createdAt)} />}
      badges={badges}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
    />
  );
}
