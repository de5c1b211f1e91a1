import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { build } from 'esbuild';

/** Bundles card-splash.ts and puts it ahead of the app's own scripts. */
export async function addSplash(output: string): Promise<void> {
  const { metafile } = await build({
    entryPoints: [join(import.meta.dirname, 'card-splash.ts')],
    entryNames: '_expo/static/js/web/[name]-[hash]',
    outdir: output,
    bundle: true,
    minify: true,
    metafile: true,
  });
  const script = relative(output, Object.keys(metafile.outputs).join()).replaceAll('\\', '/');
  const page = join(output, 'index.html');
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('<script', `<script src="/${script}"></script>$&`),
  );
}
