import { array, assert, constantFrom, double, integer, oneof, property, record, string } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BLIND_CARDS } from '@/test/fixtures/blindCards';
import cards from '@/test/fixtures/cardLines.json';
import { FRESH_CARDS, layOutLines } from '@/test/fixtures/freshCards';
import { expectFields } from '@/test/support/contactCases';
import { assignText } from './assignText';
import { readCard } from './readCard';

describe('readCard', () => {
  it.each([...cards, ...FRESH_CARDS, ...BLIND_CARDS])('reads $id', ({ lines, expect: expected }) => {
    expectFields(readCard(lines).contact, expected);
  });

  it('finds nothing in a picture without text', () => {
    expect(readCard([])).toEqual({ contact: {}, texts: [] });
  });

  it('offers the parts of a line separately', () => {
    expect(readCard(layOutLines(['T 0221 555010 | M 0171 555011'])).texts).toEqual(['T 0221 555010', 'M 0171 555011']);
  });

  it.each([
    ['IŞIL YILDIZ', '+90 532 555 01 10', { firstName: 'Işıl', lastName: 'Yıldız' }],
    ['IRIS MCKINLEY', '+44 20 7946 0110', { firstName: 'Iris', lastName: 'McKinley' }],
  ])('restores the case of %s', (name, phone, expected) => {
    expect(readCard(layOutLines([name, phone])).contact).toMatchObject(expected);
  });

  it.each([
    [
      'a fax label in its own column',
      ['Fax @22,60,60', '0221 555011 @22,160,60', '0221 555010'],
      { phone: '0221 555010' },
    ],
    ['a name in lower case', ['jan novak @40', 'jan.novak@pixel.example'], { firstName: 'jan', lastName: 'novak' }],
    ['a company that ends in a number', ['Smile Studio 32'], { company: 'Smile Studio 32' }],
    ['a state named like a country', ['1 Main St, Santa Fe, New Mexico'], { country: 'US' }],
  ])('handles %s', (_description, lines, expected) => {
    expect(readCard(layOutLines(lines)).contact).toMatchObject(expected);
  });

  it('returns only clean, non-empty values for any lines', () => {
    const words = FRESH_CARDS.flatMap(({ lines }) => lines.flatMap(({ text }) => text.split(' ')));
    const text = array(oneof(constantFrom(...words), string({ unit: 'binary' }))).map((parts) => parts.join(' '));
    const coordinate = oneof(integer({ min: 0, max: 500 }), double());
    const frame = record({ left: coordinate, top: coordinate, width: coordinate, height: coordinate });
    assert(
      property(array(record({ text, frame })), (lines) => {
        for (const value of Object.values(readCard(lines).contact)) expect(value).toMatch(/^[^\p{Cc}\p{Cs}]+$/u);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it.each(['a', 'Aa ', '1 ', 'a@', 'aaa.', '(', 'Dr. ', 'Ab|'])('terminates on a page full of %j', (token) => {
    expect(readCard(layOutLines(Array(500).fill(token.repeat(2000)))).texts.length).toBeLessThanOrEqual(60);
  });
});

describe('assignText', () => {
  it.each([
    ['Dr. Eva LUND', 'fullName', { firstName: 'Eva', lastName: 'Lund' }],
    ['Mobil: +49 171 555011', 'phone', { phone: '+49 171 555011' }],
    ['E-Mail: Eva@Lund.example', 'email', { email: 'eva@lund.example' }],
    ['1010 Wien, Österreich', 'country', { country: 'AT' }],
    ['Head of Sales', 'country', {}],
  ])('converts %s for %s', (text, target, expected) => {
    expect(assignText(text, target)).toEqual(expected);
  });
});
