import { z } from 'zod';
import { sanitizeLine } from '../validation/fields';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

/** Returns the origin of a web address, assuming HTTPS when `address` has no scheme, or '' for any other text. */
function parseOrigin(address: string): string {
  if (/\s/.test(address)) return '';
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
    // A user name means an email address, or a host that is disguised as another.
    const isWebAddress = ['https:', 'http:'].includes(url.protocol) && url.username === '';
    return isWebAddress ? url.origin.toLowerCase() : '';
  } catch {
    return '';
  }
}

/**
 * Reads a typed or scanned server address as an origin. Plain HTTP is accepted only when the build's own
 * `defaultServerUrl` uses it, which is the case in development.
 */
export function createServerAddressSchema(defaultServerUrl: string) {
  const allowsHttp = defaultServerUrl.startsWith('http://');
  return z.object({
    address: z
      .string()
      .overwrite(sanitizeLine)
      .overwrite(parseOrigin)
      .refine((origin) => origin !== '', 'invalid_server_address')
      .refine((origin) => allowsHttp || origin.startsWith('https://'), 'https_required'),
  });
}

/** Omits the usual scheme, so that only an unencrypted address shows one. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
