import { expect, it } from 'vitest';
import { commands } from './registry';

it('registers every command under its own name, which is how a queued write finds it', () => {
  expect(Object.values(commands).map((command) => command.name)).toEqual(Object.keys(commands));
});
