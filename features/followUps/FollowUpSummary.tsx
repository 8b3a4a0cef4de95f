import { useTranslation } from 'react-i18next';
import { Card, DetailItem, Row, Text } from '@/components/ui';
import type { FollowUp } from '@/domain/followUps/schema';
import { SyncBadge, useSyncState } from '@/features/shell';
import { useRecord } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { StatusBadge } from './StatusBadge';

export function FollowUpSummary({ followUp }: { followUp: FollowUp }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { id, title, dueAt, completedAt, assigneeId, createdBy, note } = followUp;
  const assignee = useRecord('users', assigneeId);
  const author = useRecord('users', createdBy);
  const syncState = useSyncState('followUps', id);
  return (
    <Card>
      <Row wrap>
        <StatusBadge followUp={followUp} />
        <SyncBadge state={syncState} />
      </Row>
      <Text selectable role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <DetailItem label={t('followUps.due')}>{formatDayAndTime(dueAt)}</DetailItem>
      <DetailItem label={t('followUpStatuses.completed')}>{completedAt && formatDayAndTime(completedAt)}</DetailItem>
      <DetailItem label={t('followUps.assignee')}>{assignee?.displayName}</DetailItem>
      <DetailItem label={t('followUps.author')}>{createdBy !== assigneeId && author?.displayName}</DetailItem>
      <DetailItem label={t('followUps.note')}>{note}</DetailItem>
    </Card>
  );
}
