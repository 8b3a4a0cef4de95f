import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/tr';
import { useTranslation } from 'react-i18next';
import { useCurrentDay } from './useCurrentTime';

type Instant = string | number | Date;

const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Formats in the app's language and the device's time zone. */
export function useDateFormatter() {
  const { t, i18n } = useTranslation();
  const today = useCurrentDay();
  const toLocalDate = (instant: Instant) => dayjs(instant).locale(i18n.language);

  const formatTime = (instant: Instant) => toLocalDate(instant).format('HH:mm');
  const formatDate = (instant: Instant) => toLocalDate(instant).format(t('dates.fullPattern'));
  const formatShortDate = (instant: Instant) => toLocalDate(instant).format(t('dates.shortPattern'));

  /** Returns "Today", "Yesterday", "Tomorrow", or the date, with its year only if that is not the current one. */
  function formatDay(instant: Instant): string {
    const day = toLocalDate(instant);
    const relativeDay = RELATIVE_DAYS[day.startOf('day').diff(today, 'day') + 1];
    if (relativeDay) return t(`dates.${relativeDay}`);
    return day.year() === dayjs(today).year() ? formatShortDate(instant) : formatDate(instant);
  }

  return {
    formatTime,
    formatDate,
    formatShortDate,
    formatDay,
    formatDayAndTime: (instant: Instant) => `${formatDay(instant)}, ${formatTime(instant)}`,
    formatDateRange: (start: Instant, end: Instant) => [...new Set([formatDate(start), formatDate(end)])].join(' – '),
  };
}
