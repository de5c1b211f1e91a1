import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

const LOOPBACK = ['localhost', '127.0.0.1'];

/** Lets in the pages of a development server, such as Expo's, on any port of this computer. Never in production. */
export async function allowLocalOrigins(app: FastifyInstance, ownAddresses: string[] = []): Promise<void> {
  const hosts = [...LOOPBACK, ...ownAddresses];
  await app.register(cors, {
    origin: async (origin?: string) => hosts.includes(URL.parse(origin ?? '')?.hostname ?? ''),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time'],
  });
}
