import { useTranslation } from 'react-i18next';
import { SingleChoiceChips } from '@/components/ui';
import { LANGUAGES, type Language } from '@/domain/users/schema';
import { chooseLanguage, useDeviceDispatch } from '@/store';

/** Each language is named in itself, so that a user can always find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { tr: 'Türkçe', en: 'English', de: 'Deutsch' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
const COMPACT_OPTIONS = LANGUAGES.map((value) => ({ value, label: value.toUpperCase() }));

export function LanguageChips({ isCompact }: { isCompact?: boolean }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDeviceDispatch();
  return (
    <SingleChoiceChips
      label={t('settings.language')}
      options={isCompact ? COMPACT_OPTIONS : LANGUAGE_OPTIONS}
      value={i18n.language as Language}
      onChange={(language) => dispatch(chooseLanguage(language))}
    />
  );
}
