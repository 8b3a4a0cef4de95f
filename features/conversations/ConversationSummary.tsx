import { useTranslation } from 'react-i18next';
import { Badge, Card, DetailItem, Row, Text } from '@/components/ui';
import type { Conversation } from '@/domain/conversations/schema';
import { getStandLabel } from '@/domain/events/schema';
import { SyncBadge, useSyncState } from '@/features/shell';
import { useRecord } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';

function BadgeList({ label, items }: { label: string; items: string[] }) {
  if (items.length === 0) return null;
  return (
    <DetailItem label={label}>
      <Row wrap>
        {items.map((item) => (
          <Badge key={item} tone="neutral" label={item} />
        ))}
      </Row>
    </DetailItem>
  );
}

export function ConversationSummary({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const author = useRecord('users', conversation.userId);
  const stand = useRecord('stands', conversation.standId);
  const syncState = useSyncState('conversations', conversation.id);
  return (
    <Card>
      <Row wrap>
        <Badge label={t(`conversationTypes.${conversation.type}`)} />
        <SyncBadge state={syncState} />
      </Row>
      <Text variant="caption" color="caption">
        {[formatDayAndTime(conversation.createdAt), author?.displayName, stand && getStandLabel(stand)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <BadgeList
        label={t('conversations.interestAreas')}
        items={conversation.interestAreas.map((area) => t(`interestAreas.${area}`))}
      />
      <DetailItem label={t('conversations.interestNote')}>{conversation.interestNote}</DetailItem>
      <BadgeList label={t('conversations.topics')} items={conversation.topics} />
      <DetailItem label={t('conversations.generalNote')}>{conversation.generalNote}</DetailItem>
    </Card>
  );
}
