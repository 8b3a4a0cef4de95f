import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getPresetDate, postponeIfPast, toDueAt, toLocalDue } from './dueTime';

beforeEach(() => vi.stubEnv('TZ', 'Europe/Berlin'));
afterEach(() => vi.unstubAllEnvs());

describe('conversion', () => {
  it('reads the form in the time zone of the device', () => {
    expect(toDueAt({ dueDate: '2027-03-17', dueTime: '22:30' })).toBe('2027-03-17T21:30:00.000Z');
  });

  it('uses the daylight saving offset of the due date', () => {
    expect(toDueAt({ dueDate: '2027-03-28', dueTime: '10:00' })).toBe('2027-03-28T08:00:00.000Z');
  });

  it('shows the same instant on the next day in Istanbul', () => {
    vi.stubEnv('TZ', 'Europe/Istanbul');
    expect(toLocalDue('2027-03-17T21:30:00.000Z')).toEqual({ dueDate: '2027-03-18', dueTime: '00:30' });
  });
});

describe('getPresetDate', () => {
  it('takes tomorrow from the local day, not the UTC day', () => {
    expect(getPresetDate('tomorrow', Date.parse('2027-03-16T23:30:00Z'), '2027-03-19')).toBe('2027-03-18');
  });

  it.each([
    ['ends on Wednesday', '2027-03-17', '2027-03-18'],
    ['ends on Friday', '2027-03-19', '2027-03-22'],
    ['has ended', '2027-03-01', '2027-03-17'],
  ])('gives the next working day after a fair that %s', (_title, endDate, expectedDate) => {
    expect(getPresetDate('afterFair', Date.parse('2027-03-16T12:00'), endDate)).toBe(expectedDate);
  });
});

describe('postponeIfPast', () => {
  it.each([
    ['08:15', '10:00'],
    ['14:20', '15:00'],
    ['23:10', '23:59'],
  ])('at %s turns 10:00 today into %s', (currentTime, expectedTime) => {
    const dueDate = '2027-03-16';
    const due = postponeIfPast({ dueDate, dueTime: '10:00' }, Date.parse(`${dueDate}T${currentTime}`));
    expect(due).toEqual({ dueDate, dueTime: expectedTime });
  });
});
