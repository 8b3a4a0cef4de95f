import type { FastifyRequest } from 'fastify';
import { Refusal } from '@/domain/commands/refusal';
import { authenticateRequest } from '../auth/sessions';
import type { Api } from './api';

const MAX_AUTHENTICATION_AGE_MS = 1000;

function requiresToken(request: FastifyRequest): boolean {
  return !request.is404 && !request.routeOptions.config.isPublic;
}

export function registerAuthentication(api: Api): void {
  const { dependencies } = api;
  api.decorateRequest('caller');

  api.addHook('onRequest', async (request, reply) => {
    if (!requiresToken(request)) return;
    void reply.header('cache-control', 'no-store');
    request.caller = await authenticateRequest(dependencies, request.headers.authorization);
  });

  // The client decides when the body arrives, so a request that is held open must not outlast a revocation.
  api.addHook('preValidation', async (request) => {
    if (!requiresToken(request)) return;
    const { authenticatedAt, user } = request.caller;
    if (dependencies.clock.now().getTime() - authenticatedAt.getTime() <= MAX_AUTHENTICATION_AGE_MS) return;
    request.caller = await authenticateRequest(dependencies, request.headers.authorization);
    // The route's `onRequest` hooks checked the previous role. A device retries after a 408.
    if (request.caller.user.role !== user.role) throw new Refusal(408, 'forbidden');
  });
}
