import type { Actor } from '@/domain/access/permissions';
import { Refusal } from '@/domain/commands/refusal';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { matchFields } from '@/domain/records/query';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { findOne } from '../store/reads';

/** Removes a file that `actor` uploaded ahead of a write which was then dropped. */
export async function removeUnusedUpload({ store, media }: ServerDependencies, actor: Actor, id: string) {
  const url = getMediaUrl(id);
  const fileName = await commitChanges(store, async (changes, reader) => {
    const file = await findOne(reader, 'mediaFiles', matchFields({ id, uploadedBy: actor.id }));
    if (!file) throw new Refusal(404, 'not_found');
    const referrer =
      (await findOne(reader, 'people', matchFields({ cardImageUrl: url }))) ??
      (await findOne(reader, 'catalogFiles', matchFields({ fileUrl: url }))) ??
      (await findOne(reader, 'companies', [{ field: 'logoHistory', hasElement: url }]));
    if (referrer) throw new Refusal(409, 'file_in_use');
    changes.remove('mediaFiles', file);
    return file.fileName;
  });
  await media.removeFile(fileName);
}
