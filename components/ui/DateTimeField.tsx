import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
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

  function confirmDate(date: Date) {
    setPickerDate(null);
    onChange(dayjs(date).format(VALUE_PATTERNS[mode]));
  }

  function openPicker() {
    const localDateTime = mode === 'date' ? value : `${dayjs().format(VALUE_PATTERNS.date)}T${value}`;
    const initialDate = value ? dayjs(localDateTime).toDate() : new Date();
    if (Platform.OS === 'ios') return setPickerDate(initialDate);
    // As a component, Android's dialog would return to `value` whenever a render changes its handlers.
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
    });
  }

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
      {pickerDate && (
        <BottomSheet
          title={label}
          onClose={() => setPickerDate(null)}
          footer={<Button fill label={t('common.done')} onPress={() => confirmDate(pickerDate)} />}
        >
          <DateTimePicker
            mode={mode}
            value={pickerDate}
            display="spinner"
            locale={i18n.language}
            themeVariant={theme.dark ? 'dark' : 'light'}
            style={{ alignSelf: 'center' }}
            onValueChange={(_event, date) => setPickerDate(date)}
          />
        </BottomSheet>
      )}
    </Field>
  );
}
