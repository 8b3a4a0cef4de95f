import { useTranslation } from 'react-i18next';
import { buildEventFilter, buildStandFilter } from '@/domain/events/filters';
import type { FairEvent } from '@/domain/events/schema';
import { useRecords, useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { ListScreen } from '../common/ListScreen';
import { RecordRow } from '../common/RecordRow';
import { useCreateActions } from '../common/useCreateActions';

function EventRow({ event }: { event: FairEvent }) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const navigation = useStackNavigation();
  const standCount = useRecords('stands', buildStandFilter({ eventId: event.id })).length;
  return (
    <RecordRow
      collection="events"
      id={event.id}
      icon="calendar-event-line"
      title={event.name}
      details={[
        formatDateRange(event.startDate, event.endDate),
        standCount > 0 && t('admin.stands.count', { count: standCount }),
      ]}
      inactiveLabel={event.archived && t('admin.archived')}
      warning={standCount === 0 && t('admin.stands.none')}
      onPress={() => navigation.navigate('AdminEvent', { eventId: event.id })}
    />
  );
}

export function EventListScreen() {
  const { t } = useTranslation();
  const { openNewEvent } = useCreateActions();
  const events = useRecords('events', buildEventFilter({ includeArchived: true }));
  return (
    <ListScreen
      title={t('admin.events.title')}
      items={[...events.filter((event) => !event.archived), ...events.filter((event) => event.archived)]}
      renderRow={(event) => <EventRow event={event} />}
      emptyState={{
        icon: 'calendar-event-line',
        title: t('admin.events.emptyTitle'),
        message: t('admin.events.emptyMessage'),
      }}
      formRouteNames={['AdminEventForm']}
      createAction={{ label: t('admin.events.new'), onPress: openNewEvent }}
    />
  );
}
