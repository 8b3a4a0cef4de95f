import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { describeFieldError } from '@/domain/protocol/describeRefusal';
import { validateInput, type Validation } from '@/domain/validation/parseInput';
import { CodeScanner } from '@/features/camera';
import { translateKey } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { serverAddressSchema } from './serverAddressSchema';
import { ServerChangeSheet } from './ServerChangeSheet';
import { SignedOutScreen } from './SignedOutScreen';

export function ScanServerScreen({ navigation }: ScreenProps<'ScanServer'>) {
  const { t } = useTranslation();
  const [scan, setScan] = useState<Validation<{ address: string }>>();
  const scanError = scan?.isValid === false ? scan.fields.address : undefined;

  function handleScan(payload: string) {
    // Another code must not replace the address that the user is confirming.
    if (!scan?.isValid) setScan(validateInput(serverAddressSchema, { address: payload }));
  }

  const hint = scanError ? (
    <Notice tone="warning" message={describeFieldError(scanError, translateKey)} />
  ) : (
    <Notice message={t('server.scanHint')} />
  );
  return (
    <SignedOutScreen title={t('server.scan')} layout="fill" footer={hint}>
      <CodeScanner
        onScan={handleScan}
        alternatives={<Button label={t('server.type')} onPress={() => navigation.popTo('EnterServer')} />}
      />
      {scan?.isValid && <ServerChangeSheet serverUrl={scan.value.address} onClose={() => navigation.goBack()} />}
    </SignedOutScreen>
  );
}
