const MINUTE_MS = 60_000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const HOUR_MS = 60 * MINUTE_MS;
const HOURS_PER_DAY = 24;
const DAY_MS = HOURS_PER_DAY * HOUR_MS;

/** Converts ISO timestamps to the local time of an event. */
export interface EventClock {
  /** Returns the epoch milliseconds whose UTC fields are the local date and time. */
  getWallTime: (timestamp: string) => number;
  /** `day` is YYYY-MM-DD and `hour` is from 0 to 23. */
  getDayAndHour: (timestamp: string) => { day: string; hour: number };
  /** Returns ISO 8601 with the local offset, such as 2027-03-16T10:15:00+01:00. */
  formatTimestamp: (timestamp: string) => string;
}

function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    const cachedValue = valuesByKey.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    valuesByKey.set(key, value);
    return value;
  };
}

const roundDown = (time: number, stepMs: number) => Math.floor(time / stepMs) * stepMs;

function formatOffset(offsetMs: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return (offsetMs < 0 ? '-' : '+') + hoursAndMinutes;
}

function createEventClock(timeZone: string): EventClock {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const formatDay = memoize((dayIndex: number) =>
    new Date(dayIndex * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length),
  );

  const readOffset = memoize((time: number) => {
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] =
      formatter.format(time).match(/\d+/g)?.map(Number) ?? [];
    // With `hour12: false`, some engines format midnight as 24.
    return Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute) - time;
  });

  /** Null on a UTC day on which the clocks change. */
  const readDayOffset = memoize((dayIndex: number) => {
    const offset = readOffset(dayIndex * DAY_MS);
    return offset === readOffset((dayIndex + 1) * DAY_MS) ? offset : null;
  });

  function getWallTime(timestamp: string): number {
    const time = Date.parse(timestamp);
    return time + (readDayOffset(Math.floor(time / DAY_MS)) ?? readOffset(roundDown(time, QUARTER_HOUR_MS)));
  }

  return {
    getWallTime,
    getDayAndHour(timestamp) {
      const wallTime = getWallTime(timestamp);
      const dayIndex = Math.floor(wallTime / DAY_MS);
      return { day: formatDay(dayIndex), hour: Math.floor((wallTime - dayIndex * DAY_MS) / HOUR_MS) };
    },
    formatTimestamp(timestamp) {
      const wallTime = getWallTime(timestamp);
      const dateAndTime = new Date(wallTime).toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
      return dateAndTime + formatOffset(wallTime - Date.parse(timestamp));
    },
  };
}

/** Intl is too slow to call for each record, so a clock calls it once for each day and caches the offset. */
export const getEventClock = memoize(createEventClock);
