import type { AddressInfo } from 'node:net';
import { Cron } from 'croner';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { SetupError } from '../setup-error';

export interface Lifecycle {
  host: string;
  port: number;
  everyMinute: () => Promise<void>;
  /** Called last, when no request or scheduled work is running. */
  close: () => Promise<unknown>;
}

const DRAIN_SECONDS = 25;
const IDLE_CHECK_MS = 50;

/** Gives the port, which the system chooses when `port` is 0. */
export async function listen(app: FastifyInstance, host: string, port: number): Promise<number> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new SetupError(`Port ${port} is in use. Set PORT to another.`)
      : error;
  });
  return (app.server.address() as AddressInfo).port;
}

/** Runs `work` every minute, never twice at once. The function returned stops it and waits for a run in progress. */
export function schedule(log: FastifyBaseLogger, work: () => Promise<void>): () => Promise<void> {
  let run: Promise<void> | undefined;
  const job = new Cron('* * * * *', { protect: true }, async () => {
    run = work().catch((err: unknown) => log.error({ err }, 'scheduled work failed'));
    await run;
  });
  return async () => {
    job.stop();
    await run;
  };
}

/** Takes no more requests and waits for the running ones. */
async function drain(app: FastifyInstance): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive for over a minute.
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  await app.close().finally(() => clearInterval(idleCheck));
}

/** Runs `stop` once and exits. A repeated signal is ignored, because npm passes on one that we get ourselves too. */
function stopOnSignal(log: FastifyBaseLogger, stop: () => Promise<void>): void {
  let stopping = false;
  function shutDown(): void {
    if (stopping) return;
    stopping = true;
    log.info('stopping');
    setTimeout(() => {
      log.error(`work was still running after ${DRAIN_SECONDS} s`);
      process.exit(1);
    }, DRAIN_SECONDS * 1000);
    void stop().then(() => process.exit(0));
  }
  process.on('SIGTERM', shutDown).on('SIGINT', shutDown);
  // Node would print the error whole, with whatever data it quotes.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });
}

/** Listens, keeps the scheduled work going, and winds both down on SIGTERM or SIGINT. Gives the port. */
export function runUntilStopped(
  app: FastifyInstance,
  { host, port, everyMinute, close }: Lifecycle,
): Promise<number> {
  const stopSchedule = schedule(app.log, everyMinute);
  stopOnSignal(app.log, async () => {
    await Promise.all([drain(app), stopSchedule()]);
    await close();
  });
  return listen(app, host, port);
}
