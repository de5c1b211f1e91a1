import { type FastifyBaseLogger, type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { type DestinationStream, pino } from 'pino';

/** What names the cause of a database, mail or system error without quoting any value. */
const SAFE_FIELDS = [
  'code',
  'constraint',
  'table',
  'column',
  'routine',
  'syscall',
  'command',
  'responseCode',
];

/** Leaves the message out: it may quote a query's parameters, a mail address or a URL. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    ...Object.fromEntries(Object.entries(error).filter(([field]) => SAFE_FIELDS.includes(field))),
    stack: frames.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
    errors: error instanceof AggregateError ? error.errors.map(describeError) : undefined,
  };
}

/** Lines are written together, at least ten times a second and at exit, and no request waits for its own. */
const BUFFERED = { sync: false, minLength: 2048, periodicFlush: 100 };

/** JSON lines with no token, code or personal data. */
export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination(BUFFERED),
): FastifyBaseLogger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
      hooks: {
        // Pino and Fastify both use an error's message as the line's own.
        logMethod([first, ...rest], write) {
          const err: unknown = first instanceof Error ? first : (first as { err?: unknown } | undefined)?.err;
          if (!(err instanceof Error)) return write.call(this, first, ...rest);
          const message = rest[0] === undefined || rest[0] === err.message ? 'error' : rest[0];
          write.call(this, first === err ? { err } : first, message);
        },
      },
    },
    destination,
  );
}

/** One line a request. It names the route and never the URL, which may hold a claim code or a search for a member. */
export class RequestLog extends LogController {
  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const {
      method,
      routeOptions: { url: route },
    } = request;
    if (route === '/healthz') return;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route, status: reply.statusCode, ms, err: err ?? undefined }, 'request');
  }

  override headersAlreadySent(err: Error, request: FastifyRequest): void {
    request.log.warn({ err, route: request.routeOptions.url }, 'answered twice');
  }

  override incomingRequest(): void {}

  override routeNotFound(): void {}
}
