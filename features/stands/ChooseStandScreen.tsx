import { useTranslation } from 'react-i18next';
import { Screen, TabScreen } from '@/features/shell';
import { useCurrentStand } from '@/hooks';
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
  return (
    <TabScreen title={t('stand.title')}>
      <StandPicker />
    </TabScreen>
  );
}
