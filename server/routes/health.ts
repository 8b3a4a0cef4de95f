import { Refusal } from '@/domain/commands/refusal';
import { healthSchema } from '@/domain/protocol/http';
import type { Api } from '../http/api';

export function registerHealthRoutes(api: Api): void {
  api.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { summary: 'Check the server and its database', response: { 200: healthSchema } },
    },
    async () => {
      await api.dependencies.store.find('users', { limit: 1 }).catch(() => {
        throw new Refusal(503, 'database_unavailable');
      });
      return { service: 'standbook', status: 'ok' } as const;
    },
  );
}
