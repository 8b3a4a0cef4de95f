import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { readCode } from '@/domain/contacts/readCode';
import { findPersonByBadge } from '@/domain/people/lookup';
import { runReading } from '@/domain/records/reading';
import { CodeScanner } from '@/features/camera';
import { Screen } from '@/features/shell';
import { useCurrentStand, useWorkspace } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { selectSamePerson } from './captureDraft';
import { CameraAlternatives, CardProgress, useCardScan } from './cardScan';
import { useCaptureDraftActions } from './useCaptureDraft';
import { useCaptureFlow } from './useCaptureFlow';

export function ScanCodeScreen({ route: { params: capture } }: ScreenProps<'ScanCode'>) {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const { event } = useCurrentStand();
  const flow = useCaptureFlow(capture);
  const draftActions = useCaptureDraftActions(capture);
  const cardScan = useCardScan(capture);
  const [isUnreadable, setIsUnreadable] = useState(false);

  function handleScan(payload: string) {
    const content = readCode(payload);
    if (content.kind === 'other') return setIsUnreadable(true);
    const isContact = content.kind === 'contact';
    const knownPerson = isContact
      ? selectSamePerson(records, content.contact)
      : runReading(records, findPersonByBadge(event.id, content.badgeId));
    if (knownPerson) {
      draftActions.removeBadge();
      flow.openNextStep(knownPerson.id, 'replace');
    } else {
      draftActions.storeCode(isContact ? content.contact : { badgeId: content.badgeId });
      flow.showPersonForm();
    }
  }

  const hint = isUnreadable ? (
    <Notice
      tone="warning"
      message={t('capture.unreadableCode')}
      actions={<Button variant="link" label={t('capture.typeIn')} onPress={flow.showPersonForm} />}
    />
  ) : (
    <Notice message={t('capture.scanHint')} />
  );
  return (
    <Screen title={t('capture.scanCode')} layout="fill">
      {cardScan.isReading ? (
        <CardProgress />
      ) : (
        <CodeScanner
          onScan={handleScan}
          hint={hint}
          alternatives={<CameraAlternatives onChoosePhoto={cardScan.choosePhoto} onType={flow.showPersonForm} />}
        />
      )}
    </Screen>
  );
}
