import { z } from 'zod';
import { assertEventAccess } from '@/domain/access/permissions';
import { changePageSchema, COMPANY_SCOPE, MAX_VERIFIED_COMMITS_PER_REQUEST } from '@/domain/protocol/changeFeed';
import { idField } from '@/domain/validation/fields';
import { readChangePage } from '../feed/readChanges';
import type { Api } from '../http/api';

const COMMIT_LIST_PATTERN = new RegExp(`^[\\w-]{1,32}(,[\\w-]{1,32}){0,${MAX_VERIFIED_COMMITS_PER_REQUEST - 1}}$`);

const changesQuerySchema = z.object({
  scope: z.union([z.literal(COMPANY_SCOPE), idField]).describe(`"${COMPANY_SCOPE}", or the id of an event.`),
  cursor: z.string().max(100).optional(),
  commits: z.string().regex(COMMIT_LIST_PATTERN).optional().describe('Comma-separated commit ids to verify.'),
  limit: z.coerce.number().int().min(1).max(20_000).default(1000),
});

export function registerChangeRoutes(api: Api): void {
  api.get(
    '/changes',
    {
      schema: {
        summary: 'Read the changes of a scope; 409 means that the database was restored',
        querystring: changesQuerySchema,
      },
      // The security headers would double the size of a poll, and a browser cannot load this route as a document.
      helmet: false,
      config: { documentedSchema: { response: { 200: changePageSchema } } },
    },
    async ({ query, caller }, reply) => {
      if (query.scope !== COMPANY_SCOPE) assertEventAccess(caller.actor, query.scope);
      const request = {
        ...query,
        commitIds: query.commits?.split(',') ?? [],
        serverTime: api.dependencies.clock.now().getTime(),
      };
      const pageJson = await readChangePage(api.dependencies.store, caller.actor, request);
      // Also omits Keep-Alive. An HTTP/1.1 connection persists without either header.
      reply.raw.removeHeader('connection');
      return reply.type('application/json').send(pageJson);
    },
  );
}
