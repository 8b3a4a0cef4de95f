import { getCountries } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import { SearchSelectField, type Option } from '@/components/ui';
import { buildSearchText, foldText } from '@/domain/text/search';
import { getCountryName, listCountryNames } from '@/i18n/countries';

/** Matches the code and the names in every language, since a card may be in another language than the app. */
function searchCountries(query: string, language: string): Option[] {
  const foldedQuery = foldText(query);
  return getCountries()
    .filter((code) => listCountryNames(code).length > 0)
    .filter((code) => ` ${buildSearchText(code, ...listCountryNames(code))}`.includes(` ${foldedQuery}`))
    .map((code) => ({
      value: code,
      label: getCountryName(code, language),
      sortKey: foldText(getCountryName(code, language)),
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

interface CountryFieldProps {
  value: string | null | undefined;
  onChange: (countryCode: string) => void;
  error?: string;
}

export function CountryField({ value, ...props }: CountryFieldProps) {
  const { t, i18n } = useTranslation();
  const noCountryOption = { value: '', label: t('person.noCountry') };
  return (
    <SearchSelectField
      label={t('common.optional', { label: t('person.fields.country') })}
      value={value}
      valueLabel={value ? getCountryName(value, i18n.language) : undefined}
      searchOptions={(query) => [
        ...(value && !query ? [noCountryOption] : []),
        ...searchCountries(query, i18n.language),
      ]}
      {...props}
    />
  );
}
