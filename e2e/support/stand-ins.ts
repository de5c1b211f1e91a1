import { fork } from 'node:child_process';
import { once } from 'node:events';
import { endProcess } from '@karaoke/backend/testing/processes';
import type { WebOptions } from '@karaoke/backend/web/web';

/** One process a worker, which gives each test a fresh stand-in. */
export class StandIns {
  private readonly host = fork(new URL('./stand-in-host.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  private readonly ended = once(this.host, 'exit');

  constructor(private readonly web: Partial<WebOptions>) {}

  async next(): Promise<string> {
    this.host.send(this.web);
    const [origin] = await Promise.race([once(this.host, 'message'), this.ended]);
    if (typeof origin !== 'string') throw new Error('The stand-in ended; its output above says why.');
    return origin;
  }

  async stop(): Promise<void> {
    await endProcess(this.host);
  }
}
