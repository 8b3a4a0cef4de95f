import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ListRow, Notice, Stack } from '@/components/ui';
import { assignText, type AssignmentTarget } from '@/domain/contacts/assignText';
import type { Contact } from '@/domain/contacts/contact';
import { CONTACT_FIELDS, type NewPerson } from '@/domain/people/schema';
import { formatContactValue, type PersonFormValues } from '@/features/people';
import type { SchemaForm } from '@/hooks';

const TARGETS: AssignmentTarget[] = ['fullName', ...CONTACT_FIELDS];

interface AssignTextSheetProps {
  text: string;
  form: SchemaForm<PersonFormValues, NewPerson>;
  onClose: () => void;
}

/** Lists the fields that a recognized `text` can fill, each with its current value. */
export function AssignTextSheet({ text, form, onClose }: AssignTextSheetProps) {
  const { t, i18n } = useTranslation();
  const values = useWatch({ control: form.control });
  const assignments = TARGETS.map((target) => ({
    target,
    contact: assignText(text, target, values.country ?? undefined),
  }));

  function fillFields(contact: Contact) {
    for (const field of CONTACT_FIELDS) {
      if (contact[field]) form.setValue(field, contact[field], { shouldValidate: form.formState.isSubmitted });
    }
    onClose();
  }

  return (
    <BottomSheet
      title={t('capture.chooseField')}
      header={<Notice icon="id-card-line" message={text} />}
      onClose={onClose}
    >
      <Stack gap="sm">
        {assignments
          .filter(({ contact }) => Object.keys(contact).length > 0)
          .map(({ target, contact }) => (
            <ListRow
              key={target}
              title={target === 'fullName' ? t('capture.fullName') : t(`person.fields.${target}`)}
              details={[target !== 'fullName' && formatContactValue(target, values[target] || null, i18n.language)]}
              onPress={() => fillFields(contact)}
            />
          ))}
      </Stack>
    </BottomSheet>
  );
}
