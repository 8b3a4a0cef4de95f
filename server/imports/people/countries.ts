import { alpha2ToAlpha3, getNames } from 'i18n-iso-countries';
import { LANGUAGES } from '@/domain/users/schema';
import { createVocabulary } from '../vocabulary';

/** Everyday names that ISO 3166 lacks. */
const INFORMAL_NAMES: Record<string, string[]> = {
  AE: ['BAE', 'VAE'],
  DE: ['D', 'BRD'],
  GB: ['England', 'İngiltere', 'Großbritannien'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['ABD', 'Amerika', 'Vereinigte Staaten'],
};

function listNamesByCountry(): Record<string, string[]> {
  const namesByCountry: Record<string, string[]> = {};
  for (const language of LANGUAGES) {
    for (const [code, names] of Object.entries(getNames(language, { select: 'all' }))) {
      namesByCountry[code] ??= [code, alpha2ToAlpha3(code) ?? code, ...(INFORMAL_NAMES[code] ?? [])];
      namesByCountry[code].push(...names);
    }
  }
  return namesByCountry;
}

/** Finds the two-letter code for a two- or three-letter code, or for a name in any supported language. */
export const findCountryCode = createVocabulary(listNamesByCountry());
