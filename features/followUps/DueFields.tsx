import { useState, useSyncExternalStore } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormControl } from '@/components/form';
import { DateTimeField, Field, Notice, Row, SingleChoiceChips } from '@/components/ui';
import { useCurrentStand, type SchemaForm } from '@/hooks';
import { subscribeToClock, useCurrentDay } from '@/i18n/useCurrentTime';
import { useLayout } from '@/theme';
import { DUE_PRESETS, getPresetDate, isInPast, postponeIfPast, type DuePreset } from './dueTime';
import type { FollowUpFormValues } from './followUpForm';

const PRESET_LABEL_KEYS = {
  today: 'dates.today',
  tomorrow: 'dates.tomorrow',
  afterFair: 'followUps.afterFair',
} as const;

export function DueFields({ form }: { form: SchemaForm<FollowUpFormValues> }) {
  const { t } = useTranslation();
  const { endDate } = useCurrentStand().event;
  const { hasLargeText } = useLayout();
  const today = useCurrentDay();
  const [dueDate, dueTime] = useWatch({ control: form.control, name: ['dueDate', 'dueTime'] });
  const isPast = useSyncExternalStore(subscribeToClock, () => isInPast({ dueDate, dueTime }, Date.now()));
  // Two presets can give the same date, in which case the tapped one is shown as selected.
  const [tappedPreset, setTappedPreset] = useState<DuePreset>('tomorrow');
  const selectedPreset = [tappedPreset, ...DUE_PRESETS].find(
    (preset) => getPresetDate(preset, today, endDate) === dueDate,
  );

  function applyPreset(preset: DuePreset, now: number) {
    const due = postponeIfPast({ dueDate: getPresetDate(preset, now, endDate), dueTime }, now);
    setTappedPreset(preset);
    form.setValue('dueDate', due.dueDate, { shouldValidate: true });
    form.setValue('dueTime', due.dueTime, { shouldValidate: true });
  }

  const fieldStyle = hasLargeText ? styles.fullWidthField : styles.field;
  return (
    <>
      <Field label={t('followUps.due')}>
        <SingleChoiceChips
          label={t('followUps.due')}
          options={DUE_PRESETS.map((value) => ({ value, label: t(PRESET_LABEL_KEYS[value]) }))}
          value={selectedPreset}
          onChange={(preset) => preset && applyPreset(preset, Date.now())}
        />
      </Field>
      <Row wrap align="flex-start">
        <View style={fieldStyle}>
          <FormControl
            form={form}
            name="dueDate"
            render={(props) => <DateTimeField mode="date" label={t('followUps.date')} {...props} />}
          />
        </View>
        <View style={fieldStyle}>
          <FormControl
            form={form}
            name="dueTime"
            render={(props) => <DateTimeField mode="time" label={t('followUps.time')} {...props} />}
          />
        </View>
      </Row>
      {isPast && <Notice tone="warning" message={t('followUps.pastDue')} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 }, fullWidthField: { width: '100%' } });
