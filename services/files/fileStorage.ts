import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createId } from '../ids';
import type { FileStorage } from './types';

const getFile = (path: string) => new File(Paths.document, path);

let temporaryDirectory: Directory | undefined;

/** The first call after a launch deletes the partial files that a killed app left behind. */
function createTemporaryFile(): File {
  if (!temporaryDirectory) {
    temporaryDirectory = new Directory(Paths.cache, 'partial');
    if (temporaryDirectory.exists) temporaryDirectory.delete();
  }
  temporaryDirectory.create({ idempotent: true });
  return new File(temporaryDirectory, createId());
}

/** Calls `write` on a temporary file and moves it to `path` only when it is complete. */
async function writeAtomically(path: string, write: (temporaryFile: File) => Promise<unknown>): Promise<void> {
  const temporaryFile = createTemporaryFile();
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
      // On Android a task waits 60 seconds for data, but `downloadFileAsync` only 10, which an export can exceed.
      File.createDownloadTask(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      }).downloadAsync(),
    ),

  findUri: (path) => Promise.resolve(getFile(path).exists ? getFile(path).uri : null),

  listFiles(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return Promise.resolve(entries.map((entry) => ({ name: entry.name, sizeBytes: entry.size ?? 0 })));
  },

  readSize: (path) => Promise.resolve(getFile(path).size),

  readFirstBytes: (path, byteCount) => fileStorage.readBytes(path, 0, byteCount),

  readBytes(path, offset, byteCount) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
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
