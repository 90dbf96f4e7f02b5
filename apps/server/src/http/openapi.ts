import swagger from '@fastify/swagger';
import { ErrorReply } from '@parish/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes every route that is added after this call. */
export async function publishOpenApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Parish API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const schema = { ...route.schema };
      schema.response = Object.assign({ default: ErrorReply }, schema.response);
      if (route.route.config?.access !== 'anyone') schema.security = [{ session: [] }];

      return jsonSchemaTransform({ ...route, schema });
    },
  });

  api.get('/v1/openapi.json', { config: { access: 'anyone' }, schema: { hide: true } }, () =>
    api.swagger(),
  );
}
