import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Icon, IconBox, ListRow, Notice, Section, Stack, Toggle } from '@/components/ui';
import { getStandLabel, type Stand } from '@/domain/events/schema';
import { matchFields } from '@/domain/records/query';
import { LoadedGate } from '@/features/shell';
import { CurrentStandContext, useActor, useRecords } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { selectStand, useDeviceDispatch } from '@/store';

function StandList({ eventId, onChosen }: { eventId: string; onChosen?: (stand: Stand) => void }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const currentStandId = use(CurrentStandContext)?.stand.id;
  const stands = useRecords('stands', {
    where: matchFields({ eventId }),
    orderBy: { field: 'name', direction: 'asc' },
  });

  function chooseStand(stand: Stand) {
    onChosen?.(stand);
    dispatch(selectStand({ eventId, standId: stand.id }));
  }

  return (
    <Section title={t('stand.stand')}>
      {stands.length === 0 && <Notice tone="warning" message={t('stand.noStands')} />}
      {stands.map((stand) => (
        <ListRow
          key={stand.id}
          title={getStandLabel(stand)}
          details={[stand.id === currentStandId && t('stand.current')]}
          leading={<IconBox icon="map-pin-line" />}
          trailing={stand.id === currentStandId ? <Icon name="check-line" color="primary" /> : undefined}
          onPress={() => chooseStand(stand)}
        />
      ))}
    </Section>
  );
}

export function StandPicker({ onChosen }: { onChosen?: (stand: Stand) => void }) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const { eventIds } = useActor();
  const events = useRecords('events', {
    where: [{ field: 'id', oneOf: eventIds }],
    orderBy: { field: 'startDate', direction: 'desc' },
  });
  const [chosenEventId, setChosenEventId] = useState(use(CurrentStandContext)?.event.id);
  const eventId = (events.length === 1 ? events[0] : events.find((event) => event.id === chosenEventId))?.id;

  if (events.length === 0) {
    return (
      <LoadedGate isCompanyData>
        <EmptyState icon="calendar-close-line" title={t('stand.noEvent')} message={t('stand.noEventMessage')} />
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
