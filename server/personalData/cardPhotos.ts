import { findMediaId, getMediaUrl } from '@/domain/media/mediaUrl';
import type { Person, PersonFields } from '@/domain/people/schema';
import { listIds } from '@/domain/personalData/linkedRecords';
import type { Change } from '@/domain/records/changeSet';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { findByIds } from '../store/reads';
import type { StoreReader } from '../store/store';
import type { CardPhoto } from './records';

/** Returns the change that links the card photo in a command's validated `input` to the person whom it wrote. */
export function linkCardPhoto(input: Record<string, unknown>, changes: Change[]): Change<'cardPhotos'>[] {
  const { cardImageUrl } = (input.person ?? input) as Partial<PersonFields>;
  const id = findMediaId(cardImageUrl ?? '');
  const personId = changes.find(({ collection }) => collection === 'people')?.record.id;
  if (!id || !personId) return [];
  const record: CardPhoto = { id, personId };
  return [{ collection: 'cardPhotos', record, isRemoved: false }];
}

/** Returns the current and former card photos of `people`, except former ones that somebody else has now. */
export async function findCardPhotoIds(reader: StoreReader, people: Person[]): Promise<string[]> {
  const currentIds = people.flatMap(({ cardImageUrl }) => findMediaId(cardImageUrl ?? '') ?? []);
  const links = await reader.find('cardPhotos', { where: [{ field: 'personId', oneOf: listIds(people) }] });
  const linkedIds = listIds(links);
  const holders = await reader.find('people', {
    where: [{ field: 'cardImageUrl', oneOf: linkedIds.map(getMediaUrl) }],
  });
  const formerIds = linkedIds.filter((id) => !holders.some(({ cardImageUrl }) => cardImageUrl === getMediaUrl(id)));
  return [...new Set([...currentIds, ...formerIds])];
}

/** Removes the files before their records, so that repeating an interrupted call finds what is left. */
export async function removeCardPhotos({ store, media }: ServerDependencies, mediaIds: string[]): Promise<void> {
  const files = await findByIds(store, 'mediaFiles', mediaIds);
  for (const { fileName } of files) await media.removeFile(fileName);
  await commitChanges(store, async (changes, reader) => {
    for (const file of files) changes.remove('mediaFiles', file);
    for (const photo of await findByIds(reader, 'cardPhotos', mediaIds)) changes.remove('cardPhotos', photo);
  });
}
