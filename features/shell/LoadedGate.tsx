import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '@/components/ui';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { CurrentStandContext, useObservable, useObservableSelector, useWorkspace } from '@/hooks';

/** Wraps an empty state, which is only true once the records have been downloaded and loaded. */
export function LoadedGate({ children, isCompanyData }: { children: ReactNode; isCompanyData?: boolean }) {
  const { t } = useTranslation();
  const { engine } = useWorkspace();
  const eventId = use(CurrentStandContext)?.event.id;
  const scope = isCompanyData || !eventId ? COMPANY_SCOPE : eventId;
  const isLoaded = useObservable(engine.confirmed.isLoaded);
  const isDownloaded = useObservableSelector(engine.confirmed.scopeStates, (states) =>
    Boolean(states[scope]?.syncedAt),
  );
  const isOnline = useObservable(engine.connection.state) === 'online';

  if (isLoaded && isDownloaded) return children;
  if (!isDownloaded && !isOnline) {
    return (
      <EmptyState
        icon="cloud-off-line"
        tone="warning"
        title={t('loading.offlineTitle')}
        message={t('loading.offlineMessage')}
      />
    );
  }
  return <LoadingState label={t('loading.label')} />;
}
