import { useTranslation } from 'react-i18next';
import { IconBox, ListRow } from '@/components/ui';
import type { FollowUp } from '@/domain/followUps/schema';
import { SyncBadge, useSyncState } from '@/features/shell';
import { useRecord, useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { StatusBadge } from './StatusBadge';

/** A follow-up on the screen of its lead or conversation. */
export function FollowUpLink({ followUp, testID }: { followUp: FollowUp; testID?: string }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const navigation = useStackNavigation();
  const { id, title, dueAt, completedAt, assigneeId } = followUp;
  const assignee = useRecord('users', assigneeId);
  const syncState = useSyncState('followUps', id);
  const time = completedAt ? formatDayAndTime(completedAt) : t('followUps.dueAt', { time: formatDayAndTime(dueAt) });
  return (
    <ListRow
      testID={testID}
      title={title}
      details={[time, assignee?.displayName]}
      leading={<IconBox icon="calendar-check-line" />}
      trailing={<StatusBadge followUp={followUp} />}
      badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
      onPress={() => navigation.navigate('FollowUp', { followUpId: id })}
    />
  );
}
