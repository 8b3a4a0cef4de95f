import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconBox, ListRowContent, LoadingState, Notice, Text } from '@/components/ui';
import { formatServerUrl } from '@/domain/users/serverAddress';
import { Screen } from '@/features/shell';
import { useServerUrl } from '@/hooks';
import { radii } from '@/theme';

const CODE_SIZE = 240;
/** Scanners need dark modules with a light margin, so the code is black on white in both themes. */
const QUIET_ZONE = 32;

const STEPS = [
  { name: 'open', icon: 'smartphone-line' },
  { name: 'scan', icon: 'qr-scan-2-line' },
  { name: 'signIn', icon: 'login-box-line' },
] as const;

const QrCode = lazy(() => import('react-native-qrcode-svg'));

export function ServerCodeScreen() {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  return (
    <Screen title={t('serverCode.title')}>
      {!serverUrl.startsWith('https://') && <Notice tone="warning" message={t('serverCode.notEncrypted')} />}
      <Card>
        <View accessible role="img" aria-label={t('serverCode.label')} style={styles.code}>
          <Suspense fallback={<LoadingState label={t('loading.label')} />}>
            <QrCode value={serverUrl} size={CODE_SIZE} quietZone={QUIET_ZONE} />
          </Suspense>
        </View>
        <Text selectable variant="heading" align="center">
          {formatServerUrl(serverUrl)}
        </Text>
        <Text variant="caption" color="caption" align="center">
          {t('serverCode.message')}
        </Text>
      </Card>
      <Card>
        {STEPS.map(({ name, icon }) => (
          <ListRowContent
            key={name}
            title={t(`serverCode.steps.${name}.title`)}
            details={[t(`serverCode.steps.${name}.details`)]}
            leading={<IconBox icon={icon} />}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    width: CODE_SIZE,
    height: CODE_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
