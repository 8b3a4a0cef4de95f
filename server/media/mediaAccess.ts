import { canAccessEvent, isAdministrator, type Actor } from '@/domain/access/permissions';
import { createFieldRefusal } from '@/domain/commands/refusal';
import { findMediaId, getMediaUrl } from '@/domain/media/mediaUrl';
import { matchAccessiblePeople } from '@/domain/people/filters';
import { matchFields } from '@/domain/records/query';
import { findById, findOne } from '../store/reads';
import type { StoreReader } from '../store/store';
import type { MediaFile } from './records';

/** The media types that each input field may refer to, as a prefix. */
const TYPE_PREFIXES_BY_FIELD: Record<string, string> = {
  cardImageUrl: 'image/',
  logoUrl: 'image/',
  fileUrl: 'application/pdf',
};

/** A file is readable through a record that refers to it, or by its uploader until a record does. */
async function canReadFile(reader: StoreReader, actor: Actor, file: MediaFile): Promise<boolean> {
  if (isAdministrator(actor)) return true;
  const url = getMediaUrl(file.id);
  const hasCard = matchFields({ cardImageUrl: url });
  if (await findOne(reader, 'people', [...hasCard, ...matchAccessiblePeople(actor)])) return true;
  if (await findOne(reader, 'companies', [{ field: 'logoHistory', hasElement: url }])) return true;
  const catalogFiles = await reader.find('catalogFiles', { where: matchFields({ fileUrl: url }) });
  if (catalogFiles.length > 0)
    return catalogFiles.some(({ eventId, active }) => active && canAccessEvent(actor, eventId));
  return file.uploadedBy === actor.id && !(await findOne(reader, 'people', hasCard));
}

export async function findReadableFile(
  reader: StoreReader,
  actor: Actor,
  mediaId: string,
): Promise<MediaFile | undefined> {
  const file = await findById(reader, 'mediaFiles', mediaId);
  return file && (await canReadFile(reader, actor, file)) ? file : undefined;
}

/** Refuses input that refers to a file which the actor cannot read, because attaching it would grant that access. */
export async function assertMediaReferences(
  reader: StoreReader,
  actor: Actor,
  input: object,
  pathPrefix = '',
): Promise<void> {
  for (const [field, value] of Object.entries(input) as [string, unknown][]) {
    const typePrefix = TYPE_PREFIXES_BY_FIELD[field];
    if (typeof value === 'object' && value !== null) {
      await assertMediaReferences(reader, actor, value, `${pathPrefix}${field}.`);
    } else if (typePrefix && typeof value === 'string' && value !== '') {
      const file = await findReadableFile(reader, actor, findMediaId(value) ?? '');
      if (!file) throw createFieldRefusal(pathPrefix + field, 'unknown_media');
      if (!file.mediaType.startsWith(typePrefix)) throw createFieldRefusal(pathPrefix + field, 'wrong_media_type');
    }
  }
}
