import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createId } from '../ids';
import { PARTIAL_FILE_DIRECTORY } from './temporaryFiles';
import type { DownloadOptions, FileStorage } from './types';

const getFile = (path: string) => new File(Paths.document, path);

function createTemporaryFile(): File {
  const temporaryDirectory = new Directory(Paths.cache, PARTIAL_FILE_DIRECTORY);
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

/** On Android a task waits 60 seconds for data, but `downloadFileAsync` only 10, which an export can exceed. */
function runDownloadTask(
  file: File,
  url: string,
  headers: Record<string, string>,
  { onProgress, signal }: DownloadOptions,
): Promise<unknown> {
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    // A background session of iOS waits for an unreachable server instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
  });
  return new Promise((resolve, reject) => {
    // On Android a task that is cancelled between two reads never settles.
    signal?.addEventListener('abort', () => reject(new Error(`The download of ${url} was aborted`)));
    task.downloadAsync().then(resolve, reject);
  });
}

export const fileStorage: FileStorage = {
  importFile: (path, sourceUri) => writeAtomically(path, (temporaryFile) => new File(sourceUri).copy(temporaryFile)),

  downloadFile: (path, url, headers, options) =>
    writeAtomically(path, (temporaryFile) => runDownloadTask(temporaryFile, url, headers, options)),

  findUri: (path) => Promise.resolve(getFile(path).exists ? getFile(path).uri : null),

  listFiles(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return Promise.resolve(entries.map((entry) => ({ name: entry.name, sizeBytes: entry.size ?? 0 })));
  },

  readSize: (path) => Promise.resolve(getFile(path).size),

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

  removeFile: (path) => removeIfPresent(getFile(path)),
  removeDirectory: (path) => removeIfPresent(new Directory(Paths.document, path)),
};
