import { File } from 'expo-file-system';
import type { PickedFile } from './pickFile';

/** Returns the value to append to a `FormData`, which reads the file natively from its URI. */
export function createPickedFilePart({ uri }: PickedFile): Promise<Blob> {
  return Promise.resolve({ uri, name: 'file', type: 'application/octet-stream' } as unknown as Blob);
}

/** Deletes the copy that the picker put into the app's cache. */
export function releasePickedFile({ uri }: PickedFile): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
