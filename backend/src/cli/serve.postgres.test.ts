import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import pg from 'pg';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { openPostgres } from '../db/postgres';
import { startMailReceiver } from '../demo/mail-receiver';
import { markAsDemo } from '../demo/mark';
import { signInCodeIn } from '../demo/sign-in-code';
import { Caller, overHttp } from '../testing/caller';
import { PROFILE } from '../testing/chain';
import { createTestDatabase } from '../testing/database';
import { Karaoke } from '../testing/karaoke';
import { startPostgres } from '../testing/postgres';
import { endProcess } from '../testing/processes';

vi.setConfig({ testTimeout: 180_000 });

const karaoke = new Karaoke();
const receiver = await startMailReceiver();
const PATIENTLY = { timeout: 60_000 };
afterEach(() => karaoke.killAll());
afterAll(() => receiver.close());

async function newSettings(url?: string) {
  const DATABASE_URL = url ?? (await createTestDatabase());
  return { DATABASE_URL, SMTP_URL: receiver.smtpUrl, PUBLIC_URL: 'https://members.example.jp' };
}

const statusOf = async (url: string, init?: RequestInit) => (await fetch(url, init)).status;

/** Asks one process for the code and gives it to another. */
async function signUp(origin: string, otherOrigin = origin) {
  const email = `${randomUUID()}@members.example`;
  await new Caller(overHttp(origin)).call('POST /auth/code', { body: { email } });
  const code = signInCodeIn(receiver.mails.find(({ to }) => to === email)!);
  const { token } = await new Caller(overHttp(otherOrigin)).call('POST /auth/verify', {
    body: { email, code },
  });
  const member = new Caller(overHttp(origin), token);
  await member.call('POST /me', { body: PROFILE });
  return { member, secrets: [email, code, token] };
}

test('three processes start at once on an empty database and serve as one, with nothing of the demo', async () => {
  const settings = await newSettings();
  const servers = await Promise.all([1, 2, 3].map(() => karaoke.listen(['serve'], settings)));
  const [first, second, third] = servers.map(({ origin }) => origin) as [string, string, string];
  const { member } = await signUp(first, second);
  expect(await new Caller(overHttp(third), member.token).call('GET /me')).toMatchObject({ pointBalance: 0 });

  expect((await member.call('GET /branches', { query: {} })).items).toEqual([]);
  expect((await member.call('GET /me/coupons')).items).toEqual([]);
  for (const password of ['karaoke-demo', 'stand-in']) {
    expect(
      await member.refusal('POST /staff/sign-in', { body: { login: 'operator', password } }),
    ).toMatchObject({ status: 401 });
  }
  for (const path of ['/demo/mailbox', '/demo/pictures/beer.svg', '/stand-in/mail']) {
    expect(await statusOf(first + path)).toBe(404);
  }
  expect(await statusOf(`${first}/stand-in/clock`, { method: 'PUT' })).toBe(404);

  const { headers } = await fetch(`${first}/api/v1/me`, { headers: { origin: 'http://localhost:8081' } });
  expect([...headers.keys()]).toEqual(
    expect.arrayContaining(['content-security-policy', 'strict-transport-security']),
  );
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

test('on SIGTERM, even a repeated one, a running request is finished and no new one is taken', async () => {
  const settings = await newSettings();
  const { origin, child, output } = await karaoke.listen(['serve'], settings);
  const { member } = await signUp(origin);
  const blocker = new pg.Client(settings.DATABASE_URL);
  await blocker.connect();
  await blocker.query('begin; select from members for update');
  const running = member.call('PATCH /me', { body: { displayName: '変更後' } });
  await expect
    .poll(
      async () =>
        (await blocker.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))'))
          .rowCount,
      PATIENTLY,
    )
    .toBeGreaterThan(0);

  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await output.waitFor(/stopping/);
  child.kill('SIGTERM');
  await expect.poll(() => statusOf(`${origin}/healthz`).catch(() => 503), PATIENTLY).toBe(503);
  await blocker.end();
  expect(await running).toMatchObject({ displayName: '変更後' });
  expect(await exit).toEqual([0, null]);
});

test('readiness follows the database, and the log stays JSON without secrets through an outage', async ({
  onTestFinished,
}) => {
  const postgres = await startPostgres({ fsync: false });
  onTestFinished(postgres.stop);
  const { origin, child, output } = await karaoke.listen(['serve'], await newSettings(postgres.url));
  const { member, secrets } = await signUp(origin);
  const { token: cardToken } = await member.call('POST /me/card-token');
  await fetch(`${origin}/claim/AB1C2D3E4FG0`);
  await member.refusal('POST /claims', { body: { code: 'AB1C2D3E4FG0' } });

  await postgres.crash();
  expect(await statusOf(`${origin}/healthz`)).toBe(503);
  expect(await member.refusal('PATCH /me', { body: PROFILE })).toMatchObject({ code: 'unavailable' });
  await postgres.restart();
  await expect.poll(() => statusOf(`${origin}/healthz`), PATIENTLY).toBe(200);
  await endProcess(child);

  const lines = output
    .text()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/api/v1/claims', status: 404 }));
  expect(lines).toContainEqual(expect.objectContaining({ level: 'error', msg: 'unavailable' }));
  const logged = JSON.stringify(lines, (key, value) =>
    key === 'pid' || key === 'hostname' ? undefined : value,
  );
  for (const secret of [
    ...secrets,
    cardToken,
    'AB1C2D3E4FG0',
    PROFILE.displayName,
    '12345678',
    PROFILE.birthDate,
  ]) {
    expect(logged).not.toContain(secret);
  }
});

test("behind a proxy, a limit counts the client's address and not the proxy's or one that the client made up", async () => {
  const { origin } = await karaoke.listen(['serve'], await newSettings());
  const guess = (forwardedFor: string) =>
    statusOf(`${origin}/api/v1/staff/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ login: 'manager', password: 'a guess' }),
    });
  for (let tries = 0; tries < 10; tries++) expect(await guess('203.0.113.1')).toBe(401);
  expect(await guess('198.51.100.9, 203.0.113.1')).toBe(429);
  expect(await guess('203.0.113.2')).toBe(401);
});

test("the demo keeps out of a chain's database, even a new one, and the server out of the demo's", async () => {
  const chain = await newSettings();
  await (await openPostgres(chain.DATABASE_URL)).close();
  expect(await karaoke.run(['demo'], chain)).toEqual({ code: 1, text: expect.stringContaining('is in use') });

  const demo = await newSettings();
  await markAsDemo(demo.DATABASE_URL);
  expect(await karaoke.run(['serve'], demo)).toEqual({
    code: 1,
    text: expect.stringContaining('a demo database'),
  });
});

test('create-operator refuses a login that is taken', async () => {
  const settings = await newSettings();
  expect(await karaoke.run(['create-operator', 'honbu'], settings)).toMatchObject({ code: 0 });
  expect(await karaoke.run(['create-operator', 'ＨＯＮＢＵ'], settings)).toEqual({
    code: 1,
    text: 'The login "honbu" exists already.\n',
  });
});
