import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newPersonSchema } from '@/domain/people/schema';
import { buildPerson, createPerson, eventId } from '@/test/support/builders';
import { openTestDevice } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';
import { queueJoin } from './queueJoin';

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

it('fills empty fields, records both consents and keeps a differing value', async () => {
  const fields = { phone: '+905321234567', jobTitle: 'Owner', country: 'TR' };
  const consents = { isPrivacyNoticeGiven: true, hasMarketingConsent: true };
  const { device, id } = await joinIntoKnownPerson({}, { ...fields, ...consents, company: 'New Clinic' });
  await device.sync();
  expect(await manager.read(`/people/${id}`)).toMatchObject({
    ...fields,
    privacyNotice: { at: expect.any(String) },
    marketingConsent: { at: expect.any(String) },
    alternateValues: [{ field: 'company', value: 'New Clinic' }],
  });
});

it('queues nothing for details that the person already has', async () => {
  const { device } = await joinIntoKnownPerson({ hasMarketingConsent: true }, { lastName: 'AYDIN' });
  expect(device.listWrites()).toEqual([]);
});
