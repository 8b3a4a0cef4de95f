import { useTranslation } from 'react-i18next';
import { Badge, CardList, EmptyState, IconBox, ListRow, LoadingState, Notice, Stack, Text } from '@/components/ui';
import { isEventMember } from '@/domain/events/members';
import { UP_TO_DATE_MINUTES, type DeviceStatus } from '@/domain/overview/deviceStatus';
import { RequestErrorNotice, Screen } from '@/features/shell';
import { useCurrentStand, useRecord, useRecords } from '@/hooks';
import { spacing } from '@/theme';
import { useEventTime } from '../useEventTime';
import { useDeviceReport } from './useDeviceReport';

function DeviceRow({ device }: { device: DeviceStatus }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useEventTime();
  const user = useRecord('users', device.userId);
  const tone = device.isUpToDate ? 'success' : 'warning';
  const badges = (
    <>
      <Badge tone={tone} label={device.isUpToDate ? t('sync.summary.upToDate') : t('overview.devices.stale')} />
      {device.isCurrent && <Badge tone="neutral" label={t('accounts.devices.current')} />}
    </>
  );
  return (
    <ListRow
      testID="device-row"
      title={user?.displayName ?? t('missing.title')}
      details={[device.name, t('sync.lastSync', { time: formatDayAndTime(device.lastSyncAt) })]}
      leading={<IconBox icon="smartphone-line" tone={tone} />}
      badges={badges}
    />
  );
}

function SignedOutNotice({ devices }: { devices: DeviceStatus[] }) {
  const { t } = useTranslation();
  const { event } = useCurrentStand();
  const names = useRecords('users', {})
    .filter((user) => isEventMember(user, event) && !devices.some(({ userId }) => userId === user.id))
    .map(({ displayName }) => displayName);
  if (names.length === 0) return null;
  return <Notice tone="neutral" message={t('overview.devices.signedOut', { names: names.join(', ') })} />;
}

export function DeviceListScreen() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useEventTime();
  const { report, isLive, isLoading, error, refetch } = useDeviceReport();
  const header = (
    <Stack style={{ paddingVertical: spacing.lg }}>
      <RequestErrorNotice error={error} onRetry={refetch} />
      {report && !isLive && (
        <Notice
          tone="warning"
          icon="cloud-off-line"
          message={t('overview.devices.lastKnown', { time: formatDayAndTime(report.checkedAt) })}
        />
      )}
      <Text variant="small" color="caption">
        {t('overview.devices.explanation', { minutes: UP_TO_DATE_MINUTES })}
      </Text>
      {report && <SignedOutNotice devices={report.devices} />}
    </Stack>
  );
  const emptyState = isLoading ? (
    <LoadingState label={t('loading.label')} />
  ) : (
    <EmptyState icon="cloud-off-line" title={t('loading.offlineTitle')} message={t('overview.devices.unknown')} />
  );
  return (
    <Screen title={t('overview.devices.title')} layout="fill">
      <CardList
        data={report?.devices ?? []}
        renderItem={({ item }) => <DeviceRow device={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
