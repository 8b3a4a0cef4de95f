import { listSpellings } from '@/domain/text/search';

/** Returns the value that `text` names, if any. */
export type Vocabulary<Value> = (text: string) => Value | undefined;

function listKeys(text: string): string[] {
  return listSpellings(text).map((spelling) => spelling.replace(/[^\p{L}\p{N}]/gu, '') || spelling);
}

/** Builds a lookup that ignores letter case, accents, spaces and punctuation. */
export function createVocabulary<Value extends string>(
  namesByValue: Partial<Record<Value, string[]>>,
): Vocabulary<Value> {
  const valuesByKey = new Map<string, Value>();
  for (const [value, names] of Object.entries(namesByValue) as [Value, string[]][]) {
    for (const key of names.flatMap(listKeys)) valuesByKey.set(key, value);
  }
  return (text) =>
    listKeys(text)
      .map((key) => valuesByKey.get(key))
      .find(Boolean);
}
