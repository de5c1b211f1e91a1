import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import getPort from 'get-port';
import { afterAll, expect, test } from 'vitest';
import { openEmbedded } from '../db/embedded';
import { Chain } from '../testing/chain';
import { Karaoke } from '../testing/karaoke';

const karaoke = new Karaoke();
const folder = mkdtempSync(join(tmpdir(), 'karaoke-cli-'));
afterAll(async () => {
  await karaoke.killAll();
  rmSync(folder, { recursive: true });
});

test('--help lists the commands, and an unknown one is refused', async () => {
  expect(await karaoke.run(['--help'])).toEqual({
    code: 0,
    text: expect.stringMatching(/demo.*serve.*audit.*create-operator/s),
  });
  expect(await karaoke.run(['serv'])).toEqual({
    code: 1,
    text: expect.stringContaining('Did you mean serve?'),
  });
});

test('serve names the settings that it lacks', async () => {
  const { code, text } = await karaoke.run(['serve'], { SMTP_URL: 'smtp://127.0.0.1' });
  expect(code).toBe(1);
  expect(text).toMatch(/^DATABASE_URL is missing.*\nPUBLIC_URL is missing.*\n$/);
});

test('a database that does not answer is named in one line, without its password', async () => {
  const DATABASE_URL = `postgres://karaoke:secret@127.0.0.1:${await getPort()}/karaoke`;
  const { code, text } = await karaoke.run(['audit'], { DATABASE_URL });
  expect(code).toBe(1);
  expect(text).toMatch(/^The database at DATABASE_URL cannot be used: connect ECONNREFUSED [\d.:]+\n$/);
});

test('audit does not pass a database that is not there', async () => {
  expect(await karaoke.run(['audit', '--data', folder])).toEqual({
    code: 1,
    text: expect.stringContaining('Nothing to audit'),
  });
});

test(
  'a second process is kept out of the embedded database, and audit fails on a corrupted one',
  { timeout: 180_000 },
  async () => {
    const chain = await new Chain().start(await openEmbedded(folder));
    await chain.earn(await chain.signUp(), 5000);
    await chain.db.orm.execute(sql`update point_accounts set balance = balance + 1`);
    expect(await karaoke.run(['demo', '--data', folder])).toEqual({
      code: 1,
      text: expect.stringContaining('in use by another process'),
    });
    await chain.stop();
    expect(await karaoke.run(['audit', '--data', folder])).toEqual({
      code: 1,
      text: expect.stringMatching(/balance.*The audit failed/s),
    });
  },
);
