import { hasEnoughDigits } from '../people/phone';
import { MAX_BADGE_ID_LENGTH } from '../people/schema';
import { sanitizeLine } from '../validation/fields';
import { readBizCard, readMailMessage, readMeCard } from './codes/docomoCards';
import { decodePercentEscapes } from './codes/encodings';
import { readVCard } from './codes/vCard';
import { compactContact, type Contact } from './contact';
import { findPhoneCountry } from './countries';
import { findEmail } from './emails';
import { splitFullName } from './names';

type CodeContent = { kind: 'contact'; contact: Contact } | { kind: 'url' | 'id'; badgeId: string } | { kind: 'other' };

/** Bounds the work for any input. A QR code holds at most 7,089 characters. */
const MAX_PAYLOAD_LENGTH = 16_000;
const URL_PATTERN = /^(https?:\/\/|www\.|[a-z\d.-]+\.[a-z]{2,}\/)\S+$/i;
/** One token without a URI scheme, or digits in groups after an optional prefix in capitals. */
const ID_PATTERN = /^([\w.+/=#|*{}$~^-]+|(?!SMS|MMS)([A-Z][A-Z\d]*[: ])?[\d -]{4,})$/;

function readLinkTarget(link: string): string {
  return decodePercentEscapes(link.replace(/^\w+:|[?;].*/gs, ''));
}

function readMailLink(link: string): Contact {
  const recipient = readLinkTarget(link);
  const [, displayName = ''] = /^"?([^"<@]+)"? ?</.exec(recipient) ?? [];
  return { ...splitFullName(displayName), email: findEmail(recipient) };
}

function readPhoneLink(link: string): Contact {
  const phone = readLinkTarget(link);
  return hasEnoughDigits(phone) ? { phone } : {};
}

const CONTACT_FORMATS: { prefix: RegExp; readContact: (payload: string) => Contact }[] = [
  { prefix: /^BEGIN ?: ?VCARD/i, readContact: readVCard },
  { prefix: /^MECARD:/i, readContact: readMeCard },
  { prefix: /^BIZCARD:/i, readContact: readBizCard },
  { prefix: /^MATMSG:/i, readContact: readMailMessage },
  { prefix: /^mailto:/i, readContact: readMailLink },
  { prefix: /^tel:/i, readContact: readPhoneLink },
];

function readBadgeId(text: string): CodeContent {
  const badgeId = sanitizeLine(text);
  if (badgeId.length > MAX_BADGE_ID_LENGTH) return { kind: 'other' };
  if (URL_PATTERN.test(badgeId)) return { kind: 'url', badgeId };
  const isId = ID_PATTERN.test(badgeId) && /\d|^[A-Z-]{6,}$/.test(badgeId);
  return isId ? { kind: 'id', badgeId } : { kind: 'other' };
}

/** Interprets the text of a scanned code. Never throws. */
export function readCode(payload: string): CodeContent {
  const text = payload.slice(0, MAX_PAYLOAD_LENGTH).replace(/^[\s\p{Cf}\p{Cc}]+/u, '');
  const format = CONTACT_FORMATS.find(({ prefix }) => prefix.test(text));
  if (!format) return readBadgeId(text);
  const fields = format.readContact(text);
  const contact = compactContact({ ...fields, country: fields.country ?? findPhoneCountry(fields.phone) });
  return Object.keys(contact).length > 0 ? { kind: 'contact', contact } : { kind: 'other' };
}
