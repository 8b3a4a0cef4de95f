import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import type { Contact } from '@/domain/contacts/contact';
import { readCode } from '@/domain/contacts/readCode';
import { findPersonByBadge } from '@/domain/people/lookup';
import { newPersonSchema } from '@/domain/people/schema';
import { runReading } from '@/domain/records/reading';
import { CodeScanner } from '@/features/camera';
import { Screen } from '@/features/shell';
import { useCurrentStand, useWorkspace } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { resolveCompany, selectSamePerson } from './captureDraft';
import { CameraAlternatives, CardProgress, useCardScan } from './cardScan';
import { createBlankPerson, useCaptureDraftActions, type ScannedValues } from './useCaptureDraft';
import { useCaptureFlow } from './useCaptureFlow';

export function ScanCodeScreen({ route: { params: capture } }: ScreenProps<'ScanCode'>) {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const { event } = useCurrentStand();
  const flow = useCaptureFlow(capture);
  const draftActions = useCaptureDraftActions(capture);
  const cardScan = useCardScan(capture);
  const [isUnreadable, setIsUnreadable] = useState(false);

  function openPersonForm(scannedValues: ScannedValues) {
    draftActions.storeCode(scannedValues);
    flow.showPersonForm();
  }

  function handleContact(contact: Contact) {
    const person = selectSamePerson(records, contact);
    // Leaves out the draft, whose typed values and consents may be those of another visitor.
    const values = { ...createBlankPerson(), ...contact, source: 'qr' };
    const details =
      person && newPersonSchema.safeParse({ ...values, company: resolveCompany(values.company, person) }).data;
    // A known person's code with an invalid value opens the form too, where the user corrects it.
    if (!person || !details) return openPersonForm(contact);
    draftActions.removeBadge();
    void flow.continueWithSamePerson(person, details, 'replace');
  }

  function handleBadge(badgeId: string) {
    const person = runReading(records, findPersonByBadge(event.id, badgeId));
    if (!person) return openPersonForm({ badgeId });
    draftActions.removeBadge();
    flow.openNextStep(person.id, 'replace');
  }

  function handleScan(payload: string) {
    const content = readCode(payload);
    if (content.kind === 'other') setIsUnreadable(true);
    else if (content.kind === 'contact') handleContact(content.contact);
    else handleBadge(content.badgeId);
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
