import { emailField } from '../validation/fields';

const EMAIL_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}._%+'-]{0,63}@[\p{L}\p{N}.-]{1,100}\.\p{L}{2,24}/u;

/** Returns the first valid address in `text`, in lower case. */
export function findEmail(text: string): string | undefined {
  const [match] = EMAIL_PATTERN.exec(text.replace(/ ?(@|[([]at[)\]]) ?/gi, '@')) ?? [];
  return emailField.safeParse(match).data;
}
