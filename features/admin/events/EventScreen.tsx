import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/layout';
import { Button, Card, DetailItem, IconBox, ListRow, Notice, Row, Section } from '@/components/ui';
import { buildStandFilter } from '@/domain/events/filters';
import { isEventMember } from '@/domain/events/members';
import { getStandLabel, type FairEvent } from '@/domain/events/schema';
import { matchFields } from '@/domain/records/query';
import { ExportRow } from '@/features/overview';
import { DraftNotices, MissingRecordScreen, Screen, SyncBadge, useSyncState } from '@/features/shell';
import { useRecord, useRecords, useStackNavigation } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import type { ScreenProps } from '@/types/navigation';
import { RecordRow } from '../common/RecordRow';
import { useCreateActions } from '../common/useCreateActions';
import { ArchiveEventButton } from './ArchiveEventButton';
import { getTimeZoneLabel } from './timeZones';

function EventSummary({ event }: { event: FairEvent }) {
  const { t, i18n } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const syncState = useSyncState('events', event.id);
  return (
    <Card>
      <Row wrap align="flex-start" justify="space-between">
        <DetailItem label={t('admin.events.dates')}>{formatDateRange(event.startDate, event.endDate)}</DetailItem>
        <SyncBadge state={syncState} />
      </Row>
      <DetailItem label={t('admin.events.timeZone')}>{getTimeZoneLabel(event.timeZone, i18n.language)}</DetailItem>
      <DetailItem label={t('admin.events.currency')}>{event.currency}</DetailItem>
    </Card>
  );
}

function StandSection({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openNewStand } = useCreateActions();
  const stands = useRecords('stands', buildStandFilter({ eventId, includeArchived: true }));
  const needsStand = stands.every((stand) => stand.archived);
  return (
    <Section title={t('admin.stands.title')}>
      <DraftNotices isCompanyData routeNames={['AdminStandForm']} />
      {needsStand && <Notice message={t('admin.setup.steps.stand.reason')} />}
      {stands.map((stand) => (
        <RecordRow
          key={stand.id}
          collection="stands"
          id={stand.id}
          icon="map-pin-line"
          title={getStandLabel(stand)}
          inactiveLabel={stand.archived && t('admin.archived')}
          onPress={() => navigation.navigate('AdminStandForm', { eventId, standId: stand.id, mode: 'edit' })}
        />
      ))}
      <Button
        variant={needsStand ? 'primary' : 'secondary'}
        icon="add-line"
        label={t('admin.stands.new')}
        onPress={() => openNewStand(eventId)}
      />
    </Section>
  );
}

function PreparationSection({ event }: { event: FairEvent }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const eventId = event.id;
  const memberCount = useRecords('users', {}).filter((user) => isEventMember(user, event)).length;
  const fileCount = useRecords('catalogFiles', { where: matchFields({ eventId, active: true }) }).length;
  return (
    <Section title={t('admin.events.preparation')}>
      <ListRow
        title={t('admin.members.title')}
        details={[t('admin.members.count', { count: memberCount })]}
        leading={<IconBox icon="team-line" />}
        onPress={() => navigation.navigate('AdminEventMembers', { eventId })}
      />
      <ListRow
        title={t('admin.catalogFiles.title')}
        details={[t('admin.catalogFiles.count', { count: fileCount })]}
        leading={<IconBox icon="file-pdf-2-line" />}
        onPress={() => navigation.navigate('AdminCatalogFiles', { eventId })}
      />
    </Section>
  );
}

export function EventScreen({ route, navigation }: ScreenProps<'AdminEvent'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const event = useRecord('events', eventId);
  if (!event) return <MissingRecordScreen title={t('stand.event')} />;

  const editButton = (
    <HeaderButton
      icon="edit-line"
      label={t('admin.events.edit')}
      onPress={() => navigation.navigate('AdminEventForm', { eventId, mode: 'edit' })}
    />
  );
  return (
    <Screen title={event.name} actions={editButton}>
      {event.archived && <Notice tone="warning" icon="archive-line" message={t('admin.events.archivedNotice')} />}
      <EventSummary event={event} />
      <StandSection eventId={eventId} />
      <PreparationSection event={event} />
      <Section title={t('admin.events.afterEvent')}>
        <ExportRow event={event} />
        <ArchiveEventButton event={event} />
      </Section>
    </Screen>
  );
}
