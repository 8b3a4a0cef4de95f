export type Groups<Item> = Map<string, Item[]>;

export function addToGroup<Item>(groups: Groups<Item>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Leaves out the items whose key is null. */
export function groupItems<Item>(items: Item[], getKey: (item: Item) => string | null): Groups<Item> {
  const groups: Groups<Item> = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) addToGroup(groups, key, item);
  }
  return groups;
}
