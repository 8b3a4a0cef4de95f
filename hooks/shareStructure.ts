import { replaceEqualDeep } from '@tanstack/react-query';

function getItemKey(item: unknown, index: number): unknown {
  return typeof item === 'object' && item !== null && 'id' in item ? item.id : index;
}

/**
 * Returns `next` with its unchanged parts taken from `previous`. Unlike TanStack Query's default it pairs the items of a
 * list by id, so that a record added at the top does not make every row below it render again.
 */
export function shareStructure(previous: unknown, next: unknown): unknown {
  if (!Array.isArray(previous) || !Array.isArray(next)) return replaceEqualDeep(previous, next);
  const previousItemsByKey = new Map(previous.map((item: unknown, index) => [getItemKey(item, index), item]));
  const items = next.map((item: unknown, index) =>
    replaceEqualDeep(previousItemsByKey.get(getItemKey(item, index)), item),
  );
  const isUnchanged = items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}
