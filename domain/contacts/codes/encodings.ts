// The TextDecoder that phones provide reads only UTF-8.
import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** `binary` has one character per byte. Without a known `charset`, it is UTF-8 or else Outlook's Windows-1252. */
function decodeBinary(binary: string, charset: string): string {
  const bytes = Uint8Array.from(binary, (character) => character.charCodeAt(0));
  const encoding = normalizeEncoding(charset);
  if (encoding && encoding !== 'replacement') return new TextDecoder(encoding).decode(bytes);
  const text = new TextDecoder().decode(bytes);
  return text.includes(REPLACEMENT_CHARACTER) ? new TextDecoder('windows-1252').decode(bytes) : text;
}

/** Characters outside ASCII are already decoded and stay as they are. */
function decodeHexEscapes(text: string, escapePattern: RegExp, charset: string): string {
  const toByte = (_escape: string, hex: string) => String.fromCharCode(parseInt(hex, 16));
  return text.replace(/[ -~]+/g, (asciiRun) => decodeBinary(asciiRun.replace(escapePattern, toByte), charset));
}

export function decodeQuotedPrintable(text: string, charset: string): string {
  return decodeHexEscapes(text, /=([\da-f]{2})/gi, charset);
}

/** Unlike `decodeURIComponent`, accepts malformed input. */
export function decodePercentEscapes(text: string): string {
  return decodeHexEscapes(text, /%([\da-f]{2})/gi, 'utf-8');
}

/** Returns the empty string if `text` is not valid Base64. */
export function decodeBase64(text: string, charset: string): string {
  try {
    return decodeBinary(atob(text), charset);
  } catch {
    return '';
  }
}

/** Splits at each `separator` that no backslash escapes. The parts keep their escapes. */
export function splitUnescaped(text: string, separator: string): string[] {
  const parts = [''];
  for (const [token] of text.matchAll(/\\?./gs)) {
    if (token === separator) parts.push('');
    else parts[parts.length - 1] += token;
  }
  return parts;
}

export function unescapeValue(text: string): string {
  return text.replace(/\\([n,;:"\\])/gi, (_escape, character: string) => character.replace(/n/i, ' ')).trim();
}
