import { array, constant, oneof, record, sample } from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { recordSchemas } from '@/domain/records/collections';
import { createRouteFixture, listEventRecordIds, openSession } from '../support/routes/fixture';
import { listInputs, updateInput } from '../support/routes/inputs';
import { listOperations, sendRouteRequest } from '../support/routes/operations';
import { buildValidRequest } from '../support/routes/validRequests';
import { startRestorableServer } from '../support/restorableServer';
import { expectHandled } from './expectations';
import { FUZZ_SCALE, FUZZ_SEED, FUZZ_TIMEOUT_MS } from './settings';
import { buildMutationArbitrary, UNSTORABLE_TEXT } from './values';

/** Keeps requests below the sign-in limits, which would refuse them before the rules. */
const CLOCK_STEP_MS = 2 * 60_000;
const STANDARD_HEADERS = ['authorization', 'accept-language', 'accept-encoding', 'content-type', 'origin'];
/** These end their session or need the uploader. An administrator calls all other routes. */
const OWNER_ROUTES = ['POST /auth/logout', 'DELETE /media/{id}'];

const operations = await listOperations();
let server;
let fixture;
let snapshot;

beforeAll(async () => {
  server = await startRestorableServer({ hasOpenIdProvider: true });
  fixture = await createRouteFixture(server);
  snapshot = await server.takeSnapshot();
});
afterEach(async () => {
  server.clock.offsetMs = 0;
  await server.restoreSnapshot(snapshot);
});
afterAll(() => server.stop());

/** HTTP cannot carry control characters in a header, and carries other characters as bytes. */
function encodeHeaders(header = {}) {
  const encodeValue = (value) => Buffer.from(String(value).replace(/\p{Cc}/gu, '')).toString('latin1');
  return Object.fromEntries(Object.entries(header).map(([name, value]) => [name, encodeValue(value)]));
}

/** A case is a list of mutations: unstorable text in each free-text input, then random ones in one or two inputs. */
function generateCases(operation, seed) {
  const inputs = listInputs(operation);
  const unstorableCases = inputs
    .filter(({ schema }) => schema.type === 'string' && !schema.format && !schema.enum)
    .map(({ keys }) => [{ keys, mutate: (text) => `${text ?? 'text'}${UNSTORABLE_TEXT}` }]);

  const knownIds = [...listEventRecordIds(fixture), fixture.users.owner.id, fixture.brand.id, fixture.product.id];
  const headerInputs = STANDARD_HEADERS.map((name) => ({ keys: ['header', name], schema: { type: 'string' } }));
  const mutations = [...inputs, ...headerInputs].map(({ keys, schema }) => ({
    arbitrary: record({ keys: constant(keys), mutate: buildMutationArbitrary(schema, knownIds) }),
    weight: keys[0] === 'header' ? 1 : 4,
  }));
  const numRuns = (inputs.length + 2) * FUZZ_SCALE;
  return [...unstorableCases, ...sample(array(oneof(...mutations), { minLength: 1, maxLength: 2 }), { seed, numRuns })];
}

async function sendMutatedRequest(route, mutations) {
  server.clock.offsetMs += CLOCK_STEP_MS;
  let request = await buildValidRequest(route, fixture);
  for (const { keys, mutate } of mutations) request = updateInput(request, keys, mutate);
  const client = OWNER_ROUTES.includes(route) ? await openSession(server, fixture.users.owner) : fixture.admin;
  const response = await sendRouteRequest(client, route, { ...request, header: encodeHeaders(request.header) });
  return { request, response };
}

/** A stored record that violates its schema would stop the sync of every device. */
async function expectReadableFeed(scope) {
  const { changes } = await fixture.admin.read('/changes', { scope, limit: 20_000 });
  const isInvalid = (change) => change.record && !recordSchemas[change.collection].safeParse(change.record).success;
  expect(changes.filter(isInvalid)).toEqual([]);
}

describe(`mutated requests with seed ${FUZZ_SEED}`, { timeout: FUZZ_TIMEOUT_MS }, () => {
  it.each(operations.map((operation, index) => [operation.route, operation, index]))(
    '%s accepts or refuses each one',
    async (route, operation, index) => {
      expect((await sendMutatedRequest(route, [])).response.status).toBeLessThan(400);

      for (const mutations of generateCases(operation, FUZZ_SEED * operations.length + index)) {
        const { request, response } = await sendMutatedRequest(route, mutations);
        expectHandled(response, request);
      }

      await expectReadableFeed(COMPANY_SCOPE);
      await expectReadableFeed(fixture.eventId);
    },
  );
});

it('skips an imported product that lists a brand twice', async () => {
  const mutation = { keys: ['body', 'items', 0, 'brands'], mutate: ([brand]) => [brand, brand] };
  const { response } = await sendMutatedRequest('POST /imports/products/batches', [mutation]);
  expect(response.body).toMatchObject({ added: 0, skipped: 1 });
});
