import { CONTACT_FIELDS, type ContactField } from '../people/schema';
import { MAX_NAME_LENGTH, sanitizeLine } from '../validation/fields';

/** What a code or a card says about a person. A field that was not found is absent. */
export type Contact = Partial<Record<ContactField, string>>;

/** What a badge generator writes for a field that the visitor left empty. "Null" is a family name. */
const UNSET_VALUE = /^(null|NULL|undefined|[nN]\/[aA]|-+)$/;

/** Sanitizes every value and omits the empty ones. */
export function compactContact(contact: Contact): Contact {
  const compacted: Contact = {};
  for (const field of CONTACT_FIELDS) {
    const value = sanitizeLine((contact[field] ?? '').slice(0, MAX_NAME_LENGTH));
    if (value && !UNSET_VALUE.test(value)) compacted[field] = value;
  }
  return compacted;
}

/** Returns the first item with the highest score, provided that it reaches `minScore`. */
export function findBest<Item>(
  items: Item[],
  getScore: (item: Item) => number,
  minScore = -Infinity,
): Item | undefined {
  const scores = items.map(getScore);
  const maxScore = Math.max(...scores);
  return maxScore >= minScore ? items[scores.indexOf(maxScore)] : undefined;
}

/** Adds up the weights of the conditions that hold. */
export function sumWeights(...weightedConditions: [weight: number, condition: boolean][]): number {
  return weightedConditions.reduce((sum, [weight, condition]) => (condition ? sum + weight : sum), 0);
}
