import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import type { Option } from './options';
import { SearchField } from './SearchField';
import { Stack } from './Stack';
import { Text } from './Text';
import { Toggle } from './Toggle';

const MAX_VISIBLE_OPTIONS = 30;

interface OptionSheetProps {
  label: string;
  value: string | null | undefined;
  searchOptions: (query: string) => Option[];
  onChange: (value: string) => void;
}

function OptionSheet({ label, value, searchOptions, onChange, onClose }: OptionSheetProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = searchOptions(query);

  function selectOption(option: Option) {
    onChange(option.value);
    onClose();
  }

  return (
    <BottomSheet
      title={label}
      onClose={onClose}
      header={<SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />}
    >
      <Stack gap="none" role="radiogroup" aria-label={label}>
        {options.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <Toggle
            key={option.value}
            role="radio"
            label={option.label}
            value={option.value === value}
            onChange={() => selectOption(option)}
          />
        ))}
      </Stack>
      {options.length === 0 && <Text color="caption">{t('common.noMatches')}</Text>}
      {options.length > MAX_VISIBLE_OPTIONS && <Text color="caption">{t('common.searchForMore')}</Text>}
    </BottomSheet>
  );
}

type SearchSelectFieldProps = FieldProps & OptionSheetProps & { valueLabel: string | undefined };

/** Picks one of many options in a bottom sheet with a search field. */
export function SearchSelectField({
  value,
  valueLabel,
  searchOptions,
  onChange,
  ...fieldProps
}: SearchSelectFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <FieldButton
        label={label}
        valueLabel={valueLabel}
        placeholder={t('common.choose')}
        icon="arrow-down-s-line"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          value={value}
          searchOptions={searchOptions}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
