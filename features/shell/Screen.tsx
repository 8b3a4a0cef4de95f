import { useTranslation } from 'react-i18next';
import { HeaderButton, ScreenFrame, type ScreenFrameProps } from '@/components/layout';
import { canManageTeam } from '@/domain/access/permissions';
import { useActor, useStackNavigation } from '@/hooks';
import { StandChip } from './StandChip';
import { SyncButton } from './SyncButton';

/** A screen that is opened on top of the tabs. */
export function Screen(props: ScreenFrameProps) {
  const navigation = useStackNavigation();
  return <ScreenFrame chip={<StandChip />} onBack={() => navigation.goBack()} {...props} />;
}

/** The first screen of a tab, with the buttons that every tab shares. */
export function TabScreen(props: Omit<ScreenFrameProps, 'actions' | 'onBack'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isManager = canManageTeam(useActor());
  const actions = (
    <>
      {isManager && (
        <HeaderButton
          icon="bar-chart-2-line"
          label={t('overview.title')}
          onPress={() => navigation.navigate('Overview')}
        />
      )}
      <SyncButton />
      <HeaderButton
        icon="settings-3-line"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return <ScreenFrame chip={<StandChip />} actions={actions} {...props} />;
}
