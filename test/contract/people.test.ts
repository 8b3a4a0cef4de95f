import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { personSchema } from '@/domain/people/schema';
import { buildPerson, createFair, createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';

describeContract('people', (context) => {
  it('reads a person back as it was created', async () => {
    const person = await createPerson(context.staff);
    expect(personSchema.strict().parse(await context.manager.read(`/people/${person.id}`))).toEqual(person);
  });

  it('forbids creating a person at the event of others', async () => {
    expect((await context.newcomer.post('/people', buildPerson({ eventId }))).status).toBe(403);
  });

  it('requires an email or a phone number', async () => {
    const { body } = await context.staff.post('/people', buildPerson({ eventId, email: '' }));
    expect(body.fields).toEqual({ email: 'Enter an email address or a phone number.' });
  });

  it('refuses an edit that removes the only contact channel', async () => {
    const person = await createPerson(context.staff);
    expect((await context.staff.put(`/people/${person.id}`, { email: null })).status).toBe(400);
  });

  it('changes only the edited fields', async () => {
    const person = await createPerson(context.manager);
    await context.manager.update(`/people/${person.id}`, { jobTitle: 'Owner' });
    expect(await context.staff.update(`/people/${person.id}`, { company: 'New Clinic' })).toMatchObject({
      jobTitle: 'Owner',
      company: 'New Clinic',
    });
  });

  it.each([
    ['GET', undefined],
    ['PUT', { company: 'Changed' }],
  ])('hides a person from %s by a user of other events', async (method, body) => {
    const person = await createPerson(context.staff);
    expect((await context.newcomer.sendRequest(method, `/people/${person.id}`, body)).status).toBe(404);
  });

  it.each([
    ['staff', 'event', 0],
    ['staff', 'own_events', 1],
    ['manager', 'own_events', 0],
  ])('a search by %s in the scope %s finds %i people of another event of the staff', async (role, scope, count) => {
    const fair = await createFair(context.admin, ['staff']);
    const { email } = await createPerson(context.staff, { eventId: fair.eventId });
    expect(await context[role].list('/people', { eventId, scope, q: email })).toHaveLength(count);
  });

  it('searches without case and accents, in any word order', async () => {
    const { id } = await createPerson(context.staff, {
      firstName: 'İpek',
      lastName: 'Müller',
      company: 'Praxis Hauptstraße',
    });
    expect(await context.staff.list('/people', { eventId, q: 'strasse MUELLER ipek' })).toMatchObject([{ id }]);
  });

  it('treats a percent sign in a search as text', async () => {
    const { id } = await createPerson(context.staff, { company: '100% Dental' });
    expect(await context.staff.list('/people', { eventId, q: '%' })).toMatchObject([{ id }]);
  });

  it('joins the same name and email, filling gaps and keeping differences', async () => {
    const first = await createPerson(context.staff);
    const joined = await createPerson(context.manager, {
      lastName: 'AYDIN',
      email: first.email.toUpperCase(),
      company: 'Other Clinic',
      jobTitle: 'Owner',
    });
    expect(joined).toMatchObject({
      id: first.id,
      company: 'Aydın Dental',
      jobTitle: 'Owner',
      alternateValues: [{ field: 'company', value: 'Other Clinic' }],
    });
  });

  it('joins the same name and a differently written phone number', async () => {
    const first = await createPerson(context.staff, { phone: '+90 532 123 45 67' });
    expect((await createPerson(context.manager, { phone: '0532 1234567', country: 'TR' })).id).toBe(first.id);
  });

  it('joins a phone number without a country that is spaced differently', async () => {
    const first = await createPerson(context.staff, { phone: '0532 111 22 44' });
    expect((await createPerson(context.manager, { phone: '05321112244' })).id).toBe(first.id);
  });

  it.each([
    ['+90 533 111 22 33', '0533 111 22 33'],
    ['0533 111 22 34', '+90 533 111 22 34'],
    ['+90 533 111 22 35', '533 111 22 35'],
    ['+7 912 345 67 89', '8 912 345-67-89'],
  ])('joins %s and %s without a country', async (firstPhone, secondPhone) => {
    const first = await createPerson(context.staff, { phone: firstPhone });
    expect((await createPerson(context.manager, { phone: secondPhone })).id).toBe(first.id);
  });

  it('does not keep the national form of the stored phone as an alternate', async () => {
    await createPerson(context.staff, { email: null, phone: '+90 533 111 22 36' });
    const joined = await createPerson(context.manager, { email: null, phone: '0533 111 22 36' });
    expect(joined).toMatchObject({ phone: '+905331112236', alternateValues: [] });
  });

  it('does not join equal national digits of two countries', async () => {
    const first = await createPerson(context.staff, { phone: '0533 111 22 37', country: 'TR' });
    expect((await createPerson(context.manager, { phone: '0533 111 22 37', country: 'DE' })).id).not.toBe(first.id);
  });

  it('joins by an email that an earlier join kept as an alternate', async () => {
    const first = await createPerson(context.staff, { phone: '+90 532 765 43 21' });
    await createPerson(context.staff, { phone: first.phone, email: 'second@visitor.example' });
    expect((await createPerson(context.manager, { email: 'second@visitor.example' })).id).toBe(first.id);
  });

  it('keeps a joined id working', async () => {
    const first = await createPerson(context.staff);
    const joinedId = randomUUID();
    await createPerson(context.manager, { id: joinedId, email: first.email });
    expect((await context.manager.update(`/people/${joinedId}`, { jobTitle: 'Owner' })).id).toBe(first.id);
  });

  it('keeps a consent when the joined record has none', async () => {
    const first = await createPerson(context.staff, { hasMarketingConsent: true });
    const joined = await createPerson(context.manager, { email: first.email, hasMarketingConsent: false });
    expect(joined.marketingConsent).toEqual({ by: first.createdBy, at: first.createdAt });
  });

  it('does not join two people who share an address', async () => {
    const first = await createPerson(context.staff, { email: 'info@shared.example' });
    expect((await createPerson(context.staff, { firstName: 'Can', email: 'info@shared.example' })).id).not.toBe(
      first.id,
    );
  });

  it('does not join into a person whom the writer cannot reach', async () => {
    const otherFair = await createFair(context.admin, ['manager']);
    const hidden = await createPerson(context.manager, { eventId: otherFair.eventId });
    expect((await createPerson(context.staff, { email: hidden.email })).id).not.toBe(hidden.id);
  });

  it('refuses an id that belongs to another person', async () => {
    const { id } = await createPerson(context.manager);
    expect((await context.staff.post('/people', buildPerson({ id, eventId }))).status).toBe(409);
  });
});
