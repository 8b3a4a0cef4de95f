import { alpha3ToAlpha2 } from 'i18n-iso-countries';
import { findCountryByCode, findCountryByName } from '@/domain/contacts/countries';

/** "Türkei" typed without umlauts is "Tuerkei". */
const UMLAUT_DIGRAPH_PATTERN = /([aou])e/gi;

/** Finds the two-letter code for a two- or three-letter code, or for a name in any supported language. */
export function findCountryCode(text: string): string | undefined {
  return (
    findCountryByCode(text) ??
    findCountryByName(text) ??
    findCountryByName(text.replace(UMLAUT_DIGRAPH_PATTERN, '$1')) ??
    alpha3ToAlpha2(text.toUpperCase())
  );
}
