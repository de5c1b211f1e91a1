/** A worker's server process. Each message replaces its stand-in with a new one, and is answered with the address. */
import { resolve } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { openPglite } from '@karaoke/backend/db/pglite';
import { serveStandIn } from '@karaoke/backend/stand-in/serve';
import { WEB_FOLDERS } from '@karaoke/backend/web/folders';
import type { WebOptions } from '@karaoke/backend/web/web';

const folders = {
  appFolder: resolve(process.env.E2E_APP_DIR ?? WEB_FOLDERS.appFolder),
  consoleFolder: resolve(process.env.E2E_CONSOLE_DIR ?? WEB_FOLDERS.consoleFolder),
};

/** Loading a copy of an empty database is several times as fast as making one. */
async function emptyDatabase(): Promise<Blob> {
  const pglite = await PGlite.create();
  return pglite.dumpDataDir('none').finally(() => pglite.close());
}

const empty = emptyDatabase();
let standIn: Awaited<ReturnType<typeof serveStandIn>> | undefined;

process.on('disconnect', () => process.exit());
process.on('message', async (web: Partial<WebOptions>) => {
  await standIn?.close();
  const db = await openPglite(await PGlite.create({ loadDataDir: await empty, extensions: { btree_gist } }));
  standIn = await serveStandIn(0, { ...folders, ...web }, db);
  process.send?.(standIn.listeningOrigin);
});
