import { describe, expect, it } from 'vitest';
import { normalizePhone } from './phone';

describe('normalizePhone', () => {
  it.each([
    ['+49 (0)221 123456-0', undefined, '+492211234560'],
    ['0049 221 1234560', undefined, '+492211234560'],
    ['(+90) 532 123 45 67', undefined, '+905321234567'],
    ['0532 123 45 67', 'TR', '+905321234567'],
    ['0221 / 123456-0', 'DE', '+492211234560'],
  ])('stores %s with country %s as %s', (phone, country, expected) => {
    expect(normalizePhone(phone, country)).toBe(expected);
  });

  it.each(['0532 123 45 67', '+49 221 123456 ext. 12', '+49 221 123456 (mornings)'])('keeps %s as typed', (phone) => {
    expect(normalizePhone(phone)).toBe(phone);
  });
});
