import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { HOUR_MS, MINUTE_MS, toIso } from '@karaoke/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { auditDatabase } from '../audit/audit';
import { openPostgres } from '../db/postgres';
import { digest } from '../secrets';
import { Chain, type Guest } from '../testing/chain';
import { createTestDatabase } from '../testing/database';
import { postgresTool } from '../testing/postgres';

const chain = new Chain();
let url: string;

beforeAll(async () => chain.start(await openPostgres((url = await createTestDatabase()))));
afterAll(() => chain.stop());

const FIRST = {
  email: 'kieru@old.example',
  displayName: '消瑠花子',
  phone: '080-9753-1864',
  birthDate: '1983-11-27',
};
const LATER = { displayName: '抹消はな', phone: '070-8642-9753', birthDate: '1984-12-28' };
const NEW_EMAIL = 'masshou@new.example';
const PUSH_ID = 'push-of-hanako';

/** Staff write down more than they should. */
function reasonNaming({ displayName, phone, birthDate }: typeof LATER) {
  return `${displayName}様（${phone}、${birthDate}生、${FIRST.email}）のお申し出`;
}

async function useTheCounter(guest: Guest) {
  const reason = reasonNaming(FIRST);
  const { claimCode } = await chain.paidBill(200_000);
  await guest.call('POST /claims', { body: { code: claimCode }, key: 'claim' });
  const params = await chain.scanCard(await chain.openBill(3000), guest);
  await chain.scan(
    params,
    (await guest.call('GET /me/coupons')).items.find(({ id }) => id === 'welcome')!.code!,
  );
  const bill = await chain.manager.call('PUT /counter/bills/:id/discount', {
    params,
    body: { yen: 100, reason },
  });
  await chain.counter.call('POST /counter/bills/:id/payment', {
    ...chain.payment(bill, [guest, 500]),
    key: 'pay',
  });
  await chain.counter.call('PUT /counter/bills/:id/places', { params, body: { places: 9, reason } });
  const correction = { params, body: { reason }, key: 'correct' };
  const copy = await chain.pay(await chain.manager.call('POST /counter/bills/:id/correction', correction));
  await chain.manager.call('POST /counter/bills/:id/void', { params: copy, body: { reason }, key: 'void' });
  await chain.scan(await chain.openBill(1000), guest.memberNo);
}

async function useTheApp(guest: Guest) {
  const startAt = toIso(chain.now + HOUR_MS);
  await guest.call('POST /bookings', {
    body: { branchId: 'shibuya', startAt, minutes: 60, partySize: 2 },
    key: 'b',
  });
  await guest.call('PUT /me/favourites/:id', { params: { id: 'shibuya' } });
  await guest.call('PUT /me/device-settings', {
    body: { pushId: PUSH_ID, notifyBookings: true, notifyCoupons: true },
  });
  await guest.refusal('POST /claims', { body: { code: '000000000000' } });
  await guest.call('PATCH /me', { body: LATER });
}

async function useTheBackOffice({ id }: Guest) {
  // It names the member as they were once called, which only erasing the reason can remove.
  const reason = reasonNaming(FIRST);
  const params = { id };
  await chain.operator.call('POST /office/member-search', { body: { query: LATER.phone } });
  await chain.operator.call('POST /office/members/:id/adjustments', {
    params,
    body: { points: 5, reason },
    key: 'a',
  });
  await chain.operator.call('PUT /office/members/:id/email', { params, body: { email: NEW_EMAIL, reason } });
}

async function tracesIn(traces: string[]) {
  const { stdout } = await promisify(execFile)(postgresTool('pg_dump'), [url], { maxBuffer: 2 ** 26 });
  return traces.filter((trace) => stdout.includes(trace));
}

test('a dump holds no trace of a deleted member, and the audit passes', async () => {
  const guest = await chain.signUp(FIRST);
  await useTheCounter(guest);
  await useTheApp(guest);
  await useTheBackOffice(guest);
  await chain.advance(MINUTE_MS);
  const returning = await chain.verify(NEW_EMAIL);

  const e164 = (phone: string) => `+81${phone.slice(1).replaceAll('-', '')}`;
  const stored = [NEW_EMAIL, digest(NEW_EMAIL), LATER.displayName, e164(LATER.phone), LATER.birthDate];
  const traces = [...stored, guest.memberNo, PUSH_ID];
  expect(await tracesIn(traces)).toEqual(traces);

  await returning.call('DELETE /me');
  const earlier = [...Object.values(FIRST), digest(FIRST.email), e164(FIRST.phone), LATER.phone];
  expect(await tracesIn([...traces, ...earlier])).toEqual([]);
  expect(await auditDatabase(chain.db)).toEqual([]);
});
