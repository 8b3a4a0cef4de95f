import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/layout';
import { Badge, Row, Section, Text } from '@/components/ui';
import { matchOwnEvents } from '@/domain/access/permissions';
import { buildEventFilter } from '@/domain/events/filters';
import type { User } from '@/domain/users/schema';
import { MissingRecordScreen, Screen } from '@/features/shell';
import { useRecord, useRecords } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { AccessSection } from './AccessSection';
import { AccountRow } from './AccountRow';
import { DeviceSection } from './DeviceSection';
import { InvitationNotice } from './InvitationNotice';

function EventSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const { where = [], orderBy } = buildEventFilter();
  const events = useRecords('events', { where: [...where, matchOwnEvents(user)], orderBy });
  return (
    <Section title={t('accounts.events')}>
      <Row wrap>
        {events.map((event) => (
          <Badge key={event.id} label={event.name} icon="calendar-event-line" />
        ))}
        {events.length === 0 && (
          <Text variant="small" color="caption">
            {t('accounts.noEvents')}
          </Text>
        )}
      </Row>
    </Section>
  );
}

export function AccountScreen({ route, navigation }: ScreenProps<'Account'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const user = useRecord('users', userId);
  if (!user) return <MissingRecordScreen title={t('accounts.detailTitle')} />;

  const editButton = (
    <HeaderButton
      icon="edit-line"
      label={t('common.edit')}
      onPress={() => navigation.navigate('EditAccount', { userId })}
    />
  );
  return (
    <Screen title={t('accounts.detailTitle')} actions={editButton}>
      <AccountRow user={user} />
      {user.status === 'invited' && <InvitationNotice userId={userId} />}
      <EventSection user={user} />
      {user.status === 'active' && <DeviceSection userId={userId} />}
      {/* The key closes the section's sheet and resets its requests when the status changes. */}
      <AccessSection key={user.status} user={user} />
    </Screen>
  );
}
