import { compareByCreation } from '@/domain/overview/activity';
import { getAttendanceId } from '@/domain/people/attendees';
import { listIdentityKeys, listMatchingKeys } from '@/domain/people/identity';
import type { Attendance, Person } from '@/domain/people/schema';
import { findByKeys, getBadgeKey } from '../../store/lookupDigests';
import { findByIds } from '../../store/reads';
import type { StoreReader } from '../../store/store';
import { restorePhone } from './importedPhone';
import type { PersonValues } from './personItem';

export function listRowKeys({ firstName, lastName, email, phone, country }: PersonValues): string[] {
  return listMatchingKeys({ firstName, lastName, email, phone: phone && restorePhone(phone, country) });
}

/** The people that one request has read or planned, with their attendance. A planned version hides the stored one. */
export class PersonIndex {
  readonly attendancesByPersonId = new Map<string, Attendance>();
  private readonly peopleById = new Map<string, Person>();
  private readonly keysByPersonId = new Map<string, string[]>();
  private readonly personIdsByKey = new Map<string, string[]>();
  private readonly personIdsByBadgeId = new Map<string, string>();

  constructor(
    private readonly reader: StoreReader,
    private readonly eventId: string,
  ) {}

  async loadByIds(ids: string[]): Promise<void> {
    await this.addStoredPeople(await findByIds(this.reader, 'people', ids));
  }

  async loadByKeys(keys: string[]): Promise<void> {
    await this.addStoredPeople(await findByKeys(this.reader, 'people', keys));
  }

  async loadByBadges(badgeIds: string[]): Promise<void> {
    const keys = badgeIds.map((badgeId) => getBadgeKey(this.eventId, badgeId));
    const attendances = await findByKeys(this.reader, 'attendances', keys);
    await this.loadByIds(attendances.map(({ personId }) => personId));
  }

  putPerson(person: Person): void {
    const keys = listIdentityKeys(person);
    this.peopleById.set(person.id, person);
    this.keysByPersonId.set(person.id, keys);
    for (const key of keys) this.personIdsByKey.set(key, [...(this.personIdsByKey.get(key) ?? []), person.id]);
  }

  putAttendance(attendance: Attendance): void {
    this.attendancesByPersonId.set(attendance.personId, attendance);
    for (const badgeId of attendance.badgeIds) this.personIdsByBadgeId.set(badgeId, attendance.personId);
  }

  getPerson(id: string): Person | undefined {
    return this.peopleById.get(id);
  }

  getBadgeHolder(badgeId: string): Person | undefined {
    return this.getPerson(this.personIdsByBadgeId.get(badgeId) ?? '');
  }

  /** Returns the people who currently have one of `keys`, oldest first. */
  listSamePeople(keys: string[]): Person[] {
    const ids = keys.flatMap((key) =>
      (this.personIdsByKey.get(key) ?? []).filter((id) => this.keysByPersonId.get(id)?.includes(key)),
    );
    return [...new Set(ids)].flatMap((id) => this.getPerson(id) ?? []).sort(compareByCreation);
  }

  private async addStoredPeople(people: Person[]): Promise<void> {
    const newPeople = people.filter(({ id }) => !this.peopleById.has(id));
    for (const person of newPeople) this.putPerson(person);
    const attendanceIds = newPeople.map(({ id }) => getAttendanceId(this.eventId, id));
    for (const attendance of await findByIds(this.reader, 'attendances', attendanceIds)) this.putAttendance(attendance);
  }
}
