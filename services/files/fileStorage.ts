import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createId } from '../ids';
import type { FileStorage } from './types';

const getFile = (path: string) => new File(Paths.document, path);

/** Calls `write` on a temporary file and moves it to `path` only when it is complete. */
async function writeAtomically(path: string, write: (temporaryFile: File) => Promise<unknown>): Promise<void> {
  const temporaryFile = new File(Paths.cache, createId());
  const file = getFile(path);
  try {
    await write(temporaryFile);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  } catch (error) {
    await removeIfPresent(temporaryFile);
    throw error;
  }
}

function removeIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const fileStorage: FileStorage = {
  importFile: (path, sourceUri) => writeAtomically(path, (temporaryFile) => new File(sourceUri).copy(temporaryFile)),

  downloadFile: (path, url, headers, { onProgress, signal }) =>
    writeAtomically(path, (temporaryFile) =>
      File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      }),
    ),

  findUri: (path) => Promise.resolve(getFile(path).exists ? getFile(path).uri : null),

  readFirstBytes(path, byteCount) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      return Promise.resolve(handle.readBytes(byteCount));
    } finally {
      handle.close();
    }
  },

  readBase64: (path) => getFile(path).base64(),

  // React Native's FormData takes a file as a URI descriptor and reads it natively.
  createFormPart: (path) =>
    Promise.resolve({ uri: getFile(path).uri, name: 'file', type: 'application/octet-stream' } as unknown as Blob),

  removeFile: (path) => removeIfPresent(getFile(path)),
  removeDirectory: (path) => removeIfPresent(new Directory(Paths.document, path)),
};
