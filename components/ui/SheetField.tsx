import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';

interface SheetFieldProps extends FieldProps {
  valueLabel: string | undefined;
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A field whose value is picked in a bottom sheet. */
export function SheetField({ valueLabel, renderSheet, ...fieldProps }: SheetFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        valueLabel={valueLabel}
        placeholder={t('common.choose')}
        icon="arrow-down-s-line"
        error={fieldProps.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </Field>
  );
}
