import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';

const MIN_DIGIT_COUNT = 5;

export function getDigits(phone: string): string {
  return phone.replace(/\P{Nd}/gu, '');
}

/** Leaves out a leading 0 or 00. */
export function getSignificantDigits(phone: string): string {
  return getDigits(phone).replace(/^0+/, '');
}

export function hasEnoughDigits(phone: string): boolean {
  return getDigits(phone).length >= MIN_DIGIT_COUNT;
}

/** Parses a number in international format, or in the national format of `country`. */
export function parsePhone(phone: string, country?: string | null): PhoneNumber | undefined {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const withPlusPrefix = phone.replace(/^\(?(?:00|\+) ?(\d+)\)?/, '+$1');
  return parsePhoneNumberFromString(withPlusPrefix, { defaultCountry, extract: false });
}

/** Parses `phone` only when the number or `country` determines its E.164 form without loss. */
export function parseValidPhone(phone: string, country?: string | null): PhoneNumber | undefined {
  const parsed = parsePhone(phone, country);
  return parsed?.isValid() && !parsed.ext ? parsed : undefined;
}

/** Returns `phone` in E.164 if it has that form, otherwise unchanged. */
export function normalizePhone(phone: string, country?: string | null): string {
  return parseValidPhone(phone, country)?.number ?? phone;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, { extract: false })?.formatInternational() ?? phone;
}
