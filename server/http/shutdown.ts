import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '@/domain/commands/refusal';
import type { Api } from './api';

const CHECK_INTERVAL_MS = 50;

declare module 'fastify' {
  interface FastifyInstance {
    /** The requests that have no response yet. Each keeps running when its connection closes. */
    runningRequests: Set<FastifyRequest>;
  }
}

/** Must precede every hook that uses the store. */
export function registerRequestTracking(api: Api): void {
  api.decorate('runningRequests', new Set<FastifyRequest>());
  api.addHook('onRequest', (request, _reply, done) => {
    api.runningRequests.add(request);
    done();
  });
  // The body of a client that has disconnected never arrives, so its request would never reach `onSend`.
  api.addHook('preParsing', (request, _reply, _payload, done) => {
    done(request.raw.destroyed ? new Refusal(400, 'malformed_request') : null);
  });
  api.addHook('onSend', (request, _reply, _payload, done) => {
    api.runningRequests.delete(request);
    done();
  });
}

/** Stops listening and lets running requests finish for up to `timeoutMs`. Then closes their connections and the store. */
export async function closeServer(api: Api, timeoutMs: number): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  // Node closes only the connections that are idle now. The others would stay open until their keep-alive timeout.
  const idleCheck = setInterval(() => api.server.closeIdleConnections(), CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => api.server.closeAllConnections(), timeoutMs);
  try {
    await api.close();
  } finally {
    clearInterval(idleCheck);
    clearTimeout(timeout);
  }
  // `api.close` waits for connections, so not for a request whose client has disconnected.
  while (api.runningRequests.size > 0 && performance.now() < deadline) await sleep(CHECK_INTERVAL_MS);
  await api.dependencies.store.close();
}
