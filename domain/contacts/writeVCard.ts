import { getFullName, type ContactField, type Person } from '../people/schema';

const LINE_BREAK = '\r\n';
const MAX_LINE_BYTES = 75;

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

/** Continues a long line after a break and a space, never inside a character. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterByteCount = encoder.encode(character).length;
    if (byteCount + characterByteCount > MAX_LINE_BYTES) {
      foldedLine += `${LINE_BREAK} `;
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterByteCount;
  }
  return foldedLine;
}

/** Writes the contact fields of `person`, and nothing that the team noted, as a vCard 3.0. */
export function writeVCard(
  person: Pick<Person, ContactField>,
  getCountryName: (countryCode: string) => string,
): string {
  const { firstName, lastName, company, jobTitle, email, phone, country } = person;
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escapeText(lastName)};${escapeText(firstName)};;;`,
    `FN:${escapeText(getFullName(person))}`,
    `ORG:${escapeText(company)}`,
    jobTitle && `TITLE:${escapeText(jobTitle)}`,
    email && `EMAIL;TYPE=INTERNET,WORK:${escapeText(email)}`,
    phone && `TEL;TYPE=WORK,VOICE:${escapeText(phone)}`,
    country && `ADR;TYPE=WORK:;;;;;;${escapeText(getCountryName(country))}`,
    'END:VCARD',
  ];
  return lines.map((line) => (line ? foldLine(line) + LINE_BREAK : '')).join('');
}
