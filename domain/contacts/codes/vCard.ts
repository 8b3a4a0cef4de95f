import { sumWeights, type Contact } from '../contact';
import { findCountryByCode, findTrailingCountry } from '../countries';
import { findEmail } from '../emails';
import { cleanFamilyName, MAX_NAME_WORD_COUNT, splitFullName, stripTitles, type PersonName } from '../names';
import { findPhoneNumber } from '../phoneNumbers';
import { splitUnescaped, unescapeValue } from './encodings';
import { parseVCardProperties, type VCardProperty } from './vCardProperties';

const ADDRESS_REGION_INDEX = 4;
const ADDRESS_COUNTRY_INDEX = 6;

const splitComponents = (value = '') => splitUnescaped(value, ';').map(unescapeValue);

/** Ranks mobile before work before private, and within each by the card's own preference. */
function getRank({ parameters }: VCardProperty): number {
  const preference = parameters.includes('PREF') ? Number(/PREF=([1-9]\d?)/.exec(parameters)?.[1] ?? 1) : Infinity;
  const typeWeight = sumWeights(
    [8, /CELL|MOBIL|IPHONE|\bCEP\b|HANDY/.test(parameters)],
    [0.25, parameters.includes('WORK')],
    [-1, parameters.includes('HOME')],
  );
  return typeWeight + 1 / preference;
}

/** Returns the non-empty values of the properties called `name`, best first. */
function listValues(properties: VCardProperty[], name: string): string[] {
  return properties
    .filter((property) => property.name === name && /[^\s;]/.test(property.value))
    .sort((left, right) => getRank(right) - getRank(left))
    .map(({ value }) => value);
}

function readName(properties: VCardProperty[], { company, country }: Contact): PersonName {
  const [familyName = '', givenName = ''] = splitComponents(listValues(properties, 'N')[0]);
  const lastName = cleanFamilyName(familyName);
  const firstName = stripTitles(givenName);
  const formattedName = unescapeValue(listValues(properties, 'FN')[0] ?? '');
  if (firstName && lastName) return { firstName, lastName };

  const partialName = firstName || lastName;
  if ((partialName || formattedName) === company) return {};
  const fullName = stripTitles(formattedName) || partialName;
  if (lastName && fullName.endsWith(` ${lastName}`))
    return { firstName: fullName.slice(0, -lastName.length), lastName };
  const wordCount = partialName.split(' ').length;
  if (wordCount === 1 && fullName !== partialName) return splitFullName(formattedName, country);
  // Some generators put the whole name into one component of N.
  const isWholeName = fullName === partialName && wordCount > 1 && wordCount <= MAX_NAME_WORD_COUNT;
  return isWholeName ? splitFullName(partialName, country) : { firstName, lastName };
}

function readPhone(properties: VCardProperty[]): string | undefined {
  const voiceProperties = properties.filter(({ parameters }) => !/FAX|FAKS|PAGER/.test(parameters));
  const values = listValues(voiceProperties, 'TEL').map(unescapeValue);
  return findPhoneNumber(values.map((value) => value.replace(/^tel:/i, '').replace(/;.*/, '')));
}

function readAddressCountry(address: string): string | undefined {
  const components = splitComponents(address);
  const country = components[ADDRESS_COUNTRY_INDEX];
  if (country) return findCountryByCode(country) ?? findTrailingCountry(country);
  // A region such as Georgia is not a country.
  const endsWithRegion = components.length > ADDRESS_COUNTRY_INDEX && components[ADDRESS_REGION_INDEX] !== '';
  return endsWithRegion ? undefined : findTrailingCountry(components.join(' '));
}

function readCountry(properties: VCardProperty[]): string | undefined {
  return [
    ...listValues(properties, 'ADR').map(readAddressCountry),
    ...listValues(properties, 'X-ABADR').map(findCountryByCode),
    ...listValues(properties, 'LABEL').map(unescapeValue).map(findTrailingCountry),
  ].find(Boolean);
}

/** Reads vCard 2.1, 3.0 and 4.0. */
export function readVCard(vCard: string): Contact {
  const properties = parseVCardProperties(vCard);
  const company = splitComponents(listValues(properties, 'ORG')[0]).find(Boolean);
  const country = readCountry(properties);
  return {
    ...readName(properties, { company, country }),
    company,
    jobTitle: unescapeValue(listValues(properties, 'TITLE')[0] ?? listValues(properties, 'ROLE')[0] ?? ''),
    email: listValues(properties, 'EMAIL').map(findEmail).find(Boolean),
    phone: readPhone(properties),
    country,
  };
}
