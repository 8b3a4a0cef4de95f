import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { getSignificantDigits, normalizePhone } from '@/domain/people/phone';

/** Longer than a national number. A leading 1 is excluded, because a German mobile number starts with it too. */
const INTERNATIONAL_DIGITS_PATTERN = /^[2-9]\d{10,}$/;

/** Normalizes `phone`, restoring the "+" or "0" that a spreadsheet drops from a numeric cell. */
export function restorePhone(phone: string, country: string | null | undefined): string {
  if (!/^[1-9]\d*$/.test(phone)) return normalizePhone(phone, country);
  const hasCallingCode = country && isSupportedCountry(country) && phone.startsWith(getCountryCallingCode(country));
  const candidates = [phone];
  if (hasCallingCode) candidates.unshift(`00${phone}`);
  else if (INTERNATIONAL_DIGITS_PATTERN.test(phone)) candidates.push(`00${phone}`);
  const results = candidates.map((candidate) => normalizePhone(candidate, country));
  // Only a valid number comes back in E.164.
  return results.find((result) => result.startsWith('+')) ?? phone;
}

/** Whether `phone` is `storedPhone` in another notation, or without its calling code. */
export function isNotationOf(phone: string, storedPhone: string): boolean {
  return getSignificantDigits(storedPhone).endsWith(getSignificantDigits(phone));
}
