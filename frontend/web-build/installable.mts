import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { colors } from '@karaoke/client/tokens';
import { generateSW } from 'workbox-build';
import ja from '../assets/native-text/ja.json';

/** The server's other residents, which the app's offline copy must not answer for. */
const OTHER_PATHS = /^\/(api|console|demo|stand-in|healthz|\.well-known)([/?]|$)/;

export async function writeManifest(output: string): Promise<void> {
  const icons = [192, 512].flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: `/icons/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  );
  const manifest = {
    id: '/',
    name: ja.android.app_name,
    lang: 'ja',
    start_url: '/',
    display: 'standalone',
    theme_color: colors.card,
    background_color: colors.brand,
    icons,
  };
  await writeFile(join(output, 'manifest.webmanifest'), JSON.stringify(manifest));
}

export async function writeServiceWorker(output: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(output, 'sw.js'),
    globDirectory: output,
    globPatterns: ['index.html', 'manifest.webmanifest', 'favicon.ico', '{_expo,assets,icons}/**'],
    globIgnores: [],
    // These carry a hash in their names, so the browser's cached copy will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [OTHER_PATHS],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
