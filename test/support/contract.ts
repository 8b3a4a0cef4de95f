import { afterAll, afterEach, beforeAll, describe } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { startTestServer } from './testServer';

/**
 * Runs a suite once on each store. While its tests run, `context` holds the test server's properties and one
 * signed-in client for each test login. The tests of a suite share the server.
 */
export function describeContract(title, defineTests, serverOptions = {}) {
  describe.each(['memory', 'postgres'])(`${title} (%s store)`, (storeKind) => {
    const context = {};
    beforeAll(async () => {
      Object.assign(context, await startTestServer({ ...serverOptions, storeKind }));
      for (const userName of Object.keys(DEV_USERS)) context[userName] = await context.signIn(userName);
    });
    afterEach(() => {
      context.clock.offsetMs = 0;
    });
    afterAll(() => context.stop());
    defineTests(context);
  });
}
