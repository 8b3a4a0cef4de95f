import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { updatePerson } from '@/domain/people/commands';
import { newPersonSchema } from '@/domain/people/schema';
import { buildPerson, createFair, createPerson, eventId } from '@/test/support/builders';
import { openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';
import { queueJoin, queueReturningVisitor } from './queueJoin';

let server, manager;

beforeAll(async () => {
  server = await startTestServer({ sample: 'fair' });
  manager = await server.signIn('manager');
});
afterAll(() => server.stop());

async function joinIntoKnownPerson(knownFields, newFields) {
  const { id, email } = await createPerson(manager, knownFields);
  const device = await openTestDevice(server, 'staff');
  const details = { ...newPersonSchema.parse(buildPerson({ email, ...newFields })), id: randomUUID(), eventId };
  await queueJoin(device.engine, device.engine.records.get('people', id), details);
  return { device, id };
}

it.each([
  ['fills empty fields', { jobTitle: 'Owner', country: 'TR' }, { jobTitle: 'Owner', country: 'TR' }],
  ['records the notice', { isPrivacyNoticeGiven: true }, { privacyNotice: { at: expect.any(String) } }],
  ['records the consent', { hasMarketingConsent: true }, { marketingConsent: { at: expect.any(String) } }],
  ['keeps a differing value', { company: 'Clinic' }, { alternateValues: [{ field: 'company', value: 'Clinic' }] }],
])('%s', async (_title, newFields, expectedFields) => {
  const { device, id } = await joinIntoKnownPerson({}, newFields);
  await device.sync();
  expect(await manager.read(`/people/${id}`)).toMatchObject(expectedFields);
});

it('queues nothing for details that the person already has', async () => {
  const { device } = await joinIntoKnownPerson({ hasMarketingConsent: true }, { lastName: 'AYDIN' });
  expect(device.listWrites()).toEqual([]);
});

it('applies a correction of a returning visitor to their record from the other event', async () => {
  const otherFair = await createFair(await server.signIn('admin'), ['staff']);
  const staff = await server.signIn('staff');
  const person = await createPerson(staff, { eventId: otherFair.eventId });
  const device = await openTestDevice(server, 'staff');
  const id = await queueReturningVisitor(device.engine, person, { id: randomUUID(), eventId });
  await device.submit(updatePerson, { id, email: 'new@clinic.example' });
  await device.sync();
  expect(await staff.list('/people', { eventId, q: 'new@clinic.example' })).toMatchObject([{ id: person.id }]);
});
