import { normalizePhone } from '../people/phone';
import type { ContactField, Person } from '../people/schema';
import { listSpellings } from '../text/search';
import { normalizeEmail, sanitizeLine } from '../validation/fields';
import type { CapturedIdentity } from './captures';

type ContactValues = Partial<Record<ContactField, string | null> & Pick<Person, 'alternateValues'>>;

/** Returns the current value of `field` and those of the records that were joined into `person`. */
export function listFieldValues(person: ContactValues, field: ContactField): string[] {
  const alternates = (person.alternateValues ?? []).filter((alternate) => alternate.field === field);
  return [person[field] ?? '', ...alternates.map(({ value }) => value)].filter((value) => value.trim() !== '');
}

/** Returns one key for each spelling of the name with each email and phone. A shared key means the same person. */
export function listIdentityKeys(person: CapturedIdentity | Person): string[] {
  const names = listFieldValues(person, 'firstName').flatMap((firstName) =>
    listFieldValues(person, 'lastName').flatMap((lastName) => listSpellings(`${firstName} ${lastName}`)),
  );
  const channels = [
    ...listFieldValues(person, 'email').map(normalizeEmail),
    ...listFieldValues(person, 'phone').map((phone) => normalizePhone(sanitizeLine(phone), person.country)),
  ];
  return names.flatMap((name) => channels.map((channel) => `${name}\n${channel}`));
}
