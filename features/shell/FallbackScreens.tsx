import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { LoadedGate } from './LoadedGate';
import { Screen } from './Screen';

/** Replaces a screen whose record is still loading or no longer exists. */
export function MissingRecordScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <LoadedGate>
        <EmptyState icon="question-line" title={t('missing.title')} message={t('missing.message')} />
      </LoadedGate>
    </Screen>
  );
}

export function ForbiddenScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="lock-line" title={t('forbidden.title')} message={t('forbidden.message')} />
    </Screen>
  );
}
