import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, CardList, NoMatchesState, Row, SearchField, Text } from '@/components/ui';
import { isEventMember } from '@/domain/events/members';
import { buildUserFilter } from '@/domain/users/filters';
import { MissingRecordScreen, Screen, SyncBadge, useSyncState } from '@/features/shell';
import { useRecord, useRecords } from '@/hooks';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { MemberRow } from './MemberRow';

export function MemberListScreen({ route, navigation }: ScreenProps<'AdminEventMembers'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const event = useRecord('events', route.params.eventId);
  const syncState = useSyncState('events', route.params.eventId);
  const users = useRecords('users', {});
  const matchingUsers = useRecords('users', buildUserFilter({ q: query }));
  if (!event) return <MissingRecordScreen title={t('admin.members.title')} />;

  const memberCount = users.filter((user) => isEventMember(user, event)).length;
  const toolbar = (
    <>
      <SearchField placeholder={t('admin.members.searchPlaceholder')} value={query} onChange={setQuery} />
      <Row justify="space-between" style={styles.summary}>
        <Text variant="caption" color="caption">
          {`${t('admin.members.count', { count: memberCount })} · ${event.name}`}
        </Text>
        <SyncBadge state={syncState} />
      </Row>
    </>
  );
  const inviteButton = (
    <Button
      variant="secondary"
      icon="user-add-line"
      label={t('admin.setup.steps.account.action')}
      onPress={() => navigation.navigate('Accounts')}
    />
  );
  return (
    <Screen title={t('admin.members.title')} layout="fill" toolbar={toolbar} footer={inviteButton}>
      <CardList
        data={matchingUsers.filter((user) => user.status !== 'disabled' || event.memberIds.includes(user.id))}
        // The key keeps an open confirmation from moving to another account when the list recycles the row.
        renderItem={({ item }) => <MemberRow key={item.id} user={item} event={event} />}
        ListEmptyComponent={<NoMatchesState message={t('admin.members.noMatches')} />}
      />
    </Screen>
  );
}

// As high as the badge, so that the rows do not shift when it appears.
const styles = StyleSheet.create({ summary: { minHeight: spacing.xl } });
