import { randomUUID } from 'node:crypto';
import { createConversation } from '@/domain/conversations/commands';
import type { ConversationFields } from '@/domain/conversations/schema';
import { createPerson } from '@/domain/people/commands';
import type { DevUserName } from '../accounts';
import { SAMPLE_FAIR } from './fair';
import type { Seeder } from './seeder';

/** Each row is "first name|last name|company|job title|email|phone|country". All people are invented. */
function parsePerson(row: string) {
  const [firstName = '', lastName = '', company = '', jobTitle, email, phone, country] = row.split('|');
  return { firstName, lastName, company, jobTitle, email, phone, country };
}

interface SampleVisit extends Partial<ConversationFields> {
  person: string;
  by: DevUserName;
  minutesAgo: number;
  isLead: boolean;
}

const VISITS: SampleVisit[] = [
  {
    person: 'Sofia|Lindqvist|Nordic Dental Media|Account manager|sofia@nordicdental.example||SE',
    by: 'manager',
    minutesAgo: 1620,
    isLead: false,
    type: 'advertising',
    generalNote: 'Offers a half page in the autumn issue.',
  },
  {
    person: 'Çağrı|Öztürk|Ege Ortodonti|Ortodontist|cagri@egeortodonti.example|+905320000102|TR',
    by: 'staff',
    minutesAgo: 1530,
    isLead: true,
    interestAreas: ['orthodontic', 'oral_scanner'],
    topics: ['Training', 'Pricing'],
    interestNote: 'İki şube için tarayıcı arıyor.',
  },
  {
    person: 'Katrin|Weiß|Zahnzentrum Bergstraße|Praxisinhaberin|k.weiss@bergstrasse.example|+4915100000103|DE',
    by: 'manager',
    minutesAgo: 1475,
    isLead: true,
    interestAreas: ['bone_graft_membrane'],
    topics: ['Samples'],
    generalNote: 'Möchte Muster der resorbierbaren Membran.',
  },
  {
    person: 'Marco|Bellini|Studio Bellini|Owner|marco@studiobellini.example||IT',
    by: 'staff',
    minutesAgo: 95,
    isLead: false,
    type: 'purchasing',
    generalNote: 'Sells sterile packaging.',
  },
  {
    person: 'Layla|Haddad|Gulf Dental Supply|Purchasing director|layla@gulfdental.example|+971500000104|AE',
    by: 'manager',
    minutesAgo: 52,
    isLead: true,
    type: 'distributor_dealer',
    interestAreas: ['two_stage', 'compressive'],
    topics: ['Pricing', 'Exclusivity'],
    generalNote: 'Wants the dealer price list and the registration documents.',
  },
  {
    person: 'Jonas|Müller|Praxis am Dom|Oral surgeon|j.mueller@praxisamdom.example|+4915100000105|DE',
    by: 'staff',
    minutesAgo: 30,
    isLead: true,
    interestAreas: ['two_stage'],
    topics: ['Pricing'],
    interestNote: 'Is changing systems in spring.',
  },
  {
    person: 'İpek|Işık|Boğaziçi Diş Kliniği|Diş hekimi|ipek@bogazicidis.example|+905320000106|TR',
    by: 'staff',
    minutesAgo: 8,
    isLead: true,
    interestAreas: ['two_stage', 'oral_scanner'],
    topics: ['Pricing', 'Training'],
    interestNote: 'Places about 300 implants a year.',
  },
];

const EXPECTED_ATTENDEES = [
  'Anke|Müllerschön|Dentallabor Nord|Zahntechnikerin|anke@labornord.example||DE',
  'Samuel|Mueller|Lakeside Implants||samuel@lakeside.example||CH',
];

export async function seedVisitors(seeder: Seeder): Promise<void> {
  const { eventId, standId } = SAMPLE_FAIR;
  for (const row of EXPECTED_ATTENDEES) await seeder.run('manager', createPerson, { ...parsePerson(row), eventId });
  for (const { person, by, minutesAgo, isLead, type = 'sales', ...fields } of VISITS) {
    const input = {
      ...fields,
      type,
      eventId,
      standId,
      person: parsePerson(person),
      leadId: isLead ? randomUUID() : undefined,
    };
    await seeder.run(by, createConversation, input, minutesAgo);
  }
}
