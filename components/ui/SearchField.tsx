import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Shown above the field. Without it, the placeholder is the accessible name. */
  label?: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, placeholder, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={label ?? placeholder}
      isLabelHidden={!label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-line" size={18} color="caption" />}
      trailing={
        value !== '' && <IconButton icon="close-line" label={t('common.clearSearch')} onPress={() => onChange('')} />
      }
    />
  );
}
