import { buildSearchText, foldText } from '../text/search';
import type { Product } from './schema';

export type ProductKeys = Pick<Product, 'searchText' | 'sortKey' | 'categoryKey'>;

const PADDED_DIGIT_COUNT = 10;
/** Keeps the key within the size of an index entry. */
const MAX_SORT_KEY_LENGTH = 400;

/** Pads the integer part of each number, so that "Drill 7" sorts before "Drill 10", and 3.75 before 3.8. */
function buildSortKey(name: string): string {
  const key = foldText(name).replace(/(\d+)(?:[.,](\d+))?/g, (_number, integer: string, fraction?: string) =>
    [integer.padStart(PADDED_DIGIT_COUNT, '0'), fraction].filter(Boolean).join('.'),
  );
  return [...key].slice(0, MAX_SORT_KEY_LENGTH).join('');
}

/** Stored with the product, so that the phone and the server search, sort and filter alike. */
export function buildProductKeys({ name, category }: Pick<Product, 'name' | 'category'>): ProductKeys {
  return { searchText: buildSearchText(name), sortKey: buildSortKey(name), categoryKey: foldText(category) };
}

/** Returns one spelling of each category: the lowest by code unit, so "Drills" rather than "drills". */
export function listCategories(products: readonly Product[]): string[] {
  const categoriesByKey = new Map<string, string>();
  for (const { categoryKey, category } of products) {
    const otherSpelling = categoriesByKey.get(categoryKey);
    if (otherSpelling === undefined || category < otherSpelling) categoriesByKey.set(categoryKey, category);
  }
  return [...categoriesByKey.values()];
}
