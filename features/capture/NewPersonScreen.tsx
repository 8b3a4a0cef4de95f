import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { createPerson } from '@/domain/people/commands';
import {
  getFullName,
  hasContactChannel,
  newPersonSchema,
  type ContactField,
  type NewPerson,
  type Person,
} from '@/domain/people/schema';
import { PersonFields, type PersonFormValues } from '@/features/people';
import { SaveBar, Screen } from '@/features/shell';
import { useCurrentStand, useDraftForm, useRecordSelector, useWorkspace, type SchemaForm } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { queueAttachments } from './attachments';
import {
  findDraftPerson,
  getCaptureDraftKey,
  getCaptureTime,
  PERSON_STEP,
  resolveCompany,
  selectSamePerson,
} from './captureDraft';
import { ScanSummary } from './ScanSummary';
import { StepIndicator } from './StepIndicator';
import { createBlankPerson } from './useCaptureDraft';
import { useCaptureFlow } from './useCaptureFlow';

/** The first missing field, unless the keyboard would hide a card that the user has yet to check. */
function findFieldToFocus(values: PersonFormValues): ContactField | undefined {
  if (values.source === 'card') return undefined;
  const missingField = (['firstName', 'lastName', 'company'] as const).find((field) => !values[field]);
  return missingField ?? (hasContactChannel(values) ? undefined : 'email');
}

function SamePersonOffer({
  form,
  onAccept,
}: {
  form: SchemaForm<PersonFormValues, NewPerson>;
  onAccept: (person: Person) => unknown;
}) {
  const { t } = useTranslation();
  const samePerson = useRecordSelector(selectSamePerson, useWatch({ control: form.control }));
  if (!samePerson) return null;
  return (
    <Notice
      icon="user-follow-line"
      message={t('capture.samePerson', { name: getFullName(samePerson), company: samePerson.company })}
      actions={<Button variant="link" label={t('capture.useExisting')} onPress={() => onAccept(samePerson)} />}
    />
  );
}

export function NewPersonScreen({ route: { params: capture }, navigation }: ScreenProps<'NewPerson'>) {
  const { t } = useTranslation();
  const { event } = useCurrentStand();
  const { engine, drafts } = useWorkspace();
  const flow = useCaptureFlow(capture);
  const draftKey = getCaptureDraftKey(capture.captureId);
  const { form, storeDraft, saver } = useDraftForm({
    schema: newPersonSchema,
    initialValues: createBlankPerson(),
    draftKey,
    step: PERSON_STEP,
    getSubject: getFullName,
  });
  const [focusedField] = useState(() => findFieldToFocus(form.getValues()));
  useEffect(() => {
    // The card camera, or this form opened again from the next step, changes the draft meanwhile.
    return navigation.addListener('focus', () => {
      const values = findDraftPerson(drafts.find(draftKey));
      if (values) form.reset(values, { keepFieldsRef: true });
    });
  }, [navigation, drafts, draftKey, form]);

  const confirmPerson = form.handleSubmit(async (person) => {
    if (capture.purpose !== 'quotation') {
      await storeDraft();
      return flow.openNextStep();
    }
    // A conversation or lead is saved together with its person, but a quotation needs an existing buyer.
    const write = await saver.save(
      createPerson,
      { ...person, eventId: event.id },
      {
        subject: getFullName(person),
        madeAt: getCaptureTime(drafts.find(draftKey)),
        queueRelatedWrites: ({ draft }) => queueAttachments(engine, draft, person.id),
      },
    );
    if (write) flow.openNextStep(write.recordId, 'replace');
  });

  function acceptSamePerson(person: Person) {
    form.setValue('company', resolveCompany(form.getValues('company'), person));
    return form.handleSubmit((details) => flow.continueWithSamePerson(person, details))();
  }

  const footer = (
    <>
      <SamePersonOffer form={form} onAccept={acceptSamePerson} />
      <SaveBar saver={saver} label={t('capture.confirmPerson')} onSave={confirmPerson} />
    </>
  );
  return (
    <Screen
      title={t('capture.newPerson')}
      actions={<StepIndicator purpose={capture.purpose} step={1} />}
      footer={footer}
    >
      <ScanSummary capture={capture} form={form} />
      <PersonFields form={form} focusedField={focusedField} />
    </Screen>
  );
}
