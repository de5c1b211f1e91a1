import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { openPostgres } from '../db/postgres';
import { loadDemo } from '../demo/load';
import { startMailReceiver } from '../demo/mail-receiver';
import { signInCodeIn } from '../demo/sign-in-code';
import { Caller, overHttp } from '../testing/caller';
import { createTestDatabase } from '../testing/database';
import { Karaoke } from '../testing/karaoke';
import { postgresTool } from '../testing/postgres';

const tool = (name: string, args: string[], input?: Buffer) =>
  execFileSync(postgresTool(name), args, { input, maxBuffer: Infinity });

/** Every row and sequence, in an order that does not depend on where the rows lie. */
const contentOf = (url: string) =>
  tool('pg_dump', ['--data-only', '--no-owner', url])
    .toString()
    .split('\n')
    .filter((line) => !/^\\(un)?restrict/.test(line))
    .sort();

/** As the manual sets one up: its user is its owner and no superuser. */
async function ownedDatabase() {
  const url = new URL(await createTestDatabase());
  const name = url.pathname.slice(1);
  tool('psql', [
    '-c',
    `create user ${name} password '${name}'; alter database ${name} owner to ${name}`,
    url.href,
  ]);
  return Object.assign(url, { username: name, password: name }).href;
}

test(
  'a dump restores, as the manual says, to a database that passes the audit and serves',
  { timeout: 180_000 },
  async ({ onTestFinished }) => {
    const karaoke = new Karaoke();
    onTestFinished(() => karaoke.killAll());
    const [original, restored] = [await ownedDatabase(), await ownedDatabase()];
    const db = await openPostgres(original);
    await loadDemo(db, Date.now());
    await db.close();

    const dump = tool('pg_dump', ['--format=custom', original]);
    tool('pg_restore', ['--no-owner', '--single-transaction', '--dbname', restored], dump);

    expect(contentOf(restored)).toEqual(contentOf(original));
    expect(await karaoke.run(['audit'], { DATABASE_URL: restored })).toEqual({
      code: 0,
      text: 'The audit passed.\n',
    });

    const receiver = await startMailReceiver();
    onTestFinished(receiver.close);
    const settings = {
      DATABASE_URL: restored,
      SMTP_URL: receiver.smtpUrl,
      PUBLIC_URL: 'https://members.example.jp',
    };
    const nobody = new Caller(overHttp((await karaoke.listen(['serve'], settings)).origin));
    const email = 'gold@example.com';
    await nobody.call('POST /auth/code', { body: { email } });
    const { member } = await nobody.call('POST /auth/verify', {
      body: { email, code: signInCodeIn(receiver.mails[0]!) },
    });
    expect(member).toMatchObject({ rankId: 'gold' });
  },
);
