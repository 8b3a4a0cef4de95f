import { buildPerson, createConversation, createFair, createPerson, eventId } from '../support/builders';
import { logConversation, startConversation, VISITOR_FIELDS, VISITOR_VCARD } from './support/conversations';
import { expect, test } from './support/fixtures';

test('acceptance check 3: a person with no email and no phone is refused', async ({ openDevice, server }) => {
  const device = await openDevice('staff');
  await startConversation(device, { ...VISITOR_FIELDS, Email: '' });

  await expect(device.getText('Enter an email address or a phone number.')).toBeVisible();
  await expect(device.getField('Company')).toHaveValue('Aydın Dental');
  expect(await (await server.signIn('manager')).list('/people', { eventId })).toEqual([]);
});

test('acceptance check 4: a vCard QR code fills in name, company and email', async ({ openDevice, camera }) => {
  await camera.showQrCode(VISITOR_VCARD);
  const device = await openDevice('staff');
  await device.tap('New conversation');
  await device.tap('Scan code');

  await expect(device.getField('First name')).toHaveValue('Lukas');
  await expect(device.getField('Last name')).toHaveValue('Schäfer');
  await expect(device.getField('Company')).toHaveValue('Zahnwerk Süd GmbH');
  await expect(device.getField('Email')).toHaveValue('lukas@zahnwerk.example');
});

test('acceptance check 5: an interest note without an area stays apart from the general note', async ({
  openDevice,
}) => {
  const device = await openDevice('staff');
  await logConversation(device, VISITOR_FIELDS, {
    'Interest note': 'Curious about guided surgery',
    'General note': 'Call after 3 pm',
  });
  await device.tap(device.getRows('conversation-row'));

  await expect(device.getByRole('group', 'Interest note')).toHaveText(/^Interest note\s*Curious about guided surgery$/);
  await expect(device.getByRole('group', 'General note')).toHaveText(/^General note\s*Call after 3 pm$/);
});

test('the person form offers the same person, who receives what was typed', async ({ openDevice, server }) => {
  const manager = await server.signIn('manager');
  const person = await createPerson(manager, { email: VISITOR_FIELDS.Email });
  const device = await openDevice('staff');
  await device.tap('New conversation');
  await device.tap('Type it in');
  await device.fillFields({ ...VISITOR_FIELDS, 'Last name': 'AYDIN', Company: '', Phone: '+90 532 123 45 67' });
  await device.tap(device.getByRole('checkbox', /^Agrees to marketing/));
  await device.tap('Use this person');
  await device.tap('Save');

  await expect.poll(() => manager.list('/conversations', { eventId })).toMatchObject([{ personId: person.id }]);
  expect(await manager.list('/people', { eventId })).toMatchObject([
    { phone: '+905321234567', marketingConsent: { at: expect.any(String) }, alternateValues: [] },
  ]);
});

test('a visitor of another event is found, and their form waits as a draft when the event changes', async ({
  openDevice,
  server,
}) => {
  const fair = await createFair(await server.signIn('admin'), ['staff']);
  const client = await server.signIn('staff');
  const person = await createPerson(client, { eventId: fair.eventId });
  const device = await openDevice('staff');
  await device.tap('New conversation');
  await device.fillFields({ 'Or find someone you know': 'elif' });
  await device.tap('Search your other events');
  await device.tap(/^Elif Aydın/);
  await device.fillFields({ 'General note': 'Second visit' });

  await device.tap(/Change event or stand/);
  await device.tap(device.getByRole('radio', /Istanbul Dental Show/));
  await device.tap('B-12');
  await expect(device.getText(/kept as a draft at Dental Expo/)).toBeVisible();

  await device.tap(/Change event or stand/);
  await device.tap(device.getByRole('radio', /Dental Expo/));
  await device.tap(/Hall 4, C-20/);
  await device.tap('Continue');
  await device.tap('Save');
  await expect
    .poll(() => client.list('/conversations', { eventId }))
    .toMatchObject([{ personId: person.id, generalNote: 'Second visit' }]);
});

