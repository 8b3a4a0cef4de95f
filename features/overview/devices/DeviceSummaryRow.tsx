import { useTranslation } from 'react-i18next';
import { Badge, IconBox, ListRow } from '@/components/ui';
import { useRecord, useStackNavigation } from '@/hooks';
import { useEventTime } from '../useEventTime';
import { useDeviceReport } from './useDeviceReport';

export function DeviceSummaryRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDayAndTime } = useEventTime();
  const { report, isLive } = useDeviceReport();
  const devices = report?.devices ?? [];
  const upToDateCount = devices.filter(({ isUpToDate }) => isUpToDate).length;
  const stalestDevice = devices.find(({ isUpToDate }) => !isUpToDate);
  const stalestUser = useRecord('users', stalestDevice?.userId);
  return (
    <ListRow
      title={
        report ? t('overview.devices.summary', { upToDateCount, count: devices.length }) : t('overview.devices.title')
      }
      details={
        stalestDevice && [
          stalestUser?.displayName,
          t('sync.lastSync', { time: formatDayAndTime(stalestDevice.lastSyncAt) }),
        ]
      }
      leading={<IconBox icon="smartphone-line" tone={stalestDevice ? 'warning' : 'primary'} />}
      badges={
        report &&
        !isLive && (
          <Badge tone="neutral" label={t('overview.devices.asOf', { time: formatDayAndTime(report.checkedAt) })} />
        )
      }
      onPress={() => navigation.navigate('OverviewDevices')}
    />
  );
}
