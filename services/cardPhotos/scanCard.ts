import { readCard } from '@/domain/contacts/readCard';
import type { ScannedCard } from '@/sync/draftFiles';
import type { MediaFiles } from '../files/mediaFiles';
import { shrinkPhoto } from '../files/shrinkImage';
import { removeTemporaryFile } from '../files/temporaryFiles';
import { textRecognizer } from '../textRecognition';

/** Shrinks, reads and stores the picture at `temporaryUri`. The photo is kept even if recognition fails. */
export async function scanCard(temporaryUri: string, mediaFiles: MediaFiles): Promise<ScannedCard> {
  const photoUri = await shrinkPhoto(temporaryUri).finally(() => removeTemporaryFile(temporaryUri));
  try {
    const lines = await textRecognizer.recognizeLines(photoUri).catch((error: unknown) => {
      console.warn('Text recognition failed', error);
      return null;
    });
    return { ...readCard(lines ?? []), hasRecognitionFailed: lines === null, mediaId: await mediaFiles.add(photoUri) };
  } finally {
    removeTemporaryFile(photoUri);
  }
}
