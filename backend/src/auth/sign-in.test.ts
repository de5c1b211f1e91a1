import { MINUTE_MS, SECOND_MS } from '@karaoke/domain/time';
import { expect, test, vi } from 'vitest';
import { PROFILE, useChain } from '../testing/chain';
import { sessions, signInStates } from './tables';

const chain = useChain();
const verify = (email: string, code: string) =>
  chain.nobody.attempt('POST /auth/verify', { body: { email, code } });

async function codesFor(email: string, count: number) {
  const codes = [];
  while (codes.length < count) {
    await chain.advance(30 * SECOND_MS);
    codes.push(await chain.requestCode(email));
  }
  return codes;
}

test('a new address signs up with a profile as people type it, and comes back as the same member', async () => {
  const newcomer = await chain.verify('Hana@Members.example');
  expect(await newcomer.refusal('GET /me')).toMatchObject({ code: 'profile_required' });
  const body = {
    displayName: ' はな ',
    phone: '０９０ー１２３４ー５６７８',
    birthDate: '１９９０年４月１日',
  };
  const member = await newcomer.call('POST /me', { body });
  expect(member).toMatchObject({
    displayName: 'はな',
    phone: '+819012345678',
    birthDate: '1990-04-01',
    rankId: 'regular',
    pointBalance: 0,
  });
  expect(await newcomer.refusal('POST /me', { body })).toMatchObject({ code: 'already_member' });

  const [code] = await codesFor(' ｈａｎａ＠members.example', 1);
  expect((await verify('hana@members.example', code!)).body.member).toEqual(member);
});

test.each([
  ['phone', '+1 202 555 0100'],
  ['birthDate', '1990/2/30'],
  ['birthDate', '2027/1/14'],
  ['displayName', 'x'.repeat(41)],
])('a bad %s is named', async (field, value) => {
  const guest = await chain.signUp();
  expect(await guest.refusal('PATCH /me', { body: { [field]: value } })).toMatchObject({
    status: 400,
    code: 'invalid',
    field,
  });
  expect(await guest.call('PATCH /me', { body: {} })).toMatchObject({ displayName: PROFILE.displayName });
});

test('the newest three codes work, each once and for ten minutes', async () => {
  const email = 'slow@members.example';
  const [oldest, second, third, newest] = await codesFor(email, 4);
  expect(await chain.nobody.refusal('POST /auth/code', { body: { email } })).toMatchObject({
    status: 429,
    retryAfterSeconds: 30,
  });
  expect((await verify(email, oldest!)).body.code).toBe('wrong_code');
  expect((await verify(email, second!)).status).toBe(200);
  expect((await verify(email, second!)).body.code).toBe('wrong_code');
  await chain.advance(10 * MINUTE_MS - 1);
  expect((await verify(email, third!)).body.code).toBe('wrong_code');
  expect((await verify(email, newest!)).status).toBe(200);
});

test('wrong tries are limited to 5 in ten minutes and 15 a day, whatever is resent, and spare a session', async () => {
  const guest = await chain.signUp();
  for (let round = 0; round < 3; round++) {
    for (let tries = 0; tries < 5; tries++) expect((await verify(guest.email, '000000')).status).toBe(400);
    expect((await verify(guest.email, (await codesFor(guest.email, 1))[0]!)).status).toBe(429);
    await chain.advance(10 * MINUTE_MS);
  }
  expect((await verify(guest.email, await chain.requestCode(guest.email))).status).toBe(429);
  expect(await guest.call('GET /me')).toMatchObject({ id: guest.id });
});

test('when mail fails the member is told, and may ask again at once', async () => {
  const email = 'a..b.@docomo.example';
  vi.spyOn(chain.standIn.services.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
  expect(await chain.nobody.refusal('POST /auth/code', { body: { email } })).toMatchObject({
    status: 503,
    code: 'mail_unavailable',
  });
  await chain.nobody.call('POST /auth/code', { body: { email, language: 'en' } });
  expect(await chain.mailTo(email)).toMatchObject([
    { to: '"a..b."@docomo.example', subject: expect.stringContaining('sign-in code') },
  ]);
});

test('tokens and codes are stored hashed, and signing out revokes the token', async () => {
  const guest = await chain.signUp();
  const [code] = await codesFor(guest.email, 1);
  const stored = JSON.stringify([
    await chain.db.orm.select().from(sessions),
    await chain.db.orm.select().from(signInStates),
  ]);
  expect(stored).not.toContain(guest.token);
  expect(stored).not.toContain(`"${code}"`);
  await guest.call('POST /auth/sign-out');
  expect(await guest.refusal('GET /me')).toMatchObject({ status: 401 });
});
