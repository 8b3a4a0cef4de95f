import { foldText, listSpellings } from '../text/search';
import { normalizeEmail, sanitizeLine } from '../validation/fields';
import { getDigits, normalizePhone } from './phone';
import { getFullName, type ContactField, type Person } from './schema';

type PersonName = Pick<Person, 'firstName' | 'lastName'>;

/** A stored person, or the values of a form or capture, which need not be validated or normalized. */
export type PersonIdentity = PersonName &
  Partial<Record<ContactField, string | null> & Pick<Person, 'alternateValues'>>;

/** Drops each e that may stand for an umlaut, so that "Müller", "Mueller" and "Muller" share one indexed key. */
export function getNameKey(person: PersonName): string {
  return foldText(getFullName(person)).replace(/([aou])e+/g, '$1');
}

/** Returns the current value of `field` and those of the records that were joined into `person`. */
export function listFieldValues(person: PersonIdentity, field: ContactField): string[] {
  const alternates = (person.alternateValues ?? []).filter((alternate) => alternate.field === field);
  return [person[field] ?? '', ...alternates.map(({ value }) => value)].filter((value) => value.trim() !== '');
}

/** The digits as typed count too, because another record of the number may lack the country to normalize it. */
function listPhoneKeys(phone: string, country: string | null | undefined): string[] {
  return [phone, normalizePhone(sanitizeLine(phone), country)].map(getDigits).filter(Boolean);
}

/**
 * Returns one key for each spelling of the name with each email and phone. A shared key means the same person, so a
 * shared address or switchboard number alone is not enough.
 */
export function listIdentityKeys(person: PersonIdentity): string[] {
  const names = listFieldValues(person, 'firstName').flatMap((firstName) =>
    listFieldValues(person, 'lastName').flatMap((lastName) => listSpellings(`${firstName} ${lastName}`)),
  );
  const channels = [
    ...listFieldValues(person, 'email').map(normalizeEmail),
    ...listFieldValues(person, 'phone').flatMap((phone) => listPhoneKeys(phone, person.country)),
  ];
  return [...new Set(names.flatMap((name) => channels.map((channel) => `${name}\n${channel}`)))];
}
