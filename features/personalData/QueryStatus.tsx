import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/ui';
import { RequestErrorNotice } from '@/features/shell';

/** Shows that `query` is loading or why it failed, and nothing otherwise. */
export function QueryStatus({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  if (query.isPending) return <LoadingState label={t('loading.label')} />;
  return <RequestErrorNotice error={query.error} onRetry={query.refetch} />;
}
