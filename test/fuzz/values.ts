import { array, boolean, constant, constantFrom, double, integer, jsonValue, oneof, string, uuid } from 'fast-check';

/** A NUL character and both kinds of lone surrogate, none of which PostgreSQL stores. */
export const UNSTORABLE_TEXT = '\0\uDC00\uD800';

const TEXT_FRAGMENTS = [
  ...['\0', '\uD800', '\uDFFF', '\uFFFF', '\u200B', '\u202E', '\u0301', 'İ', 'ß', 'ﷺ', '😀', '٣'],
  ...[' ', '\t', '\r\n', '%', '_', '\\', '\\u0000', "'", '"', ';', ',', '.', '-', '+', '@', '/', '{', '}', '(', '*'],
  ...['0', '1', '250', '1e999', 'NaN', 'NULL', '__proto__', 'constructor', '{{count}}', '$t(errors)', '<b>'],
];
const DATES = ['0000-01-01', '1969-12-31', '1970-01-01', '2027-02-29', '2028-02-29', '2199-12-31', '9999-12-31'];
const TIMES = ['T00:00:00Z', 'T00:00:00+23:59', 'T23:59:59.999999999-23:59', 'T23:59:60Z'];
const NUMBERS = [0, -1, 1, 0.005, 0.1 + 0.2, 1e-7, 5e-324, 2 ** 31, 2 ** 53, 1e21, Number.MAX_VALUE];

export const textArbitrary = array(oneof(constantFrom(...TEXT_FRAGMENTS), string({ unit: 'binary', maxLength: 3 })), {
  maxLength: 6,
}).map((fragments) => fragments.join(''));

/** An object with its own `toString` key cannot be converted to a header or URL parameter. */
function omitToStringKeys(value) {
  return JSON.parse(JSON.stringify(value), (key, child) => (key === 'toString' ? undefined : child));
}

const wrongTypeArbitrary = oneof(
  constantFrom(undefined, null, true, '', [], {}, [null], ...NUMBERS),
  textArbitrary,
  jsonValue({ maxDepth: 2 }).map(omitToStringKeys),
);

function buildStringArbitrary({ format, maxLength = 300 }, knownIds) {
  if (format === 'uuid')
    return oneof(
      constantFrom(...knownIds),
      uuid().map((id) => id.toUpperCase()),
    );
  if (format === 'date') return constantFrom(...DATES);
  if (format === 'date-time') return constantFrom(...DATES.flatMap((date) => TIMES.map((time) => date + time)));
  // Case folding and Unicode normalization lengthen some of these characters.
  const longTexts = ['a', '9', 'İ', 'ﷺ', '\u0958'].map((character) => character.repeat(maxLength));
  return oneof({ arbitrary: textArbitrary, weight: 2 }, constantFrom(...longTexts, 'a'.repeat(maxLength + 1)));
}

function buildValueArbitrary(schema, knownIds) {
  const { type, minimum = 0, maximum = Number.MAX_SAFE_INTEGER } = schema;
  if (schema.enum) return constantFrom(...schema.enum);
  if (type === 'string') return buildStringArbitrary(schema, knownIds);
  if (type === 'boolean') return boolean();
  if (type !== 'number' && type !== 'integer') return wrongTypeArbitrary;
  return oneof(
    constantFrom(minimum, maximum, maximum + 1),
    constantFrom(...NUMBERS),
    integer({ min: 0, max: 100 }),
    double(),
  );
}

const replaceWith = (value) => () => value;
const repeatFirstItem = (count) => (items) => Array(count).fill(items?.[0]);
const addProperty = (name) => (object) => ({ ...object, [name]: 1 });

function buildTypedMutationArbitrary(schema, knownIds) {
  if (schema.type === 'array') return constantFrom(0, 2, schema.maxItems ?? 50).map(repeatFirstItem);
  if (schema.type === 'object') return oneof(textArbitrary.map(addProperty), constant(replaceWith({})));
  return buildValueArbitrary(schema, knownIds).map(replaceWith);
}

/** Generates functions from a valid value to a mutated one. Most keep its type, so that many pass validation. */
export function buildMutationArbitrary(schema, knownIds) {
  return oneof(
    { arbitrary: buildTypedMutationArbitrary(schema, knownIds), weight: 4 },
    wrongTypeArbitrary.map(replaceWith),
  );
}
