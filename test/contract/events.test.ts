import { expect, it } from 'vitest';
import { createFair, eventId, standId } from '../support/builders';
import { describeContract } from '../support/contract';

const SPEC_EVENT = { name: 'Spring Fair', startDate: '2027-03-16', endDate: '2027-03-20', memberIds: [] };

describeContract('events and stands', (context) => {
  it('lets an administrator create an event', async () => {
    expect(await context.admin.post('/events', SPEC_EVENT)).toMatchObject({ status: 201, body: SPEC_EVENT });
  });

  it('lets an administrator rename a stand without changing its hall', async () => {
    expect(await context.admin.update(`/stands/${standId}`, { name: 'C-21' })).toMatchObject({
      name: 'C-21',
      hall: 'Hall 4',
    });
  });

  it.each([
    ['POST', '/events', SPEC_EVENT],
    ['PUT', `/events/${eventId}`, { name: 'Renamed' }],
    ['POST', '/stands', { eventId, name: 'A-1' }],
    ['PUT', `/stands/${standId}`, { name: 'A-1' }],
  ])('forbids %s %s to a manager', async (method, path, body) => {
    expect((await context.manager.sendRequest(method, path, body)).status).toBe(403);
  });

  it('refuses an end before the start', async () => {
    const { body } = await context.admin.post('/events', { ...SPEC_EVENT, endDate: '2027-03-01' });
    expect(body.fields).toEqual({ endDate: 'The end cannot be before the start.' });
  });

  it('lists only the events that a user belongs to', async () => {
    await createFair(context.admin, ['manager']);
    expect(await context.staff.read('/events')).toMatchObject({ items: [{ id: eventId }], nextPage: null });
  });

  it('lists the stands of an event to a member', async () => {
    expect(await context.staff.list('/stands', { eventId })).toHaveLength(2);
  });

  it('forbids the stands of an event to others', async () => {
    expect((await context.newcomer.get('/stands', { eventId })).status).toBe(403);
  });
});
