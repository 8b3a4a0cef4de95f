import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenDuringSearch } from '@/components/layout';
import { SearchField, SingleChoiceChips } from '@/components/ui';
import { buildUserFilter } from '@/domain/users/filters';
import { ACCOUNT_STATUSES, type User } from '@/domain/users/schema';
import { ListScreen } from '@/features/admin';
import { usePaging, useRecords } from '@/hooks';
import { createId } from '@/services/ids';
import type { ScreenProps } from '@/types/navigation';
import { AccountRow } from './AccountRow';

export function AccountListScreen({ navigation }: ScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<User['status']>();
  const criteria = { q: query, status };
  const paging = usePaging(criteria);
  const users = useRecords('users', { ...buildUserFilter(criteria), limit: paging.limit });

  const statusOptions = ACCOUNT_STATUSES.map((value) => ({ value, label: t(`accounts.statuses.${value}`) }));
  const toolbar = (
    <>
      <SearchField placeholder={t('accounts.searchPlaceholder')} value={query} onChange={setQuery} />
      <HiddenDuringSearch query={query}>
        <SingleChoiceChips
          isScrollable
          label={t('accounts.status')}
          options={[{ value: undefined, label: t('common.all') }, ...statusOptions]}
          value={status}
          onChange={setStatus}
        />
      </HiddenDuringSearch>
    </>
  );
  return (
    <ListScreen
      title={t('accounts.title')}
      toolbar={toolbar}
      items={users}
      renderRow={(user) => (
        <AccountRow user={user} onPress={() => navigation.navigate('Account', { userId: user.id })} />
      )}
      paging={paging}
      formRouteNames={['InviteAccount', 'EditAccount']}
      createAction={{
        label: t('accounts.invite.title'),
        onPress: () => navigation.navigate('InviteAccount', { userId: createId() }),
      }}
    />
  );
}
