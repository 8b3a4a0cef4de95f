import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface MediaStorage {
  /** Returns the name of the new file. Leaves nothing behind if `chunks` throws. */
  writeFile(chunks: AsyncIterable<Buffer>): Promise<string>;
  openFile(fileName: string): Promise<Readable>;
  hasFile(fileName: string): boolean;
  removeFile(fileName: string): Promise<void>;
}

export async function openMediaDirectory(directory: string): Promise<MediaStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.R_OK | constants.W_OK);
  const removeFile = (fileName: string) => rm(join(directory, fileName), { force: true });
  return {
    async writeFile(chunks) {
      const fileName = randomUUID();
      const handle = await open(join(directory, fileName), 'wx', 0o600);
      try {
        await pipeline(chunks, createWriteStream('', { fd: handle, flush: true }));
        return fileName;
      } catch (error) {
        await removeFile(fileName);
        throw error;
      }
    },
    async openFile(fileName) {
      const handle = await open(join(directory, fileName));
      // Without `end`, the stream ends only after one more read, and a client that has every byte disconnects first.
      return handle.createReadStream({ end: Math.max(0, (await handle.stat()).size - 1) });
    },
    hasFile: (fileName) => existsSync(join(directory, fileName)),
    removeFile,
  };
}
