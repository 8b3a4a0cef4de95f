import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Text } from '@/components/ui';
import { personSchema, type Person } from '@/domain/people/schema';
import { PersonCard } from '@/features/people';
import { describeError, useCurrentStand, useWorkspace } from '@/hooks';

const personPageSchema = z.object({ items: z.array(personSchema) });

interface OtherEventSearchProps {
  query: string;
  maxResultCount: number;
  onChoose: (person: Person) => unknown;
}

/** Asks the server on demand, because the device has only the selected event in memory. */
export function OtherEventSearch({ query, maxResultCount, onChoose }: OtherEventSearchProps) {
  const { t } = useTranslation();
  const { requestApi, engine } = useWorkspace();
  const { event } = useCurrentStand();
  const search = useMutation({
    mutationFn: async (q: string) => {
      const parameters = { eventId: event.id, scope: 'own_events', q };
      const { items } = await requestApi({ method: 'GET', path: '/people', query: parameters }, personPageSchema);
      return items.filter(({ id }) => !engine.records.get('people', id));
    },
    // The answer holds personal data.
    gcTime: 0,
  });
  const { data: people, error, isPending } = search.variables === query ? search : {};

  if (!people) {
    return (
      <>
        {error && <Notice tone="warning" message={describeError(error).message} />}
        <Button
          variant="secondary"
          icon="search-line"
          label={t('capture.searchOtherEvents')}
          isBusy={isPending}
          onPress={() => search.mutate(query)}
        />
      </>
    );
  }
  return (
    <>
      <Text color="caption">{t(people.length > 0 ? 'capture.otherEventMatches' : 'capture.noOtherEventMatches')}</Text>
      {people.slice(0, maxResultCount).map((person) => (
        <PersonCard
          key={person.id}
          person={person}
          details={[person.company, person.email ?? person.phone]}
          onPress={() => onChoose(person)}
        />
      ))}
      {people.length > maxResultCount && <Text color="caption">{t('common.searchForMore')}</Text>}
    </>
  );
}
