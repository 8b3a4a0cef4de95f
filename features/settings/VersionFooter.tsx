import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@/components/ui';
import { formatServerUrl } from '@/domain/users/serverAddress';
import { useServerUrl } from '@/hooks';
import { spacing } from '@/theme';

/** A browser has no native version, so it shows the one in app.json. */
const APP_VERSION = nativeApplicationVersion
  ? `${nativeApplicationVersion} (${nativeBuildVersion})`
  : Constants.expoConfig?.version;

export function VersionFooter() {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  return (
    <Stack gap="none" style={{ marginTop: spacing.md }}>
      <Text selectable variant="caption" color="caption" align="center">
        {t('settings.version', { version: APP_VERSION })}
      </Text>
      <Text selectable variant="caption" color="caption" align="center">
        {formatServerUrl(serverUrl)}
      </Text>
    </Stack>
  );
}
