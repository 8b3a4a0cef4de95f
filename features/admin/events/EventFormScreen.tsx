import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormControl, FormTextField } from '@/components/form';
import { DateTimeField } from '@/components/ui';
import { createEvent, updateEvent } from '@/domain/events/commands';
import { eventFieldsSchema, type FairEvent } from '@/domain/events/schema';
import { createPatch } from '@/domain/records/patch';
import { MissingRecordScreen } from '@/features/shell';
import { useActor, useDraftForm, useRecord, useStackNavigation } from '@/hooks';
import type { RootParams, ScreenProps } from '@/types/navigation';
import { Columns } from '../common/Columns';
import { useCurrencies } from '../common/useCurrencies';
import { FormScreen } from '../common/FormScreen';
import { SuggestionField } from '../common/SuggestionField';
import { TimeZoneField } from './TimeZoneField';

const CURRENCY_CODE_LENGTH = 3;

const eventFormSchema = eventFieldsSchema.omit({ memberIds: true });

function EventForm({ eventId: id, mode, event }: RootParams['AdminEventForm'] & { event?: FairEvent }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const actor = useActor();
  const [deviceCalendar] = useCalendars();
  const { defaultCurrency, suggestedCurrencies } = useCurrencies();
  const isNew = mode === 'new';
  const { form, baseValues, saver } = useDraftForm({
    schema: eventFormSchema,
    initialValues: {
      name: event?.name ?? '',
      startDate: event?.startDate ?? '',
      endDate: event?.endDate ?? '',
      timeZone: event?.timeZone ?? deviceCalendar.timeZone ?? 'UTC',
      currency: event?.currency ?? defaultCurrency,
    },
    draftKey: `event/${id}/${mode}`,
    getSubject: (values) => values.name,
  });

  function saveEvent(values: z.output<typeof eventFormSchema>) {
    const options = { subject: values.name };
    return isNew
      ? saver.save(createEvent, { ...values, id, memberIds: [actor.id] }, options)
      : saver.save(updateEvent, { ...createPatch(baseValues, values), id }, options);
  }

  /** Moves an earlier end along, so that its picker opens in the month of the event. */
  function setStartDate(startDate: string) {
    const options = { shouldValidate: form.formState.isSubmitted };
    form.setValue('startDate', startDate, options);
    if (form.getValues('endDate') < startDate) form.setValue('endDate', startDate, options);
  }

  return (
    <FormScreen
      title={t(isNew ? 'admin.events.new' : 'admin.events.edit')}
      form={form}
      saver={saver}
      onSave={saveEvent}
      onSaved={isNew ? () => navigation.replace('AdminEvent', { eventId: id }) : undefined}
    >
      <FormTextField form={form} name="name" label={t('admin.name')} autoCapitalize="words" />
      <Columns>
        <FormControl
          form={form}
          name="startDate"
          render={(props) => (
            <DateTimeField mode="date" label={t('admin.events.startDate')} {...props} onChange={setStartDate} />
          )}
        />
        <FormControl
          form={form}
          name="endDate"
          render={(props) => <DateTimeField mode="date" label={t('admin.events.endDate')} {...props} />}
        />
      </Columns>
      <FormControl form={form} name="timeZone" render={(props) => <TimeZoneField {...props} />} />
      <SuggestionField
        form={form}
        name="currency"
        label={t('admin.events.currency')}
        suggestions={suggestedCurrencies}
        maxLength={CURRENCY_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function EventFormScreen({ route: { params } }: ScreenProps<'AdminEventForm'>) {
  const { t } = useTranslation();
  const event = useRecord('events', params.eventId);
  if (!event && params.mode !== 'new') return <MissingRecordScreen title={t('admin.events.edit')} />;
  return <EventForm {...params} event={event} />;
}
