import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormTextField } from '@/components/form';
import { Button } from '@/components/ui';
import { formatServerUrl } from '@/domain/users/serverAddress';
import { useSchemaForm, useServerUrl } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { serverAddressSchema } from './serverAddressSchema';
import { ServerChangeSheet } from './ServerChangeSheet';
import { SignedOutScreen } from './SignedOutScreen';

export function EnterServerScreen({ navigation }: ScreenProps<'EnterServer'>) {
  const { t } = useTranslation();
  const form = useSchemaForm(serverAddressSchema, { address: formatServerUrl(useServerUrl()) });
  const [typedUrl, setTypedUrl] = useState<string>();
  const submitForm = form.handleSubmit(({ address }) => {
    Keyboard.dismiss();
    setTypedUrl(address);
  });

  return (
    <SignedOutScreen title={t('server.title')} footer={<Button label={t('common.continue')} onPress={submitForm} />}>
      <FormTextField
        form={form}
        name="address"
        label={t('server.address')}
        placeholder={t('server.addressPlaceholder')}
        hint={t('server.addressHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        variant="secondary"
        icon="qr-scan-2-line"
        label={t('server.scan')}
        onPress={() => navigation.navigate('ScanServer')}
      />
      {typedUrl !== undefined && <ServerChangeSheet serverUrl={typedUrl} onClose={() => setTypedUrl(undefined)} />}
    </SignedOutScreen>
  );
}
