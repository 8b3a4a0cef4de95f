import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { getFullName, type Person } from '@/domain/people/schema';
import { KnownPersonCard, PersonCard, type PersonFormValues } from '@/features/people';
import { useRecord, useStackNavigation, useWorkspace } from '@/hooks';
import type { DraftStore } from '@/sync/drafts';
import type { SubmitOptions } from '@/sync/submission';
import type { Capture, CapturePurpose, CaptureResult } from '@/types/navigation/capture';
import { getCaptureDraftKey, PERSON_STEP, useCaptureFlow } from './useCaptureFlow';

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
  saveOptions: SubmitOptions;
  /** Call after that command was saved. Closes every screen of the capture. */
  completeCapture: () => void;
}

function readNewPerson(drafts: DraftStore, draftKey: string) {
  return drafts.find(draftKey)?.forms[PERSON_STEP]?.values as PersonFormValues | undefined;
}

export function useVisitor(purpose: CapturePurpose, { captureId, personId }: CaptureResult): Visitor | undefined {
  const { drafts } = useWorkspace();
  const navigation = useStackNavigation();
  const capture = { purpose, captureId };
  const { closeFlow } = useCaptureFlow(capture);
  const draftKey = getCaptureDraftKey(captureId);
  const knownPerson = useRecord('people', personId);
  // Held in state, because saving removes the draft while the form is still on screen.
  const [newPerson, setNewPerson] = useState(() => readNewPerson(drafts, draftKey));
  useEffect(
    () => navigation.addListener('focus', () => setNewPerson((current) => readNewPerson(drafts, draftKey) ?? current)),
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
      saveOptions: { subject: getFullName(person) },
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
