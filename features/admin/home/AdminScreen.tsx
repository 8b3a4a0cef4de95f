import { useTranslation } from 'react-i18next';
import { Screen, TabScreen } from '@/features/shell';
import { AdminMenu } from './AdminMenu';

export function AdminScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.admin')}>
      <AdminMenu />
    </TabScreen>
  );
}

/** The content of the tab as a route of its own, because there are no tabs until a stand is selected. */
export function AdminHomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.admin')}>
      <AdminMenu />
    </Screen>
  );
}
