import type { Contact } from '../contact';
import { findTrailingCountry } from '../countries';
import { findEmail } from '../emails';
import { cleanFamilyName, splitFullName, stripTitles } from '../names';
import { findPhoneNumber } from '../phoneNumbers';
import { splitUnescaped, unescapeValue } from './encodings';

/** Some generators separate the parts of N with a semicolon, as vCard does. */
const VCARD_STYLE_NAME = /([:;]N:[^;:,]+);([^;:]+;)/i;

/** Parses the `SCHEME:KEY:value;KEY:value;;` syntax that MECARD, BIZCARD and MATMSG share. */
function parseFields(payload: string) {
  const fields = splitUnescaped(payload.slice(payload.indexOf(':') + 1), ';').map((field) => field.trim());
  const listRawValues = (key: string) =>
    fields.filter((field) => field.toUpperCase().startsWith(`${key}:`)).map((field) => field.slice(key.length + 1));
  const listValues = (...keys: string[]) => keys.flatMap(listRawValues).map(unescapeValue).filter(Boolean);
  return { listRawValues, listValues };
}

export function readMeCard(payload: string): Contact {
  const { listRawValues, listValues } = parseFields(payload.replace(VCARD_STYLE_NAME, '$1,$2'));
  const [familyName = '', givenName = ''] = splitUnescaped(listRawValues('N')[0] ?? '', ',').map(unescapeValue);
  const firstName = stripTitles(givenName);
  return {
    ...(firstName ? { firstName, lastName: cleanFamilyName(familyName) } : splitFullName(familyName)),
    company: listValues('ORG')[0],
    jobTitle: listValues('TITLE')[0],
    email: listValues('EMAIL').map(findEmail).find(Boolean),
    phone: findPhoneNumber(listValues('TEL', 'TEL-AV')),
    country: listValues('ADR').map(findTrailingCountry).find(Boolean),
  };
}

export function readBizCard(payload: string): Contact {
  const { listValues } = parseFields(payload);
  return {
    firstName: listValues('N').map(stripTitles)[0],
    lastName: listValues('X')[0],
    company: listValues('C')[0],
    jobTitle: listValues('T')[0],
    email: listValues('E').map(findEmail).find(Boolean),
    phone: findPhoneNumber(listValues('M', 'B')),
    country: listValues('A').map(findTrailingCountry).find(Boolean),
  };
}

export function readMailMessage(payload: string): Contact {
  return { email: parseFields(payload).listValues('TO').map(findEmail).find(Boolean) };
}
