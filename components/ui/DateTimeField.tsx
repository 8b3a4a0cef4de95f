import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDateFormatter } from '@/i18n/dates';
import { useTheme } from '@/theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { VALUE_PATTERNS, type DateTimeFieldProps } from './dateTimeValue';
import { Field } from './Field';
import { FieldButton } from './FieldButton';

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const { formatDate } = useDateFormatter();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const { label, error } = fieldProps;
  // Android shows its own dialog with a confirm button; iOS only draws the control.
  const hasOwnDialog = Platform.OS === 'android';

  function openPicker() {
    const localDateTime = mode === 'date' ? value : `${dayjs().format(VALUE_PATTERNS.date)}T${value}`;
    setPickerDate(value ? dayjs(localDateTime).toDate() : new Date());
  }

  function confirmDate(date: Date) {
    setPickerDate(null);
    onChange(dayjs(date).format(VALUE_PATTERNS[mode]));
  }

  const picker = pickerDate && (
    <DateTimePicker
      mode={mode}
      value={pickerDate}
      display={hasOwnDialog ? 'default' : 'spinner'}
      locale={i18n.language}
      themeVariant={theme.dark ? 'dark' : 'light'}
      onValueChange={(_event, date) => (hasOwnDialog ? confirmDate(date) : setPickerDate(date))}
      onDismiss={() => setPickerDate(null)}
    />
  );
  return (
    <Field {...fieldProps}>
      <FieldButton
        label={label}
        valueLabel={(mode === 'date' && value ? formatDate(value) : value) || undefined}
        placeholder={t('common.choose')}
        icon={mode === 'date' ? 'calendar-line' : 'time-line'}
        error={error}
        onPress={openPicker}
      />
      {hasOwnDialog && picker}
      {!hasOwnDialog && pickerDate && (
        <BottomSheet
          title={label}
          onClose={() => setPickerDate(null)}
          footer={<Button fill label={t('common.done')} onPress={() => confirmDate(pickerDate)} />}
        >
          {picker}
        </BottomSheet>
      )}
    </Field>
  );
}
