import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { addSplash } from './add-splash.mts';
import { compileWhileDownloading } from './compile-hint.mts';
import { writeIconSubset } from './icon-subset.mts';
import { writeManifest, writeServiceWorker } from './installable.mts';

const project = resolve(import.meta.dirname, '..');
const { values } = parseArgs({
  options: { 'output-dir': { type: 'string', default: resolve(project, 'dist') } },
});
const output = resolve(values['output-dir']);

const iconSubset = resolve(import.meta.dirname, 'dist');
await writeIconSubset(project, iconSubset);

execFileSync(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--output-dir',
    output,
  ],
  {
    cwd: project,
    stdio: 'inherit',
    env: {
      ...process.env,
      WEB_ICON_SUBSET: iconSubset,
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);
await compileWhileDownloading(output);
await addSplash(output);
await writeManifest(output);
await writeServiceWorker(output);
