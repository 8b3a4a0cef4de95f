import { describe, expect, it } from 'vitest';
import { readCode } from './readCode';
import { writeVCard } from './writeVCard';

const CONTACT = {
  firstName: 'İpek',
  lastName: 'Işık',
  company: 'Boğaziçi Diş',
  jobTitle: 'Diş hekimi',
  email: 'ipek@bogazici.example',
  phone: '+905321234567',
};
const LONG_COMPANY = 'Özel Boğaziçi Ağız ve Diş Sağlığı Polikliniği Sağlık Hizmetleri Sanayi ve Ticaret Şirketi';

const writeContact = (fields) => writeVCard({ ...CONTACT, country: null, ...fields }, () => 'Türkiye');

describe('writeVCard', () => {
  it.each([
    ['Turkish letters', {}],
    ['separators in a value', { company: 'Weiß, Köhler; Partner \\ Co.' }],
    ['a folded line', { company: LONG_COMPANY }],
  ])('reads back through readCode with %s', (_, fields) => {
    expect(readCode(writeContact(fields)).contact).toMatchObject({ ...CONTACT, ...fields });
  });

  it('keeps every line within 75 bytes', () => {
    const byteCounts = writeContact({ company: LONG_COMPANY })
      .split('\r\n')
      .map((line) => Buffer.byteLength(line));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
  });

  it('writes the country by name', () => {
    expect(writeContact({ country: 'TR' })).toContain('\r\nADR;TYPE=WORK:;;;;;;Türkiye\r\n');
  });

  it('leaves out empty fields', () => {
    expect(writeContact({ jobTitle: null, phone: null })).not.toMatch(/^(TITLE|TEL|ADR)/m);
  });
});
