import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DEMO_PASSWORD } from '../demo/load';
import { DEMO_MEMBERS } from '../demo/members';
import { Caller, overHttp } from '../testing/caller';
import { createTestDatabase } from '../testing/database';
import { Karaoke } from '../testing/karaoke';
import { endProcess } from '../testing/processes';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 240_000 });

const karaoke = new Karaoke();
const folder = mkdtempSync(join(tmpdir(), 'karaoke-demo-'));
const data = ['--data', folder];
const settings: Record<string, string> = process.env.TEST_DATABASE_URL
  ? { DATABASE_URL: await createTestDatabase() }
  : {};
let demo: Awaited<ReturnType<Karaoke['listen']>>;

const as = (token?: string) => new Caller(overHttp(demo.origin), token);

async function signIn(email: string) {
  await as().call('POST /auth/code', { body: { email } });
  const [, code] = await demo.output.waitFor(new RegExp(`Sign-in code for ${email}: (\\d{6})`));
  return (await as().call('POST /auth/verify', { body: { email, code: code! } })).token;
}

beforeAll(async () => {
  const interrupted = karaoke.start(['demo', ...data], settings);
  await interrupted.output.waitFor(/Loading the demo/);
  // Long enough to be amid the members' visits on most machines; the tests hold wherever the kill lands.
  await new Promise((resolve) => setTimeout(resolve, 1500));
  await endProcess(interrupted.child, 'SIGKILL');
  demo = await karaoke.listen(['demo', ...data], settings);
});

afterAll(async () => {
  await karaoke.killAll();
  rmSync(folder, { recursive: true });
});

test.each(DEMO_MEMBERS)(
  '$email signs in with the code in the terminal, and has a history',
  async ({ email, rankId }) => {
    const member = as(await signIn(email));
    expect(await member.call('GET /me')).toMatchObject({ rankId });
    const { items } = await member.call('GET /me/points');
    expect(new Set(items.map(({ type }) => type))).toEqual(new Set(['earn', 'spend', 'expire']));
    expect((await member.call('GET /me/notices')).nextBooking).not.toBeNull();
  },
);

test('the printed logins work, and the chain and its pictures are there', async () => {
  expect(demo.output.text()).toContain(DEMO_PASSWORD);
  for (const login of ['counter', 'manager', 'operator']) {
    const { staff } = await as().call('POST /staff/sign-in', { body: { login, password: DEMO_PASSWORD } });
    expect(staff.role).toBe(login);
  }
  expect((await as().call('GET /branches', { query: {} })).items).toHaveLength(360);
  const { menu } = await as().call('GET /branches/:id', { params: { id: 'shibuya' } });
  expect((await fetch(demo.origin + menu[0]!.photoUrl)).headers.get('content-type')).toBe('image/svg+xml');
});

test("the mailbox page shows the code, and an old carrier's address as text", async () => {
  await as().call('POST /auth/code', { body: { email: 'a..b.@docomo.example' } });
  const [, code] = await demo.output.waitFor(/docomo\.example: (\d{6})/);
  const page = await (await fetch(`${demo.origin}/demo/mailbox`)).text();
  expect(page).toContain(`<h2>&quot;a..b.&quot;@docomo.example</h2><code>${code}</code>`);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://elsewhere.example', null],
])('a page from %s may read answers: %s', async (origin, allowed) => {
  const { headers } = await fetch(`${demo.origin}/api/v1/chain`, { headers: { origin } });
  expect(headers.get('access-control-allow-origin')).toBe(allowed);
});

test('after a kill it starts again at once with every write, stops cleanly, and passes the audit', async () => {
  const token = await signIn('new@example.com');
  const body = { displayName: '新規', phone: '090-1234-5678', birthDate: '1990-04-01' };
  const member = await as(token).call('POST /me', { body });
  await endProcess(demo.child, 'SIGKILL');

  demo = await karaoke.listen(['demo', ...data], settings);
  expect(demo.output.text()).not.toContain('Loading');
  expect(await as(token).call('GET /me')).toEqual(member);
  expect(await endProcess(demo.child, 'SIGINT')).toBe(0);
  expect(await karaoke.run(['audit', ...data], settings)).toEqual({ code: 0, text: 'The audit passed.\n' });
});
