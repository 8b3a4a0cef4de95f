import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Icon, IconBox, ListRow, Notice, Section, Stack, Toggle } from '@/components/ui';
import { isAdministrator } from '@/domain/access/permissions';
import { buildEventFilter, buildStandFilter } from '@/domain/events/filters';
import { getStandLabel, type Stand } from '@/domain/events/schema';
import { useCreateActions } from '@/features/admin';
import { LoadedGate } from '@/features/shell';
import { CurrentStandContext, useActor, useRecords } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { selectStand, useDeviceDispatch } from '@/store';

function NoStandsNotice({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const actor = useActor();
  const { openNewStand } = useCreateActions();
  if (!isAdministrator(actor)) return <Notice tone="warning" message={t('stand.noStands')} />;
  const action = <Button variant="link" label={t('admin.stands.new')} onPress={() => openNewStand(eventId)} />;
  return <Notice message={t('admin.picker.noStands')} actions={action} />;
}

function StandList({ eventId, onChosen }: { eventId: string; onChosen?: (stand: Stand) => void }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const currentStandId = use(CurrentStandContext)?.stand.id;
  const stands = useRecords('stands', buildStandFilter({ eventId }));

  function chooseStand(stand: Stand) {
    onChosen?.(stand);
    dispatch(selectStand({ eventId, standId: stand.id }));
  }

  return (
    <Section title={t('stand.stand')}>
      {stands.length === 0 && <NoStandsNotice eventId={eventId} />}
      {stands.map((stand) => (
        <ListRow
          key={stand.id}
          title={getStandLabel(stand)}
          details={[stand.id === currentStandId && t('stand.current')]}
          leading={<IconBox icon="map-pin-line" />}
          trailingIcon={stand.id === currentStandId ? <Icon name="check-line" color="primary" /> : undefined}
          onPress={() => chooseStand(stand)}
        />
      ))}
    </Section>
  );
}

export function StandPicker({ onChosen }: { onChosen?: (stand: Stand) => void }) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const actor = useActor();
  const events = useRecords('events', buildEventFilter({ eventIds: actor.eventIds }));
  const [chosenEventId, setChosenEventId] = useState(use(CurrentStandContext)?.event.id);
  const eventId = (events.length === 1 ? events[0] : events.find((event) => event.id === chosenEventId))?.id;

  if (events.length === 0) {
    return (
      <LoadedGate isCompanyData>
        {isAdministrator(actor) ? (
          <EmptyState
            icon="calendar-event-line"
            title={t('admin.picker.noEvent')}
            message={t('admin.picker.noEventMessage')}
          />
        ) : (
          <EmptyState icon="calendar-close-line" title={t('stand.noEvent')} message={t('stand.noEventMessage')} />
        )}
      </LoadedGate>
    );
  }
  return (
    <>
      <Section title={t('stand.event')}>
        <Card>
          <Stack gap="xs" role="radiogroup" aria-label={t('stand.event')}>
            {events.map(({ id, name, startDate, endDate }) => (
              <Toggle
                key={id}
                role="radio"
                label={name}
                description={formatDateRange(startDate, endDate)}
                value={id === eventId}
                onChange={() => setChosenEventId(id)}
              />
            ))}
          </Stack>
        </Card>
      </Section>
      {eventId && <StandList eventId={eventId} onChosen={onChosen} />}
    </>
  );
}
