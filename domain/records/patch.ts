/** Returns `record` with the fields of `patch` that are not undefined. */
export function applyPatch<Item extends object>(record: Item, patch: Partial<NoInfer<Item>>): Item {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedEntries) };
}

/** Returns the fields of `values` that differ from `baseValues`. */
export function createPatch<Values extends object>(baseValues: Values, values: Values): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[field as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
