import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, DetailItem, Divider, Notice, Section, Stack, Text } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { comparisonSchema, type MergeRequest } from '@/domain/duplicates/schema';
import { CONTACT_FIELDS, getFullName, type Person } from '@/domain/people/schema';
import type { PersonProfile } from '@/domain/personalData/schema';
import { formatContactValue } from '@/features/people';
import { ActivitySummary, QueryStatus, useServerResource } from '@/features/personalData';
import { ForbiddenScreen, Screen } from '@/features/shell';
import { useActor, useRecord } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import type { RootParams, ScreenProps } from '@/types/navigation';
import { FieldChoice } from './FieldChoice';
import { MergeActions } from './MergeActions';
import { SideBySide } from './SideBySide';

type FieldValues = MergeRequest['values'];

/** Completes `choices` with the defaults, and drops a choice that a colleague's edit has made obsolete. */
function resolveValues(kept: Person, duplicate: Person, choices: FieldValues): FieldValues {
  const values: FieldValues = {};
  for (const field of CONTACT_FIELDS) {
    const value = choices[field] === duplicate[field] ? duplicate[field] : kept[field] || duplicate[field];
    if (value) values[field] = value;
  }
  return values;
}

function listLeadEventIds({ activities }: PersonProfile): string[] {
  return activities.filter(({ leadStage }) => leadStage !== null).map(({ eventId }) => eventId);
}

function ProfileCard({ profile: { person, activities } }: { profile: PersonProfile }) {
  const { formatDay } = useDateFormatter();
  const author = useRecord('users', person.createdBy);
  return (
    <Card style={styles.profile}>
      <Stack gap="none">
        <Text variant="heading">{getFullName(person)}</Text>
        <Text variant="caption" color="caption">
          {[author?.displayName, formatDay(person.createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Divider />
      {activities.map((activity) => (
        <ActivitySummary key={activity.eventId} activity={activity} />
      ))}
    </Card>
  );
}

interface ComparisonProps {
  kept: PersonProfile;
  duplicate: PersonProfile;
  onMergeError: () => void;
}

function Comparison({ kept, duplicate, onMergeError }: ComparisonProps) {
  const { t, i18n } = useTranslation();
  const [choices, setChoices] = useState<FieldValues>({});
  const values = resolveValues(kept.person, duplicate.person, choices);
  const differingFields = CONTACT_FIELDS.filter((field) => kept.person[field] !== duplicate.person[field]);
  const equalFields = CONTACT_FIELDS.filter((field) => values[field] && !differingFields.includes(field));
  const areLeadsMerged = listLeadEventIds(kept).some((eventId) => listLeadEventIds(duplicate).includes(eventId));
  const request = { duplicateId: duplicate.person.id, values };
  return (
    <Screen
      title={t('duplicates.compareTitle')}
      footer={<MergeActions kept={kept.person} request={request} onMergeError={onMergeError} />}
    >
      <SideBySide left={<ProfileCard profile={kept} />} right={<ProfileCard profile={duplicate} />} />
      {differingFields.length > 0 && (
        <Section title={t('duplicates.chooseTitle')}>
          <Text variant="small" color="caption">
            {t('duplicates.chooseHint')}
          </Text>
          {differingFields.map((field) => (
            <FieldChoice
              key={field}
              field={field}
              leftValue={kept.person[field]}
              rightValue={duplicate.person[field]}
              chosenValue={values[field]}
              onChoose={(value) => setChoices({ ...choices, [field]: value })}
            />
          ))}
        </Section>
      )}
      {equalFields.length > 0 && (
        <Section title={t('duplicates.equalTitle')}>
          <Card>
            {equalFields.map((field) => (
              <DetailItem key={field} label={t(`person.fields.${field}`)}>
                {formatContactValue(field, kept.person[field], i18n.language)}
              </DetailItem>
            ))}
          </Card>
        </Section>
      )}
      {areLeadsMerged && <Notice message={t('duplicates.leadsMerged')} />}
    </Screen>
  );
}

function ComparisonLoader({ personId, duplicateId }: RootParams['MergePeople']) {
  const { t } = useTranslation();
  const query = useServerResource(`/duplicates/${personId}/${duplicateId}`, comparisonSchema);
  if (query.data) return <Comparison {...query.data} onMergeError={() => void query.refetch()} />;
  return (
    <Screen title={t('duplicates.compareTitle')}>
      <QueryStatus query={query} />
    </Screen>
  );
}

export function MergeScreen({ route }: ScreenProps<'MergePeople'>) {
  const { t } = useTranslation();
  const actor = useActor();
  if (!canManageTeam(actor)) return <ForbiddenScreen title={t('duplicates.compareTitle')} />;
  return <ComparisonLoader {...route.params} />;
}

const styles = StyleSheet.create({ profile: { flexGrow: 1 } });
