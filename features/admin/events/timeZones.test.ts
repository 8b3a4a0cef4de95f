import { describe, expect, it } from 'vitest';
import { eventFieldsSchema } from '@/domain/events/schema';
import { getTimeZoneLabel, searchTimeZones } from './timeZones';

const searchNames = (query) => searchTimeZones(query, 'en').map((option) => option.value);

describe('time zones', () => {
  it.each([
    ['İstanbul', 'Europe/Istanbul'],
    ['türkei', 'Europe/Istanbul'],
    ['amsterdam', 'Europe/Amsterdam'],
    ['new york', 'America/New_York'],
    ['Asia/Dubai', 'Asia/Dubai'],
  ])('finds "%s" as %s', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('offers only time zones that an event accepts', () => {
    expect(searchNames('').filter((name) => !eventFieldsSchema.shape.timeZone.safeParse(name).success)).toEqual([]);
  });

  it('names the country in the given language', () => {
    expect(getTimeZoneLabel('Europe/Berlin', 'tr')).toBe('Berlin, Almanya');
  });

  it('labels a time zone without a country by its name', () => {
    expect(getTimeZoneLabel('UTC', 'de')).toBe('UTC');
  });
});
