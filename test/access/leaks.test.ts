import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findMediaId } from '@/domain/media/mediaUrl';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { COMMIT_PREFERENCE, IDEMPOTENCY_KEY_HEADER } from '@/domain/protocol/http';
import { buildConversation, buildPerson, createConversation, createPerson } from '../support/builders';
import { buildQuotation, putQuotation } from '../support/quotations';
import { createRouteFixture, createUser, listEventRecordIds, openSession } from '../support/routes/fixture';
import { listInputs, updateInput } from '../support/routes/inputs';
import { listOperations, sendRouteRequest } from '../support/routes/operations';
import { buildValidRequest } from '../support/routes/validRequests';
import { startTestServer } from '../support/testServer';
import { ALLOWED, PERMISSION_TABLE } from './permissionTable';

const FOREIGN_TEXT = 'confidential';

const isReference = ({ keys, schema }) => schema.format === 'uuid' || /Url$/.test(keys.at(-1));
const managerOperations = (await listOperations()).filter(
  ({ route, security }) => security.length > 0 && PERMISSION_TABLE[route]?.manager === ALLOWED,
);
const readRoutes = managerOperations.map(({ route }) => route).filter((route) => route.startsWith('GET'));
const referringOperations = managerOperations
  .map((operation) => [operation.route, listInputs(operation).filter(isReference)])
  .filter(([, references]) => references.length > 0);

let server;
/** `manager` belongs to the event of `own`, and not to that of `foreign`. */
let manager;
let own;
let foreign;

beforeAll(async () => {
  server = await startTestServer();
  own = await createRouteFixture(server);
  foreign = await createRouteFixture(server, FOREIGN_TEXT);
  manager = await openSession(server, own.users.manager);
});
afterAll(() => server.stop());

function listLeaks(body) {
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  const foreignValues = [FOREIGN_TEXT, foreign.person.email, ...listEventRecordIds(foreign)];
  return foreignValues.filter((value) => text.includes(value));
}

const readFeed = async (client, scope) => (await client.read('/changes', { scope })).changes;
const buildReplayHeaders = () => ({ [IDEMPOTENCY_KEY_HEADER]: randomUUID(), prefer: COMMIT_PREFERENCE });
const getStand = ({ eventId, standId }) => ({ eventId, standId });

it.each(readRoutes)('%s answers with nothing of another event', async (route) => {
  const { body } = await sendRouteRequest(manager, route, await buildValidRequest(route, own));
  expect(listLeaks(body)).toEqual([]);
});

describe('an id of another event in any parameter or field', () => {
  it.each(referringOperations)('neither reveals nor changes that event through %s', async (route, references) => {
    const mediaUrls = [foreign.person.cardImageUrl, foreign.catalogFile.fileUrl];
    const ids = [...listEventRecordIds(foreign), ...mediaUrls.map(findMediaId)];
    const previousFeed = await readFeed(foreign.admin, foreign.eventId);
    // An accepted request can store a foreign id as the id of a new record, so each route gets its own event.
    const fixture = route.startsWith('GET') ? own : await createRouteFixture(server);
    const client = await openSession(server, fixture.users.manager);
    const storedValues = [];

    for (const { keys, schema } of references) {
      for (const value of schema.format === 'uuid' ? ids : mediaUrls) {
        const request = { ...(await buildValidRequest(route, fixture)), header: { prefer: COMMIT_PREFERENCE } };
        const { status, body } = await sendRouteRequest(
          client,
          route,
          updateInput(request, keys, () => value),
        );
        if (status < 300 && !route.startsWith('GET')) storedValues.push(value);
        const leaks = listLeaks(body).filter((leak) => !storedValues.includes(leak));
        expect(leaks, `${keys.join('.')} = ${value}`).toEqual([]);
      }
    }

    expect(await readFeed(foreign.admin, foreign.eventId)).toEqual(previousFeed);
    expect(JSON.stringify(await readFeed(client, fixture.eventId))).not.toContain(FOREIGN_TEXT);
    for (const url of mediaUrls) expect((await client.get(url)).status).toBe(404);
  });

  it('is refused as the parent of a new quotation', async () => {
    const fields = { eventId: own.eventId, personId: own.person.id, parentId: foreign.quotation.id };
    expect((await putQuotation(manager, buildQuotation(fields))).body.fields).toHaveProperty('parentId');
  });

  it('is refused like a missing id when it is the alias of a person', async () => {
    const aliasId = randomUUID();
    const { eventId, admin, person } = foreign;
    await createPerson(admin, { eventId, id: aliasId, lastName: person.lastName, email: person.email });
    expect((await manager.get(`/people/${aliasId}`)).body).toEqual((await manager.get(`/people/${randomUUID()}`)).body);
  });
});

