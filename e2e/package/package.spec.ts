import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { Karaoke } from '@karaoke/backend/testing/karaoke';
import { endProcess } from '@karaoke/backend/testing/processes';
import { expectDemoWorks } from '../support/demo';
import { browserTest as test, expect } from '../support/test';

const CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));
const TOOLCHAIN = /^(@expo|expo|metro|react-native|@react-native|vite|tsdown|tsx|typescript|@karaoke)(-|$)/;

/** `npm run` hands its own settings down, among them the folder to install into. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(config_local_prefix|package|lifecycle)/.test(name)),
);

async function run(cwd: string, program: string, ...args: string[]) {
  return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity })).stdout.trim();
}

const SOURCES = {
  "npm pack's file": async (folder: string) =>
    join(folder, await run(CHECKOUT, 'npm', 'pack', '--silent', '--pack-destination', folder)),
  'a git URL': async () =>
    `git+${pathToFileURL(CHECKOUT)}#${await run(CHECKOUT, 'git', 'rev-parse', 'HEAD')}`,
};

test.describe.configure({ mode: 'default' });

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, karaoke demo serves the app and the console`, async ({ openDevice }) => {
    const folder = mkdtempSync(join(tmpdir(), 'karaoke-package-'));
    const project = join(folder, 'a chain');
    const karaoke = new Karaoke([join(project, 'node_modules/.bin/karaoke')], project);
    try {
      mkdirSync(project);
      writeFileSync(join(project, 'package.json'), '{}');
      await run(project, 'npm', 'install', '--no-audit', '--no-fund', await sourceIn(folder));
      expect(readdirSync(join(project, 'node_modules')).filter((each) => TOOLCHAIN.test(each))).toEqual([]);
      expect(existsSync(join(project, 'node_modules/karaoke-membership/frontend/app'))).toBe(false);

      const { origin, child } = await karaoke.listen(['demo']);
      await expectDemoWorks(origin, openDevice);
      expect(await endProcess(child)).toBe(0);
      expect(await karaoke.run(['audit'])).toMatchObject({ code: 0 });
    } finally {
      await karaoke.killAll();
      rmSync(folder, { recursive: true, force: true });
    }
  });
}
