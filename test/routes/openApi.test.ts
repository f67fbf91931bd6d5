import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/serverFixture';

function transformRoute(document) {
  const { schema, url } = jsonSchemaTransform(document);
  return { url, schema: { ...schema, ...(document.route.config?.isPublic && { security: [] }) } };
}

const server = await setUpTestServer({
  async extendApp(app) {
    await app.register(swagger, {
      transform: transformRoute,
      openapi: {
        openapi: '3.1.0',
        info: { title: 'Aydede API', version: '0.1.0' },
        components: {
          securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
        },
        security: [{ bearer: [] }],
      },
    });
  },
});

// `npm run docs:api` rewrites the file.
it('keeps docs/openapi.json equal to the route schemas', async () => {
  await expect(`${JSON.stringify(server.app.swagger(), null, 1)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
