import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { readCode } from '@/domain/contacts/readCode';
import { CodeScanner } from '@/features/camera';
import { Screen } from '@/features/shell';
import type { ScreenProps } from '@/types/navigation';
import { useCaptureFlow } from './useCaptureFlow';

export function ScanCodeScreen({ route }: ScreenProps<'ScanCode'>) {
  const { t } = useTranslation();
  const flow = useCaptureFlow(route.params);
  const [isUnreadable, setIsUnreadable] = useState(false);

  function handleScan(payload: string) {
    const content = readCode(payload);
    if (content.kind === 'contact') flow.openPersonForm({ ...content.contact, source: 'qr' }, 'replace');
    else setIsUnreadable(true);
  }

  const hint = isUnreadable ? (
    <Notice tone="warning" message={t('capture.unreadableCode')} />
  ) : (
    <Notice message={t('capture.scanHint')} />
  );
  return (
    <Screen title={t('capture.scanCode')} layout="fill" footer={hint}>
      <CodeScanner
        onScan={handleScan}
        alternatives={<Button label={t('capture.typeIn')} onPress={() => flow.openPersonForm({}, 'replace')} />}
      />
    </Screen>
  );
}
