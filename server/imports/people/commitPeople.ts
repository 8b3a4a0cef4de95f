import { createEmptyCounts, type ImportCounts } from '@/domain/imports/schema';
import { resolvePersonIds } from '@/domain/people/resolvePersonIds';
import { commitChanges } from '../../feed/commit';
import { runStoreReading } from '../../store/reads';
import type { Store, StoreReader } from '../../store/store';
import { catchRowError, RowError } from '../notes';
import { applyPersonItem, type PeopleImportContext } from './applyPersonItem';
import { listRowKeys, PersonIndex } from './personIndex';
import type { PersonItem } from './personItem';

/** Replaces the ids of people who were merged into others since the preview. */
async function resolveAliases(reader: StoreReader, items: PersonItem[]): Promise<PersonItem[]> {
  const targetIds = await runStoreReading(reader, resolvePersonIds(items.map(({ id }) => id)));
  return items.map((item) => ({ ...item, id: targetIds.get(item.id) ?? item.id }));
}

/** Applies one batch to the current records, which may have changed since the preview. */
export function commitPeople(store: Store, batch: PersonItem[], context: PeopleImportContext): Promise<ImportCounts> {
  return commitChanges(store, async (changes, reader) => {
    const rows = (await resolveAliases(reader, batch)).map((item) => ({ item, keys: listRowKeys(item) }));
    const people = new PersonIndex(reader, context.eventId);
    await people.loadByIds(rows.map(({ item }) => item.id));
    await people.loadByKeys(rows.flatMap(({ keys }) => keys));

    const counts = createEmptyCounts();
    for (const { item, keys } of rows) {
      const stored = people.getPerson(item.id) ?? people.listSamePeople(keys)[0];
      const result = catchRowError(() => applyPersonItem(item, stored, people.attendancesByPersonId, context));
      counts[result instanceof RowError ? 'skipped' : result.outcome]++;
      if (result instanceof RowError || result.outcome === 'unchanged') continue;
      people.putPerson(changes.put('people', result.person));
      people.putAttendance(changes.put('attendances', result.attendance));
    }
    return counts;
  });
}
