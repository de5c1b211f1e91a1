import type { FastifyInstance } from 'fastify';
import { type AppLinks, serveAppLinks } from './app-links';
import { addSecurityHeaders, type SecurityOptions } from './security-headers';
import { serveSinglePage } from './single-page';

export interface WebOptions extends SecurityOptions, AppLinks {
  appFolder: string;
  consoleFolder: string;
}

/** Adds all that browsers need around the API: the member app at `/` and the console at `/console`. */
export async function serveWeb(app: FastifyInstance, options: WebOptions): Promise<void> {
  addSecurityHeaders(app, options);
  serveAppLinks(app, options);
  await serveSinglePage(app, '/console', options.consoleFolder);
  await serveSinglePage(app, '', options.appFolder);
}
