import { foldText, haveSameSpelling } from '../text/search';
import { getFullName, type Person } from './schema';

export type PersonIdentity = Pick<Person, 'firstName' | 'lastName' | 'email' | 'phone'> &
  Partial<Pick<Person, 'alternateValues'>>;

/** Drops each e that may stand for an umlaut, so that "Müller", "Mueller" and "Muller" share one indexed key. */
export function getNameKey(person: Pick<Person, 'firstName' | 'lastName'>): string {
  return foldText(getFullName(person)).replace(/([aou])e+/g, '$1');
}

/** Every email and phone number of a person. A number that is stored as typed is reduced to its digits. */
export function listContactKeys({ email, phone, alternateValues = [] }: PersonIdentity): string[] {
  const contacts = [{ field: 'email', value: email }, { field: 'phone', value: phone }, ...alternateValues];
  return contacts.flatMap(({ field, value }) => {
    if (!value) return [];
    if (field === 'phone') return [value.replace(/\P{Nd}/gu, '')];
    return field === 'email' ? [value] : [];
  });
}

/** The same folded name and the same email or phone. A shared address or switchboard number alone is not enough. */
export function isSamePerson(left: PersonIdentity, right: PersonIdentity): boolean {
  const leftKeys = listContactKeys(left);
  const haveSameContact = listContactKeys(right).some((key) => leftKeys.includes(key));
  return haveSameContact && haveSameSpelling(getFullName(left), getFullName(right));
}
