import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Caller } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';

/** The Fastify instance with zod-typed routes. */
export type Api = Parameters<FastifyPluginCallbackZod>[0];

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: ServerDependencies;
  }
  interface FastifyRequest {
    /** Set before the handler runs, except on routes with `isPublic`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Routes require a bearer token unless they set this. */
    isPublic?: boolean;
  }
}
