import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { buildInvitation, createColleague, inviteColleague, postLogin, signInAs } from '../support/accounts';
import { createFair, eventId } from '../support/builders';
import { describeContract } from '../support/contract';

const HOUR_MS = 60 * 60_000;
const STAFF_PATH = `/users/${DEV_USERS.staff.id}`;
const ADMIN_PATH = `/users/${DEV_USERS.admin.id}`;
const LAST_ADMINISTRATOR_REFUSAL = { status: 409, body: { code: 'last_administrator' } };

describeContract('accounts', (context) => {
  describe.each(['staff', 'manager'])('as %s', (userName) => {
    it.each([
      ['GET', '/users'],
      ['POST', '/users', buildInvitation()],
      ['GET', '/users/:id'],
      ['PUT', '/users/:id', { role: 'admin' }],
      ['POST', '/users/:id/disable'],
      ['POST', '/users/:id/enable'],
      ['GET', '/users/:id/workload'],
      ['GET', '/users/:id/invitation'],
      ['POST', '/users/:id/invitation'],
      ['GET', '/users/:id/devices'],
      ['DELETE', '/users/:id/devices/:deviceId'],
    ])('%s %s is forbidden', async (method, pathPattern, body = undefined) => {
      const path = pathPattern.replace(':id', DEV_USERS[userName].id).replace(':deviceId', randomUUID());
      expect((await context[userName].sendRequest(method, path, body)).status).toBe(403);
    });
  });

  it('finds an account regardless of accents', async () => {
    expect((await context.admin.list('/users', { q: 'yalcin' })).map((user) => user.id)).toEqual([DEV_USERS.admin.id]);
  });

  it('answers 404 for an unknown account', async () => {
    expect((await context.admin.put(`/users/${randomUUID()}`, { role: 'staff' })).status).toBe(404);
  });

  it('applies a new role to existing sessions', async () => {
    const { id, client } = await createColleague(context);
    await context.admin.update(`/users/${id}`, { role: 'manager' });
    expect(await client.read('/me')).toMatchObject({ role: 'manager', displayName: 'Jonas Müller' });
  });

  it("refuses to give an account a colleague's email", async () => {
    expect((await context.admin.put(STAFF_PATH, { email: DEV_USERS.manager.email })).status).toBe(400);
  });

  it('ends the sessions of a disabled account for good', async () => {
    const { id, client } = await createColleague(context);
    await context.admin.create(`/users/${id}/disable`);
    await context.admin.create(`/users/${id}/enable`);
    expect((await client.get('/me')).status).toBe(401);
  });

  it('lets an enabled account sign in with its old password', async () => {
    const colleague = await createColleague(context);
    await context.admin.create(`/users/${colleague.id}/disable`);
    await context.admin.create(`/users/${colleague.id}/enable`);
    expect((await postLogin(context, colleague)).status).toBe(200);
  });

  it('enables an account that never signed in as invited', async () => {
    const { id } = await inviteColleague(context);
    await context.admin.create(`/users/${id}/disable`);
    expect((await context.admin.create(`/users/${id}/enable`)).status).toBe('invited');
  });

  describe('devices', () => {
    const findPhone = async (userId) =>
      (await context.admin.list(`/users/${userId}/devices`)).find((device) => device.name === 'Pixel 9');

    async function createColleagueWithPhone() {
      const colleague = await createColleague(context);
      const phone = await signInAs(context, { ...colleague, device: { name: 'Pixel 9' } });
      return { ...colleague, phone, phoneId: (await findPhone(colleague.id)).id };
    }

    it('reports when a device last synced', async () => {
      const { id, phone } = await createColleagueWithPhone();
      context.clock.offsetMs = HOUR_MS;
      await phone.read('/changes', { scope: 'company' });
      const { lastSyncAt, signedInAt } = await findPhone(id);
      expect(Date.parse(lastSyncAt) - Date.parse(signedInAt)).toBeGreaterThanOrEqual(HOUR_MS);
    });

    it('signs out only the lost device', async () => {
      const { id, client, phone, phoneId } = await createColleagueWithPhone();
      await context.admin.sendRequest('DELETE', `/users/${id}/devices/${phoneId}`);
      expect([(await phone.get('/me')).status, (await client.get('/me')).status]).toEqual([401, 200]);
    });

    it("lists the devices of an event's members for its manager", async () => {
      const devices = await context.manager.list(`/events/${eventId}/devices`);
      const expectedUserIds = [DEV_USERS.staff.id, DEV_USERS.manager.id, DEV_USERS.admin.id];
      expect(devices.map((device) => device.userId).sort()).toEqual(expectedUserIds);
    });

    it("hides an event's devices from staff", async () => {
      expect((await context.staff.get(`/events/${eventId}/devices`)).status).toBe(403);
    });

    it("hides an event's devices from a manager of other events", async () => {
      const otherFair = await createFair(context.admin, ['staff']);
      expect((await context.manager.get(`/events/${otherFair.eventId}/devices`)).status).toBe(403);
    });
  });
});

describeContract('the last active administrator', (context) => {
  it('cannot be demoted', async () => {
    expect(await context.admin.put(ADMIN_PATH, { role: 'manager' })).toMatchObject(LAST_ADMINISTRATOR_REFUSAL);
  });

  it('cannot be disabled', async () => {
    expect(await context.admin.post(`${ADMIN_PATH}/disable`)).toMatchObject(LAST_ADMINISTRATOR_REFUSAL);
  });

  it('can be renamed', async () => {
    expect((await context.admin.update(ADMIN_PATH, { displayName: 'Arda Demir' })).displayName).toBe('Arda Demir');
  });

  it('is not replaced by an administrator who is only invited', async () => {
    await inviteColleague(context, { role: 'admin' });
    expect(await context.admin.put(ADMIN_PATH, { role: 'manager' })).toMatchObject(LAST_ADMINISTRATOR_REFUSAL);
  });

  it('remains when two administrators step down at the same time', async () => {
    const { id, client } = await createColleague(context, { role: 'admin' });
    const responses = await Promise.all([
      context.admin.put(ADMIN_PATH, { role: 'staff' }),
      client.put(`/users/${id}`, { role: 'staff' }),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
