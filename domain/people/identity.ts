import { foldText, listSpellings } from '../text/search';
import { normalizeEmail, sanitizeLine } from '../validation/fields';
import { getDigits, getSignificantDigits, parseValidPhone } from './phone';
import { getFullName, type ContactField, type Person } from './schema';

type PersonName = Pick<Person, 'firstName' | 'lastName'>;

/** A stored person, or the values of a form or capture, which need not be validated or normalized. */
export type PersonIdentity = PersonName &
  Partial<Record<ContactField, string | null> & Pick<Person, 'alternateValues'>>;

interface PhoneKeys {
  own: string[];
  matching: string[];
}

/** Drops each e that may stand for an umlaut, so that "Müller", "Mueller" and "Muller" share one indexed key. */
export function getNameKey(person: PersonName): string {
  return foldText(getFullName(person)).replace(/([aou])e+/g, '$1');
}

/** Returns the current value of `field` and those of the records that were joined into `person`. */
export function listFieldValues(person: PersonIdentity, field: ContactField): string[] {
  const alternates = (person.alternateValues ?? []).filter((alternate) => alternate.field === field);
  return [person[field] ?? '', ...alternates.map(({ value }) => value)].filter((value) => value.trim() !== '');
}

/** Marks the national form of an international number, so that two countries' numbers with equal digits never match. */
function markAsNationalForm(digits: string): string {
  return `national ${digits}`;
}

/** A number without a country matches the national form of any international number, and the reverse. */
function getPhoneKeys(phone: string, country: string | null | undefined): PhoneKeys {
  const parsed = parseValidPhone(sanitizeLine(phone), country);
  if (!parsed) {
    const digits = getSignificantDigits(phone);
    return digits ? { own: [digits], matching: [digits, markAsNationalForm(digits)] } : { own: [], matching: [] };
  }
  const digits = getDigits(parsed.number);
  // These differ where the trunk prefix is not 0, as in Russia.
  const nationalForms = [parsed.nationalNumber, parsed.formatNational()].map(getSignificantDigits);
  return { own: [digits, ...nationalForms.map(markAsNationalForm)], matching: [digits, ...nationalForms] };
}

function listKeys(person: PersonIdentity, kind: keyof PhoneKeys): string[] {
  const names = listFieldValues(person, 'firstName').flatMap((firstName) =>
    listFieldValues(person, 'lastName').flatMap((lastName) => listSpellings(`${firstName} ${lastName}`)),
  );
  const channels = [
    ...listFieldValues(person, 'email').map(normalizeEmail),
    ...listFieldValues(person, 'phone').flatMap((phone) => getPhoneKeys(phone, person.country)[kind]),
  ];
  return [...new Set(names.flatMap((name) => channels.map((channel) => `${name}\n${channel}`)))];
}

/**
 * Returns the keys by which `person` is found: each spelling of the name with each email and phone. A shared address or
 * switchboard number alone is therefore not enough.
 */
export function listIdentityKeys(person: PersonIdentity): string[] {
  return listKeys(person, 'own');
}

/** Returns the keys to search for: a record that has one of them among its identity keys is the same person. */
export function listMatchingKeys(person: PersonIdentity): string[] {
  return listKeys(person, 'matching');
}

/** Whether `phone` is the international number `internationalPhone` without its country. */
export function isNationalFormOf(phone: string, internationalPhone: string): boolean {
  return getPhoneKeys(internationalPhone, null).own.includes(markAsNationalForm(getSignificantDigits(phone)));
}
