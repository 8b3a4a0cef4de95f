import { useTranslation } from 'react-i18next';
import { updatePerson } from '@/domain/people/commands';
import { getFullName, newPersonSchema, type Person } from '@/domain/people/schema';
import { createPatch } from '@/domain/records/patch';
import { MissingRecordScreen, SaveBar, Screen } from '@/features/shell';
import { useDraftForm, useRecord, useStackNavigation } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { PersonFields } from './PersonFields';
import { toPersonFormValues } from './personFormValues';

function EditPersonForm({ person, draftKey }: { person: Person; draftKey: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { form, baseValues, saver } = useDraftForm({
    schema: newPersonSchema,
    initialValues: toPersonFormValues(person),
    draftKey,
    getSubject: getFullName,
  });

  const savePerson = form.handleSubmit(async (values) => {
    const input = { ...createPatch(baseValues, form.getValues()), id: person.id };
    if (await saver.save(updatePerson, input, { subject: getFullName(values) })) navigation.goBack();
  });

  return (
    <Screen title={t('person.editTitle')} footer={<SaveBar saver={saver} onSave={savePerson} />}>
      <PersonFields form={form} />
    </Screen>
  );
}

export function EditPersonScreen({ route }: ScreenProps<'EditPerson'>) {
  const { t } = useTranslation();
  const { personId } = route.params;
  const person = useRecord('people', personId);
  if (!person || person.erasedAt !== null) return <MissingRecordScreen title={t('person.editTitle')} />;
  return <EditPersonForm person={person} draftKey={`person/${personId}`} />;
}
