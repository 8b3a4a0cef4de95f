import multipart, { type MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createFieldRefusal } from '@/domain/commands/refusal';
import type { Api } from './api';

export const UPLOAD_DOCUMENTATION = { consumes: ['multipart/form-data'], body: z.object({ file: z.file() }) };

export async function registerUploads(api: Api): Promise<void> {
  // Each route enforces its own size limit while it reads; the plugin's limit would truncate the file instead.
  await api.register(multipart, { limits: { files: 1, fields: 10, fileSize: Number.MAX_SAFE_INTEGER } });

  api.addHook('onError', (request, _reply, _error, done) => {
    // Discards the rest of a refused upload, because most clients read the response only after sending everything.
    if (request.isMultipart()) request.raw.unpipe().resume();
    done();
  });
}

/** Returns the part named `file` as a stream. */
export async function requireUploadedFile(request: FastifyRequest): Promise<MultipartFile> {
  // The plugin would wait forever for the body of a client that has disconnected.
  const part = request.raw.destroyed ? undefined : await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file') throw createFieldRefusal('file', 'required');
  return part;
}
