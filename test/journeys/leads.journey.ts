import { buildPerson, createLead, eventId } from '../support/builders';
import { createQuotation } from '../support/quotations';
import { VISITOR_FIELDS } from './support/conversations';
import { expect, test } from './support/fixtures';

async function addLeadWithFollowUp(device, title) {
  await device.openTab('Leads');
  await device.tap('New lead');
  await device.tap('Type it in');
  await device.fillFields(VISITOR_FIELDS);
  await device.tap('Save and continue');
  await device.tap('Save');
  await device.tap('Create follow-up');
  await device.fillFields({ Title: title });
  await device.tap('Save');
  await expect(device.getRows('timeline-entry').first()).toContainText('Pending sync');
}

test('a manager moves a lead, and staff see its history but cannot move it', async ({ openDevice, server }) => {
  await createLead(await server.signIn('staff'));
  const [manager, staff] = await Promise.all([openDevice('manager'), openDevice('staff')]);
  for (const device of [manager, staff]) {
    await device.openTab('Leads');
    await device.tap(device.getRows('lead-row'));
  }

  await manager.tap('Move to Qualified');
  await manager.fillFields({ 'Reason (optional)': 'Opens a second practice' });
  await manager.tap('Save');

  await expect(staff.getRows('timeline-entry')).toHaveText([
    /Moved to Qualified.*Miriam Vogt.*Opens a second practice/,
    /Lead created.*Deniz Kaya/,
  ]);
  await expect(staff.getByRole('group', 'Current stage: Qualified')).toBeVisible();
  await expect(staff.getButton(/Move to|Mark lost|Change owner/)).toHaveCount(0);
});

test('two offline leads for one visitor become one person and one lead with both follow-ups', async ({
  openDevice,
  server,
}) => {
  const devices = await Promise.all([openDevice('staff'), openDevice('manager')]);
  for (const [index, device] of devices.entries()) {
    await device.goOffline();
    await addLeadWithFollowUp(device, `From device ${index}`);
  }
  for (const device of devices) await device.goOnline();

  for (const device of devices) {
    await expect(device.getRows('timeline-entry').filter({ hasText: 'From device' })).toHaveCount(2);
  }
  const client = await server.signIn('manager');
  const leads = await client.list('/leads', { eventId });
  expect(leads).toHaveLength(1);
  expect(await client.list('/people', { eventId })).toHaveLength(1);
  expect(await client.list('/followups', { eventId, leadId: leads[0].id })).toHaveLength(2);
});

test('a second lead for a person opens the first', async ({ openDevice, server }) => {
  await createLead(await server.signIn('manager'));
  const device = await openDevice('staff');
  await device.openTab('Leads');
  await device.tap('New lead');
  await device.fillFields({ 'Or find someone you know': 'elif' });
  await device.tap(device.getRows('person-row'));
  await device.tap('Open lead');

  await expect(device.getText('Owner: Miriam Vogt')).toBeVisible();
});

test('the screen of a person opens their lead', async ({ openDevice, server }) => {
  const manager = await server.signIn('manager');
  const { personId } = await createLead(manager);
  await createQuotation(manager, { personId });
  const device = await openDevice('staff');
  await device.openTab('Quotes');
  await device.tap(device.getRows('quotation-row'));
  await device.tap(/Elif Aydın.*Valid until/);
  await device.tap(/^Open lead/);

  await expect(device.getText('Owner: Miriam Vogt')).toBeVisible();
});

test('a lead with a new owner leaves the list and the counts of the previous owner', async ({ openDevice, server }) => {
  await createLead(await server.signIn('staff'));
  await createLead(await server.signIn('manager'), { person: buildPerson({ firstName: 'Selin' }) });
  const device = await openDevice('manager');
  await device.openTab('Leads');
  await device.tap('Owner: All owners');
  await device.tap(device.getByRole('radio', 'Deniz Kaya 1'));
  await device.tap(device.getByRole('radio', 'New 1'));
  await device.tap(/Elif Aydın.*No next step/);
  await device.tap('Change owner');
  await device.tap(device.getByRole('radio', 'Arda Yalçın'));
  await device.tap('Back');

  await expect(device.getByRole('radio', 'New 0')).toBeChecked();
  await expect(device.getRows('lead-row')).toHaveCount(0);
});

test('a search shows the name of its first lead above the keyboard of a small phone', async ({
  openDevice,
  server,
}) => {
  await createLead(await server.signIn('staff'));
  const device = await openDevice('staff');
  await device.openTab('Leads');
  await device.page.setViewportSize({ width: 320, height: 310 });

  await device.fillFields({ 'Name, company or email': 'elif' });

  await expect(device.getRows('lead-row').getByText('Elif Aydın')).toBeInViewport({ ratio: 1 });
});
