import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { Problem, type Route, type RouteName } from '@karaoke/domain/contract';
import { PROBLEMS } from '@karaoke/domain/problems';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const KEY_HEADER = z.string().describe('The same key and body give the first success again');

function problemResponse(description: string): object {
  return { description, content: { 'application/problem+json': { schema: Problem } } };
}

function refusalResponses({ refusals = [] }: Route): Record<number, object> {
  const statuses = new Set(refusals.map((code) => PROBLEMS[code][0]));
  return Object.fromEntries(
    [...statuses].map((status) => [
      status,
      problemResponse(refusals.filter((code) => PROBLEMS[code][0] === status).join(', ')),
    ]),
  );
}

/** A route of the contract as Fastify checks and documents it. */
export function schemaOf(name: RouteName, route: Route): FastifySchema {
  const key = route.idempotencyKey === 'required' ? KEY_HEADER : KEY_HEADER.optional();
  return {
    summary: route.summary,
    description: `Access: ${route.access}`,
    tags: [name.split('/')[1] ?? ''],
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.idempotencyKey && { headers: z.looseObject({ 'idempotency-key': key }) }),
    response: {
      [route.response ? (route.status ?? 200) : 204]: route.response ?? z.undefined().describe('Done'),
      ...refusalResponses(route),
      default: problemResponse('Any other problem, told apart by `code`'),
    },
  };
}

/** Call before the routes are added. */
export async function registerDocs(app: FastifyInstance, prefix: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Karaoke membership API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      input.url.startsWith(prefix) ? jsonSchemaTransform(input) : { url: input.url, schema: { hide: true } },
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
  app.get(`${prefix}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
}
