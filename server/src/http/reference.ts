import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../package.json';
import type { Api } from './api';

/** Must come before the routes that it describes. */
export async function serveReference(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Genba', version: manifest.version },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: 'From POST /auth/sign-in' },
          key: { type: 'http', scheme: 'bearer', description: 'From "genba key add"' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
