import { expect, it } from 'vitest';
import { findCountryCode } from './countries';

it.each([
  ['D', 'DE'],
  ['a', 'AT'],
  ['BRD', 'DE'],
  ['VAE', 'AE'],
  ['BAE', 'AE'],
])('reads the abbreviation %s as %s', (text, expectedCode) => {
  expect(findCountryCode(text)).toBe(expectedCode);
});
