import { spawn } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import { outputOf } from '../testing/processes';

test(
  'npm run stand-in answers on the port given, and ends when npm is stopped',
  { timeout: 180_000 },
  async ({ onTestFinished }) => {
    const port = await getPort({ host: '127.0.0.1' });
    const npm = spawn('npm', ['run', 'stand-in', '--ignore-scripts', '--', '--port', String(port)]);
    onTestFinished(() => void npm.kill());
    await outputOf(npm).waitFor(/is ready/);
    expect((await fetch(`http://127.0.0.1:${port}/api/v1/branches/shibuya`)).status).toBe(200);

    npm.kill();
    // The output closes only when the last process that holds it has ended.
    await once(npm, 'close');
    await expect(fetch(`http://127.0.0.1:${port}/healthz`)).rejects.toThrow();
  },
);
