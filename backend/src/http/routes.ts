import { type Route, type RouteName, routes } from '@karaoke/domain/contract';
import { invalid } from '@karaoke/domain/refusal';
import type { FastifyInstance, FastifyRequest, HTTPMethods } from 'fastify';
import type { Services } from '../services';
import type { Admission, Admit, Handlers } from './call';
import { type KeyedRequest, onceFor } from './idempotency';
import { schemaOf } from './openapi';
import { payloadOf } from './packed';

export const API_PREFIX = '/api/v1';
const MAX_KEY_LENGTH = 200;

/** Generous, since a carrier's customers share addresses. The limits that protect accounts are rows. */
const SIGN_IN_RATE = { max: 600, timeWindow: '1 minute' };
const SIGN_IN_ROUTES: readonly RouteName[] = ['POST /auth/code', 'POST /auth/verify', 'POST /staff/sign-in'];

function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function keyedRequest(
  name: RouteName,
  route: Route,
  request: FastifyRequest,
  callerId: string,
): KeyedRequest | undefined {
  const key = request.headers['idempotency-key'];
  if (!key && route.idempotencyKey === 'required')
    throw invalid('idempotency-key', 'this header is required');
  if (!key || !route.idempotencyKey) return undefined;
  if (key.length > MAX_KEY_LENGTH)
    throw invalid('Idempotency-Key', `can be at most ${MAX_KEY_LENGTH} characters`);
  return { scope: `${callerId} ${name} ${key}`, content: [request.params, request.body] };
}

/** Serves every route of the contract. The caller is admitted before the body is read. */
export function registerRoutes(
  app: FastifyInstance,
  services: Services,
  admit: Admit,
  handlers: Handlers,
): void {
  app.decorateRequest('admission', null);
  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const [method, path] = name.split(' ');
    const handler = handlers[name] as (call: object) => unknown;
    app.route({
      method: method as HTTPMethods,
      url: `${API_PREFIX}${path}`,
      schema: schemaOf(name, route),
      bodyLimit: route.bodyLimitBytes,
      config: { rateLimit: SIGN_IN_ROUTES.includes(name) && SIGN_IN_RATE },
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        request.setDecorator('admission', await admit(route.access, bearerToken(request)));
      },
      handler: async (request, reply) => {
        const { caller, callerId, catalog } = request.getDecorator<Admission>('admission');
        const { db, mailer, publicUrl } = services;
        const { params, query, body } = request;
        const now = services.now();
        const once = onceFor(db, now, keyedRequest(name, route, request, callerId));
        const answer = await handler({
          db,
          mailer,
          publicUrl,
          now,
          catalog,
          params,
          query,
          body,
          once,
          ip: () => request.ip,
          ...caller,
        });
        return route.response ? payloadOf(answer, reply.code(route.status ?? 200)) : reply.code(204).send();
      },
    });
  }
}
