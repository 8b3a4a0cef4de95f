import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow } from '@/components/ui';
import type { User } from '@/domain/users/schema';

export function AccountRow({ user, onPress }: { user: User; onPress?: () => void }) {
  const { t } = useTranslation();
  const statusLabel = t(`accounts.statuses.${user.status}`);
  const badges = (
    <>
      <Badge label={t(`roles.${user.role}`)} tone={user.status === 'disabled' ? 'neutral' : 'primary'} />
      {user.status === 'invited' && <Badge label={statusLabel} tone="warning" icon="mail-line" />}
      {user.status === 'disabled' && <Badge label={statusLabel} tone="error" icon="forbid-line" />}
    </>
  );
  return (
    <ListRow
      testID="account-row"
      title={user.displayName}
      details={[user.email]}
      leading={<Avatar name={user.displayName} />}
      badges={badges}
      onPress={onPress}
    />
  );
}
