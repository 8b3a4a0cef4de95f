import { expect, test } from 'vitest';
import { shareStructure } from './shareStructure';

const buildRows = (...ids) => ids.map((id) => ({ id, syncState: 'synced' }));

test('an equal list keeps its identity', () => {
  const previous = buildRows('a', 'b');
  expect(shareStructure(previous, buildRows('a', 'b'))).toBe(previous);
});

test('a row keeps its identity when another is added above it', () => {
  const previous = buildRows('a');
  expect(shareStructure(previous, buildRows('b', 'a'))[1]).toBe(previous[0]);
});

test.each([
  ['a changed row', [{ id: 'a', syncState: 'pending' }, ...buildRows('b')]],
  ['another order', buildRows('b', 'a')],
  ['a removed last row', buildRows('a')],
])('the result reflects %s', (_, next) => {
  expect(shareStructure(buildRows('a', 'b'), next)).toEqual(next);
});
