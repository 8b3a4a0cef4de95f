import { createEmptyCounts, type ImportCounts } from '@/domain/imports/schema';
import { getAttendanceId } from '@/domain/people/attendees';
import { resolvePersonIds } from '@/domain/people/resolvePersonIds';
import { commitChanges } from '../../feed/commit';
import { runStoreReading } from '../../store/reads';
import type { Store, StoreReader } from '../../store/store';
import { catchRowError, RowError } from '../notes';
import { applyPersonItem, type PeopleImportContext } from './applyPersonItem';
import { listIdentities, PersonIndex } from './personIndex';
import type { PersonItem } from './personItem';

/**
 * Bounds the read under the write lock when thousands share one name. The preview has already matched
 * against all of them, so this lookup only has to find the people who were captured since.
 */
const MAX_CANDIDATE_COUNT = 1000;

/** Replaces the ids of people who were merged into others since the preview. */
async function resolveAliases(reader: StoreReader, items: PersonItem[]): Promise<PersonItem[]> {
  const targetIds = await runStoreReading(reader, resolvePersonIds(items.map(({ id }) => id)));
  return items.map((item) => ({ ...item, id: targetIds.get(item.id) ?? item.id }));
}

async function loadAttendances(reader: StoreReader, eventId: string, personIds: string[]) {
  const ids = personIds.map((personId) => getAttendanceId(eventId, personId));
  const attendances = await reader.find('attendances', { where: [{ field: 'id', oneOf: ids }] });
  return new Map(attendances.map((attendance) => [attendance.personId, attendance]));
}

/** Applies one batch to the current records, which may have changed since the preview. */
export function commitPeople(store: Store, batch: PersonItem[], context: PeopleImportContext): Promise<ImportCounts> {
  return commitChanges(store, async (changes, reader) => {
    const rows = (await resolveAliases(reader, batch)).map((item) => ({ item, identities: listIdentities(item) }));
    const people = new PersonIndex(reader);
    await people.loadPeople(
      'id',
      rows.map(({ item }) => item.id),
    );
    await people.loadCandidates(
      rows.flatMap(({ identities }) => identities),
      MAX_CANDIDATE_COUNT,
    );
    const findPerson = ({ item, identities }: (typeof rows)[number]) =>
      people.getPerson(item.id) ?? people.listSamePeople(identities)[0];
    const storedIds = rows.flatMap((row) => findPerson(row)?.id ?? []);
    const attendancesByPersonId = await loadAttendances(reader, context.eventId, storedIds);

    const counts = createEmptyCounts();
    for (const row of rows) {
      const result = catchRowError(() => applyPersonItem(row.item, findPerson(row), attendancesByPersonId, context));
      counts[result instanceof RowError ? 'skipped' : result.outcome]++;
      if (result instanceof RowError || result.outcome === 'unchanged') continue;
      people.putPerson(changes.put('people', result.person));
      attendancesByPersonId.set(result.person.id, changes.put('attendances', result.attendance));
    }
    return counts;
  });
}
