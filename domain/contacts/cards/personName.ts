import { findBest, sumWeights } from '../contact';
import {
  isNameParticle,
  isUpperCase,
  MAX_NAME_WORD_COUNT,
  restoreNameCase,
  splitFullName,
  stripTitles,
  type PersonName,
} from '../names';
import { hasIndustryTerm, hasLegalForm, hasOrganizationTerm, hasSloganTerm } from '../vocabulary/companies';
import { hasDepartmentTerm, hasRoleTerm } from '../vocabulary/jobTitles';
import { toKey } from '../vocabulary/terms';
import { findMailboxIndex, matchesDomain } from './internetAddresses';
import { getRelativeSize, isContinuation, isDirectlyBelow, joinTexts, type Segment } from './segments';

/** What the unambiguous parts of a card say. */
interface CardEvidence {
  email: string | undefined;
  domainKeys: string[];
}

type NameCandidate = [Segment] | [Segment, Segment];

const MIN_NAME_SCORE = 1.5;

function listNameWords(text: string): string[] {
  return stripTitles(text.replace(/,.*/, '')).split(' ');
}

/** A word in lower case counts only if the email address confirms it. */
function hasNameShape(words: string[], email: string | undefined): boolean {
  const isNameWord = (word: string) =>
    /^(\p{Ll}{1,2}['’-])?[\p{Lu}\p{Lo}][\p{L}\p{M}'’.-]*$/u.test(word) ||
    isNameParticle(word) ||
    findMailboxIndex(word, email) >= 0;
  return (
    words.length >= 2 && words.length <= MAX_NAME_WORD_COUNT && words.every(isNameWord) && words.join('').length > 3
  );
}

function listCandidates(segments: Segment[], email: string | undefined): NameCandidate[] {
  const singleWords = segments.filter(({ text }) => listNameWords(text).length === 1);
  const wrappedNames = singleWords.flatMap((upper): NameCandidate[] => {
    const lower = singleWords.find((segment) => isContinuation(segment, upper));
    return lower ? [[upper, lower]] : [];
  });
  return [...segments.map((segment): NameCandidate => [segment]), ...wrappedNames].filter((candidate) =>
    hasNameShape(listNameWords(joinTexts(candidate)), email),
  );
}

function scoreCandidate(candidate: NameCandidate, segments: Segment[], { email, domainKeys }: CardEvidence): number {
  const [firstLine, lastLine = firstLine] = candidate;
  const text = joinTexts(candidate);
  const words = listNameWords(text);
  const name = words.join(' ');
  const mailboxMatchCount = words.filter((word) => findMailboxIndex(word, email) >= 0).length;
  const initials = words.map((word) => toKey(word).charAt(0)).join('');
  const evidenceScore = sumWeights(
    [4, mailboxMatchCount > 0],
    [3, mailboxMatchCount > 1],
    [2, email?.startsWith(`${initials}@`) ?? false],
    [3, stripTitles(text) !== text],
    [2, segments.some((segment) => isDirectlyBelow(segment, lastLine) && hasRoleTerm(segment.text))],
    [-1, candidate.length > 1],
    [-3, mailboxMatchCount === 0 && matchesDomain(name, domainKeys)],
    [-3, hasSloganTerm(name)],
    [-5, hasRoleTerm(name) || hasDepartmentTerm(name)],
    [-5, hasOrganizationTerm(name) || hasIndustryTerm(name)],
    [-10, hasLegalForm(text)],
  );
  return evidenceScore + 4 * getRelativeSize(firstLine, segments);
}

/** Returns the one or two segments that hold the person's name, or none. */
export function findNameSegments(segments: Segment[], evidence: CardEvidence): Segment[] {
  const getScore = (candidate: NameCandidate) => scoreCandidate(candidate, segments, evidence);
  return findBest(listCandidates(segments, evidence.email), getScore, MIN_NAME_SCORE) ?? [];
}

/** Where only a part of the name is in capitals, that part is the family name, whichever comes first. */
export function splitPrintedName(text: string, country: string | undefined): PersonName {
  const words = listNameWords(text);
  const isFamilyName = (word: string) => isUpperCase(word) && !word.includes('.') && word.length > 2;
  const givenNames = words.filter((word) => !isFamilyName(word));
  const marksFamilyName =
    words.some(isFamilyName) && /\p{Ll}/u.test(givenNames.join('')) && !givenNames.some(isNameParticle);
  if (!marksFamilyName) return splitFullName(restoreNameCase(words.join(' '), country), country);
  return { firstName: givenNames.join(' '), lastName: restoreNameCase(words.filter(isFamilyName).join(' '), country) };
}
