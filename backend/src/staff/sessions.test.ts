import { MINUTE_MS } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { useChain } from '../testing/chain';
import { verifyPassword } from './passwords';
import { staff } from './tables';

vi.mock('./passwords', { spy: true });

const chain = useChain();
const signIn = (login: string, password: string) =>
  chain.nobody.attempt('POST /staff/sign-in', { body: { login, password } });

test('staff sign in, also with the input method left on, and sign out', async () => {
  const manager = chain.as((await signIn(' Ｍａｎａｇｅｒ', 'ｓｔａｎｄ－ｉｎ')).body.token);
  expect(await manager.call('GET /staff/me')).toMatchObject({
    login: 'manager',
    role: 'manager',
    branchId: 'shibuya',
  });
  await manager.call('POST /staff/sign-out');
  expect(await manager.refusal('GET /staff/me')).toMatchObject({ status: 401 });
});

test('a wrong password and an unknown login get the same answer', async () => {
  const answer = await signIn('operator', 'wrong');
  expect(answer.status).toBe(401);
  expect(await signIn('nobody', 'wrong')).toEqual(answer);
});

test('ten wrong passwords pause that login for ten minutes', async () => {
  await Promise.all(Array.from({ length: 10 }, () => signIn('counter', 'wrong')));
  expect((await signIn('counter', 'stand-in')).status).toBe(429);
  await chain.advance(10 * MINUTE_MS);
  expect((await signIn('counter', 'stand-in')).status).toBe(200);
});

test('a password that is changed while it is being checked starts no session', async () => {
  vi.mocked(verifyPassword).mockImplementationOnce(async () => {
    await chain.db.orm.update(staff).set({ passwordHash: 'changed' }).where(eq(staff.login, 'operator'));
    return true;
  });
  expect((await signIn('operator', 'stand-in')).status).toBe(401);
});
