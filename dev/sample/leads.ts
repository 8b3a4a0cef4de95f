import dayjs from 'dayjs';
import { completeFollowUp, createFollowUp } from '@/domain/followUps/commands';
import { moveLeadStage } from '@/domain/leads/commands';
import type { LeadStage } from '@/domain/leads/schema';
import { matchPersonText, matchSearch } from '@/domain/text/search';
import { findOne } from '@/server/store/reads';
import type { DevUserName } from '../accounts';
import type { Seeder } from './seeder';

interface SampleActivity {
  /** The name of a sample visitor who has a lead. */
  visitor: string;
  minutesAgo: number;
}

interface SampleFollowUp extends SampleActivity {
  by: DevUserName;
  title: string;
  note?: string;
  dueInHours: number;
  completedMinutesAgo?: number;
}

const STAGE_MOVES: (SampleActivity & { stage: LeadStage; reason?: string })[] = [
  { visitor: 'Çağrı Öztürk', minutesAgo: 1400, stage: 'qualified' },
  { visitor: 'Çağrı Öztürk', minutesAgo: 170, stage: 'contacted', reason: 'Demo için tarih bekliyor.' },
  { visitor: 'Layla Haddad', minutesAgo: 45, stage: 'qualified', reason: 'Supplies 140 clinics.' },
  { visitor: 'Jonas Müller', minutesAgo: 26, stage: 'qualified', reason: 'Opens a second practice.' },
  { visitor: 'Jonas Müller', minutesAgo: 18, stage: 'proposal' },
];

const FOLLOW_UPS: SampleFollowUp[] = [
  {
    visitor: 'Çağrı Öztürk',
    by: 'staff',
    minutesAgo: 1520,
    title: 'Broşürü gönder',
    dueInHours: -2,
    completedMinutesAgo: 180,
  },
  { visitor: 'Çağrı Öztürk', by: 'staff', minutesAgo: 175, title: 'Demo tarihini onayla', dueInHours: -1 },
  { visitor: 'Layla Haddad', by: 'manager', minutesAgo: 48, title: 'Send the dealer price list', dueInHours: 2 },
  {
    visitor: 'Jonas Müller',
    by: 'staff',
    minutesAgo: 15,
    title: 'Call about the quotation',
    note: 'Best reached before 9:00.',
    dueInHours: 120,
  },
  { visitor: 'İpek Işık', by: 'staff', minutesAgo: 6, title: 'Scanner demo at the stand', dueInHours: 24 },
];

async function findLeadId({ dependencies }: Seeder, visitor: string): Promise<string> {
  const lead = await findOne(dependencies.store, 'leads', matchSearch(visitor, [matchPersonText]));
  if (!lead) throw new Error(`The sample visitor "${visitor}" has no lead`);
  return lead.id;
}

export async function seedLeadActivity(seeder: Seeder): Promise<void> {
  for (const { visitor, minutesAgo, ...move } of STAGE_MOVES) {
    await seeder.run('manager', moveLeadStage, { ...move, id: await findLeadId(seeder, visitor) }, minutesAgo);
  }
  const currentHour = dayjs(seeder.dependencies.clock.now()).startOf('hour');
  for (const { visitor, by, minutesAgo, dueInHours, completedMinutesAgo, ...fields } of FOLLOW_UPS) {
    const leadId = await findLeadId(seeder, visitor);
    const dueAt = currentHour.add(dueInHours, 'hour').toISOString();
    const { id } = await seeder.run(by, createFollowUp, { ...fields, leadId, dueAt }, minutesAgo);
    if (completedMinutesAgo) await seeder.run(by, completeFollowUp, { id }, completedMinutesAgo);
  }
}
