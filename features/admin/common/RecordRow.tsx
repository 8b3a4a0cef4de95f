import { Badge, IconBox, ListRow, type IconName, type ListRowProps } from '@/components/ui';
import type { CollectionName } from '@/domain/records/collections';
import { SyncBadge, useSyncState } from '@/features/shell';

interface RecordRowProps extends Pick<ListRowProps, 'title' | 'details' | 'onPress'> {
  collection: CollectionName;
  id: string;
  icon: IconName;
  /** Set for a record that is archived, deactivated or withdrawn. */
  inactiveLabel?: string | false;
  /** Names what the record lacks before the team can use it. */
  warning?: string | false;
}

export function RecordRow({ collection, id, icon, inactiveLabel, warning, ...props }: RecordRowProps) {
  const syncState = useSyncState(collection, id);
  const hasBadges = Boolean(inactiveLabel) || Boolean(warning) || syncState !== 'synced';
  const badges = (
    <>
      {inactiveLabel && <Badge tone="neutral" label={inactiveLabel} />}
      {warning && !inactiveLabel && <Badge tone="warning" icon="alert-line" label={warning} />}
      <SyncBadge state={syncState} />
    </>
  );
  return (
    <ListRow
      testID={`admin-${collection}-row`}
      leading={<IconBox icon={icon} tone={inactiveLabel ? 'neutral' : 'primary'} />}
      badges={hasBadges && badges}
      {...props}
    />
  );
}
