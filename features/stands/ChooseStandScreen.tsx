import { useTranslation } from 'react-i18next';
import { IconBox, ListRow } from '@/components/ui';
import { isAdministrator } from '@/domain/access/permissions';
import { SetupCard } from '@/features/admin';
import { Screen, TabScreen } from '@/features/shell';
import { useActor, useCurrentStand, useStackNavigation } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { StandPicker } from './StandPicker';

export function ChooseStandScreen({ navigation }: ScreenProps<'ChooseStand'>) {
  const { t } = useTranslation();
  const { event } = useCurrentStand();
  return (
    <Screen title={t('stand.title')} chip={null}>
      {/* The screens below this one show records of the previous event. */}
      <StandPicker onChosen={(stand) => (stand.eventId === event.id ? navigation.goBack() : navigation.popToTop())} />
    </Screen>
  );
}

/** Takes the place of the tabs until an event and a stand are selected. */
export function FirstStandScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const actor = useActor();
  return (
    <TabScreen title={t('stand.title')}>
      <StandPicker />
      {isAdministrator(actor) && (
        <>
          <SetupCard />
          <ListRow
            title={t('tabs.admin')}
            details={[t('admin.description')]}
            leading={<IconBox icon="shield-user-line" />}
            onPress={() => navigation.navigate('AdminHome')}
          />
        </>
      )}
    </TabScreen>
  );
}
