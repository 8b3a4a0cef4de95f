import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { requireEvent } from '@/domain/access/eventRecords';
import { SPREADSHEET_FORMATS, SPREADSHEET_MEDIA_TYPES } from '@/domain/imports/schema';
import { LANGUAGES } from '@/domain/users/schema';
import { buildExport } from '../exports/buildExport';
import { commitChanges } from '../feed/commit';
import type { Api } from '../http/api';
import { requireManager } from '../http/authorization';
import { idParamsSchema } from '../http/readRoutes';
import { getRequestLanguage } from '../http/translation';
import { addAuditEntry } from '../personalData/addAuditEntry';
import { runStoreReading } from '../store/reads';

const exportQuerySchema = z.object({
  format: z.enum(SPREADSHEET_FORMATS).default('xlsx'),
  language: z.enum(LANGUAGES).optional().describe("Defaults to the account's language."),
});

export function registerExportRoutes(api: Api): void {
  const { store, clock } = api.dependencies;
  // An export holds its whole event in memory, so exports run one at a time.
  const exportLock = new Mutex();

  api.get(
    '/events/:id/export',
    {
      onRequest: requireManager,
      // A HEAD request would be recorded as an export.
      exposeHeadRoute: false,
      schema: {
        summary: 'Download an event as a workbook, or its leads as CSV',
        params: idParamsSchema,
        querystring: exportQuerySchema,
      },
    },
    async (request, reply) => {
      const { actor } = request.caller;
      const { format, language = getRequestLanguage(request) } = request.query;
      const event = await runStoreReading(store, requireEvent(request.params.id, actor));
      const file = await exportLock.runExclusive(() => buildExport(store, event, format, language));
      await commitChanges(store, (changes) =>
        addAuditEntry(changes, {
          action: 'event_export',
          userId: actor.id,
          eventId: event.id,
          personId: null,
          createdAt: clock.now().toISOString(),
        }),
      );
      return reply
        .type(SPREADSHEET_MEDIA_TYPES[format])
        .header('content-disposition', `attachment; filename="standbook-${event.startDate}.${format}"`)
        .send(file);
    },
  );
}
