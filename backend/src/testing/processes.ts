import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Output {
  /** Standard output and error so far, together. */
  text(): string;
  /** Rejects, with what the process printed, if it ends without a match. */
  waitFor(pattern: RegExp): Promise<RegExpExecArray>;
}

const POLL_MS = 20;

export function outputOf(child: ChildProcess): Output {
  let text = '';
  let closed = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (chunk) => (text += chunk));
  }
  child.once('close', () => (closed = true));
  return {
    text: () => text,
    async waitFor(pattern) {
      for (;;) {
        const match = pattern.exec(text);
        if (match) return match;
        if (closed)
          throw new Error(`${child.spawnargs.join(' ')} ended before printing ${pattern}:\n${text}`);
        await sleep(POLL_MS);
      }
    },
  };
}

/** Signals a process, unless it has ended already, and gives its exit code. */
export async function endProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<number | null> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'exit');
  }
  return child.exitCode;
}
