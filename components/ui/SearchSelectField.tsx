import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from './ChoiceSheet';
import type { FieldProps } from './Field';
import type { Option } from './options';
import { SearchField } from './SearchField';
import { SheetField } from './SheetField';
import { Text } from './Text';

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
  return (
    <ChoiceSheet
      title={label}
      options={options.slice(0, MAX_VISIBLE_OPTIONS)}
      value={value}
      onChoose={(option) => onChange(option.value)}
      onClose={onClose}
      header={<SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />}
    >
      {options.length === 0 && <Text color="caption">{t('common.noMatches')}</Text>}
      {options.length > MAX_VISIBLE_OPTIONS && <Text color="caption">{t('common.searchForMore')}</Text>}
    </ChoiceSheet>
  );
}

type SearchSelectFieldProps = FieldProps & OptionSheetProps & { valueLabel: string | undefined };

/** Picks one of many options in a bottom sheet with a search field. */
export function SearchSelectField({ value, searchOptions, onChange, ...fieldProps }: SearchSelectFieldProps) {
  const sheetProps = { label: fieldProps.label, value, searchOptions, onChange };
  return <SheetField {...fieldProps} renderSheet={(onClose) => <OptionSheet {...sheetProps} onClose={onClose} />} />;
}
