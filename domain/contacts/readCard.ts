import { MAX_NAME_LENGTH, sanitizeLine } from '../validation/fields';
import { inferCountry, isPlaceName } from './cards/country';
import { findCompany, findJobTitleSegments } from './cards/employment';
import { chooseEmail, listDomainKeys, listWebsites, listWrappedEmails } from './cards/internetAddresses';
import { findNameSegments, splitPrintedName } from './cards/personName';
import { choosePhone, listCardPhones } from './cards/phones';
import { buildSegments, joinTexts, type RecognizedLine } from './cards/segments';
import { compactContact, type Contact } from './contact';

export type { RecognizedLine } from './cards/segments';

export interface CardContent {
  contact: Contact;
  /** The distinct texts on the card from top to bottom, for the user to assign to fields. */
  texts: string[];
}

/** Bounds the work for a picture of something else, such as a page of a catalog. */
const MAX_SEGMENT_COUNT = 60;

/** In a line of single letters, only a wider gap separates words: "E V A  L U N D". */
function removeLetterSpacing(text: string): string {
  return /^(\p{L} +){3,}\p{L}$/u.test(text) ? text.replace(/(\p{L}) /gu, '$1') : text;
}

/** Sanitizes the texts and sorts the lines from top to bottom, transposing the frames of a card that lies sideways. */
function normalizeLines(recognizedLines: RecognizedLine[]): RecognizedLine[] {
  const lines = recognizedLines.slice(0, MAX_SEGMENT_COUNT);
  const isSideways = lines.filter(({ frame }) => frame.height > frame.width).length > lines.length / 2;
  return lines
    .map(({ text, frame }) => ({
      text: sanitizeLine(removeLetterSpacing(text.slice(0, MAX_NAME_LENGTH))),
      frame: isSideways ? { left: frame.top, top: frame.left, width: frame.height, height: frame.width } : frame,
    }))
    .sort((left, right) => left.frame.top - right.frame.top);
}

/** Finds a person's details among the recognized lines of a business card. Never throws. */
export function readCard(recognizedLines: RecognizedLine[]): CardContent {
  const lines = normalizeLines(recognizedLines);
  const segments = buildSegments(lines).slice(0, MAX_SEGMENT_COUNT);
  const texts = [...new Set(segments.map(({ text }) => text))];

  const email = chooseEmail([...texts, ...listWrappedEmails(lines.map(({ text }) => text))]);
  const phones = listCardPhones(lines);
  const hosts = [email?.split('@')[1], ...listWebsites(texts)].filter((host) => host !== undefined);
  const domainKeys = listDomainKeys(hosts);
  const country = inferCountry(segments, phones, hosts);

  const wordSegments = segments.filter(({ kind, text }) => kind === 'words' && !isPlaceName(text));
  const nameSegments = findNameSegments(wordSegments, { email, domainKeys });
  const otherSegments = wordSegments.filter((segment) => !nameSegments.includes(segment));
  const jobTitleSegments = findJobTitleSegments(otherSegments, nameSegments, domainKeys);
  const companyCandidates = otherSegments.filter((segment) => !jobTitleSegments.includes(segment));

  const contact = compactContact({
    ...splitPrintedName(joinTexts(nameSegments), country),
    company: findCompany(companyCandidates, wordSegments, domainKeys),
    jobTitle: joinTexts(jobTitleSegments),
    email,
    phone: choosePhone(phones, country),
    country,
  });
  return { contact, texts };
}
