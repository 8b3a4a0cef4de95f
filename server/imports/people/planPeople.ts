import { randomUUID } from 'node:crypto';
import type { PersonIdentity } from '@/domain/people/identity';
import { getFullName, type Attendance, type Person } from '@/domain/people/schema';
import { matchFields } from '@/domain/records/query';
import { haveSameSpelling } from '@/domain/text/search';
import type { StoreReader } from '../../store/store';
import { iterateChunks } from '../collections';
import { catchRowError, RowError } from '../notes';
import type { PlannedEntry } from '../plan';
import type { TableRow } from '../tableRow';
import { applyPersonItem, type PeopleImportContext } from './applyPersonItem';
import { listIdentities, PersonIndex } from './personIndex';
import { getRowName, readPersonValues, type PersonValues } from './personItem';

interface PersonRow {
  rowNumber: number;
  values: PersonValues;
  identities: PersonIdentity[];
}

function readPersonRow(row: TableRow): PersonRow {
  const values = readPersonValues(row);
  return { rowNumber: row.rowNumber, values, identities: listIdentities(values) };
}

/** Matches rows to people as if the rows before them had already been imported. */
class PeopleMatcher {
  private readonly people: PersonIndex;
  private readonly attendancesByPersonId = new Map<string, Attendance>();
  private readonly personIdsByBadgeId = new Map<string, string>();
  private readonly rowNumbersByPersonId = new Map<string, number>();

  constructor(
    private readonly reader: StoreReader,
    private readonly context: PeopleImportContext,
  ) {
    this.people = new PersonIndex(reader);
  }

  async loadAttendances(): Promise<void> {
    const attendances = await this.reader.find('attendances', {
      where: matchFields({ eventId: this.context.eventId }),
    });
    for await (const chunk of iterateChunks(attendances)) chunk.forEach((attendance) => this.putAttendance(attendance));
  }

  async loadCandidates(rows: PersonRow[]): Promise<void> {
    await this.people.loadCandidates(rows.flatMap(({ identities }) => identities));
    const badgeIds = rows.flatMap(({ values }) => values.badgeIds);
    const holderIds = badgeIds.map((badgeId) => this.personIdsByBadgeId.get(badgeId));
    await this.people.loadPeople(
      'id',
      holderIds.filter((id) => !this.people.getPerson(id)),
    );
  }

  planRow(row: PersonRow): Pick<PlannedEntry, 'outcome' | 'notes' | 'item'> {
    const stored = this.findPerson(row);
    const item = { ...row.values, id: stored?.id ?? randomUUID() };
    const { outcome, notes, person, attendance } = applyPersonItem(
      item,
      stored,
      this.attendancesByPersonId,
      this.context,
    );
    this.people.putPerson(person);
    this.putAttendance(attendance);
    this.rowNumbersByPersonId.set(person.id, row.rowNumber);
    return { outcome, notes, item };
  }

  private putAttendance(attendance: Attendance): void {
    this.attendancesByPersonId.set(attendance.personId, attendance);
    for (const badgeId of attendance.badgeIds) this.personIdsByBadgeId.set(badgeId, attendance.personId);
  }

  /** A badge identifies its holder only under the same name. Under another name the row is refused. */
  private listBadgeHolders(values: PersonValues): Person[] {
    return values.badgeIds.flatMap((badgeId) => {
      const holder = this.people.getPerson(this.personIdsByBadgeId.get(badgeId));
      if (!holder || holder.erasedAt) return [];
      const name = getFullName(holder);
      if (haveSameSpelling(name, getFullName(values))) return [holder];
      throw new RowError({ key: 'imports.reasons.badgeInUse', values: { name }, field: 'badgeIds', text: badgeId });
    });
  }

  /** Only the first row of a person counts, because two rows would overwrite each other in every import. */
  private findPerson({ values, identities }: PersonRow): Person | undefined {
    const matches = [...this.listBadgeHolders(values), ...this.people.listSamePeople(identities)];
    const rowNumber = matches.map(({ id }) => this.rowNumbersByPersonId.get(id)).find(Boolean);
    if (rowNumber) throw new RowError({ key: 'imports.reasons.repeatedPerson', values: { rowNumber } });
    return matches[0];
  }
}

export async function* planPeople(
  rows: TableRow[],
  reader: StoreReader,
  context: PeopleImportContext,
): AsyncGenerator<PlannedEntry> {
  const matcher = new PeopleMatcher(reader, context);
  await matcher.loadAttendances();
  for await (const chunk of iterateChunks(rows)) {
    const parsedRows = chunk.map((row) => ({ row, parsed: catchRowError(() => readPersonRow(row)) }));
    await matcher.loadCandidates(parsedRows.flatMap(({ parsed }) => (parsed instanceof RowError ? [] : [parsed])));
    for (const { row, parsed } of parsedRows) {
      const entry = { rowNumber: row.rowNumber, title: getFullName(getRowName(row)) };
      const result = parsed instanceof RowError ? parsed : catchRowError(() => matcher.planRow(parsed));
      yield result instanceof RowError
        ? { ...entry, outcome: 'skipped', notes: result.notes }
        : { ...entry, ...result };
    }
  }
}
