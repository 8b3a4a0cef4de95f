import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, SelectField } from '@/components/ui';
import { buildEventFilter } from '@/domain/events/filters';
import { formatFileSize } from '@/domain/media/formatFileSize';
import { matchFields } from '@/domain/records/query';
import { LoadedGate, Screen } from '@/features/shell';
import { CurrentStandContext, useRecords } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { ListScreen } from '../common/ListScreen';
import { RecordRow } from '../common/RecordRow';
import { useCreateActions } from '../common/useCreateActions';

function NoEventScreen() {
  const { t } = useTranslation();
  const { openNewEvent } = useCreateActions();
  return (
    <Screen title={t('admin.catalogFiles.title')}>
      <LoadedGate isCompanyData>
        <EmptyState
          icon="calendar-event-line"
          title={t('admin.events.emptyTitle')}
          message={t('admin.catalogFiles.needsEvent')}
        >
          <Button label={t('admin.events.new')} onPress={openNewEvent} />
        </EmptyState>
      </LoadedGate>
    </Screen>
  );
}

export function CatalogFileListScreen({ route, navigation }: ScreenProps<'AdminCatalogFiles'>) {
  const { t, i18n } = useTranslation();
  const { openNewCatalogFile } = useCreateActions();
  const currentEventId = use(CurrentStandContext)?.event.id;
  const requestedEventId = route.params?.eventId ?? currentEventId;
  const events = useRecords('events', buildEventFilter({ includeArchived: true })).filter(
    (event) => !event.archived || event.id === requestedEventId,
  );
  const eventId = (events.find((event) => event.id === requestedEventId) ?? events[0])?.id;
  const files = useRecords('catalogFiles', {
    where: matchFields({ eventId }),
    orderBy: { field: 'title', direction: 'asc' },
  });
  if (!eventId) return <NoEventScreen />;

  const eventField = (
    <SelectField
      label={t('stand.event')}
      options={events.map((event) => ({ value: event.id, label: event.name }))}
      value={eventId}
      onChange={(value) => navigation.setParams({ eventId: value })}
    />
  );
  return (
    <ListScreen
      title={t('admin.catalogFiles.title')}
      toolbar={eventField}
      items={files}
      renderRow={({ id, title, sizeBytes, active }) => (
        <RecordRow
          collection="catalogFiles"
          id={id}
          icon="file-pdf-2-line"
          title={title}
          details={[formatFileSize(sizeBytes, i18n.language)]}
          inactiveLabel={!active && t('admin.catalogFiles.withdrawn')}
          onPress={() => navigation.navigate('AdminCatalogFileForm', { eventId, catalogFileId: id, mode: 'edit' })}
        />
      )}
      emptyState={{
        icon: 'file-pdf-2-line',
        title: t('admin.catalogFiles.emptyTitle'),
        message: t('admin.catalogFiles.emptyMessage'),
      }}
      formRouteNames={['AdminCatalogFileForm']}
      createAction={{ label: t('admin.catalogFiles.new'), onPress: () => openNewCatalogFile(eventId) }}
    />
  );
}
