import { array, assert, constantFrom, oneof, property } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readCard } from '@/domain/contacts/readCard';
import { readCode } from '@/domain/contacts/readCode';
import { parseNumber } from '@/domain/numbers/parseNumber';
import { formatPhone, normalizePhone } from '@/domain/people/phone';
import { createServerAddressSchema } from '@/domain/users/serverAddress';
import { sanitizeLine } from '@/domain/validation/fields';
import { FUZZ_SCALE, FUZZ_SEED, FUZZ_TIMEOUT_MS } from './settings';
import { textArbitrary, UNSTORABLE_TEXT } from './values';

/** Checks `predicate` on random text that is mixed with the `fragments` of a valid input. */
function assertForTexts(fragments, predicate) {
  const parts = array(oneof({ arbitrary: constantFrom(...fragments), weight: 5 }, textArbitrary), { maxLength: 6 });
  assert(
    property(parts, (texts) => void predicate(texts.join(''))),
    { seed: FUZZ_SEED, numRuns: 500 * FUZZ_SCALE },
  );
}

function expectStorable(fields = {}) {
  expect(Object.values(fields).join(' ')).not.toMatch(/[\p{Cc}\p{Cs}]/u);
}

describe(`for any text with seed ${FUZZ_SEED}`, { timeout: FUZZ_TIMEOUT_MS }, () => {
  it.each(['.', ','])('parseNumber with separator "%s" returns a finite number or nothing', (separator) => {
    assertForTexts(['1', '250', '.', ',', '-', ' ', '9'.repeat(400)], (text) =>
      expect(parseNumber(text, separator)?.value ?? 0).toSatisfy(Number.isFinite),
    );
  });

  it.each(['BEGIN:VCARD\nN:', 'MECARD:N:'])('readCode returns storable fields after %j', (prefix) => {
    assertForTexts(['Elif', ';', '\nORG:', ';EMAIL:', UNSTORABLE_TEXT], (text) =>
      expectStorable(readCode(prefix + text).contact),
    );
  });

  it('readCard returns storable fields', () => {
    const frame = { left: 0, top: 0, width: 200, height: 20 };
    assertForTexts(['Elif Aydın', ' Dental GmbH', 'elif@visitor.example', UNSTORABLE_TEXT], (text) =>
      expectStorable(readCard([{ text, frame }]).contact),
    );
  });

  it('normalizePhone returns E.164 or the text as typed', () => {
    assertForTexts(['+49', '0090', '(0)', '0171', '2345678', ' x12'], (text) =>
      expect(normalizePhone(text, 'DE')).toSatisfy((phone) => phone === text || /^\+\d+$/.test(phone)),
    );
  });

  it('formatPhone returns text', () => {
    assertForTexts(['+49', '171', '2345678', ';ext=', ';phone-context='], (text) =>
      expect(formatPhone(text)).toBeTypeOf('string'),
    );
  });

  it('a scanned server address is refused or uses HTTPS', () => {
    const schema = createServerAddressSchema('');
    assertForTexts(['https://', 'http://', 'company.example', ':443', '/app'], (address) =>
      expect(schema.safeParse({ address })).toSatisfy(({ success, data }) => !success || /^https:/.test(data.address)),
    );
  });

  it('sanitizeLine leaves no control character or lone surrogate', () => {
    assertForTexts(['\uD83D', '\uDE00', '\0', '\u200B'], (text) => expectStorable({ line: sanitizeLine(text) }));
  });
});
