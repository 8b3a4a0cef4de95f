import { create as createAxios } from 'axios';
import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import { readDataUri } from './readDataUri';
import type { FileStorage } from './types';

const blobStore = createStore('standbook-files', 'files');
const objectUrlsByPath = new Map<string, string>();

async function requireBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobStore);
  if (!blob) throw new Error(`No stored file at path "${path}"`);
  return blob;
}

async function listPaths(directory: string): Promise<string[]> {
  return (await keys<string>(blobStore)).filter((path) => path.startsWith(`${directory}/`));
}

function removeFiles(paths: string[]): Promise<void> {
  for (const path of paths) {
    URL.revokeObjectURL(objectUrlsByPath.get(path) ?? '');
    objectUrlsByPath.delete(path);
  }
  return delMany(paths, blobStore);
}

export const fileStorage: FileStorage = {
  importFile: async (path, sourceUri) => set(path, await (await fetch(sourceUri)).blob(), blobStore),

  async downloadFile(path, url, headers, { onProgress, signal }) {
    const client = createAxios({ headers, signal, responseType: 'blob' });
    const response = await client.get<Blob>(url, { onDownloadProgress: ({ loaded }) => onProgress?.(loaded) });
    await set(path, response.data, blobStore);
  },

  async findUri(path) {
    const blob = await get<Blob>(path, blobStore);
    if (!blob) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  async listFiles(directory) {
    const paths = await listPaths(directory);
    const blobs = await getMany<Blob | undefined>(paths, blobStore);
    return paths.map((path, index) => ({ name: path.slice(directory.length + 1), sizeBytes: blobs[index]?.size ?? 0 }));
  },

  readSize: async (path) => (await requireBlob(path)).size,

  readBytes: async (path, offset, byteCount) =>
    new Uint8Array(await (await requireBlob(path)).slice(offset, offset + byteCount).arrayBuffer()),

  readBase64: async (path) => (await readDataUri(await requireBlob(path))).replace(/^[^,]*,/, ''),

  removeFile: (path) => removeFiles([path]),
  removeDirectory: async (path) => removeFiles(await listPaths(path)),
};
