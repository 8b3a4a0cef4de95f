import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { createConversation } from '@/domain/conversations/commands';
import { addEventMember, removeEventMember, updateEvent } from '@/domain/events/commands';
import { buildConversation, buildPerson, createFair } from '../support/builders';
import { describeContract } from '../support/contract';
import { openTestDevice } from '../support/testDevice';

const { staff, manager, newcomer } = DEV_USERS;
const listIds = (records) => records.map((record) => record.id);

describeContract('event administration', (context) => {
  let eventId;
  let standId;
  beforeEach(async () => {
    ({ eventId, standId } = await createFair(context.admin, ['staff', 'manager']));
  });

  describe('editing', () => {
    it('changes only the fields that the request names', async () => {
      expect(await context.admin.update(`/events/${eventId}`, { currency: 'try' })).toMatchObject({
        currency: 'TRY',
        timeZone: 'Europe/Istanbul',
        memberIds: [staff.id, manager.id],
        archived: false,
      });
    });

    it.each([
      ['timeZone', 'Europe/Atlantis'],
      ['currency', 'EURO'],
      ['endDate', '2026-05-05'],
      ['name', ' '],
    ])('refuses %s "%s"', async (field, value) => {
      const { body } = await context.admin.put(`/events/${eventId}`, { [field]: value });
      expect(Object.keys(body.fields)).toEqual([field]);
    });

    it('creates a stand from the fields of the specification', async () => {
      const stand = { eventId, name: 'A-1', hall: 'Hall 2' };
      expect(await context.admin.post('/stands', stand)).toMatchObject({ status: 201, body: stand });
    });
  });

  describe('members', () => {
    const getMemberPath = (user) => `/events/${eventId}/members/${user.id}`;
    const readMemberIds = async () => (await context.admin.read(`/events/${eventId}`)).memberIds;

    it('gives an added member access to the event', async () => {
      await context.admin.update(getMemberPath(newcomer));
      expect((await context.newcomer.get(`/events/${eventId}`)).status).toBe(200);
    });

    it('lists a member once when they are added again', async () => {
      await context.admin.update(getMemberPath(staff));
      expect(await readMemberIds()).toEqual([staff.id, manager.id]);
    });

    it('revokes the access of a removed member', async () => {
      await context.admin.sendRequest('DELETE', getMemberPath(staff));
      expect((await context.staff.get(`/events/${eventId}`)).status).toBe(403);
    });

    it('accepts the removal of an account that is not a member', async () => {
      expect((await context.admin.sendRequest('DELETE', getMemberPath(newcomer))).status).toBe(200);
    });

    it('refuses to add an unknown account', async () => {
      expect((await context.admin.put(getMemberPath({ id: randomUUID() }))).status).toBe(400);
    });

    it.each(['PUT', 'DELETE'])('forbids %s of a membership to a manager', async (method) => {
      expect((await context.manager.sendRequest(method, getMemberPath(staff))).status).toBe(403);
    });

    it('replaces all members when an edit contains memberIds', async () => {
      await context.admin.update(`/events/${eventId}`, { memberIds: [newcomer.id] });
      expect(await readMemberIds()).toEqual([newcomer.id]);
    });

    it('applies the membership changes of two devices that were offline', async () => {
      const firstDevice = await openTestDevice(context, 'admin');
      const secondDevice = await openTestDevice(context, 'admin');
      await firstDevice.submit(addEventMember, { id: eventId, userId: newcomer.id });
      await secondDevice.submit(removeEventMember, { id: eventId, userId: staff.id });
      await firstDevice.sync();
      await secondDevice.sync();
      expect(await readMemberIds()).toEqual([manager.id, newcomer.id]);
    });

    it('keeps a new member when an earlier offline rename arrives', async () => {
      const device = await openTestDevice(context, 'admin');
      await device.submit(updateEvent, { id: eventId, name: 'Renamed' });
      await context.admin.update(getMemberPath(newcomer));
      await device.sync();
      expect(await context.newcomer.read(`/events/${eventId}`)).toMatchObject({ name: 'Renamed' });
    });
  });

  describe.each(['events', 'stands'])('archiving %s', (collection) => {
    const getId = () => (collection === 'events' ? eventId : standId);
    const getPath = () => `/${collection}/${getId()}`;
    const setArchived = (archived) => context.admin.update(getPath(), { archived });
    const listVisibleIds = async (query) => listIds(await context.staff.list(`/${collection}`, { eventId, ...query }));

    it('omits an archived record from the list', async () => {
      await setArchived(true);
      expect(await listVisibleIds()).not.toContain(getId());
    });

    it('lists an archived record on request', async () => {
      await setArchived(true);
      expect(await listVisibleIds({ includeArchived: true })).toContain(getId());
    });

    it('lists a restored record again', async () => {
      await setArchived(true);
      await setArchived(false);
      expect(await listVisibleIds()).toContain(getId());
    });

    it('forbids it to a manager', async () => {
      expect((await context.manager.put(getPath(), { archived: true })).status).toBe(403);
    });

    it('offers no deletion', async () => {
      expect((await context.admin.sendRequest('DELETE', getPath())).body.code).toBe('unknown_route');
    });

    it('accepts a conversation that was still queued', async () => {
      const device = await openTestDevice(context, 'staff', eventId);
      const id = randomUUID();
      const person = buildPerson({ id: randomUUID() });
      await device.submit(createConversation, buildConversation({ id, eventId, standId, person }));
      await setArchived(true);
      await device.sync();
      expect(listIds(await context.manager.list('/conversations', { eventId, standId }))).toEqual([id]);
    });
  });
});
