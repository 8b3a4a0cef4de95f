import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { buildInvitation } from '../support/accounts';
import { buildConversation, eventId } from '../support/builders';
import { holdRequest } from '../support/heldRequest';
import { createUser, openSession } from '../support/routes/fixture';
import { startTestServer } from '../support/testServer';

let server;
let admin;

beforeAll(async () => {
  // The memory store authenticates without I/O, so a held request has passed that step when `holdRequest` resolves.
  server = await startTestServer({ storeKind: 'memory' });
  admin = await server.signIn('admin');
});
afterAll(() => server.stop());

/** Returns the status of a request whose headers arrive before `changeAccess` and whose body arrives a minute later. */
async function postAcross(user, path, body, changeAccess) {
  const { token } = await openSession(server, user);
  const request = await holdRequest(server.url + path, { method: 'POST', token, body });
  await changeAccess();
  server.clock.offsetMs += 60_000;
  return request.sendBody();
}

describe('a request whose body arrives late', () => {
  it('succeeds while the access is unchanged', async () => {
    const user = await createUser(server, 'admin');
    expect(await postAcross(user, '/users', buildInvitation(), vi.fn())).toBe(201);
  });

  it('is refused after the account was disabled', async () => {
    const user = await createUser(server, 'admin');
    const disableUser = () => admin.create(`/users/${user.id}/disable`);
    expect(await postAcross(user, '/users', buildInvitation(), disableUser)).toBe(401);
  });

  it('has to be repeated after the role changed', async () => {
    const user = await createUser(server, 'admin');
    const demoteUser = () => admin.update(`/users/${user.id}`, { role: 'staff' });
    expect(await postAcross(user, '/users', buildInvitation(), demoteUser)).toBe(408);
  });

  it('is refused after the membership ended', async () => {
    const user = await createUser(server, 'staff');
    const membershipPath = `/events/${eventId}/members/${user.id}`;
    await admin.update(membershipPath);
    const removeMember = () => admin.sendRequest('DELETE', membershipPath);
    expect(await postAcross(user, '/conversations', buildConversation(), removeMember)).toBe(403);
  });
});
