import { afterAll, beforeAll, expect, it } from 'vitest';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { createQuotation } from '../support/quotations';
import { createRouteFixture, createUser, openSession } from '../support/routes/fixture';
import { listOperations, sendRouteRequest } from '../support/routes/operations';
import { buildValidRequest } from '../support/routes/validRequests';
import { startTestServer } from '../support/testServer';
import { ALLOWED, MARK_AS_SENT_RULE, PERMISSION_TABLE } from './permissionTable';

let server;
let fixture;
let clientFactories;

beforeAll(async () => {
  server = await startTestServer({ hasOpenIdProvider: true });
  fixture = await createRouteFixture(server);
  const disabledUser = await createUser(server, 'admin');
  const disabledClient = await openSession(server, disabledUser);
  await fixture.admin.create(`/users/${disabledUser.id}/disable`);

  const outsider = (await createRouteFixture(server)).users.manager;
  const users = { ...fixture.users, outsider, admin: await createUser(server, 'admin') };
  clientFactories = { anonymous: () => server.anonymous, disabled: () => disabledClient };
  // Each request gets its own session, because some routes end sessions.
  for (const [name, user] of Object.entries(users)) clientFactories[name] = () => openSession(server, user);
});
afterAll(() => server.stop());

async function readChangeCounter() {
  return (await server.store.readFeed({ scope: COMPANY_SCOPE, afterVersion: 0, limit: 1 })).head.version;
}

async function readOutcome(route, client, request) {
  const previousCounter = await readChangeCounter();
  const { status } = await sendRouteRequest(client, route, request);
  if (status < 400) return ALLOWED;
  return (await readChangeCounter()) === previousCounter ? status : `${status} after a write`;
}

async function readOutcomes(route, buildRequest) {
  const outcomes = {};
  for (const [callerName, createClient] of Object.entries(clientFactories))
    outcomes[callerName] = await readOutcome(route, await createClient(), await buildRequest());
  return outcomes;
}

async function buildMarkAsSentRequest() {
  const { eventId, personId } = fixture.quotation;
  const quotation = await createQuotation(await clientFactories.owner(), { eventId, personId });
  return { path: { clientRequestId: quotation.id }, body: { ...quotation, status: 'sent' } };
}

it('has one entry for each route in the OpenAPI document', async () => {
  const routes = (await listOperations()).map(({ route }) => route);
  expect(Object.keys(PERMISSION_TABLE).sort()).toEqual(routes.sort());
});

it.each(Object.entries(PERMISSION_TABLE))('%s admits only the permitted callers', async (route, expectedOutcomes) => {
  expect(await readOutcomes(route, () => buildValidRequest(route, fixture))).toEqual(expectedOutcomes);
});

it('lets everyone who reaches a quotation mark it as sent', async () => {
  expect(await readOutcomes('PUT /quotations/{clientRequestId}', buildMarkAsSentRequest)).toEqual(MARK_AS_SENT_RULE);
});
