import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import createFastify, { type FastifyRequest, type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { Refusal } from '@/domain/commands/refusal';
import { authenticateRequest } from './auth/sessions';
import type { ServerDependencies } from './dependencies';
import type { Api } from './http/api';
import { MAX_JSON_BODY_MEGABYTES, sendError } from './http/errorHandler';
import { registerOpenApi } from './http/openApi';
import { registerUploads } from './http/uploads';
import { registerValidation } from './http/validation';
import { CONTENT_SECURITY_POLICY, registerWebApp } from './http/webApp';
import { registerRoutes } from './routes';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export interface ServerOptions {
  logLevel?: string;
  logStream?: { write(line: string): void };
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** The exported web app, served under /app. */
  webAppDirectory?: string;
}

/** Logs the route pattern instead of the URL, whose query string can hold search terms and codes. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

export async function buildServer(dependencies: ServerDependencies, options: ServerOptions = {}): Promise<Api> {
  const api = createFastify({
    logger: { level: options.logLevel ?? 'error', stream: options.logStream, serializers: { req: serializeRequest } },
    trustProxy: options.trustProxy,
    bodyLimit: MAX_JSON_BODY_MEGABYTES * 1024 * 1024,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  api.decorate('dependencies', dependencies);
  api.decorateRequest('caller');
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(new Refusal(404, 'unknown_route'), request, reply));
  registerValidation(api);

  // Credentials are bearer tokens, which a browser never attaches by itself, so every origin may call.
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  await api.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });

  api.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    void reply.header('cache-control', 'no-store');
    request.caller = await authenticateRequest(dependencies, request.headers.authorization);
  });

  await registerUploads(api);
  await registerOpenApi(api);
  registerRoutes(api);
  if (options.webAppDirectory) await registerWebApp(api, options.webAppDirectory);
  return api;
}
