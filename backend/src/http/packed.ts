import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import negotiate from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** Takes milliseconds, where the best quality would stall the server for a third of a second. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const bodies = new WeakMap<object, Record<'br' | 'gzip' | 'identity', Buffer>>();

/** Serialises and compresses, once, a large answer that many callers get. It must never change afterwards. */
export function packed<Answer extends object>(answer: Answer): Answer {
  const identity = Buffer.from(JSON.stringify(answer));
  bodies.set(answer, { identity, gzip: gzipSync(identity), br: brotliCompressSync(identity, BROTLI) });
  return answer;
}

/** What to send for an answer: the bytes of a packed one, or any other as it is. */
export function payloadOf(answer: unknown, reply: FastifyReply): unknown {
  const body = bodies.get(answer as object);
  if (!body) return answer;
  const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', ['br', 'gzip']);
  reply
    .type('application/json; charset=utf-8')
    .header('vary', [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', '));
  if (encoding) reply.header('content-encoding', encoding);
  return body[encoding ?? 'identity'];
}
