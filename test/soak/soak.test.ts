import { afterAll, beforeAll, expect, it } from 'vitest';
import { commands } from '@/domain/commands/registry';
import { generators } from './generators';
import { MUTATIONS } from './mutations';
import { SoakServer } from './server';
import { runSeed } from './simulation';

const SHORT_ACTION_COUNT = 40;

let server;

beforeAll(async () => {
  server = await SoakServer.start();
});
afterAll(() => server.stop());

it('has a generator for every command that a device can queue', () => {
  expect(Object.keys(generators).sort()).toEqual(Object.keys(commands).sort());
});

it.each([1, 2, 3])('finds no violation with seed %i', async (seed) => {
  expect((await runSeed(server, { seed, actionCount: 80 })).violations).toEqual([]);
});

it('repeats a seed step for step', async () => {
  const options = { seed: 4, actionCount: SHORT_ACTION_COUNT };
  expect(await runSeed(server, options)).toEqual(await runSeed(server, options));
});

/** Searches several seeds, because adding a generator changes what each seed does. */
async function findViolation(mutation, expectedRule) {
  for (let seed = 1; seed <= 30; seed++) {
    const { violations } = await runSeed(server, { seed, actionCount: SHORT_ACTION_COUNT, mutation });
    const violation = violations.find(({ rule }) => rule === expectedRule);
    if (violation) return violation;
  }
  return undefined;
}

it.each([
  ['duplicate_save', 'idempotency'],
  ['lost_save', 'write-before-send'],
])('reports %s without %s', async (expectedRule, mutationName) => {
  expect(await findViolation(MUTATIONS[mutationName], expectedRule)).toBeDefined();
});
