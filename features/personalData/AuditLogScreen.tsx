import { useTranslation } from 'react-i18next';
import { EmptyState, IconBox, ListRow, Text, type IconName } from '@/components/ui';
import { auditLogPageSchema, type AuditLogItem } from '@/domain/audit/schema';
import { Screen } from '@/features/shell';
import { useRecord } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { ServerList } from './ServerList';
import { useServerPages } from './usePeopleApi';

const ICONS_BY_ACTION: Record<AuditLogItem['action'], IconName> = {
  event_export: 'file-excel-2-line',
  person_export: 'download-2-line',
  merge: 'git-merge-line',
  erasure: 'delete-bin-line',
};

function AuditRow({ entry }: { entry: AuditLogItem }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { action, personId, personName } = entry;
  const user = useRecord('users', entry.userId);
  const event = useRecord('events', entry.eventId);
  const subject = personId ? (personName ?? t('person.erased')) : (event?.name ?? '…');
  return (
    <ListRow
      testID="audit-row"
      title={t(`auditLog.actions.${action}`, { subject })}
      details={[user?.displayName, formatDayAndTime(entry.createdAt)]}
      leading={<IconBox icon={ICONS_BY_ACTION[action]} tone={action === 'erasure' ? 'error' : 'primary'} />}
    />
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const query = useServerPages('/audit-log', auditLogPageSchema);
  return (
    <Screen title={t('admin.auditLog.title')} layout="fill">
      <ServerList
        query={query}
        header={
          <Text variant="small" color="caption">
            {t('auditLog.hint')}
          </Text>
        }
        renderRow={(entry) => <AuditRow entry={entry} />}
        emptyState={
          <EmptyState icon="history-line" title={t('auditLog.emptyTitle')} message={t('auditLog.emptyMessage')} />
        }
      />
    </Screen>
  );
}
