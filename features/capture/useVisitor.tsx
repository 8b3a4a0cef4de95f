import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { getFullName, type Person } from '@/domain/people/schema';
import { KnownPersonCard, PersonCard, type PersonFormValues } from '@/features/people';
import { useRecord, useStackNavigation, useWorkspace, type SaveOptions } from '@/hooks';
import type { Capture, CapturePurpose, CaptureResult } from '@/types/navigation/capture';
import { queueAttachments } from './attachments';
import { findDraftPerson, getCaptureDraftKey, getCaptureTime } from './captureDraft';
import { useCaptureFlow } from './useCaptureFlow';

/** The result of the first step, for the form that follows it. */
export interface Visitor {
  capture: Capture;
  /** The second step stores its draft under this key too. */
  draftKey: string;
  name: string;
  knownPerson: Person | undefined;
  /** Spread into the input of the command that creates the record. */
  reference: { personId?: string; person?: PersonFormValues };
  /** Pass to `saver.save` with that command. */
  getSaveOptions: () => SaveOptions;
  /** Call after that command was saved. Closes every screen of the capture. */
  completeCapture: () => void;
}

export function useVisitor(purpose: CapturePurpose, { captureId, personId }: CaptureResult): Visitor | undefined {
  const { engine, drafts } = useWorkspace();
  const navigation = useStackNavigation();
  const capture = { purpose, captureId };
  const { closeFlow } = useCaptureFlow(capture);
  const draftKey = getCaptureDraftKey(captureId);
  const knownPerson = useRecord('people', personId);
  // Held in state, because saving removes the draft while the form is still on screen.
  const [newPerson, setNewPerson] = useState(() => findDraftPerson(drafts.find(draftKey)));
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        setNewPerson((current) => findDraftPerson(drafts.find(draftKey)) ?? current),
      ),
    [navigation, drafts, draftKey],
  );

  const person = personId ? knownPerson : newPerson;
  const reference = knownPerson ? { personId: knownPerson.id } : { person: newPerson };
  return (
    person && {
      capture,
      draftKey,
      name: getFullName(person),
      knownPerson,
      reference,
      getSaveOptions: () => ({
        subject: getFullName(person),
        madeAt: getCaptureTime(drafts.find(draftKey)),
        queueRelatedWrites: () => queueAttachments(engine, drafts.find(draftKey), person.id),
      }),
      completeCapture: closeFlow,
    }
  );
}

export function VisitorCard({ visitor: { capture, knownPerson, reference } }: { visitor: Visitor }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const editPerson = () =>
    knownPerson ? navigation.push('EditPerson', { personId: knownPerson.id }) : navigation.push('NewPerson', capture);
  const editButton = (
    <Button variant="link" label={t('common.edit')} aria-label={t('person.editTitle')} onPress={editPerson} />
  );
  if (knownPerson) return <KnownPersonCard person={knownPerson} trailing={editButton} />;
  return <PersonCard person={reference.person} trailing={editButton} />;
}
