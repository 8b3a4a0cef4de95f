import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import createFastify, { type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { Refusal } from '@/domain/commands/refusal';
import { BYTES_PER_MEGABYTE } from '@/domain/media/mediaTypes';
import type { ServerDependencies } from './dependencies';
import type { Api } from './http/api';
import { registerAuthentication } from './http/authentication';
import { MAX_JSON_BODY_MEGABYTES, sendError } from './http/errorHandler';
import { buildLoggerOptions, type LogOptions } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { registerRequestTracking } from './http/shutdown';
import { registerUploads } from './http/uploads';
import { registerValidation } from './http/validation';
import { CONTENT_SECURITY_POLICY, registerWebApp } from './http/webApp';
import { registerRoutes } from './routes';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;
/** Compresses a feed page in half the time of the default level, for a seventh more bytes. */
const GZIP_LEVEL = 3;
/** Bounds receiving a request. It equals the app's timeout for an upload. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;

export interface ServerOptions extends LogOptions {
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** The exported web app, served under /app. */
  webAppDirectory?: string;
}

export async function buildServer(dependencies: ServerDependencies, options: ServerOptions = {}): Promise<Api> {
  const api = createFastify({
    logger: buildLoggerOptions(options),
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustProxy,
    bodyLimit: MAX_JSON_BODY_MEGABYTES * BYTES_PER_MEGABYTE,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  api.decorate('dependencies', dependencies);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(new Refusal(404, 'unknown_route'), request, reply));
  registerValidation(api);
  registerRequestTracking(api);

  // Credentials are bearer tokens, which a browser never attaches by itself, so every origin may call.
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  await api.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false, zlibOptions: { level: GZIP_LEVEL } });

  registerAuthentication(api);
  await registerUploads(api);
  await registerOpenApi(api);
  registerRoutes(api);
  if (options.webAppDirectory) await registerWebApp(api, options.webAppDirectory);
  return api;
}
