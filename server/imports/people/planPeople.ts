import { randomUUID } from 'node:crypto';
import { getFullName, type Person } from '@/domain/people/schema';
import { haveSameSpelling } from '@/domain/text/search';
import { iterateChunks } from '../../iterateChunks';
import type { StoreReader } from '../../store/store';
import { catchRowError, RowError } from '../notes';
import type { PlannedEntry } from '../plan';
import type { TableRow } from '../tableRow';
import { applyPersonItem, type PeopleImportContext } from './applyPersonItem';
import { listRowKeys, PersonIndex } from './personIndex';
import { getRowName, readPersonValues, type PersonValues } from './personItem';

interface PersonRow {
  rowNumber: number;
  values: PersonValues;
  keys: string[];
}

function readPersonRow(row: TableRow): PersonRow {
  const values = readPersonValues(row);
  return { rowNumber: row.rowNumber, values, keys: listRowKeys(values) };
}

/** Matches rows to people as if the rows before them had already been imported. */
class PeopleMatcher {
  private readonly people: PersonIndex;
  private readonly rowNumbersByPersonId = new Map<string, number>();

  constructor(
    reader: StoreReader,
    private readonly context: PeopleImportContext,
  ) {
    this.people = new PersonIndex(reader, context.eventId);
  }

  async loadCandidates(rows: PersonRow[]): Promise<void> {
    await this.people.loadByKeys(rows.flatMap(({ keys }) => keys));
    await this.people.loadByBadges(rows.flatMap(({ values }) => values.badgeIds));
  }

  planRow(row: PersonRow): Pick<PlannedEntry, 'outcome' | 'notes' | 'item'> {
    const stored = this.findPerson(row);
    const item = { ...row.values, id: stored?.id ?? randomUUID() };
    const { outcome, notes, person, attendance } = applyPersonItem(
      item,
      stored,
      this.people.attendancesByPersonId,
      this.context,
    );
    this.people.putPerson(person);
    this.people.putAttendance(attendance);
    this.rowNumbersByPersonId.set(person.id, row.rowNumber);
    return { outcome, notes, item };
  }

  /** A badge identifies its holder only under the same name. Under another name the row is refused. */
  private listBadgeHolders(values: PersonValues): Person[] {
    return values.badgeIds.flatMap((badgeId) => {
      const holder = this.people.getBadgeHolder(badgeId);
      if (!holder || holder.erasedAt) return [];
      const name = getFullName(holder);
      if (haveSameSpelling(name, getFullName(values))) return [holder];
      throw new RowError({ key: 'imports.reasons.badgeInUse', values: { name }, field: 'badgeIds', text: badgeId });
    });
  }

  /** Only the first row of a person counts, because two rows would overwrite each other in every import. */
  private findPerson({ values, keys }: PersonRow): Person | undefined {
    const matches = [...this.listBadgeHolders(values), ...this.people.listSamePeople(keys)];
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
