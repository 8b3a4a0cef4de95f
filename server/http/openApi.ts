import swagger from '@fastify/swagger';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { refusalBodySchema } from '@/domain/protocol/http';
import packageManifest from '../package.json';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Parts of the request that appear in the OpenAPI document but are validated by the handler. */
    documentedSchema?: FastifySchema;
  }
}

export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Standbook API', version: packageManifest.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { isPublic, documentedSchema } = document.route.config ?? {};
      const routeSchema: FastifySchema = { ...document.schema, ...documentedSchema };
      const response = { ...(routeSchema.response as object), '4xx': refusalBodySchema };
      const schema = { ...routeSchema, response, security: isPublic ? [] : [{ bearerToken: [] }] };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  api.get('/openapi.json', { config: { isPublic: true }, schema: { summary: 'Read this document' } }, () =>
    api.swagger(),
  );
}
