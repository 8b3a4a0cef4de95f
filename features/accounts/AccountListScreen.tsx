import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardList, EmptyState, FloatingButton, SearchField, SingleChoiceChips, Stack } from '@/components/ui';
import { buildUserFilter } from '@/domain/users/filters';
import { ACCOUNT_STATUSES, type User } from '@/domain/users/schema';
import { DraftNotices, Screen } from '@/features/shell';
import { usePaging, useRecords } from '@/hooks';
import { createId } from '@/services/ids';
import type { ScreenProps } from '@/types/navigation';
import { AccountRow } from './AccountRow';

export function AccountListScreen({ navigation }: ScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<User['status']>();
  const criteria = { q: query, status };
  const paging = usePaging(criteria);
  const users = useRecords('users', { ...buildUserFilter(criteria), limit: paging.limit });

  const statusOptions = ACCOUNT_STATUSES.map((value) => ({ value, label: t(`accounts.statuses.${value}`) }));
  const toolbar = (
    <>
      <SearchField placeholder={t('accounts.searchPlaceholder')} value={query} onChange={setQuery} />
      <SingleChoiceChips
        isScrollable
        label={t('accounts.status')}
        options={[{ value: undefined, label: t('common.all') }, ...statusOptions]}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <Screen title={t('accounts.title')} layout="fill" toolbar={toolbar}>
      <Stack fill gap="none" style={{ marginBottom: insets.bottom }}>
        <CardList
          data={users}
          renderItem={({ item }) => (
            <AccountRow user={item} onPress={() => navigation.navigate('Account', { userId: item.id })} />
          )}
          paging={paging}
          ListHeaderComponent={<DraftNotices isCompanyData routeNames={['InviteAccount', 'EditAccount']} />}
          ListEmptyComponent={
            <EmptyState icon="search-line" title={t('common.noMatches')} message={t('common.noMatchesMessage')} />
          }
        />
        <FloatingButton
          label={t('accounts.invite.title')}
          onPress={() => navigation.navigate('InviteAccount', { userId: createId() })}
        />
      </Stack>
    </Screen>
  );
}
