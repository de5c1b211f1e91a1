import { type ChildProcess, execFile, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { endProcess, outputOf } from './processes';

export interface PostgresOptions {
  /** On by default, as in production. */
  fsync?: boolean;
  /** Server settings, such as `{ shared_buffers: '1GB' }`. */
  settings?: Record<string, string | number>;
}

export interface Postgres {
  /** Of the empty database `postgres`, as its superuser. */
  url: string;
  /** Stops every server process at once, without a checkpoint; the next start recovers from the log. */
  crash(): Promise<void>;
  /** Starts again after `crash`, on the same port, and waits until connections are accepted. */
  restart(): Promise<void>;
  /** Stops the server and deletes its data. */
  stop(): Promise<void>;
}

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** The full path of one of PostgreSQL's programs, such as `pgbench` or `pg_dump`. */
export function postgresTool(name: string): string {
  const debianVersions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...debianVersions.map((version) => join(DEBIAN_FOLDER, version, 'bin')),
  ].find((candidate) => candidate && existsSync(join(candidate, 'initdb')));
  if (!folder) {
    throw new Error('PostgreSQL 15 or later is needed: install it, or put the folder of `initdb` on PATH.');
  }
  // PATH may hold links to only some of the programs.
  return join(dirname(realpathSync(join(folder, 'initdb'))), name);
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(spawnSync('id', [flag, 'nobody'], { encoding: 'utf8' }).stdout);
  return { uid: id('-u'), gid: id('-g') };
}

/** A throw-away PostgreSQL server on loopback. */
export async function startPostgres({ fsync = true, settings }: PostgresOptions = {}): Promise<Postgres> {
  const initdb = postgresTool('initdb');
  const folder = mkdtempSync(join(tmpdir(), 'karaoke-postgres-'));
  const user = unprivilegedUser();
  const asUser = { ...user, cwd: folder };
  const password = randomUUID();
  const port = await getPort({ host: '127.0.0.1' });
  let server: ChildProcess | undefined;

  const removeData = () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  const abandon = () => {
    server?.kill('SIGQUIT');
    removeData();
  };
  process.once('exit', abandon);

  if (user) chownSync(folder, user.uid, user.gid);
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  await promisify(execFile)(
    initdb,
    [
      '-D',
      'data',
      '-U',
      'postgres',
      '-A',
      'scram-sha-256',
      '--pwfile=password',
      '-E',
      'UTF8',
      '--no-locale',
      '-N',
    ],
    asUser,
  );

  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync,
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);

  async function restart() {
    server = spawn(postgresTool('postgres'), ['-D', 'data', ...flags], asUser);
    await outputOf(server).waitFor(/ready to accept connections/);
  }

  async function crash() {
    if (server) await endProcess(server, 'SIGQUIT');
  }

  await restart();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    crash,
    restart,
    async stop() {
      await crash();
      process.off('exit', abandon);
      removeData();
    },
  };
}
