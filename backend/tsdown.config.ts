import { defineConfig } from 'tsdown';
import root from '../package.json' with { type: 'json' };

const runtimePackages = Object.keys(root.dependencies).map((name) => new RegExp(`^${name}(/|$)`));

export default defineConfig({
  entry: { karaoke: 'src/cli/main.ts' },
  // As deep as src/db and src/web, so that paths relative to `import.meta.url` hold in the bundle too.
  outDir: 'dist/bin',
  platform: 'node',
  target: 'node20',
  dts: false,
  deps: { alwaysBundle: [/^@karaoke\//], neverBundle: runtimePackages },
});
