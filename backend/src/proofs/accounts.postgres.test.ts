import { randomUUID } from 'node:crypto';
import { HOUR_MS, toIso } from '@karaoke/domain/time';
import { describe, expect, test } from 'vitest';
import { type Guest, PROFILE } from '../testing/chain';
import { type Runner, runner, tally, useRacetrack } from './testing/racetrack';

const track = useRacetrack();
const { chain } = track;

const newAddress = () => `${randomUUID()}@members.example`;
const verify = (email: string, code: string) =>
  runner(chain.nobody, 'POST /auth/verify', { body: { email, code } });

describe('signing in', () => {
  test('wrong codes sent together get no more than five tries', async () => {
    const email = newAddress();
    await chain.requestCode(email);
    const answers = await track.atOnce(Array(30).fill(verify(email, '000000')));
    expect(tally(answers)).toEqual({ wrong_code: 5, too_many_requests: 25 });
  });

  test('a code works once', async () => {
    const email = newAddress();
    const answers = await track.atOnce(Array(4).fill(verify(email, await chain.requestCode(email))));
    expect(tally(answers)).toEqual({ ok: 1, wrong_code: 3 });
  });

  test('requests for a code send one mail', async () => {
    const request = runner(chain.nobody, 'POST /auth/code', { body: { email: newAddress() } });
    expect(tally(await track.atOnce(Array(10).fill(request)))).toEqual({ ok: 1, too_many_requests: 9 });
  });

  test('an address makes one member', async () => {
    const request = runner(await chain.verify(newAddress()), 'POST /me', { body: PROFILE });
    expect(tally(await track.atOnce(Array(6).fill(request)))).toEqual({ ok: 1, already_member: 5 });
  });

  test('wrong staff passwords sent together get no more than ten tries', async () => {
    const request = runner(chain.nobody, 'POST /staff/sign-in', {
      body: { login: 'manager', password: 'guess' },
    });
    expect(tally(await track.atOnce(Array(20).fill(request)))).toEqual({
      wrong_login: 10,
      too_many_requests: 10,
    });
  });
});

async function billOf(guest: Guest) {
  return chain.scanCard(await chain.openBill(1000), guest);
}

function booking() {
  return { branchId: 'shibuya', startAt: toIso(chain.now + 5 * HOUR_MS), minutes: 30, partySize: 2 };
}

/** What else may be under way, and how it is refused when the deletion comes first. */
const RIVALS: [what: string, refusal: string, setUp: (guest: Guest) => Promise<Runner> | Runner][] = [
  [
    'a payment',
    'spend_not_allowed',
    async (guest) => {
      await chain.earn(guest, 10_000);
      const payment = chain.payment(await billOf(guest), [guest, 100]);
      return runner(chain.counter, 'POST /counter/bills/:id/payment', payment);
    },
  ],
  [
    'a scan',
    'unknown_code',
    async (guest) => {
      const [params, { token }] = [await chain.openBill(1000), await guest.call('POST /me/card-token')];
      return runner(chain.counter, 'POST /counter/bills/:id/scans', { params, body: { code: token } });
    },
  ],
  [
    'taking the member off a bill',
    'ok',
    async (guest) => {
      const params = { id: (await billOf(guest)).id, memberNo: guest.memberNo };
      return runner(chain.counter, 'DELETE /counter/bills/:id/members/:memberNo', { params });
    },
  ],
  [
    'discarding their bill',
    'ok',
    async (guest) => runner(chain.counter, 'DELETE /counter/bills/:id', { params: await billOf(guest) }),
  ],
  [
    'a void',
    'ok',
    async (guest) => {
      const { bill } = await chain.earn(guest, 1000);
      return runner(chain.manager, 'POST /counter/bills/:id/void', {
        params: bill,
        body: { reason: '誤会計' },
      });
    },
  ],
  [
    'a claim',
    'unauthorized',
    async (guest) =>
      runner(guest, 'POST /claims', { body: { code: (await chain.paidBill(1000)).claimCode } }),
  ],
  [
    'a booking',
    'unauthorized',
    async (guest) => {
      await chain.advance(24 * HOUR_MS);
      return runner(guest, 'POST /bookings', { body: booking() });
    },
  ],
  ['a card token', 'unauthorized', (guest) => runner(guest, 'POST /me/card-token')],
  [
    'a favourite',
    'unauthorized',
    (guest) => runner(guest, 'PUT /me/favourites/:id', { params: { id: 'shibuya' } }),
  ],
  [
    'notification settings',
    'unauthorized',
    (guest) =>
      runner(guest, 'PUT /me/device-settings', {
        body: { pushId: 'phone', notifyBookings: true, notifyCoupons: true },
      }),
  ],
];

const REMAINS = `
  select 'a booking' from bookings where member_id = $1 and status <> 'cancelled'
  union all select 'a place on a bill' from bill_members where member_id = $1 and listed
  union all select 'points' from point_accounts where member_id = $1 and (balance <> 0 or not closed)`;

test.each(RIVALS)('a deletion against %s leaves nothing of the member', (_what, refusal, setUp) =>
  track.bothWays(async () => {
    const guest = await chain.signUp();
    return {
      runners: [runner(guest, 'DELETE /me'), await setUp(guest)],
      async judge([deletion, rival]) {
        expect([deletion!.outcome, rival!.outcome]).toEqual(['ok', expect.toBeOneOf(['ok', refusal])]);
        expect((await track.database.query(REMAINS, [guest.id])).rows).toEqual([]);
      },
    };
  }),
);
