import { extname, relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Where Expo and Vite put the files that have their content's hash in their name. */
const HASHED = /^(_expo[/\\]static|assets)[/\\]/;
const NEVER_A_SCREEN = /^(api|stand-in|demo|\.well-known)(\/|$)/;

/** Serves a built single-page app below `prefix`: its files, and its page for every path that names no file. */
export async function serveSinglePage(app: FastifyInstance, prefix: string, root: string): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(fastifyStatic, {
      root,
      serve: false,
      preCompressed: true,
      suppressWarning: true,
      // Both come from a file's size and time, which two releases can share.
      etag: false,
      lastModified: false,
      setHeaders(reply, file) {
        const isHashed = HASHED.test(relative(root, file));
        reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    for (const url of prefix ? [prefix, `${prefix}/*`] : ['/*']) {
      scope.get<{ Params: { '*'?: string } }>(url, { schema: { hide: true } }, (request, reply) => {
        const path = request.params['*'] ?? '';
        if (NEVER_A_SCREEN.test(path)) return reply.callNotFound();
        return reply.sendFile(extname(path) ? path : 'index.html');
      });
    }
  });
}
