import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderButton, ScreenFrame, type ScreenFrameProps } from '@/components/layout';
import { canManageTeam } from '@/domain/access/permissions';
import { useActor, useStackNavigation } from '@/hooks';
import { spacing, useLayout } from '@/theme';
import { DownloadProgress } from './DownloadProgress';
import { StandChip } from './StandChip';
import { SyncButton } from './SyncButton';

/** A screen that is opened on top of the tabs. */
export function Screen(props: ScreenFrameProps) {
  const navigation = useStackNavigation();
  return <ScreenFrame chip={<StandChip />} onBack={() => navigation.goBack()} {...props} />;
}

/** The first screen of a tab, with the buttons that every tab shares. */
export function TabScreen({ children, ...props }: Omit<ScreenFrameProps, 'actions' | 'onBack'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useLayout();
  const isManager = canManageTeam(useActor());
  const actions = (
    <>
      {isManager && (
        // Overlaps the padding of the title, whose longest word needs that space at a width of 320 with large text.
        <View style={{ marginLeft: -spacing.xs }}>
          <HeaderButton
            icon="bar-chart-2-line"
            label={t('overview.title')}
            onPress={() => navigation.navigate('Overview')}
          />
        </View>
      )}
      <SyncButton />
      <HeaderButton
        icon="settings-3-line"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <ScreenFrame chip={<StandChip />} actions={actions} isAboveTabBar={!isWide} {...props}>
      <DownloadProgress />
      {children}
    </ScreenFrame>
  );
}
