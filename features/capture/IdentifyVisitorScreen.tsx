import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTiles, Button, SearchField, Text } from '@/components/ui';
import { buildPeopleFilter } from '@/domain/people/filters';
import { KnownPersonCard } from '@/features/people';
import { LoadedGate, Screen } from '@/features/shell';
import { useCurrentStand, useRecords } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { StepIndicator } from './StepIndicator';
import { useCaptureFlow } from './useCaptureFlow';

const MAX_RESULT_COUNT = 10;

function SearchResults({ query, onChoose }: { query: string; onChoose: (personId: string) => void }) {
  const { t } = useTranslation();
  const { event } = useCurrentStand();
  const people = useRecords('people', {
    ...buildPeopleFilter({ eventId: event.id, q: query }),
    limit: MAX_RESULT_COUNT + 1,
  });
  return (
    <>
      {people.slice(0, MAX_RESULT_COUNT).map((person) => (
        <KnownPersonCard key={person.id} person={person} onPress={() => onChoose(person.id)} />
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

export function IdentifyVisitorScreen({ route: { params: capture }, navigation }: ScreenProps<'IdentifyVisitor'>) {
  const { t } = useTranslation();
  const flow = useCaptureFlow(capture);
  const [query, setQuery] = useState('');
  const openPersonForm = () => navigation.navigate('NewPerson', capture);
  return (
    <Screen title={t('capture.title')} actions={<StepIndicator purpose={capture.purpose} step={1} />}>
      <ActionTiles
        actions={[
          {
            icon: 'qr-scan-2-line',
            label: t('capture.scanCode'),
            onPress: () => navigation.navigate('ScanCode', capture),
          },
          { icon: 'edit-line', label: t('capture.typeIn'), onPress: openPersonForm },
        ]}
      />
      <SearchField
        label={t('capture.searchLabel')}
        placeholder={t('capture.searchPlaceholder')}
        value={query}
        onChange={setQuery}
      />
      {query.trim() !== '' && (
        <>
          <SearchResults query={query} onChoose={(personId) => flow.openNextStep(personId)} />
          <Button variant="secondary" icon="user-add-line" label={t('capture.addPerson')} onPress={openPersonForm} />
        </>
      )}
    </Screen>
  );
}
