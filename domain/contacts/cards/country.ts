import { findCountryByCode, findCountryByName, findPhoneCountry, findTrailingCountry } from '../countries';
import { hasRoleTerm } from '../vocabulary/jobTitles';
import {
  ADDRESS_STYLE_PATTERNS,
  CITY_MATCHERS,
  POSTAL_CODE_PATTERNS,
  REGISTRATION_PATTERNS,
} from '../vocabulary/places';
import type { PrintedPhone } from './phones';
import { joinTexts, type Segment } from './segments';

/** Country domains that are sold worldwide. */
const GENERIC_DOMAIN = /\.(io|co|ai|me|tv|cc|ly|fm|to|ag|ws)$/;

function findCityCountry(text: string): string | undefined {
  return CITY_MATCHERS.find(({ hasCity }) => hasCity(text))?.country;
}

/** Whether a text without digits is the last part of an address, such as "Germany" or "Kadıköy / İstanbul". */
export function isPlaceName(text: string): boolean {
  if (findCountryByName(text)) return true;
  return /[,/]| [–-] /.test(text) && !hasRoleTerm(text) && Boolean(findTrailingCountry(text) ?? findCityCountry(text));
}

function findPatternCountry(patternsByCountry: Record<string, RegExp>, text: string): string | undefined {
  return Object.entries(patternsByCountry).find(([, pattern]) => pattern.test(text))?.[0];
}

function findHostCountry(host: string): string | undefined {
  return GENERIC_DOMAIN.test(host) ? undefined : findCountryByCode(host.replace(/.*\./, '').replace(/^uk$/, 'gb'));
}

/** Uses the most reliable evidence that the card has. */
export function inferCountry(segments: Segment[], phones: PrintedPhone[], hosts: string[]): string | undefined {
  const addressSegments = segments.filter(({ kind, text }) => kind === 'address' || isPlaceName(text));
  const address = joinTexts(addressSegments);
  return [
    ...addressSegments.map(({ text }) => findTrailingCountry(text)),
    ...phones.map(({ number }) => findPhoneCountry(number)),
    findPatternCountry(POSTAL_CODE_PATTERNS, address),
    findCityCountry(address),
    ...hosts.map(findHostCountry),
    findPatternCountry(ADDRESS_STYLE_PATTERNS, address),
    findPatternCountry(REGISTRATION_PATTERNS, joinTexts(segments)),
  ].find(Boolean);
}
