import type { Problem } from '@karaoke/domain/contract';
import { PROBLEMS } from '@karaoke/domain/problems';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isMemberGone, isOutage } from '../db/errors';

export function sendProblem(
  reply: FastifyReply,
  { code, details }: Refusal,
  status: number = PROBLEMS[code][0],
): FastifyReply {
  const problem: Problem = {
    type: `urn:karaoke:problem:${code}`,
    title: PROBLEMS[code][1],
    status,
    code,
    ...details,
  };
  if (details.retryAfterSeconds !== undefined) reply.header('retry-after', details.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(status).type('application/problem+json; charset=utf-8').send(JSON.stringify(problem));
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isMemberGone(error)) return new Refusal('unauthorized');
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return invalid(field, issue.message ?? 'is not valid');
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 429) return new Refusal('too_many_requests');
  if (status === 404) return new Refusal('not_found');
  if (status < 500) return invalid(error.code === 'FST_ERR_BAD_URL' ? 'url' : 'body', error.message);
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (PROBLEMS[refusal.code][0] >= 500) request.log.error({ err: error }, refusal.code);
  return sendProblem(reply, refusal);
}
