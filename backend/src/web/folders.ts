import { fileURLToPath } from 'node:url';

/** The web builds, in a checkout and in the installed package alike. */
export const WEB_FOLDERS = {
  appFolder: fileURLToPath(new URL('../../../frontend/dist', import.meta.url)),
  consoleFolder: fileURLToPath(new URL('../../../console/dist', import.meta.url)),
};
