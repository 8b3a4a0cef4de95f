import { foldText, listSpellings } from '../../text/search';
import { findBest } from '../contact';
import { findEmail } from '../emails';
import { hasIndustryTerm, hasOrganizationTerm, PUBLIC_DOMAINS } from '../vocabulary/companies';
import { createTermMatcher, splitWords, toKey } from '../vocabulary/terms';

const WEBSITE_PATTERNS = [
  /(?:https?:\/\/(?:www\.)?|\bw{2,3}[. ]{1,3})([\p{L}\d.-]+)/iu,
  /(?:^|\s)([a-z\d-]{3,}(?:\.[a-z]{2,})+)(?:\/\S*)?$/,
];
const SHARED_MAILBOX = /^(info|office|contact|kontakt|mail|hello|sales|support|service|praxis|bilgi|iletisim)@/;
const BARE_DOMAIN = /^(?!www\.)[a-z\d-]+(\.[a-z]{2,})+$/;
const MIN_MATCH_LENGTH = 4;

const hasMessengerLabel = createTermMatcher('skype wechat telegram instagram facebook tiktok');

/** Returns the host name of the web address in `text`, without "www". */
export function findWebsite(text: string): string | undefined {
  return WEBSITE_PATTERNS.map((pattern) => pattern.exec(text)?.[1]?.toLowerCase()).find(Boolean);
}

/** Omits user names such as "Skype: eva.lund", which only look like hosts. */
export function listWebsites(texts: string[]): string[] {
  return texts.filter((text) => !hasMessengerLabel(text)).flatMap((text) => findWebsite(text) ?? []);
}

/** Returns the addresses that wrap after their "@". `lineTexts` is ordered from top to bottom. */
export function listWrappedEmails(lineTexts: string[]): string[] {
  return lineTexts.flatMap((text, index) => {
    if (!/\S@$/.test(text)) return [];
    const domain = lineTexts.slice(index + 1).find((laterText) => BARE_DOMAIN.test(laterText));
    return domain ? text + domain : [];
  });
}

/** Undoes common recognition errors: accents, and spaces or commas at the periods of the domain. */
export function findPrintedEmail(text: string): string | undefined {
  const foldedText = foldText(text).replace(/^e-?(mail|posta)[.-](?=.+@)/, '');
  return findEmail(foldedText) ?? findEmail(foldedText.replace(/(@ ?[\w-]+)(?: ?[.,] ?| )(?=[a-z]{2})/, '$1.'));
}

/** Inserts a period that was not recognized, where the domain starts with a word from elsewhere on the card. */
function restoreDomainPeriod(text: string, cardTexts: string[]): string {
  return text.replace(/@([a-z]+)$/, (match, domain: string) => {
    const words = cardTexts.flatMap(splitWords).filter((word) => word !== domain && domain.startsWith(word));
    const name = findBest(words, (word) => word.length, MIN_MATCH_LENGTH);
    return name ? `@${name}.${domain.slice(name.length)}` : match;
  });
}

/** Prefers a personal address to a shared mailbox. */
export function chooseEmail(texts: string[]): string | undefined {
  const emails = texts.flatMap(
    (text) => findPrintedEmail(text) ?? findPrintedEmail(restoreDomainPeriod(text, texts)) ?? [],
  );
  return findBest(emails, (email) => (SHARED_MAILBOX.test(email) ? 0 : 1));
}

/** Returns the labels of `hosts` that may name the company: "mail.lund-dental.com.tr" gives "lunddental". */
export function listDomainKeys(hosts: string[]): string[] {
  return hosts
    .flatMap((host) => host.split('.').slice(0, -1).map(toKey))
    .filter((key) => key !== '' && !PUBLIC_DOMAINS.has(key) && !/^(com?|org|net|edu|ac|gov)$/.test(key));
}

/** Whether `text` and one of the domains share a distinctive word. */
export function matchesDomain(text: string, domainKeys: string[]): boolean {
  const isDistinctive = (word: string) =>
    word.length >= MIN_MATCH_LENGTH && !hasIndustryTerm(word) && !hasOrganizationTerm(word);
  return listSpellings(text).some((spelling) => {
    const words = splitWords(spelling).filter(isDistinctive);
    return domainKeys.some((key) => toKey(spelling).startsWith(key) || words.some((word) => key.includes(word)));
  });
}

/** Returns the index of `word` in the letters of the local part of `email`, or -1. */
export function findMailboxIndex(word: string, email = ''): number {
  const mailbox = SHARED_MAILBOX.test(email) ? '' : toKey(email.replace(/@.*/, ''));
  const keys = listSpellings(word)
    .flatMap(splitWords)
    .filter((key) => key.length >= 3);
  return keys.map((key) => mailbox.indexOf(key)).find((index) => index >= 0) ?? -1;
}
