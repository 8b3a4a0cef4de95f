import { readCard } from '@/domain/contacts/readCard';
import type { MediaFiles } from '../files/mediaFiles';
import { textRecognizer } from '../textRecognition';
import type { ScannedCard } from './draftCards';
import { shrinkPhoto } from './photoFiles';
import { removeTemporaryFile } from './temporaryFiles';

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
