import type { ContactField } from '../people/schema';

export type Contact = Partial<Record<ContactField, string>>;

export type CodeContent = { kind: 'contact'; contact: Contact } | { kind: 'other' };

function readProperty(vCard: string, name: string): string[] {
  const value = new RegExp(`^${name}(?:;[^:]*)?:(.*)$`, 'im').exec(vCard)?.[1] ?? '';
  return value.split(/(?<!\\);/).map((component) => component.replace(/\\(.)/g, '$1').trim());
}

/** Interprets the text of a scanned code. */
export function readCode(payload: string): CodeContent {
  if (!/^\s*BEGIN:VCARD/i.test(payload)) return { kind: 'other' };
  const vCard = payload.replace(/\r?\n[ \t]/g, '');
  const [lastName, firstName] = readProperty(vCard, 'N');
  const [company, jobTitle, email, phone] = ['ORG', 'TITLE', 'EMAIL', 'TEL'].map(
    (name) => readProperty(vCard, name)[0],
  );
  return { kind: 'contact', contact: { firstName, lastName, company, jobTitle, email, phone } };
}
