import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmptyState, GroupHeading, NoMatchesState, SearchField } from '@/components/ui';
import { personSchema } from '@/domain/people/schema';
import { PersonCard } from '@/features/people';
import { Screen } from '@/features/shell';
import { useStackNavigation } from '@/hooks';
import { ServerList } from './ServerList';
import { useServerPages } from './usePeopleApi';

const DEBOUNCE_MS = 250;

const personPageSchema = z.object({ items: z.array(personSchema), nextPage: z.number().nullable() });

function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useServerPages('/personal-data', personPageSchema, searchText);
  return (
    <ServerList
      query={query}
      header={<GroupHeading label={t('personalData.search.results')} />}
      renderRow={(person) => (
        <PersonCard
          testID="person-row"
          person={person}
          details={[person.company, person.email ?? person.phone]}
          onPress={() => navigation.navigate('PersonalData', { personId: person.id })}
        />
      )}
      emptyState={<NoMatchesState message={t('personalData.search.noMatches')} />}
    />
  );
}

export function PersonSearchScreen() {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearchText(typedText.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  return (
    <Screen
      title={t('admin.personalData.title')}
      layout="fill"
      toolbar={
        <SearchField placeholder={t('personalData.search.placeholder')} value={typedText} onChange={setTypedText} />
      }
    >
      {searchText === '' ? (
        <EmptyState
          icon="shield-user-line"
          title={t('personalData.search.title')}
          message={t('personalData.search.message')}
        />
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}
