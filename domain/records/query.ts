export interface Identified {
  id: string;
}

/** Constrains a map from collection name to record type. */
export type Collections<Types> = { [Name in keyof Types]: Identified };

export type Scalar = string | number | boolean | null;

/** Matches when a record of `collection` has the same value in its `field` and satisfies `where`. */
export interface Join {
  collection: string;
  field: string;
  where: Condition[];
}

export type Condition<Field extends string = string> =
  | { field: Field; equals: Scalar }
  | { field: Field; oneOf: readonly string[] }
  | { field: Field; lessThan: string | number }
  | { field: Field; hasElement: string }
  | { field: Field; hasSubstring: string }
  | { field: Field; joins: Join }
  | { anyOf: Condition<Field>[] };

export interface Ordering<Field extends string = string> {
  field: Field;
  direction: 'asc' | 'desc';
}

/** A list as a value, evaluated in memory and in PostgreSQL with the same result. Ties are ordered by id. */
export interface Filter<Field extends string = string> {
  where?: Condition<Field>[];
  orderBy?: Ordering<Field>;
  offset?: number;
  limit?: number;
}

export type FieldOf<Item> = keyof Item & string;
export type FilterOf<Item> = Filter<FieldOf<Item>>;
export type ConditionOf<Item> = Condition<FieldOf<Item>>;

/** Returns one equality condition for each value that is not undefined. */
export function matchFields<Field extends string>(values: Record<Field, Scalar | undefined>): Condition<Field>[] {
  const entries = Object.entries(values) as [Field, Scalar | undefined][];
  return entries.flatMap(([field, value]) => (value === undefined ? [] : [{ field, equals: value }]));
}
