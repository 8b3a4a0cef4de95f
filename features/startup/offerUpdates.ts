import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { watchForUpdates } from '@/services/appUpdates';

const OFFER_DURATION_MS = 20_000;

export function offerUpdates(): void {
  watchForUpdates((applyUpdate) =>
    showToast({
      tone: 'primary',
      message: i18n.t('startup.updateReady'),
      action: { label: i18n.t('startup.reload'), onPress: applyUpdate },
      durationMs: OFFER_DURATION_MS,
    }),
  );
}
