import type { FastifyRequest } from 'fastify';
import { Refusal } from '@/domain/commands/refusal';
import { MAX_IMPORT_MEGABYTES } from '@/domain/imports/schema';
import { BYTES_PER_MEGABYTE } from '@/domain/media/mediaTypes';
import { requireUploadedFile } from '../../http/uploads';

/** Reads the uploaded file into memory, so that it never reaches a disk. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const { file } = await requireUploadedFile(request);
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  try {
    for await (const chunk of file as AsyncIterable<Buffer>) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new Refusal(413, 'file_too_large', { values: { megabytes: MAX_IMPORT_MEGABYTES } });
      }
      chunks.push(chunk);
    }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(400, 'malformed_request');
  }
  return Buffer.concat(chunks);
}
