import { randomUUID } from 'node:crypto';
import { buildPerson, createConversation, createPerson, eventId } from '../support/builders';
import { expect, test } from './support/fixtures';

test('a manager merges one pair and dismisses another while a phone is offline', async ({ server, openDevice }) => {
  const client = await server.signIn('manager');
  const captureLead = (fields) => createConversation(client, { leadId: randomUUID(), person: buildPerson(fields) });
  const { personId } = await captureLead({ email: 'info@aydin.example' });
  await captureLead({ firstName: 'Elif Nur', email: 'elif@aydin.example' });
  await createPerson(client, { firstName: 'Daniel', lastName: 'Weber', company: 'Zahnwerk' });
  await createPerson(client, { firstName: 'Daniela', lastName: 'Weber', company: 'Zahnwerk GmbH' });

  const phone = await openDevice('staff');
  await phone.goOffline();
  await phone.tap('New conversation');
  await phone.fillFields({ 'Or find someone you know': 'elif nur' });
  await phone.tap(/^Elif Nur Aydın/);
  await phone.tap('Save');
  await expect(phone.getText('Pending sync')).toBeVisible();

  const laptop = await openDevice('manager');
  await laptop.page.goto(`${server.url}/app/duplicates`);
  await expect(laptop.getText('2 likely pairs')).toBeVisible();
  await laptop.tap(laptop.getRows('duplicate-row').filter({ hasText: 'Daniela' }));
  await laptop.tap('Not the same');
  await expect(laptop.getText('1 likely pair')).toBeVisible();
  await laptop.tap(laptop.getRows('duplicate-row'));
  await laptop.tap(laptop.getByRole('radio', 'elif@aydin.example'));
  await laptop.tap('Merge');
  await laptop.tap('Merge now');
  await expect(laptop.getText('No duplicates found')).toBeVisible();
  expect(await client.read(`/people/${personId}`)).toMatchObject({ firstName: 'Elif', email: 'elif@aydin.example' });

  await phone.goOnline();
  await expect(phone.getText('Pending sync')).toHaveCount(0);
  await expect(phone.getRows('conversation-row').filter({ hasText: 'Elif Aydın' })).toHaveCount(3);
  expect(await client.list('/conversations', { eventId, personId })).toHaveLength(3);
  expect(await client.list('/leads', { eventId })).toHaveLength(1);
});
