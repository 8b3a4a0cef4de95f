import type { Person } from '@/domain/people/schema';
import { findLinkedRecords, listIds } from '@/domain/personalData/linkedRecords';
import { findAttendedEvents } from '@/domain/personalData/profile';
import { runStoreReading } from '../../store/reads';
import type { StoreReader } from '../../store/store';

export type PersonalData = Awaited<ReturnType<typeof collectPersonalData>>;

export async function collectPersonalData(reader: StoreReader, people: Person[], exportedAt: string) {
  const { aliases, ...linked } = await runStoreReading(reader, findLinkedRecords(listIds(people)));
  const attendedEvents = await runStoreReading(reader, findAttendedEvents(linked.attendances));
  const events = attendedEvents.map(({ id, name, startDate, endDate, timeZone }) => ({
    id,
    name,
    startDate,
    endDate,
    timeZone,
  }));
  return { exportedAt, people, events, ...linked };
}
