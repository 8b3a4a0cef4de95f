const ZERO_WIDTH_SPACE = '\u200B';

/**
 * Lets a long email address wrap before its "@" and its dots instead of inside a word. Not for selectable text, whose
 * copy would contain the added characters.
 */
export function addEmailBreakPoints(text: string): string {
  if (!text.includes('@')) return text;
  return text.replace(/\S+@\S+/g, (address) => address.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`));
}
