/** A binary search. In `items`, those that satisfy `isMatch` must precede all others. */
export function countLeadingMatches<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isMatch(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}
