import dayjs from 'dayjs';
import { createEvent, createStand } from '@/domain/events/commands';
import { DEV_USERS } from '../accounts';
import type { Seeder } from './seeder';

export const SAMPLE_FAIR = {
  eventId: '00000000-0000-4000-8000-0000000000e1',
  standId: '00000000-0000-4000-8000-0000000000a1',
  secondStandId: '00000000-0000-4000-8000-0000000000a2',
};

/** An event on its second day, with two stands. */
export async function seedFair(seeder: Seeder): Promise<void> {
  const { eventId, standId, secondStandId } = SAMPLE_FAIR;
  const today = dayjs(seeder.dependencies.clock.now());
  await seeder.run('admin', createEvent, {
    id: eventId,
    name: `Dental Expo ${today.year()}`,
    startDate: today.subtract(1, 'day').format('YYYY-MM-DD'),
    endDate: today.add(2, 'day').format('YYYY-MM-DD'),
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    memberIds: [DEV_USERS.staff.id, DEV_USERS.manager.id, DEV_USERS.admin.id],
  });
  await seeder.run('admin', createStand, { id: standId, eventId, name: 'C-20', hall: 'Hall 4' });
  await seeder.run('admin', createStand, { id: secondStandId, eventId, name: 'F-08', hall: 'Hall 11' });
}
