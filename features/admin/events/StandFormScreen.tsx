import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormControl, FormTextField } from '@/components/form';
import { DetailItem, Toggle } from '@/components/ui';
import { createStand, updateStand } from '@/domain/events/commands';
import { archivedField, getStandLabel, standFieldsSchema, type FairEvent, type Stand } from '@/domain/events/schema';
import { createPatch } from '@/domain/records/patch';
import { MissingRecordScreen } from '@/features/shell';
import { useDraftForm, useRecord } from '@/hooks';
import type { RootParams, ScreenProps } from '@/types/navigation';
import { FormScreen } from '../common/FormScreen';

const standFormSchema = standFieldsSchema.extend({ archived: archivedField });

type StandFormProps = RootParams['AdminStandForm'] & { event: FairEvent; stand?: Stand };

function StandForm({ standId: id, mode, event, stand }: StandFormProps) {
  const { t } = useTranslation();
  const isNew = mode === 'new';
  const { form, baseValues, saver } = useDraftForm({
    schema: standFormSchema,
    initialValues: { name: stand?.name ?? '', hall: stand?.hall ?? '', archived: stand?.archived ?? false },
    draftKey: `stand/${id}/${mode}`,
    getSubject: getStandLabel,
  });

  function saveStand(values: z.output<typeof standFormSchema>) {
    const options = { subject: getStandLabel(values) };
    return isNew
      ? saver.save(createStand, { ...values, id, eventId: event.id }, options)
      : saver.save(updateStand, { ...createPatch(baseValues, values), id }, options);
  }

  return (
    <FormScreen
      title={t(isNew ? 'admin.stands.new' : 'admin.stands.edit')}
      form={form}
      saver={saver}
      onSave={saveStand}
    >
      <DetailItem label={t('stand.event')}>{event.name}</DetailItem>
      <FormTextField
        form={form}
        name="name"
        next="hall"
        label={t('admin.stands.name')}
        placeholder={t('admin.stands.namePlaceholder')}
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="hall"
        label={t('common.optional', { label: t('admin.stands.hall') })}
        placeholder={t('admin.stands.hallPlaceholder')}
      />
      {!isNew && (
        <FormControl
          form={form}
          name="archived"
          render={(props) => (
            <Toggle label={t('admin.archived')} description={t('admin.stands.archivedHint')} {...props} />
          )}
        />
      )}
    </FormScreen>
  );
}

export function StandFormScreen({ route: { params } }: ScreenProps<'AdminStandForm'>) {
  const { t } = useTranslation();
  const event = useRecord('events', params.eventId);
  const stand = useRecord('stands', params.standId);
  if (!event || (!stand && params.mode !== 'new')) return <MissingRecordScreen title={t('stand.stand')} />;
  return <StandForm {...params} event={event} stand={stand} />;
}
