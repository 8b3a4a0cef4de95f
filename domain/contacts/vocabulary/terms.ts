import { foldText } from '../../text/search';

/** Returns the folded words of `text` without punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the folded letters and digits of `text`: "Dr.-Ing." becomes "dring". */
export function toKey(text: string): string {
  return splitWords(text).join('');
}

export function splitTerms(terms: string): string[] {
  return terms.trim().split(/\s+/);
}

/**
 * Returns a predicate that tests whether a text contains one of the whitespace-separated, folded `terms`.
 * In a term, `*` matches any letters and `_` separates words.
 */
export function createTermMatcher(terms: string): (text: string) => boolean {
  const alternatives = splitTerms(terms).map((term) => {
    const start = term.startsWith('*') ? '' : ' ';
    const end = term.endsWith('*') ? '' : ' ';
    return start + term.replaceAll('*', '').replaceAll('_', ' ') + end;
  });
  const pattern = new RegExp(alternatives.join('|'));
  return (text) => pattern.test(` ${splitWords(text).join(' ')} `);
}