test('a saved conversation comes into view in a list that was filtered and scrolled', async ({
  openDevice,
  server,
}) => {
  const client = await server.signIn('staff');
  const buildFields = () => ({ type: 'advertising', person: buildPerson({ firstName: 'Earlier' }) });
  await Promise.all(Array.from({ length: 20 }, () => createConversation(client, buildFields())));
  const device = await openDevice('staff');
  await device.tap(device.getByRole('radio', 'Advertising'));
  const topRow = device.getRows('conversation-row').first();
  await topRow.hover();
  await device.page.mouse.wheel(0, 1000);
  await expect(device.getText(/^Today/)).not.toBeInViewport();
  await logConversation(device);

  await expect(device.getButton(/^Elif Aydın/)).toBeInViewport();
});

test('a new person can be corrected from the second step', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startConversation(device);
  await device.fillFields({ 'General note': 'Typed before the correction' });
  await device.tap('Edit person');
  await device.fillFields({ Company: 'Aydın Klinik' });
  await device.tap('Save and continue');
  await expect(device.getField('General note')).toHaveValue('Typed before the correction');
  await device.tap('Save');

  await expect(device.getRows('conversation-row')).toContainText('Aydın Klinik');
});

test('a typed topic is saved even if it was not confirmed', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await startConversation(device);
  await device.tap('Add topic');
  await device.fillFields({ 'New topic': 'Leasing' });
  await device.tap('Save');
  await device.tap(device.getRows('conversation-row'));

  await expect(device.getByRole('group', 'Topics')).toContainText('Leasing');
});

test('an edited conversation shows its new values', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await logConversation(device);
  await device.tap(device.getRows('conversation-row'));
  await device.tap('Edit conversation');
  await device.tap(device.getByRole('checkbox', 'Oral Scanner'));
  await device.tap('Save');

  await expect(device.getByRole('heading', 'Conversation')).toBeVisible();
  await expect(device.getByRole('group', 'Interest areas')).toContainText('Oral Scanner');
});

test('an edited person shows a formatted phone number', async ({ openDevice }) => {
  const device = await openDevice('staff');
  await logConversation(device);
  await device.tap(device.getRows('conversation-row'));
  await device.tap(/^Elif Aydın/);
  await device.tap('Edit');
  await device.fillFields({ Phone: '0532 123 45 67' });
  await device.tap(/^Country/);
  await device.fillFields({ Search: 'turkei' });
  await device.tap(device.getByRole('radio', 'Türkiye'));
  await device.tap('Save');

  await expect(device.getByRole('group', 'Phone')).toContainText('+90 532 123 45 67');
});

test('staff cannot edit the conversation of a colleague', async ({ openDevice, server }) => {
  await createConversation(await server.signIn('manager'));
  const device = await openDevice('staff');
  await device.tap(device.getRows('conversation-row'));

  await expect(device.getText('Miriam Vogt')).toBeVisible();
  await expect(device.getButton('Edit conversation')).toHaveCount(0);
});

test.describe('with the sample visitors', () => {
  test.use({ serverOptions: { sample: 'full' } });

  test('acceptance check 2: a typed person with no job title appears at the top of the list', async ({
    openDevice,
  }) => {
    const device = await openDevice('staff');
    await logConversation(device);
    await expect.poll(async () => (await device.readRowTexts('conversation-row'))[0]).toContain('Elif Aydın');
  });

  test('search ignores case and accents', async ({ openDevice }) => {
    const device = await openDevice('staff');
    await device.fillFields({ 'Name, company or note': 'isik' });
    await expect(device.getRows('conversation-row')).toHaveText([/İpek Işık/]);
  });

  test('the type filter narrows the list', async ({ openDevice }) => {
    const device = await openDevice('staff');
    await device.tap(device.getByRole('radio', 'Purchasing'));
    await expect(device.getRows('conversation-row')).toHaveText([/Marco Bellini/]);
  });

  test('a known person shows who met them', async ({ openDevice }) => {
    const device = await openDevice('manager');
    await device.tap('New conversation');
    await device.fillFields({ 'Or find someone you know': 'dom mueller' });
    await expect(device.getRows('person-row')).toHaveText([/Jonas Müller.*Met by Deniz Kaya/]);
  });
});
