import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconBox, ListRowContent, ProgressBar, Text } from '@/components/ui';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { useSyncSummary } from '@/features/shell';
import { useObservable, useObservableSelector, useWorkspace } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { engine, syncNow } = useWorkspace();
  const { icon, tone, label } = useSyncSummary();
  const isOffline = useObservable(engine.connection.state) !== 'online';
  const progress = useObservable(engine.downloadProgress);
  const syncedAt = useObservableSelector(engine.confirmed.scopeStates, (states) => states[COMPANY_SCOPE]?.syncedAt);
  const manualSync = useMutation({ mutationFn: syncNow });
  const lastSync = syncedAt ? t('sync.lastSync', { time: formatDayAndTime(syncedAt) }) : t('sync.neverSynced');
  return (
    <Card>
      <ListRowContent title={label} details={[lastSync]} leading={<IconBox icon={icon} tone={tone} />} />
      {isOffline && (
        <Text variant="small" color="secondaryText">
          {t('sync.offlineMessage')}
        </Text>
      )}
      {progress !== null && <ProgressBar label={t('loading.label')} fraction={progress} />}
      <Button
        variant="secondary"
        icon="refresh-line"
        label={t('sync.syncNow')}
        isBusy={manualSync.isPending}
        onPress={manualSync.mutate}
      />
    </Card>
  );
}
