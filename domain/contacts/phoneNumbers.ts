import { hasEnoughDigits } from '../people/phone';

const NUMBER_PAIR = /^(.{11,}?)(?: [/–-]|,) (.{11,})$/;
/** After ten digits, a slash introduces an extension or a second line instead of ending the area code. */
const SLASH_SUFFIX = /^((?:\D*\d){10,15}) ?\/ ?\d{1,4}$/;

/** Returns the one or two dialable numbers in `text`. */
export function splitPhoneNumbers(text: string): string[] {
  const numbers = NUMBER_PAIR.exec(text)?.slice(1) ?? [text];
  return numbers.map((number) => number.replace(SLASH_SUFFIX, '$1'));
}

/** Returns the first usable number among the values of a code's phone fields. */
export function findPhoneNumber(values: string[]): string | undefined {
  return values.flatMap(splitPhoneNumbers).find(hasEnoughDigits);
}
