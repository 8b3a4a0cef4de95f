import { useTranslation } from 'react-i18next';
import { CardList, GroupHeading, IconBox, ListRow, Notice, Stack } from '@/components/ui';
import { Screen } from '@/features/shell';
import { useObservable, useWorkspace } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import type { QueuedWrite } from '@/sync/queuedWrite';
import { spacing } from '@/theme';
import { describeWrite } from './describeWrite';
import { ProblemCard } from './ProblemCard';
import { ShareUnsentWork } from './ShareUnsentWork';
import { SyncStatusCard } from './SyncStatusCard';

type ListItem = QueuedWrite | { id: string; heading: string };

function addHeading(heading: string, writes: QueuedWrite[]): ListItem[] {
  return writes.length > 0 ? [{ id: heading, heading: `${heading} · ${writes.length}` }, ...writes] : [];
}

function SyncListItem({ item }: { item: ListItem }) {
  const { formatDayAndTime } = useDateFormatter();
  if ('heading' in item) return <GroupHeading label={item.heading} />;
  if (item.problem) return <ProblemCard key={item.id} write={item} problem={item.problem} />;
  return (
    <ListRow
      testID="sync-pending"
      title={describeWrite(item)}
      details={[formatDayAndTime(item.queuedAt)]}
      leading={<IconBox icon="time-line" tone="warning" />}
    />
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const { queue } = useWorkspace().engine;
  const writes = useObservable(queue.writes);
  const hasUnreadableEntries = queue.unreadableEntries.length > 0;
  const problemWrites = writes.filter((write) => write.problem);
  const pendingWrites = writes.filter((write) => !write.problem);
  const header = (
    <Stack style={{ paddingVertical: spacing.lg }}>
      <SyncStatusCard />
      {hasUnreadableEntries && <Notice tone="error" message={t('sync.unreadable')} />}
    </Stack>
  );
  return (
    <Screen title={t('sync.title')} layout="fill">
      <CardList
        data={[...addHeading(t('sync.needsAttention'), problemWrites), ...addHeading(t('sync.pending'), pendingWrites)]}
        renderItem={({ item }) => <SyncListItem item={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={writes.length > 0 || hasUnreadableEntries ? <ShareUnsentWork /> : null}
      />
    </Screen>
  );
}
