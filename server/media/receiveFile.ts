import type { Readable } from 'node:stream';
import { Refusal } from '@/domain/commands/refusal';
import {
  BYTES_PER_MEGABYTE,
  detectMediaType,
  getMaxMegabytes,
  SIGNATURE_BYTE_COUNT,
  type MediaType,
} from '@/domain/media/mediaTypes';
import type { MediaStorage } from './mediaStorage';
import type { MediaFile } from './records';

/** An upper bound for the boundaries and headers around the file in a multipart body. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function requireMediaType(header: Buffer): MediaType {
  const mediaType = detectMediaType(header);
  if (!mediaType) throw new Refusal(415, 'unsupported_file');
  return mediaType;
}

/** Streams `file` into storage, refusing it as soon as its type or its declared or actual size rules it out. */
export async function receiveFile(
  storage: MediaStorage,
  file: Readable,
  contentLength: number,
): Promise<Pick<MediaFile, 'fileName' | 'mediaType' | 'sizeBytes'>> {
  let header = Buffer.alloc(0);
  let sizeBytes = 0;

  async function* checkChunks(): AsyncGenerator<Buffer> {
    try {
      for await (const chunk of file as AsyncIterable<Buffer>) {
        sizeBytes += chunk.length;
        if (header.length < SIGNATURE_BYTE_COUNT) header = Buffer.concat([header, chunk]);
        const megabytes = header.length < SIGNATURE_BYTE_COUNT ? Infinity : getMaxMegabytes(requireMediaType(header));
        if (Math.max(sizeBytes, contentLength - MULTIPART_OVERHEAD_BYTES) > megabytes * BYTES_PER_MEGABYTE) {
          throw new Refusal(413, 'file_too_large', { values: { megabytes } });
        }
        yield chunk;
      }
    } catch (error) {
      // Any other error comes from reading the request, which was truncated or malformed.
      throw error instanceof Refusal ? error : new Refusal(400, 'malformed_request');
    }
    requireMediaType(header);
  }

  const fileName = await storage.writeFile(checkChunks());
  return { fileName, mediaType: requireMediaType(header), sizeBytes };
}
