import { getNameKey, isSamePerson, listContactKeys, type PersonIdentity } from '@/domain/people/identity';
import type { Person } from '@/domain/people/schema';
import type { StoreReader } from '../../store/store';
import { iterateChunks } from '../collections';
import { restorePhone } from './importedPhone';
import type { PersonValues } from './personItem';

/** A phone is looked up restored and as written, because one that could not be normalized is stored as typed. */
export function listIdentities({ firstName, lastName, email, phone, country }: PersonValues): PersonIdentity[] {
  const phones = phone ? new Set([restorePhone(phone, country), phone]) : [null];
  return [...phones].map((notation) => ({ firstName, lastName, email: email || null, phone: notation }));
}

/** A key includes the name, so that a switchboard number shared by thousands does not make a lookup linear. */
function listKeys(identity: PersonIdentity): string[] {
  return listContactKeys(identity).map((contactKey) => `${getNameKey(identity)}\n${contactKey}`);
}

/** The people that one request has read or planned. A planned version hides the stored one. */
export class PersonIndex {
  private readonly peopleById = new Map<string, Person>();
  private readonly idsByKey = new Map<string, string[]>();
  private readonly loadedValues = new Set<string>();

  constructor(private readonly reader: StoreReader) {}

  /** Reads the people who have one of `values` in `field`. Each value is queried once. */
  async loadPeople(field: 'id' | 'nameKey', values: (string | null | undefined)[], limit?: number) {
    const newValues = values.flatMap((value) => (value && !this.loadedValues.has(value) ? [value] : []));
    if (newValues.length === 0) return;
    for (const value of newValues) this.loadedValues.add(value);
    const people = await this.reader.find('people', { where: [{ field, oneOf: newValues }], limit });
    for await (const chunk of iterateChunks(people)) {
      for (const person of chunk) if (!this.peopleById.has(person.id)) this.putPerson(person);
    }
  }

  loadCandidates(identities: PersonIdentity[], limit?: number): Promise<void> {
    return this.loadPeople('nameKey', identities.map(getNameKey), limit);
  }

  putPerson(person: Person): void {
    this.peopleById.set(person.id, person);
    for (const key of listKeys(person)) this.idsByKey.set(key, [...(this.idsByKey.get(key) ?? []), person.id]);
  }

  getPerson(id: string | undefined): Person | undefined {
    return id === undefined ? undefined : this.peopleById.get(id);
  }

  /** Returns the people who are the same as one of `identities`, oldest first. */
  listSamePeople(identities: PersonIdentity[]): Person[] {
    const ids = new Set(identities.flatMap(listKeys).flatMap((key) => this.idsByKey.get(key) ?? []));
    return [...ids]
      .flatMap((id) => this.getPerson(id) ?? [])
      .filter((person) => identities.some((identity) => isSamePerson(person, identity)))
      .sort((left, right) => left.createdAt.localeCompare(right.createdAt) || left.id.localeCompare(right.id));
  }
}
