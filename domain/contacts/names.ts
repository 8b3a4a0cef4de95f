import type { Contact } from './contact';
import { hasRoleTerm } from './vocabulary/jobTitles';
import {
  ABBREVIATED_NAME_PREFIXES,
  DOUBLE_SURNAME_COUNTRIES,
  GAELIC_PARTICLES,
  IBERIAN_MIDDLE_NAMES,
  NAME_PARTICLES,
  NAME_PREFIXES,
  NAME_SUFFIXES,
} from './vocabulary/names';
import { splitWords, toKey } from './vocabulary/terms';

export type PersonName = Pick<Contact, 'firstName' | 'lastName'>;

export const MAX_NAME_WORD_COUNT = 6;

export const isNameParticle = (word: string) => NAME_PARTICLES.has(toKey(word)) || GAELIC_PARTICLES.has(word);
export const isUpperCase = (word: string) => /\p{Lu}.*\p{Lu}/u.test(word) && !/\p{Ll}/u.test(word.replaceAll('ß', ''));

function isNamePrefix(word: string): boolean {
  const [firstPart = ''] = splitWords(word);
  if (!word.includes('.')) return NAME_PREFIXES.has(toKey(word));
  return NAME_PREFIXES.has(firstPart) || [firstPart, toKey(word)].some((key) => ABBREVIATED_NAME_PREFIXES.has(key));
}

/** Removes academic titles, salutations, degrees and quoted nicknames. */
export function stripTitles(name: string): string {
  const words = name
    .replace(/(öğr\.|öğretim) ?üyesi|\(.{0,20}?\)|\bn\. ?(?=med\.)|\bh\. c\./giu, ' ')
    .replace(/ ["“„]\p{L}{1,20}["”“] /gu, ' ')
    .replace(/(\p{L}{2}\.)(?=\p{Lu}\p{L})/gu, '$1 ')
    .split(/\s+/)
    .filter(Boolean);
  if (isNamePrefix(words[1] ?? '') && hasRoleTerm(words[0] ?? '')) words.shift();
  while (isNamePrefix(words[0] ?? '')) words.shift();
  while (words.length > 2 && NAME_SUFFIXES.has(toKey(words.at(-1) ?? ''))) words.pop();
  return words.join(' ').replace(/,$/, '');
}

/** Removes the titles from a family name field. A family name that is also a title, such as Herr or Sayın, stays. */
export function cleanFamilyName(familyName: string): string {
  const name = familyName
    .split(',')
    .filter((part, index) => index === 0 || !NAME_SUFFIXES.has(toKey(part)))
    .join(',');
  return /^\p{L}+$/u.test(name) ? name : stripTitles(name);
}

function findFamilyNameIndex(words: string[], country: string | undefined): number {
  if (words.length > 2 && DOUBLE_SURNAME_COUNTRIES.has(country ?? '')) {
    const secondKey = toKey(words[1] ?? '');
    return IBERIAN_MIDDLE_NAMES.has(secondKey) || secondKey.length === 1 ? 2 : 1;
  }
  const particleIndex = words.findIndex((word, index) => index > 0 && isNameParticle(word));
  return particleIndex > 0 ? particleIndex : words.length - 1;
}

/** Splits "Dr. Eva von Berg, MBA" or "Berg, Eva". A single word is taken as the family name. */
export function splitFullName(fullName: string, country?: string): PersonName {
  const [beforeComma = '', afterComma = ''] = fullName.split(',').map(stripTitles);
  const words = beforeComma.split(' ');
  const isFamilyNameOnly = words.slice(0, -1).every(isNameParticle);
  if (afterComma && isFamilyNameOnly && !NAME_SUFFIXES.has(toKey(afterComma))) {
    return { firstName: afterComma, lastName: beforeComma };
  }
  const familyNameIndex = findFamilyNameIndex(words, country);
  return { firstName: words.slice(0, familyNameIndex).join(' '), lastName: words.slice(familyNameIndex).join(' ') };
}

function capitalizeWord(word: string, isTurkish: boolean): string {
  // By vowel harmony, an I beside front vowels only is an İ that lost its dot.
  const hasDotlessI = isTurkish && (/[AOUİ]/.test(word) || !/[EÖÜ]/.test(word));
  const toLowerCase = (letters: string) =>
    letters
      .replaceAll('I', hasDotlessI ? 'ı' : 'i')
      .replaceAll('İ', 'i')
      .toLowerCase();
  return word
    .replace(/(\p{L})(\p{L}+)/gu, (_match, initial: string, rest: string) => initial + toLowerCase(rest))
    .replace(/^Mc(\p{L})/u, (_match, letter: string) => `Mc${letter.toUpperCase()}`);
}

/** Converts the words of `name` that are printed in capitals: "Oya TAŞKIN" becomes "Oya Taşkın". */
export function restoreNameCase(name: string, country: string | undefined): string {
  const isTurkish = country === 'TR' || /[İıĞğŞş]/.test(name);
  return name.replace(/\S+/g, (word) => (isUpperCase(word) ? capitalizeWord(word, isTurkish) : word));
}
