import { SingleChoiceChips } from '@/components/ui';
import type { Language } from '@/domain/users/schema';
import { LANGUAGE_OPTIONS } from '@/features/settings';

const LANGUAGES_BY_COUNTRY: Record<string, Language> = { TR: 'tr', DE: 'de', AT: 'de', CH: 'de', LI: 'de' };

export function guessVisitorLanguage(country: string | null | undefined, appLanguage: string): Language {
  return country ? (LANGUAGES_BY_COUNTRY[country] ?? 'en') : (appLanguage as Language);
}

interface VisitorLanguageChipsProps {
  label: string;
  value: Language;
  onChange: (language: Language) => void;
}

/** Chooses the language of a text for the visitor and leaves the app's own as it is. */
export function VisitorLanguageChips(props: VisitorLanguageChipsProps) {
  return <SingleChoiceChips options={LANGUAGE_OPTIONS} {...props} />;
}
