/** Builds the named parts, or all three, skipping each whose inputs have not changed. */
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

interface Part {
  workspace: string;
  /** The other workspaces whose source ends up in the build. */
  uses: string[];
  isWeb: boolean;
}

const PARTS: Record<string, Part> = {
  app: { workspace: 'frontend', uses: ['client', 'domain'], isWeb: true },
  console: { workspace: 'console', uses: ['client', 'domain'], isWeb: true },
  server: { workspace: 'backend', uses: ['domain'], isWeb: false },
};

const ROOT_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.base.json', 'scripts/build.ts'];
const NOT_INPUTS = ['**/{node_modules,dist,coverage,testing}', 'frontend/{ios,android}', '**/*.test.*'];
const PROGRESS_SECONDS = 15;

async function hashInputs({ workspace, uses }: Part): Promise<string> {
  const sources = [workspace, ...uses].map((folder) => `${folder}/**`);
  const files = await glob([...ROOT_INPUTS, ...sources, `${workspace}/.env*`], { ignore: NOT_INPUTS });
  const inlinedSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(inlinedSettings.sort()));
  for (const file of files.sort()) hash.update(`\0${file}\0`).update(await readFile(file));
  return hash.digest('hex');
}

/** Browsers ask for brotli only over https and on loopback, so a phone on the local network gets gzip. */
async function precompress(folder: string): Promise<void> {
  const files = await glob(`${folder}/**/*.{html,js,css,json,svg,ttf,wasm,webmanifest}`);
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content));
    }),
  );
}

async function runQuietly(command: string): Promise<void> {
  const child = spawn(`${command} 2>&1`, {
    shell: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const [output, [status]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  if (status !== 0) throw new Error(`\`${command}\` failed:\n${output}`);
}

async function build(name: string): Promise<void> {
  const part = PARTS[name];
  if (!part) throw new Error(`There is no part "${name}". Choose from: ${Object.keys(PARTS).join(', ')}.`);
  const output = `${part.workspace}/dist`;
  // The stamp lives in the output and is written last, so a deleted or half-made build is made again.
  const stamp = `${output}/.inputs`;
  const inputs = await hashInputs(part);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === inputs) return;

  // Progress goes to standard error, because `npm pack` prints its file's name on standard output.
  const startedAt = Date.now();
  const seconds = (): number => Math.round((Date.now() - startedAt) / 1000);
  console.error(`Building the ${name}…`);
  const progress = setInterval(
    () => console.error(`  still building the ${name} (${seconds()} s)`),
    PROGRESS_SECONDS * 1000,
  );
  try {
    await rm(output, { recursive: true, force: true });
    await runQuietly(`npm run build -w ${part.workspace}`);
    if (part.isWeb) await precompress(output);
    await writeFile(stamp, inputs);
  } finally {
    clearInterval(progress);
  }
  console.error(`Built the ${name} in ${seconds()} s.`);
}

const names = process.argv.slice(2);
for (const result of await Promise.allSettled((names.length > 0 ? names : Object.keys(PARTS)).map(build))) {
  if (result.status === 'rejected') {
    console.error((result.reason as Error).message);
    process.exitCode = 1;
  }
}
