import rateLimit from '@fastify/rate-limit';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { accountHandlers } from './account/routes';
import { admitter } from './auth/admit';
import { authHandlers } from './auth/routes';
import { billHandlers } from './bills/routes';
import { bookingHandlers } from './bookings/routes';
import { branchHandlers } from './branches/routes';
import { cardHandlers } from './cards/routes';
import { couponHandlers } from './coupons/routes';
import type { Handlers } from './http/call';
import { registerDocs } from './http/openapi';
import { handleError, sendProblem } from './http/problems';
import { API_PREFIX, registerRoutes } from './http/routes';
import { memberHandlers } from './members/routes';
import { officeHandlers } from './office/routes';
import { pointHandlers } from './points/routes';
import type { Services } from './services';
import { staffHandlers } from './staff/routes';

const BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** The type checker sees to it that every route of the contract has its handler. */
const handlers: Handlers = {
  ...authHandlers,
  ...accountHandlers,
  ...memberHandlers,
  ...cardHandlers,
  ...pointHandlers,
  ...couponHandlers,
  ...branchHandlers,
  ...bookingHandlers,
  ...staffHandlers,
  ...billHandlers,
  ...officeHandlers,
};

/** Many HTTP clients label every POST as JSON or as a form, even one without a body. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body: string, done) =>
    done(body === '' ? null : invalid('body', 'must be sent as application/json'), undefined),
  );
}

/** The API, its documentation and the health check. The caller may add to it before it listens. */
export async function buildApp(
  services: Services,
  options: FastifyServerOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    ...options,
  });
  // The schema of the headers only documents the idempotency key, which the route checks by itself.
  app.setValidatorCompiler<ZodType>((part) =>
    part.httpPart === 'headers' ? () => true : validatorCompiler(part),
  );
  // Handlers are typed from the contract, and the tests check every answer against it.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  acceptEmptyBodies(app);
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('x-server-time', services.now());
    done(null, payload);
  });

  await app.register(rateLimit, { global: false });
  await registerDocs(app, API_PREFIX);
  await app.register(async (api) => registerRoutes(api, services, admitter(services.db), handlers));
  app.all('/api/*', (_request, reply) =>
    sendProblem(reply, new Refusal('not_found', { detail: 'No such route' })),
  );
  app.get('/healthz', async () => {
    await services.db.orm.execute(sql`select 1`);
    return { status: 'ready' };
  });
  return app;
}