describe('the change feed', () => {
  it('has nothing of another event in the company scope', async () => {
    expect(listLeaks(await readFeed(manager, COMPANY_SCOPE))).toEqual([]);
  });

  it("ignores the wider access of an administrator's cursor", async () => {
    const { cursor } = await own.admin.read('/changes', { scope: COMPANY_SCOPE, limit: 1 });
    expect(listLeaks(await manager.read('/changes', { scope: COMPANY_SCOPE, cursor }))).toEqual([]);
  });

  it('has no credentials, even for an administrator', async () => {
    expect(JSON.stringify(await readFeed(own.admin, COMPANY_SCOPE))).not.toMatch(/argon2|hash/i);
  });
});

describe('a person who attends both events', () => {
  let personId;

  beforeAll(async () => {
    personId = (await createPerson(foreign.admin, { eventId: foreign.eventId, badgeId: FOREIGN_TEXT })).id;
    await createConversation(foreign.admin, { ...getStand(foreign), personId, generalNote: FOREIGN_TEXT });
    await createConversation(own.admin, { ...getStand(own), personId, leadId: randomUUID() });
  });

  it('brings no note or badge into the change feed', async () => {
    expect(listLeaks(await readFeed(manager, own.eventId))).toEqual([]);
  });

  it('does not reveal the other event in the answer to an edit', async () => {
    const { body } = await manager.put(`/people/${personId}`, { jobTitle: 'Buyer' }, { prefer: COMMIT_PREFERENCE });
    expect(Object.keys(body.changesByScope)).toEqual([own.eventId]);
  });

  it.each(['/people', '/conversations', '/leads', '/followups', '/quotations'])(
    'is not found in %s by a text of the other event',
    async (path) => {
      expect(await manager.list(path, { eventId: own.eventId, q: FOREIGN_TEXT })).toEqual([]);
    },
  );
});

it('does not join a new person into the same person of another event', async () => {
  const { email } = await createPerson(foreign.admin, { eventId: foreign.eventId, jobTitle: FOREIGN_TEXT });
  expect((await createPerson(manager, { eventId: own.eventId, email })).jobTitle).toBeNull();
});

describe('a replayed idempotency key', () => {
  it("does not return another user's result", async () => {
    const headers = buildReplayHeaders();
    const conversation = buildConversation(getStand(foreign));
    await foreign.admin.post('/conversations', conversation, headers);
    expect((await manager.post('/conversations', conversation, headers)).status).toBe(403);
  });

  it('returns no records after the user was removed from the event', async () => {
    const user = await createUser(server, 'staff');
    const client = await openSession(server, user);
    const membershipPath = `/events/${foreign.eventId}/members/${user.id}`;
    const headers = buildReplayHeaders();
    const person = buildPerson({ eventId: foreign.eventId });
    await foreign.admin.update(membershipPath);
    await client.post('/people', person, headers);
    await foreign.admin.sendRequest('DELETE', membershipPath);

    expect((await client.post('/people', person, headers)).body.changesByScope).toEqual({});
  });
});
