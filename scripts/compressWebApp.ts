import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

/** The other exported files are small or already compressed. */
const LARGE_FILE_EXTENSIONS = ['.js', '.ttf', '.wasm'];

export const COMPRESSED_COPIES_GLOB = `**/*{${LARGE_FILE_EXTENSIONS.join()}}.gz`;

/** Writes a gzipped copy beside each large file, so that the server does not compress it for every request. */
export function compressWebApp(directory: string): void {
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && LARGE_FILE_EXTENSIONS.includes(extname(entry.name)))
    .map((entry) => join(entry.parentPath, entry.name));
  for (const path of paths) writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
}
