import { alpha3ToAlpha2 } from 'i18n-iso-countries';
import { findCountryByCode, findCountryByName } from '@/domain/contacts/countries';

/** "Türkei" typed without umlauts is "Tuerkei". */
const UMLAUT_DIGRAPH_PATTERN = /([aou])e/gi;
/** Abbreviations of German and Turkish address lists that are not ISO codes. */
const CODES_BY_ABBREVIATION: Record<string, string> = {
  A: 'AT',
  B: 'BE',
  D: 'DE',
  E: 'ES',
  F: 'FR',
  I: 'IT',
  L: 'LU',
  BAE: 'AE',
  BRD: 'DE',
  VAE: 'AE',
};

/** Finds the two-letter code for a two- or three-letter code, an abbreviation or a name in any supported language. */
export function findCountryCode(text: string): string | undefined {
  return (
    findCountryByCode(text) ??
    findCountryByName(text) ??
    findCountryByName(text.replace(UMLAUT_DIGRAPH_PATTERN, '$1')) ??
    alpha3ToAlpha2(text.toUpperCase()) ??
    CODES_BY_ABBREVIATION[text.toUpperCase()]
  );
}
