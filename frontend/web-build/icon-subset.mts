import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE_FOLDERS = ['app', 'components', 'store', 'utils'];

async function sourceIn(folder: string): Promise<string> {
  const files = (await readdir(folder, { recursive: true })).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  return (await Promise.all(files.map((file) => readFile(join(folder, file), 'utf8')))).join();
}

/** Writes Ionicons with only the icons that the source names: a few kB in place of 390. */
export async function writeIconSubset(project: string, output: string): Promise<void> {
  const sources = await Promise.all(SOURCE_FOLDERS.map((folder) => sourceIn(join(project, folder))));
  const quotedWords = new Set(sources.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  const codePoints: Record<string, number> = require(`${ICON_SETS}/glyphmaps/Ionicons.json`);
  const used = Object.entries(codePoints).filter(([name]) => quotedWords.has(name));
  const font = await readFile(require.resolve(`${ICON_SETS}/Fonts/Ionicons.ttf`));

  await mkdir(output, { recursive: true });
  await writeFile(join(output, 'Ionicons.json'), JSON.stringify(Object.fromEntries(used)));
  await writeFile(
    join(output, 'Ionicons.ttf'),
    await subsetFont(font, String.fromCodePoint(...used.map(([, codePoint]) => codePoint))),
  );
}
