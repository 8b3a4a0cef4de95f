import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from '@/domain/commands/refusal';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { uploadResponseSchema } from '@/domain/protocol/http';
import { emptyResponseSchema } from '@/domain/users/signIn';
import { idField } from '@/domain/validation/fields';
import { commitChanges } from '../feed/commit';
import type { Api } from '../http/api';
import { idParamsSchema } from '../http/readRoutes';
import { requireUploadedFile, UPLOAD_DOCUMENTATION } from '../http/uploads';
import { findReadableFile } from '../media/mediaAccess';
import { receiveFile } from '../media/receiveFile';
import type { MediaFile } from '../media/records';
import { removeUnusedUpload } from '../media/removeUnusedUpload';
import { findById } from '../store/reads';

export function registerMediaRoutes(api: Api): void {
  const { store, media, clock } = api.dependencies;

  /** Returns false for a repeated upload, which keeps the first file. */
  function recordUpload(file: MediaFile): Promise<boolean> {
    return commitChanges(store, async (changes, reader) => {
      const existingFile = await findById(reader, 'mediaFiles', file.id);
      if (existingFile && existingFile.uploadedBy !== file.uploadedBy) throw new Refusal(409, 'id_in_use');
      if (existingFile && media.hasFile(existingFile.fileName)) return false;
      changes.put('mediaFiles', file);
      return true;
    });
  }

  api.post(
    '/media',
    {
      config: { documentedSchema: UPLOAD_DOCUMENTATION },
      schema: {
        summary: 'Upload a JPEG, PNG or WebP picture, or a PDF',
        querystring: z.object({
          id: idField.optional().describe('Makes the upload repeatable and its URL known in advance.'),
        }),
        response: { 201: uploadResponseSchema },
      },
    },
    async (request, reply) => {
      const { id = randomUUID() } = request.query;
      const { file } = await requireUploadedFile(request);
      const received = await receiveFile(media, file, Number(request.headers['content-length'] ?? 0));
      let isRecorded = false;
      try {
        isRecorded = await recordUpload({
          ...received,
          id,
          uploadedBy: request.caller.user.id,
          createdAt: clock.now().toISOString(),
        });
      } finally {
        if (!isRecorded) await media.removeFile(received.fileName);
      }
      return reply.status(201).send({ url: getMediaUrl(id) });
    },
  );

  api.get(
    '/media/:id',
    { compress: false, schema: { summary: 'Download a file', params: idParamsSchema } },
    async ({ params, caller }, reply) => {
      const file = await findReadableFile(store, caller.actor, params.id);
      if (!file || !media.hasFile(file.fileName)) throw new Refusal(404, 'not_found');
      const stream = await media.openFile(file.fileName);
      return reply.type(file.mediaType).header('content-length', file.sizeBytes).send(stream);
    },
  );

  api.delete(
    '/media/:id',
    {
      schema: {
        summary: 'Remove an own upload that no record refers to',
        params: idParamsSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ caller, params }) => {
      await removeUnusedUpload(api.dependencies, caller.actor, params.id);
      return {};
    },
  );
}
