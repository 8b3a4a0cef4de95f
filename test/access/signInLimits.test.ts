import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { consumeAttempt, listGuessLimits } from '@/server/auth/rateLimit';
import { startTestServer } from '../support/testServer';

const WINDOW_MS = 15 * 60_000;
/** Documentation addresses, which appear only in the X-Forwarded-For header. */
const STAND_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';
const { email } = DEV_USERS.staff;

let server;

beforeAll(async () => {
  server = await startTestServer({ storeKind: 'memory', trustProxy: '127.0.0.1' });
});
afterAll(() => server.stop());
beforeEach(() => {
  server.clock.offsetMs += WINDOW_MS;
});

async function readLoginStatus(credentials, ipAddress = STAND_ADDRESS, { anonymous } = server) {
  const body = { password: DEV_PASSWORD, ...credentials };
  return (await anonymous.post('/auth/login', body, { 'x-forwarded-for': ipAddress })).status;
}

/** Counts failures like wrong passwords, without the cost of hashing them. */
async function recordFailures(failureCount, guessedEmail, ipAddress) {
  for (let index = 0; index < failureCount; index++)
    await consumeAttempt(server.api.dependencies, listGuessLimits('sign-in', guessedEmail, ipAddress));
}

async function exhaustAddress() {
  for (let index = 0; index < 100; index++) await recordFailures(10, `${index}@company.example`, STAND_ADDRESS);
}

it('checks only ten of many concurrent guesses, whatever addresses an untrusted header claims', async () => {
  const directServer = await startTestServer();
  onTestFinished(directServer.stop);
  const sendGuess = (_, index) => readLoginStatus({ email, password: 'wrong' }, `192.0.2.${index}`, directServer);
  const statuses = await Promise.all(Array.from({ length: 30 }, sendGuess));
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
});

it('counts another spelling of the email against the same limit', async () => {
  await recordFailures(10, email, STAND_ADDRESS);
  expect(await readLoginStatus({ email: ` ${email.toUpperCase()}\u200B` })).toBe(429);
});

it('admits the account again after 15 minutes', async () => {
  await recordFailures(10, email, STAND_ADDRESS);
  server.clock.offsetMs += WINDOW_MS;
  expect(await readLoginStatus({ email })).toBe(200);
});

it('admits an account that is being guessed from another address', async () => {
  await recordFailures(10, email, OTHER_ADDRESS);
  expect(await readLoginStatus({ email })).toBe(200);
});

it('admits a colleague after eight others at the stand have used up their attempts', async () => {
  for (let index = 0; index < 8; index++) await recordFailures(10, `${index}@company.example`, STAND_ADDRESS);
  expect(await readLoginStatus({ email })).toBe(200);
});

it('does not count the refused attempts of one device against the stand', async () => {
  await Promise.allSettled(Array.from({ length: 1100 }, () => recordFailures(1, 'old@company.example', STAND_ADDRESS)));
  expect(await readLoginStatus({ email })).toBe(200);
});

it('does not count a successful sign-in', async () => {
  await recordFailures(9, email, STAND_ADDRESS);
  await readLoginStatus({ email });
  expect(await readLoginStatus({ email })).toBe(200);
});

it('limits guessing one account from many addresses', async () => {
  for (let index = 10; index < 20; index++) await recordFailures(10, email, `192.0.2.${index}`);
  expect(await readLoginStatus({ email })).toBe(429);
});

it('limits guessing many accounts from one address', async () => {
  await exhaustAddress();
  expect(await readLoginStatus({ email })).toBe(429);
});

it('serves signed-in devices at an address that has reached its limit', async () => {
  const staff = await server.signIn('staff');
  await exhaustAddress();
  expect((await staff.sendRequest('GET', '/me', undefined, { 'x-forwarded-for': STAND_ADDRESS })).status).toBe(200);
});

it.each([
  ['a limited sign-in', '/auth/login', { email, password: 'wrong' }, 429],
  ['an unknown sign-on code', '/auth/sso/token', { code: 'unknown', codeVerifier: 'v'.repeat(43) }, 400],
])('refuses %s without taking the write lock', async (_description, path, body, expectedStatus) => {
  await recordFailures(10, email, '127.0.0.1');
  const runTransaction = vi.spyOn(server.store, 'runTransaction');
  onTestFinished(() => runTransaction.mockRestore());

  expect((await server.anonymous.post(path, body)).status).toBe(expectedStatus);
  expect(runTransaction).not.toHaveBeenCalled();
});
