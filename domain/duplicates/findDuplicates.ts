import { listFieldValues } from '../people/identity';
import { getDigits } from '../people/phone';
import { getFullName, type Person } from '../people/schema';
import { compareNames, isSameCompany, listCompanyWords, listNameWords } from './names';
import { getPairId, type DuplicatePair, type MatchReason } from './schema';

/** Bounds the comparisons per person in a large block, such as everyone behind one switchboard. */
const WINDOW_SIZE = 10;
/** Enough to tell numbers apart, and few enough to leave out a country or trunk prefix. */
const PHONE_SUFFIX_LENGTH = 9;
const SHARED_MAILBOX_PATTERN =
  /^(info|office|contact|kontakt|mail|sales|export|service|praxis|team|hello|einkauf|vertrieb|bilgi|iletisim|satis)@/;
const WEIGHTS: Record<MatchReason, number> = {
  same_email: 4,
  same_name: 3,
  same_phone: 2,
  similar_name: 1,
  same_company: 1,
};

interface Candidate {
  person: Person;
  nameWords: string[];
  companyWords: string[];
  emails: string[];
  phoneSuffixes: string[];
  sortKey: string;
}

function buildCandidate(person: Person): Candidate {
  const nameWords = listNameWords(getFullName(person));
  const companyWords = listCompanyWords(person.company);
  const phones = listFieldValues(person, 'phone');
  return {
    person,
    nameWords,
    companyWords,
    emails: listFieldValues(person, 'email'),
    phoneSuffixes: phones.map((phone) => getDigits(phone).slice(-PHONE_SUFFIX_LENGTH)),
    sortKey: [...[...nameWords].sort(), ...companyWords, person.id].join(' '),
  };
}

/** Groups the candidates that share an email, a phone, or a word of the name within a company. */
function buildBlocks(candidates: Candidate[]): Iterable<Candidate[]> {
  const blocksByKey = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    const { emails, phoneSuffixes, nameWords, companyWords } = candidate;
    const nameKeys = nameWords.map((word) => `${companyWords[0]}/${word}`);
    for (const key of new Set([...emails, ...phoneSuffixes, ...nameKeys])) {
      const block = blocksByKey.get(key);
      if (block) block.push(candidate);
      else blocksByKey.set(key, [candidate]);
    }
  }
  return blocksByKey.values();
}

/** Returns no reasons for an unlikely pair: neither a name, a switchboard nor a shared mailbox suffices alone. */
function listReasons(left: Candidate, right: Candidate): MatchReason[] {
  const nameReason = compareNames(left.nameWords, right.nameWords);
  const sharedEmails = left.emails.filter((email) => right.emails.includes(email));
  if (!nameReason && sharedEmails.every((email) => SHARED_MAILBOX_PATTERN.test(email))) return [];

  const reasons: MatchReason[] = [];
  if (sharedEmails.length > 0) reasons.push('same_email');
  if (left.phoneSuffixes.some((suffix) => right.phoneSuffixes.includes(suffix))) reasons.push('same_phone');
  if (isSameCompany(left.companyWords, right.companyWords)) reasons.push('same_company');
  return nameReason && reasons.length > 0 ? [nameReason, ...reasons] : reasons;
}

function buildPair(left: Person, right: Person, reasons: MatchReason[]): DuplicatePair {
  const [earlier, later] = left.createdAt <= right.createdAt ? [left, right] : [right, left];
  return { id: getPairId(left.id, right.id), earlier, later, reasons };
}

function computeScore({ reasons }: DuplicatePair): number {
  return reasons.reduce((score, reason) => score + WEIGHTS[reason], 0);
}

/** Returns the likely pairs, most likely first. The number of comparisons is linear in the number of `people`. */
export function findDuplicates(people: Person[]): DuplicatePair[] {
  const candidates = people.map(buildCandidate).sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  const pairsById = new Map<string, DuplicatePair>();
  for (const block of buildBlocks(candidates)) {
    for (const [index, left] of block.entries()) {
      for (const right of block.slice(index + 1, index + 1 + WINDOW_SIZE)) {
        const reasons = listReasons(left, right);
        if (reasons.length === 0) continue;
        const pair = buildPair(left.person, right.person, reasons);
        pairsById.set(pair.id, pair);
      }
    }
  }
  return [...pairsById.values()].sort((left, right) => computeScore(right) - computeScore(left));
}
