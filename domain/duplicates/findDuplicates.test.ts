import { expect, it } from 'vitest';
import { findDuplicates } from './findDuplicates';

function buildPerson(id, fields) {
  const [firstName, lastName] = (fields.name ?? 'Jürgen/Müller').split('/');
  const contact = { company: `Company${id}`, email: `${id}@visitor.example`, phone: null };
  return { id, firstName, lastName, alternateValues: [], createdAt: id, ...contact, ...fields };
}

const findReasons = (left, right) => findDuplicates([buildPerson('a', left), buildPerson('b', right)])[0]?.reasons;

it.each([
  ['Jürgen/Müller', 'Juergen/Mueller', 'same_name'],
  ['Jurgen/Muller', 'Juergen/Mueller', 'same_name'],
  ['İpek/Işık', 'IPEK/ISIK', 'same_name'],
  ['Wei/Zhang', 'Zhang/Wei', 'same_name'],
  ['Dr. med. dent. Anna/Weber', 'Anna/Weber', 'same_name'],
  ['Anna/Schmidt', 'Anna/Schmitt', 'similar_name'],
  ['Anna/Schmidt', 'Anna/Schimdt', 'similar_name'],
  ['Matthias/Weber', 'Mathias/Weber', 'similar_name'],
  ['A./Weber', 'Anna/Weber', 'similar_name'],
  ['Ayşe Nur/Kaya', 'Ayşe/Kaya', 'similar_name'],
  ['Ali/Kaya', 'Alp/Kaya', undefined],
  ['Anna/Weber', 'Jonas/Weber', undefined],
])('rates the colleagues %s and %s as %s', (leftName, rightName, expectedReason) => {
  const company = 'Zahnwerk';
  expect(findReasons({ name: leftName, company }, { name: rightName, company })?.[0]).toBe(expectedReason);
});

it('ignores the legal form of a company', () => {
  expect(findReasons({ company: 'Aydın Dental A.Ş.' }, { company: 'AYDIN DENTAL Ltd. Şti.' })).toContain(
    'same_company',
  );
});

it('matches a national phone number with its international form', () => {
  expect(findReasons({ phone: '+905321234567' }, { phone: '0532 123 45 67' })).toContain('same_phone');
});

it('suggests two names with one personal address', () => {
  const email = 'anna@zahnwerk.example';
  expect(findReasons({ name: 'Anna/Weber', email }, { name: 'Anna/Koch', email })).toEqual(['same_email']);
});

it('matches an address that an earlier merge kept as an alternate', () => {
  expect(findReasons({ alternateValues: [{ field: 'email', value: 'b@visitor.example' }] }, {})).toContain(
    'same_email',
  );
});

it('does not suggest namesakes who share nothing else', () => {
  expect(findReasons({}, {})).toBeUndefined();
});

it('does not suggest colleagues who share a mailbox and a switchboard', () => {
  const shared = { company: 'Zahnwerk', email: 'info@zahnwerk.example', phone: '+492211234567' };
  expect(findReasons({ name: 'Anna/Weber', ...shared }, { name: 'Jonas/Koch', ...shared })).toBeUndefined();
});

it('finds the one pair among 20,000 people behind one switchboard', () => {
  const people = Array.from({ length: 20_000 }, (_, index) =>
    buildPerson(String(index), { name: `First${index}/Last${index}`, phone: '+492211234567' }),
  );
  const duplicate = buildPerson('duplicate', { name: 'First777/Last777', phone: '+492211234567' });
  expect(findDuplicates([...people, duplicate]).map(({ id }) => id)).toEqual(['777:duplicate']);
});

it('lists the strongest match first', () => {
  const company = 'Zahnwerk';
  const email = 'mueller@zahnwerk.example';
  const people = [buildPerson('a', { company }), buildPerson('b', { company, email }), buildPerson('c', { email })];
  expect(findDuplicates(people).map(({ id }) => id)).toEqual(['b:c', 'a:b']);
});
