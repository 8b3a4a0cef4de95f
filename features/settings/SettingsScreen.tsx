import { useTranslation } from 'react-i18next';
import { Avatar, Card, IconBox, ListRow, ListRowContent, SingleChoiceChips } from '@/components/ui';
import { Screen } from '@/features/shell';
import { useRecord, useWorkspace } from '@/hooks';
import { chooseTheme, THEME_PREFERENCES, useDeviceDispatch, useDeviceState } from '@/store';
import type { ScreenProps } from '@/types/navigation';
import { LanguageChips } from './LanguageChips';
import { SignOutRow } from './SignOutRow';
import { VersionFooter } from './VersionFooter';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const theme = useDeviceState((state) => state.preferences.theme);
  const user = useRecord('users', useWorkspace().account.userId);
  return (
    <Screen title={t('settings.title')}>
      {user && (
        <ListRow
          title={user.displayName}
          details={[t(`roles.${user.role}`), user.email]}
          leading={<Avatar name={user.displayName} />}
        />
      )}
      <Card>
        <ListRowContent title={t('settings.language')} leading={<IconBox icon="translate-2" />} />
        <LanguageChips />
      </Card>
      <Card>
        <ListRowContent title={t('settings.theme')} leading={<IconBox icon="contrast-2-line" />} />
        <SingleChoiceChips
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => dispatch(chooseTheme(value))}
        />
      </Card>
      <ListRow
        title={t('password.change')}
        leading={<IconBox icon="lock-password-line" />}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <SignOutRow />
      <VersionFooter />
    </Screen>
  );
}
