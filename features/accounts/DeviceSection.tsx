import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  ConfirmSheet,
  IconBox,
  ListRowContent,
  LoadingState,
  Row,
  Section,
  showToast,
  Text,
} from '@/components/ui';
import { deviceListSchema, type SignedInDevice } from '@/domain/users/accounts';
import { emptyResponseSchema } from '@/domain/users/signIn';
import { RequestErrorNotice } from '@/features/shell';
import { useDateFormatter } from '@/i18n/dates';
import { MIN_TOUCH_SIZE } from '@/theme';
import { useAccountApi, useAccountResource } from './useAccountApi';

function SignOutSheet({ device, name, onClose }: { device: SignedInDevice; name: string; onClose: () => void }) {
  const { t } = useTranslation();
  const callAccountApi = useAccountApi();
  const signOut = useMutation({
    mutationFn: () =>
      callAccountApi({ method: 'DELETE', path: `/users/${device.userId}/devices/${device.id}` }, emptyResponseSchema),
    onSuccess() {
      showToast({ message: t('accounts.devices.signedOut') });
      onClose();
    },
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t('accounts.devices.signOutTitle', { name })}
      message={t('accounts.devices.signOutMessage')}
      confirmLabel={t('accounts.devices.signOut')}
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
      errorNotice={signOut.error && <RequestErrorNotice error={signOut.error} />}
    />
  );
}

function DeviceCard({ device }: { device: SignedInDevice }) {
  const { t } = useTranslation();
  const { formatDate, formatDayAndTime } = useDateFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = device.name ?? t('accounts.devices.unnamed');
  return (
    <Card testID="device-row" style={styles.card}>
      <ListRowContent
        title={name}
        details={[t('sync.lastSync', { time: formatDayAndTime(device.lastSyncAt) })]}
        leading={<IconBox icon="device-line" />}
      />
      <Row wrap justify="space-between" style={styles.footer}>
        <Text variant="caption" color="caption">
          {t('accounts.devices.signedInSince', { date: formatDate(device.signedInAt) })}
        </Text>
        {device.isCurrent ? (
          <Badge tone="success" label={t('accounts.devices.current')} />
        ) : (
          <Button variant="dangerLink" label={t('accounts.devices.signOut')} onPress={() => setIsConfirming(true)} />
        )}
      </Row>
      {isConfirming && <SignOutSheet device={device} name={name} onClose={() => setIsConfirming(false)} />}
    </Card>
  );
}

export function DeviceSection({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { data: devices, error, isPending, refetch } = useAccountResource(userId, 'devices', deviceListSchema);
  return (
    <Section title={t('accounts.devices.title')}>
      {isPending && <LoadingState label={t('loading.label')} />}
      <RequestErrorNotice error={error} onRetry={refetch} />
      {devices?.items.map((device) => (
        <DeviceCard key={device.id} device={device} />
      ))}
      {devices?.items.length === 0 && (
        <Text variant="small" color="caption">
          {t('accounts.devices.none')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  footer: { minHeight: MIN_TOUCH_SIZE, rowGap: 0, alignContent: 'center' },
});
