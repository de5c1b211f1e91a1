import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';

const checkout = mkdtempSync(join(tmpdir(), 'karaoke-build-'));
afterAll(() => rmSync(checkout, { recursive: true }));

function write(file: string, content: string) {
  mkdirSync(dirname(join(checkout, file)), { recursive: true });
  writeFileSync(join(checkout, file), content);
}

function build() {
  const script = fileURLToPath(new URL('build.ts', import.meta.url));
  const tsx = fileURLToPath(new URL('../node_modules/tsx/dist/cli.mjs', import.meta.url));
  const env = { PATH: process.env.PATH, HOME: process.env.HOME };
  const { status, stderr } = spawnSync(process.execPath, [tsx, script, 'console'], {
    cwd: checkout,
    env,
    encoding: 'utf8',
  });
  return { status, stderr };
}

const BUILT = { status: 0, stderr: expect.stringContaining('Built the console') };

test(
  'a part is built again only when its inputs change, or when its last build failed',
  { timeout: 180_000 },
  () => {
    const copy = `node -e "fs.cpSync('../domain/page.html', 'dist/index.html')"`;
    write('package.json', JSON.stringify({ workspaces: ['console'] }));
    write('console/package.json', JSON.stringify({ name: 'console', scripts: { build: copy } }));
    expect(build()).toEqual({ status: 1, stderr: expect.stringContaining('ENOENT') });
    write('domain/page.html', 'first');
    expect(build()).toEqual(BUILT);

    write('domain/page.test.ts', 'a test');
    write('backend/src/app.ts', 'another part');
    expect(build()).toEqual({ status: 0, stderr: '' });

    write('domain/page.html', 'second');
    expect(build()).toEqual(BUILT);
    expect(brotliDecompressSync(readFileSync(join(checkout, 'console/dist/index.html.br'))).toString()).toBe(
      'second',
    );
  },
);
