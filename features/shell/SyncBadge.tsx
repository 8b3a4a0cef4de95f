import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import type { CollectionName } from '@/domain/records/collections';
import { useRecordSelector } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';
import type { SyncState } from '@/sync/overlay';

const selectSyncState = (records: LocalReader, collection: CollectionName, id: string) =>
  records.getSyncState(collection, id);

export function useSyncState(collection: CollectionName, id: string): SyncState {
  return useRecordSelector(selectSyncState, collection, id);
}

export function SyncBadge({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  if (state === 'synced') return null;
  if (state === 'pending') return <Badge tone="warning" icon="time-line" label={t('sync.pending')} />;
  return <Badge tone="error" icon="error-warning-line" label={t('sync.needsAttention')} />;
}
