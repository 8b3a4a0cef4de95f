import { useTranslation } from 'react-i18next';
import { PlainFrame } from '@/components/layout';
import { Button, Row, Stack, Text } from '@/components/ui';
import { formatServerUrl } from '@/domain/users/serverAddress';
import { LanguageChips } from '@/features/settings';
import { useServerUrl, useStackNavigation } from '@/hooks';
import { CAN_CHANGE_SERVER } from '@/services/api/defaultServer';
import { BrandHeading } from './BrandHeading';
import { SignInForm } from './SignInForm';

/** Takes the place of the form in a build without a default server. */
function FirstServerChoice() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <BrandHeading subtitle={t('server.firstMessage')} />
      <Button icon="qr-scan-2-line" label={t('server.scan')} onPress={() => navigation.navigate('ScanServer')} />
      <Button variant="secondary" label={t('server.type')} onPress={() => navigation.navigate('EnterServer')} />
    </>
  );
}

function ServerFooter({ serverUrl }: { serverUrl: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Row wrap justify="center" style={{ rowGap: 0 }}>
      <Text variant="caption" color="caption">
        {formatServerUrl(serverUrl)}
      </Text>
      <Button variant="link" label={t('server.change')} onPress={() => navigation.navigate('EnterServer')} />
    </Row>
  );
}

export function SignInScreen() {
  const serverUrl = useServerUrl();
  const hasServer = serverUrl !== '';
  return (
    <PlainFrame>
      <Row justify="flex-end">
        <LanguageChips isCompact />
      </Row>
      <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
        {/* The key clears a password that was typed for another server. */}
        {hasServer ? <SignInForm key={serverUrl} /> : <FirstServerChoice />}
      </Stack>
      {hasServer && CAN_CHANGE_SERVER && <ServerFooter serverUrl={serverUrl} />}
    </PlainFrame>
  );
}
