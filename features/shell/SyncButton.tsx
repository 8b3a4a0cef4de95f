import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/layout';
import { CountBadge, type IconName } from '@/components/ui';
import { useObservable, useObservableSelector, useStackNavigation, useWorkspace } from '@/hooks';
import type { Tone } from '@/theme';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { queue, connection, isPullFailing } = useWorkspace().engine;
  const count = useObservableSelector(queue.writes, (writes) => writes.length);
  const problemCount =
    useObservableSelector(queue.writes, (writes) => writes.filter((write) => write.problem).length) +
    queue.unreadableEntries.length;
  const isFailing = useObservable(isPullFailing);
  const isOnline = useObservableSelector(connection.state, (state) => state === 'online');

  if (problemCount > 0) {
    return {
      icon: 'error-warning-line',
      tone: 'error',
      label: t('sync.summary.attention', { count: problemCount }),
      count: problemCount,
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-off-line',
      tone: 'warning',
      label: count > 0 ? t('sync.summary.offlinePending', { count }) : t('sync.summary.offline'),
      count,
    };
  }
  if (count > 0)
    return { icon: 'upload-cloud-2-line', tone: 'warning', label: t('sync.summary.sending', { count }), count };
  if (isFailing) return { icon: 'alert-line', tone: 'warning', label: t('sync.summary.failing'), count };
  return { icon: 'refresh-line', tone: 'success', label: t('sync.summary.upToDate'), count };
}

export function SyncButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  // Deferred, because every tab has this button and a save must not wait for all of them.
  const { icon, tone, label, count } = useDeferredValue(useSyncSummary());
  return (
    <HeaderButton
      icon={icon}
      label={`${t('sync.title')}: ${label}`}
      badge={<CountBadge count={count} tone={tone} />}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
