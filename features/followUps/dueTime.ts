import dayjs, { type Dayjs } from 'dayjs';

export const DUE_PRESETS = ['today', 'tomorrow', 'afterFair'] as const;

export type DuePreset = (typeof DUE_PRESETS)[number];

/** A due time as the form holds it, in the device's time zone. */
interface LocalDue {
  dueDate: string;
  dueTime: string;
}

const DATE_PATTERN = 'YYYY-MM-DD';
const TIME_PATTERN = 'HH:mm';
const DEFAULT_DUE_TIME = '10:00';
const WEEKEND_DAY_INDEXES = [0, 6];

export function toLocalDue(dueAt: string | Dayjs): LocalDue {
  const due = dayjs(dueAt);
  return { dueDate: due.format(DATE_PATTERN), dueTime: due.format(TIME_PATTERN) };
}

export function toDueAt({ dueDate, dueTime }: LocalDue): string {
  return dayjs(`${dueDate}T${dueTime}`).toISOString();
}

/** Returns false while the date or the time is empty. */
export function isInPast({ dueDate, dueTime }: LocalDue, now: number): boolean {
  return dueDate !== '' && dueTime !== '' && dayjs(`${dueDate}T${dueTime}`).isBefore(now);
}

export function getDefaultDue(now: number): LocalDue {
  return { dueDate: dayjs(now).add(1, 'day').format(DATE_PATTERN), dueTime: DEFAULT_DUE_TIME };
}

function findNextWorkingDay(day: Dayjs): Dayjs {
  const nextDay = day.add(1, 'day');
  return WEEKEND_DAY_INDEXES.includes(nextDay.day()) ? findNextWorkingDay(nextDay) : nextDay;
}

/** `afterFair` is the first working day that follows both the event and today. */
export function getPresetDate(preset: DuePreset, now: number, eventEndDate: string): string {
  const today = dayjs(now);
  const daysByPreset = {
    today,
    tomorrow: today.add(1, 'day'),
    afterFair: findNextWorkingDay(today.isAfter(eventEndDate) ? today : dayjs(eventEndDate)),
  };
  return daysByPreset[preset].format(DATE_PATTERN);
}

/** Replaces a time that has passed with the next full hour, or with the last minute of the day. */
export function postponeIfPast(due: LocalDue, now: number): LocalDue {
  if (!isInPast(due, now)) return due;
  const nextHour = dayjs(now).add(1, 'hour').startOf('hour');
  return toLocalDue(nextHour.isSame(now, 'day') ? nextHour : dayjs(now).endOf('day'));
}
