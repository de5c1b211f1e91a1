import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

export interface SecurityOptions {
  /** Over plain http, as on loopback or a local network, nothing may push the browser to https. */
  https: boolean;
  sentryDsn?: string;
}

const SELF = "'self'";

export function addSecurityHeaders(app: FastifyInstance, { https, sentryDsn }: SecurityOptions): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR decoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web and MUI write their styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Menu photos may be on any https host.
        imgSrc: [SELF, 'data:', 'blob:', 'https:'],
        fontSrc: [SELF, 'data:'],
        connectSrc: [SELF, ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  // They are the same for every answer, so helmet runs once.
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(sample.req, sample, () => undefined);
  const headers = { ...sample.getHeaders() };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
