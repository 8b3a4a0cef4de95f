import { buffer } from 'node:stream/consumers';
import { zipSync, type Zippable } from 'fflate';
import type { Actor } from '@/domain/access/permissions';
import type { Person } from '@/domain/people/schema';
import type { Language } from '@/domain/users/schema';
import type { ServerDependencies } from '../../dependencies';
import { commitChanges } from '../../feed/commit';
import { addAuditEntry } from '../addAuditEntry';
import { findCardPhotoIds } from '../cardPhotos';
import { requireRecordsOfPerson } from '../recordsOfPerson';
import { collectPersonalData } from './collectPersonalData';
import { renderReport } from './renderReport';

const UNCOMPRESSED = { level: 0 } as const;

async function readCardPhotos({ store, media }: ServerDependencies, people: Person[]): Promise<Zippable> {
  const mediaIds = await findCardPhotoIds(store, people);
  const files = await store.find('mediaFiles', {
    where: [{ field: 'id', oneOf: mediaIds }],
    orderBy: { field: 'createdAt', direction: 'asc' },
  });
  const entries: Zippable = {};
  for (const [index, { fileName, mediaType }] of files.filter((file) => media.hasFile(file.fileName)).entries()) {
    const extension = mediaType.replace('image/', '');
    entries[`card-${index + 1}.${extension}`] = [await buffer(await media.openFile(fileName)), UNCOMPRESSED];
  }
  return entries;
}

/** Returns a ZIP archive with a readable report, the records as JSON and the card photos, and records the export. */
export async function exportPerson(
  dependencies: ServerDependencies,
  actor: Actor,
  id: string,
  language: Language,
): Promise<Buffer> {
  const { store, clock } = dependencies;
  const createdAt = clock.now().toISOString();
  const people = await requireRecordsOfPerson(store, actor, id);
  const data = await collectPersonalData(store, people, createdAt);
  const archive = zipSync({
    'report.txt': Buffer.from(renderReport(data, language)),
    'data.json': Buffer.from(JSON.stringify(data, null, 2)),
    ...(await readCardPhotos(dependencies, people)),
  });
  const personId = people[0].id;
  await commitChanges(store, (changes) =>
    addAuditEntry(changes, { action: 'person_export', userId: actor.id, eventId: null, personId, createdAt }),
  );
  return Buffer.from(archive);
}
