import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenDuringSearch } from '@/components/layout';
import { ActionTiles, Button, Notice, SearchField, Section, Text } from '@/components/ui';
import { buildPeopleFilter } from '@/domain/people/filters';
import { KnownPersonCard } from '@/features/people';
import { DraftNotices, LoadedGate, Screen } from '@/features/shell';
import { useActor, useCurrentStand, useRecords, useRecordSelector } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import type { Capture } from '@/types/navigation/capture';
import { findDraftPerson } from './captureDraft';
import { OtherEventSearch } from './OtherEventSearch';
import { selectRecentPeople } from './recentPeople';
import { StepIndicator } from './StepIndicator';
import { useCaptureDraft, useCaptureDraftActions } from './useCaptureDraft';
import { NEXT_ROUTES, useCaptureFlow, useCaptureRenewal } from './useCaptureFlow';

/** More than fit above the keyboard. */
const MAX_RESULT_COUNT = 6;

function SearchResults({ query, onChoose }: { query: string; onChoose: (personId: string) => void }) {
  const { t } = useTranslation();
  const { event } = useCurrentStand();
  const people = useRecords('people', {
    ...buildPeopleFilter({ eventId: event.id, q: query }),
    limit: MAX_RESULT_COUNT + 1,
  });
  return (
    <>
      {/* Keyed by index, so that a keystroke updates the cards instead of mounting new ones. */}
      {people.slice(0, MAX_RESULT_COUNT).map((person, index) => (
        <KnownPersonCard key={index} person={person} onPress={() => onChoose(person.id)} />
      ))}
      {people.length > MAX_RESULT_COUNT && <Text color="caption">{t('common.searchForMore')}</Text>}
      {people.length === 0 && (
        <LoadedGate>
          <Text color="caption">{t('capture.noMatches')}</Text>
        </LoadedGate>
      )}
    </>
  );
}

function RecentPeople({ onChoose }: { onChoose: (personId: string) => void }) {
  const { t } = useTranslation();
  const people = useRecordSelector(selectRecentPeople, useCurrentStand().event.id, useActor().id);
  if (people.length === 0) return null;
  return (
    <Section title={t('capture.recentPeople')}>
      {people.map((person) => (
        <KnownPersonCard key={person.id} person={person} onPress={() => onChoose(person.id)} />
      ))}
    </Section>
  );
}

function PendingBadgeNotice({ capture }: { capture: Capture }) {
  const { t } = useTranslation();
  const { removeBadge } = useCaptureDraftActions(capture);
  if (!findDraftPerson(useCaptureDraft(capture))?.badgeId) return null;
  const removeButton = <Button variant="link" label={t('capture.forgetBadge')} onPress={removeBadge} />;
  return <Notice icon="barcode-line" message={t('capture.pendingBadge')} actions={removeButton} />;
}

export function IdentifyVisitorScreen({ route: { params: capture }, navigation }: ScreenProps<'IdentifyVisitor'>) {
  const { t } = useTranslation();
  const flow = useCaptureFlow(capture);
  useCaptureRenewal(capture);
  const [query, setQuery] = useState('');
  const hasOtherEvents = useActor().eventIds.length > 1;
  const openPersonForm = () => navigation.navigate('NewPerson', capture);

  return (
    <Screen title={t('capture.title')} actions={<StepIndicator purpose={capture.purpose} step={1} />}>
      <HiddenDuringSearch query={query}>
        <ActionTiles
          actions={[
            {
              icon: 'qr-scan-2-line',
              label: t('capture.scanCode'),
              onPress: () => navigation.navigate('ScanCode', capture),
            },
            {
              icon: 'id-card-line',
              label: t('capture.readCard'),
              onPress: () => navigation.navigate('ReadCard', capture),
            },
            { icon: 'edit-line', label: t('capture.typeIn'), onPress: openPersonForm },
          ]}
        />
      </HiddenDuringSearch>
      <PendingBadgeNotice capture={capture} />
      <SearchField
        label={t('capture.searchLabel')}
        placeholder={t('capture.searchPlaceholder')}
        value={query}
        onChange={setQuery}
      />
      {query.trim() !== '' && (
        <>
          <SearchResults query={query} onChoose={(personId) => flow.openNextStep(personId)} />
          {hasOtherEvents && (
            <OtherEventSearch
              query={query}
              maxResultCount={MAX_RESULT_COUNT}
              onChoose={(person) => flow.continueWithReturningVisitor(person)}
            />
          )}
          <Button variant="secondary" icon="user-add-line" label={t('capture.addPerson')} onPress={openPersonForm} />
        </>
      )}
      <DraftNotices routeNames={['NewPerson', NEXT_ROUTES[capture.purpose]]} />
      {capture.purpose === 'quotation' && query.trim() === '' && (
        <RecentPeople onChoose={(personId) => flow.openNextStep(personId)} />
      )}
    </Screen>
  );
}
