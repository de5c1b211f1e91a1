import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { endProcess, type Output, outputOf } from './processes';

export interface Started {
  child: ChildProcess;
  output: Output;
}

const FROM_SOURCE = [
  process.execPath,
  '--import',
  'tsx',
  fileURLToPath(new URL('../cli/main.ts', import.meta.url)),
];
const ADDRESS = /(?:Server listening at|Member app) +(http:\/\/127\.0\.0\.1:\d+)/;

/** Runs the `karaoke` command, with only the settings given, so that a developer's own DATABASE_URL is never used. */
export class Karaoke {
  private readonly children: ChildProcess[] = [];

  constructor(
    private readonly command = FROM_SOURCE,
    private readonly cwd?: string,
  ) {}

  start(args: string[], settings: Record<string, string> = {}): Started {
    const [file = '', ...rest] = [...this.command, ...args];
    const child = spawn(file, rest, {
      cwd: this.cwd,
      env: { PATH: process.env.PATH, PORT: '0', ...settings },
    });
    this.children.push(child);
    return { child, output: outputOf(child) };
  }

  async run(args: string[], settings?: Record<string, string>): Promise<{ code: number; text: string }> {
    const { child, output } = this.start(args, settings);
    const [code] = await once(child, 'close');
    return { code, text: output.text() };
  }

  /** Starts `serve` or `demo` and waits until it answers. */
  async listen(args: string[], settings?: Record<string, string>): Promise<Started & { origin: string }> {
    const started = this.start(args, settings);
    const [, origin = ''] = await started.output.waitFor(ADDRESS);
    return { ...started, origin };
  }

  async killAll(): Promise<void> {
    await Promise.all(this.children.splice(0).map((child) => endProcess(child, 'SIGKILL')));
  }
}
