import { useTranslation } from 'react-i18next';
import { addEmailBreakPoints, Badge, Card, EmptyState, GroupHeading, Icon, Row, Stack, Text } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { duplicatePageSchema, type DuplicatePair } from '@/domain/duplicates/schema';
import { formatPhone } from '@/domain/people/phone';
import { getFullName, type Person } from '@/domain/people/schema';
import { ServerList, useServerPages } from '@/features/personalData';
import { ForbiddenScreen, Screen } from '@/features/shell';
import { useActor, useStackNavigation } from '@/hooks';
import { SideBySide } from './SideBySide';

function PersonSummary({ person }: { person: Person }) {
  return (
    <Stack gap="none">
      <Text variant="heading">{getFullName(person)}</Text>
      <Text variant="caption" color="caption">
        {person.company}
      </Text>
      <Text variant="caption" color="caption">
        {person.email ? addEmailBreakPoints(person.email) : formatPhone(person.phone ?? '')}
      </Text>
    </Stack>
  );
}

function PairRow({ pair: { earlier, later, reasons } }: { pair: DuplicatePair }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card
      testID="duplicate-row"
      onPress={() => navigation.navigate('MergePeople', { personId: earlier.id, duplicateId: later.id })}
    >
      <SideBySide left={<PersonSummary person={earlier} />} right={<PersonSummary person={later} />} />
      <Row>
        <Row fill wrap gap="xs">
          {reasons.map((reason) => (
            <Badge
              key={reason}
              tone={reason === 'similar_name' ? 'warning' : 'primary'}
              label={t(`duplicates.reasons.${reason}`)}
            />
          ))}
        </Row>
        <Icon name="arrow-right-s-line" />
      </Row>
    </Card>
  );
}

function DuplicateList() {
  const { t } = useTranslation();
  const query = useServerPages('/duplicates', duplicatePageSchema);
  return (
    <ServerList
      query={query}
      header={<GroupHeading label={t('duplicates.pairCount', { count: query.data?.pages[0]?.totalCount ?? 0 })} />}
      renderRow={(pair) => <PairRow pair={pair} />}
      emptyState={
        <EmptyState
          icon="checkbox-circle-line"
          tone="success"
          title={t('duplicates.emptyTitle')}
          message={t('duplicates.emptyMessage')}
        />
      }
    />
  );
}

export function DuplicateListScreen() {
  const { t } = useTranslation();
  const actor = useActor();
  if (!canManageTeam(actor)) return <ForbiddenScreen title={t('duplicates.title')} />;
  return (
    <Screen title={t('duplicates.title')} layout="fill">
      <DuplicateList />
    </Screen>
  );
}
