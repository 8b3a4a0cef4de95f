import { useTranslation } from 'react-i18next';
import { SearchSelectField } from '@/components/ui';
import { getTimeZoneLabel, searchTimeZones } from './timeZones';

/** Listed first while nothing is typed. */
const COMMON_TIME_ZONES = ['Europe/Berlin', 'Europe/Istanbul', 'Europe/London', 'Asia/Dubai', 'America/New_York'];

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
  error?: string;
}

export function TimeZoneField({ value, ...props }: TimeZoneFieldProps) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  function searchOptions(query: string) {
    const suggestions = query === '' ? [...new Set([value, ...COMMON_TIME_ZONES])] : [];
    return [
      ...suggestions.map((timeZone) => ({ value: timeZone, label: getTimeZoneLabel(timeZone, language) })),
      ...searchTimeZones(query, language).filter((option) => !suggestions.includes(option.value)),
    ];
  }

  return (
    <SearchSelectField
      label={t('admin.events.timeZone')}
      hint={t('admin.events.timeZoneHint')}
      value={value}
      valueLabel={getTimeZoneLabel(value, language)}
      searchOptions={searchOptions}
      {...props}
    />
  );
}
