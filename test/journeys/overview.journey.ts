import { readCode } from '@/domain/contacts/readCode';
import { buildPerson, createConversation, createFair, createLead } from '../support/builders';
import { readCsvRows, readSheets } from '../support/exports';
import { createQuotation } from '../support/quotations';
import { expect, test } from './support/fixtures';

const formatEventTime = (timestamp) =>
  new Date(timestamp).toLocaleTimeString('en-GB', { timeZone: 'Europe/Berlin', timeStyle: 'short' });

test("a manager reads the overview in the event's time zone, also offline", async ({ openDevice, server }) => {
  const staff = await server.signIn('staff');
  const { id: leadId, personId } = await createLead(staff);
  const { updatedAt } = await createQuotation(staff, { personId });
  for (const time of ['08:15', '08:45', '12:00'])
    await createConversation(staff, { personId, createdAt: `2026-05-06T${time}:00Z` });
  const { lastActivityAt } = await staff.read(`/leads/${leadId}`);
  server.clock.offsetMs = 20 * 60_000;

  const device = await openDevice('manager', { timezoneId: 'America/New_York' });
  await device.tap('Event overview');
  await expect(device.getButton(/^1 of 2 phones up to date Deniz Kaya/)).toBeVisible();

  await device.goOffline();
  await device.reloadAt(/\/overview$/);
  await expect(device.getButton('3 Conversations')).toBeVisible();
  await device.tap('10:00–11:00: 2 conversations');
  await expect(device.getRows('conversation-row')).toHaveText([/10:45/, /10:15/]);
  await device.tap('Back');
  await device.tap(/^1 lead with no next step/);
  await expect(device.getRows('lead-row')).toContainText([formatEventTime(lastActivityAt)]);
  await device.tap('Back');
  await device.tap('€360 Quoted');
  await expect(device.getRows('quotation-row')).toHaveText([new RegExp(`€360.00.*${formatEventTime(updatedAt)}`)]);
  await device.tap('Back');
  await device.tap(/^1 of 2 phones up to date/);
  await expect(device.getText('This is the last known state')).toBeVisible();
  await expect(device.getRows('device-row')).toHaveText([/Deniz Kaya.*Not up to date/, /Miriam Vogt.*Up to date/]);
});

test('staff have no overview, but share a person as a vCard', async ({ openDevice, server }) => {
  const person = buildPerson();
  const { personId } = await createConversation(await server.signIn('staff'), { person });
  const device = await openDevice('staff');
  await expect(device.getButton('Event overview')).toHaveCount(0);
  await device.page.goto(`${server.url}/app/overview`);
  await expect(device.getText('You cannot open this')).toBeVisible();

  await device.page.goto(`${server.url}/app/people/${personId}`);
  const vCard = await device.downloadFile('Share contact');
  expect(readCode(vCard.toString()).contact).toMatchObject(person);
});

test('an event is exported from its overview, and an archived one from Admin', async ({ openDevice, server }) => {
  const admin = await server.signIn('admin');
  await createLead(admin, { person: buildPerson({ phone: '+905321234567' }) });
  const { eventId } = await createFair(admin, []);
  await createLead(admin, { eventId, person: buildPerson({ company: 'Boğaziçi Diş' }) });
  await admin.update(`/events/${eventId}`, { archived: true });

  const device = await openDevice('admin');
  await device.tap('Event overview');
  await device.tap('Export');
  const sheets = await readSheets(await device.downloadFile('Export Excel file'));
  expect(sheets.Leads).toMatchObject([{ 'Last name': 'Aydın', Phone: '+905321234567' }]);

  await device.page.goto(`${server.url}/app/admin/events/${eventId}`);
  await device.tap(/^Export/);
  expect(readCsvRows(await device.downloadFile('Export CSV file'))).toMatchObject([{ Company: 'Boğaziçi Diş' }]);
});
