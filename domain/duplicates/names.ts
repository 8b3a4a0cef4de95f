import { foldText } from '../text/search';

const TITLES = new Set('dr prof doc dt dent med dds dmd uzm dipl ing mr mrs ms herr frau'.split(' '));
const LEGAL_FORMS = new Set('gmbh mbh ag kg ug ohg gbr co ltd sti as san tic ve und and inc llc sa srl bv'.split(' '));
/** In shorter words one different letter usually makes another name, as in Ali and Alp. */
const MIN_TYPO_WORD_LENGTH = 5;

/** Reduces "Müller", "Mueller" and "Muller" to one word. */
function splitWords(text: string, ignoredWords: Set<string>): string[] {
  const words = foldText(text)
    .replace(/([aou])e/g, '$1')
    .replaceAll("'", '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  const significantWords = words.filter((word) => !ignoredWords.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

export function listNameWords(fullName: string): string[] {
  return splitWords(fullName, TITLES);
}

export function listCompanyWords(company: string): string[] {
  return splitWords(company.replaceAll('.', ''), LEGAL_FORMS);
}

/** One inserted, missing or replaced letter, or two transposed ones. */
function differByTypo(left: string, right: string): boolean {
  if (Math.max(left.length, right.length) < MIN_TYPO_WORD_LENGTH) return false;
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1) ||
    (isTransposed && left.slice(index + 2) === right.slice(index + 2))
  );
}

function areSimilarWords(left: string, right: string): boolean {
  return left === right[0] || right === left[0] || differByTypo(left, right);
}

/** Ignores word order. Similar names share a word and differ only by typos, initials or a middle name. */
export function compareNames(left: string[], right: string[]): 'same_name' | 'similar_name' | undefined {
  if (left.join('') === right.join('')) return 'same_name';
  const [shorter, longer] = left.length <= right.length ? [left, right] : [right, left];
  const unmatchedWords = shorter.filter((word) => !longer.includes(word));
  if (unmatchedWords.length === shorter.length) return undefined;
  const remainingWords = longer.filter((word) => !shorter.includes(word));
  if (unmatchedWords.length === 0 && remainingWords.length === 0) return 'same_name';
  const isSimilar = unmatchedWords.every((word) => remainingWords.some((other) => areSimilarWords(word, other)));
  return isSimilar ? 'similar_name' : undefined;
}

/** One name may continue the other, as "Aydın Dental Clinic" continues "Aydın Dental". */
export function isSameCompany(left: string[], right: string[]): boolean {
  const sharedLength = Math.min(left.length, right.length);
  return sharedLength > 0 && left.slice(0, sharedLength).every((word, index) => word === right[index]);
}
