import { useTranslation } from 'react-i18next';
import { Card, Notice, Stack } from '@/components/ui';
import { personProfileListSchema, type PersonProfile } from '@/domain/personalData/schema';
import { ConsentCard, ContactDetails, PersonCard } from '@/features/people';
import { Screen } from '@/features/shell';
import type { ScreenProps } from '@/types/navigation';
import { ActivitySummary } from './ActivitySummary';
import { ErasureSection } from './ErasureSection';
import { ExportSection } from './ExportSection';
import { QueryStatus } from './QueryStatus';
import { useServerResource } from './usePeopleApi';

function ProfileCards({ profile: { person, activities } }: { profile: PersonProfile }) {
  return (
    <Stack gap="sm">
      <PersonCard person={person} details={[person.jobTitle, person.company]} />
      <ContactDetails person={person} />
      <ConsentCard person={person} />
      <Card>
        {activities.map((activity) => (
          <ActivitySummary key={activity.eventId} activity={activity} />
        ))}
      </Card>
    </Stack>
  );
}

export function PersonalDataScreen({ route }: ScreenProps<'PersonalData'>) {
  const { t } = useTranslation();
  const query = useServerResource(`/personal-data/${route.params.personId}`, personProfileListSchema);
  const profiles = query.data?.items ?? [];
  const person = profiles[0]?.person;
  const sentQuotationCount = profiles
    .flatMap(({ activities }) => activities)
    .reduce((sum, activity) => sum + activity.sentQuotationCount, 0);
  return (
    <Screen title={t('admin.personalData.title')}>
      <QueryStatus query={query} />
      {profiles.length > 1 && <Notice message={t('personalData.severalRecords', { recordCount: profiles.length })} />}
      {profiles.map((profile) => (
        <ProfileCards key={profile.person.id} profile={profile} />
      ))}
      {person && (
        <>
          <ExportSection person={person} />
          <ErasureSection person={person} sentQuotationCount={sentQuotationCount} />
        </>
      )}
    </Screen>
  );
}
