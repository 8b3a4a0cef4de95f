// The dropdown library opens a dialog that cannot be given an accessible name, which a browser requires.
import { ChoiceSheet } from './ChoiceSheet';
import { findOptionLabel } from './options';
import type { SelectFieldProps } from './SelectField';
import { SheetField } from './SheetField';

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  return (
    <SheetField
      {...fieldProps}
      valueLabel={findOptionLabel(options, value)}
      renderSheet={(onClose) => (
        <ChoiceSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChoose={(option) => onChange(option.value)}
          onClose={onClose}
        />
      )}
    />
  );
}
