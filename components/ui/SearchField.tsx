import { useTranslation } from 'react-i18next';
import { useLayout } from '@/theme';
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
  // An input cannot wrap its placeholder, so large text would cut it off.
  const visiblePlaceholder = useLayout().hasLargeText ? t('common.search') : placeholder;
  return (
    <TextField
      role="searchbox"
      label={label ?? placeholder}
      isLabelHidden={!label}
      placeholder={visiblePlaceholder}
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
