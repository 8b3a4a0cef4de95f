import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { getEventClock } from '@/domain/overview/eventClock';
import { useCurrentStand } from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { subscribeToClock } from '@/i18n/useCurrentTime';

/** Formats in the app's language and the event's time zone. */
export function useEventTime() {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const clock = getEventClock(useCurrentStand().event.timeZone);
  const today = useSyncExternalStore(subscribeToClock, () => clock.getDayAndHour(new Date().toISOString()).day);

  /** `day` is YYYY-MM-DD. */
  function formatDay(day: string): string {
    return day === today ? t('dates.today') : formatShortDate(day);
  }

  function formatDayAndTime(timestamp: string, separator = ', '): string {
    const [day = '', time = ''] = clock.formatTimestamp(timestamp).split('T');
    return formatDay(day) + separator + time.slice(0, 'HH:mm'.length);
  }

  return { formatDay, formatDayAndTime };
}
