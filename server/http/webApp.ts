import { extname } from 'node:path';
import serveStatic from '@fastify/static';
import { z } from 'zod';
import { lineField } from '@/domain/validation/fields';
import type { Api } from './api';

export const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // React Native for Web injects its style sheet at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
  },
};

export async function registerWebApp(api: Api, directory: string): Promise<void> {
  await api.register(serveStatic, { root: directory, serve: false, preCompressed: true });
  const config = { isPublic: true };

  for (const path of ['/', '/app'])
    api.get(path, { config, schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));

  api.get('/app/*', { config, schema: { hide: true, params: z.object({ '*': lineField }) } }, ({ params }, reply) => {
    const isScreenPath = extname(params['*']) === '';
    // The plugin picks a file's gzipped copy by this request header, but does not tell caches so.
    return reply.header('vary', 'accept-encoding').sendFile(isScreenPath ? 'index.html' : params['*']);
  });
}
