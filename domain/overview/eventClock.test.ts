import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getEventClock } from './eventClock';

describe('getEventClock', () => {
  it.each([
    ['Europe/Istanbul', '2026-05-06T21:00:00.000Z', '2026-05-07T00:00:00+03:00'],
    ['Europe/Berlin', '2027-03-28T00:59:59.000Z', '2027-03-28T01:59:59+01:00'],
    ['Europe/Berlin', '2027-03-28T01:00:00.000Z', '2027-03-28T03:00:00+02:00'],
    ['Europe/Berlin', '2027-10-31T01:00:00.000Z', '2027-10-31T02:00:00+01:00'],
    ['Australia/Lord_Howe', '2026-10-03T15:30:00.000Z', '2026-10-04T02:30:00+11:00'],
    ['America/St_Johns', '2027-01-01T02:00:00.000Z', '2026-12-31T22:30:00-03:30'],
    ['UTC', '2027-01-01T00:00:00.000Z', '2027-01-01T00:00:00+00:00'],
  ])('formats in %s the time %s as %s', (timeZone, timestamp, expected) => {
    expect(getEventClock(timeZone).formatTimestamp(timestamp)).toBe(expected);
  });

  it.each(['Europe/Berlin', 'America/Chicago', 'Asia/Kathmandu'])(
    'gives the day and hour of Intl in %s',
    (timeZone) => {
      const dates = fc.date({ min: new Date('2025-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
      const property = fc.property(dates, (date) => {
        const [day, hour] = date.toLocaleString('sv', { timeZone }).split(/[ :]/);
        expect(getEventClock(timeZone).getDayAndHour(date.toISOString())).toEqual({ day, hour: Number(hour) });
      });
      fc.assert(property, { seed: 1 });
    },
  );
});
