import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BLIND_CODES } from '@/test/fixtures/blindCodes';
import codes from '@/test/fixtures/codes.json';
import { FRESH_CODES } from '@/test/fixtures/freshCodes';
import { expectFields } from '@/test/support/contactCases';
import { readCode } from './readCode';

const PREFIXES = ['', 'BEGIN:VCARD\n', 'MECARD:', 'BIZCARD:', 'MATMSG:', 'mailto:', 'tel:', 'https://'];
const TOKENS = [
  'N',
  'FN',
  'TEL',
  'EMAIL',
  'ADR',
  ';QUOTED-PRINTABLE',
  ';ENCODING=b',
  ';CHARSET=',
  'iso-2022-kr',
  '=C3',
  '%E',
  'Dr.',
  '\ud800',
  ...':;,="\\\n\r @.',
];

describe('readCode', () => {
  it.each([...codes, ...FRESH_CODES, ...BLIND_CODES])('reads $id', ({ payload, expect: expected }) => {
    const { kind, contact } = readCode(payload);
    expectFields({ kind, ...contact }, expected);
  });

  it.each([
    ['MECARD:N:Lund;Eva;TEL:123456;;', { firstName: 'Eva', lastName: 'Lund' }],
    ['BEGIN:VCARD\nFN:Zahnärztin Dr. Eva Lund', { firstName: 'Eva', lastName: 'Lund' }],
    ['BEGIN:VCARD\nN:von Berg;;;;\nFN:Eva von Berg', { firstName: 'Eva', lastName: 'von Berg' }],
    ['BEGIN:VCARD\nADR:;;;;;;DEU', { country: 'DE' }],
  ])('tolerates %j', (payload, expected) => {
    expect(readCode(payload).contact).toMatchObject(expected);
  });

  it.each([
    ['EXPO27:000123', 'id'],
    ['AB 123 456', 'id'],
    ['SMSTO:12345', 'other'],
  ])('classifies %s as %s', (payload, expected) => {
    expect(readCode(payload).kind).toBe(expected);
  });

  it.each([
    ['MECARD:N:Sayın,Ali;;', 'Sayın'],
    ['BEGIN:VCARD\nN:Herr;Eva', 'Herr'],
  ])('keeps a family name that is also a title in %j', (payload, expected) => {
    expect(readCode(payload).contact.lastName).toBe(expected);
  });

  it('trims a badge id', () => {
    expect(readCode(' 00123\r\n')).toEqual({ kind: 'id', badgeId: '00123' });
  });

  it('rejects a link that is too long to store', () => {
    expect(readCode(`https://badge.example/${'1'.repeat(500)}`)).toEqual({ kind: 'other' });
  });

  it('prefers the mobile number to a preferred landline', () => {
    expect(readCode('BEGIN:VCARD\nTEL;WORK;PREF:0221 555010\nTEL;CELL:0171 555011').contact.phone).toBe('0171 555011');
  });

  it('returns only clean, non-empty values for any payload', () => {
    const parts = array(oneof({ weight: 5, arbitrary: constantFrom(...TOKENS) }, string({ unit: 'binary' })), {
      maxLength: 60,
      size: 'max',
    });
    assert(
      property(constantFrom(...PREFIXES), parts, (prefix, tokens) => {
        for (const value of Object.values(readCode(prefix + tokens.join('')).contact ?? {}))
          expect(value).toMatch(/^[^\p{Cc}\p{Cs}]+$/u);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it.each([...PREFIXES, 'BEGIN:VCARD\nFN:', 'BEGIN:VCARD\nEMAIL:', 'BEGIN:VCARD\nN;'])(
    'terminates on long repetitions after %j',
    (prefix) => {
      for (const token of TOKENS) expect(readCode(prefix + token.repeat(20_000))).toHaveProperty('kind');
    },
  );
});
