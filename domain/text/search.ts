import type { Condition } from '../records/query';

const MAX_SEARCH_WORDS = 8;

/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};
const UMLAUT_DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Removes case and accents: "Işık" becomes "isik", "Straße" becomes "strasse". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ıßøłđæœ’]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the folded spellings of `text`: "Müller" gives "muller" and "mueller". */
export function listSpellings(text: string): string[] {
  const withDigraphs = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöü]/g, (letter) => UMLAUT_DIGRAPHS[letter] ?? letter);
  return [...new Set([foldText(text), foldText(withDigraphs)])];
}

export function haveSameSpelling(left: string, right: string): boolean {
  const leftSpellings = listSpellings(left);
  return listSpellings(right).some((spelling) => leftSpellings.includes(spelling));
}

/** Builds the stored `searchText` of a record. It starts with the first part, so it also serves as a sort key. */
export function buildSearchText(...parts: (string | null)[]): string {
  const words = listSpellings(parts.filter(Boolean).join(' ')).flatMap((spelling) => spelling.split(' '));
  return [...new Set(words)].join(' ');
}

export function matchOwnText(spelling: string): Condition<'searchText'> {
  return { field: 'searchText', hasSubstring: spelling };
}

export function matchPersonText(spelling: string): Condition<'personId'> {
  return { field: 'personId', joins: { collection: 'people', field: 'id', where: [matchOwnText(spelling)] } };
}

/** Requires every word of `query`, in any order, to satisfy one of `matchers` in one of its spellings. */
export function matchSearch<Field extends string>(
  query: string | undefined,
  matchers: ((spelling: string) => Condition<Field>)[],
): Condition<Field>[] {
  const words = (query ?? '')
    .split(/[\s,;]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
  return words.map((word) => ({
    anyOf: listSpellings(word).flatMap((spelling) => matchers.map((createCondition) => createCondition(spelling))),
  }));
}
