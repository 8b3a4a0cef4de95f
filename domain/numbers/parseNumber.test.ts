import { describe, expect, it } from 'vitest';
import { parseNumber } from './parseNumber';

describe.each(['.', ','])('parseNumber with the decimal separator "%s"', (separator) => {
  it.each([
    ['89,90', 89.9],
    ['89.90', 89.9],
    ['1.250,50', 1250.5],
    ['1,250.50', 1250.5],
    ['1 250,5', 1250.5],
    ["1'250.5", 1250.5],
    ['1.250.000', 1_250_000],
    ['0,125', 0.125],
    [',5', 0.5],
    ['12,', 12],
    [' -3 ', -3],
  ])('reads %s as %d', (text, value) => {
    expect(parseNumber(text, separator)).toEqual({ value, isAmbiguous: false });
  });

  it.each(['', '-', ',', '12a', '1,2,3', '1.25,5', '1e3', '12 5'])('refuses "%s"', (text) => {
    expect(parseNumber(text, separator)).toBeUndefined();
  });

  it('reads 1.250 by the separator and reports the ambiguity', () => {
    expect(parseNumber('1.250', separator)).toEqual({ value: separator === '.' ? 1.25 : 1250, isAmbiguous: true });
  });
});
