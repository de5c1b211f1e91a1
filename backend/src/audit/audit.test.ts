import { DAY_MS, HOUR_MS, toIso } from '@karaoke/domain/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expireDuePoints } from '../points/expiry';
import { Chain } from '../testing/chain';
import { auditDatabase, MAX_FINDINGS } from './audit';

const chain = new Chain();
/** What `:name` stands for in the statements and findings below. */
let ids: Record<string, string>;

async function fillDatabase() {
  const [member, debtor, leaver] = [await chain.signUp(), await chain.signUp(), await chain.signUp()];
  await chain.earn(member, 5000);
  await chain.advance(370 * DAY_MS);
  await expireDuePoints(chain.db, chain.now);
  const { bill: earned } = await chain.earn(member, 50_000);
  const coupons = (await member.call('GET /me/coupons')).items;
  const code = coupons.find(({ couponId }) => couponId === 'welcome')!.code!;
  const withCoupon = await chain.scan(await chain.scanCard(await chain.openBill(2000), member), code);
  const spent = await chain.pay(withCoupon, [member, 200]);

  const { bill: voided } = await chain.earn(debtor, 10_000);
  await chain.spend(debtor, 100);
  await chain.void(voided);

  const { bill: original } = await chain.earn(leaver, 3000);
  await leaver.call('DELETE /me');
  const correction = { params: { id: original.id }, body: { reason: '誤会計' } };
  const copy = await chain.pay(await chain.manager.call('POST /counter/bills/:id/correction', correction));

  const book = (hours: number) =>
    member.call('POST /bookings', {
      body: { branchId: 'shibuya', startAt: toIso(chain.now + hours * HOUR_MS), minutes: 60, partySize: 2 },
    });
  const [arrived, booking] = [await book(0), await book(3)];
  const open = await chain.counter.call('POST /counter/check-ins', { body: { code: arrived.bookingNo } });
  await chain.scan(open, member.memberNo);
  await chain.scan(open, debtor.memberNo);
  const records = { member, debtor, leaver, earned, spent, voided, original, copy, arrived, booking, open };
  return Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
}

beforeAll(async () => {
  await chain.start();
  ids = await fillDatabase();
  await chain.db.orm.execute(sql`alter table point_entries disable trigger point_entries_append_only`);
  await forEachTable((table) => `create table saved_${table} as table ${table};`);
});
afterAll(() => chain.stop());

function withIds(text: string, quote = '') {
  return text.replace(/(?<!:):([a-z]+)/g, (_, name) => `${quote}${ids[name]}${quote}`);
}

const TABLES = [
  'point_entries',
  'point_accounts',
  'account_changes',
  'point_totals',
  'bills',
  'bill_members',
  'claim_codes',
  'coupon_grants',
  'bookings',
  'room_holds',
];

function forEachTable(statements: (table: string) => string) {
  return chain.db.orm.execute(sql.raw(`do $$ begin ${TABLES.map(statements).join('')} end $$`));
}

/** Audits the database as one statement leaves it, then puts every row back. */
async function findingsAfter(corruption: string) {
  await chain.db.orm.execute(sql.raw(withIds(corruption, "'")));
  return auditDatabase(chain.db).finally(() =>
    forEachTable((table) => `delete from ${table}; insert into ${table} table saved_${table};`),
  );
}

const account = (change: string, id = ':member') =>
  `update point_accounts set ${change} where member_id = ${id}`;
const entry = (change: string, kind: string, id = ':member') =>
  `update point_entries set ${change} where kind = '${kind}' and member_id = ${id}`;
const part = (change: string, id: string) => `update bill_members set ${change} where bill_id = ${id}`;
const bill = (change: string, id: string) => `update bills set ${change} where id = ${id}`;
const receipt = (path: string, yen: number) =>
  bill(`receipt = jsonb_set(receipt, '{${path}}', '${yen}')`, ':spent');
const COUPON = 'coupon = (select coupon from bill_members where bill_id = :spent)';

test('a sound database with expiry, a debt, a deletion and a correction has no findings', async () => {
  expect(await auditDatabase(chain.db)).toEqual([]);
});

test.each([
  ['Member :member: the balance is 301 but the entries come to 300', account('balance = 301')],
  [
    'Member :member: the balance is 300 but the lots hold 299',
    account(`lots = jsonb_set(lots, '{0,unspent}', '299')`),
  ],
  [
    'Member :member: the lots are not those that the history gives',
    account(`lots = jsonb_set(lots, '{0,earned}', '6000')`),
  ],
  [
    'Member :member: the balance is 300 but the history gives -200',
    entry(`at = at - interval '2 years'`, 'earn'),
  ],
  ['Member :member: the account counts 9 entries but has 4', account('entry_count = 9')],
  ['Member :member: the next expiry is not that of the first lot', account('due_after = null')],
  ['Member :member: entry 2 is missing', `delete from point_entries where kind = 'expire'`],
  ['Member :member: entry 2 has the running balance 7, not 0', entry('balance = 7', 'expire')],
  ['Member :member: entry 4 is spend but has 200 points', entry('points = 200', 'spend')],
  ['Member :member: entry 4 overdraws the account', entry('points = -501, balance = -1', 'spend')],
  ['Member :member: entry 4 is spend but names no bill', entry('bill_id = null', 'spend')],
  ['Member :member: has no open account', account('closed = true')],
  ['Member :leaver: deleted, but the account is open', account('closed = false', ':leaver')],
  ['Member :leaver: entry 1 belongs to no account', 'delete from point_accounts where closed'],
  [
    'Points outstanding, 2030-01: off by 100 points and 1 members',
    `insert into point_totals values ('2030-01', 100, 1)`,
  ],

  [
    'Bill :spent: member :member spent 150 by the bill but 200 by the ledger',
    part('spent_points = 150', ':spent'),
  ],
  [
    'Bill :earned: member :member earned nothing by the bill but 500 by the ledger',
    'delete from bill_members where bill_id = :earned',
  ],
  [
    'Bill :spent: member :member earned 17 by the bill but nothing by the ledger',
    part('earned_points = 17', ':spent'),
  ],
  [
    'Bill :earned: member :member earned 500, which is not what the total gives at their rate',
    part('multiplier_hundredths = 120', ':earned'),
  ],
  ['Bill :earned: member :member spent or earned more than once', entry('bill_id = :earned', 'earn')],
  [
    'Bill :earned: member :member has entries, but there is no such bill',
    'delete from bills where id = :earned',
  ],
  ['Bill :spent: member :member has entries, but the bill is open', bill(`status = 'open'`, ':spent')],
  ['Bill :spent: member :member was not undone by the void', bill(`status = 'voided'`, ':spent')],
  [
    'Bill :voided: member :debtor was undone more often than the bill was voided',
    bill(`status = 'paid'`, ':voided'),
  ],
  ['Bill :earned: has 1 claims or kept places but only 0 places', bill('places = 0', ':earned')],
  ['Bill :spent: was paid but has no receipt', bill('receipt = null', ':spent')],
  ['Bill :spent: the total is 1700 but its lines come to 2000', receipt('total,coupon,yen', 0)],
  [
    'Bill :spent: the receipt shows 100 points but its members put in 200',
    receipt('payment,pointsUsed', 100),
  ],
  [
    'Bill :spent: the total is 1700 but tenders and points come to 1200',
    receipt('payment,tenders,0,yen', 1000),
  ],
  ['Bill :copy: corrects bill :original, which is not voided', bill(`status = 'paid'`, ':original')],
  [
    'Bill :spent: its claim code does not lead to it or to its corrected copy',
    'update claim_codes set bill_id = :earned where bill_id = :spent',
  ],

  ['Member :member: one coupon paid the bills', part(COUPON, ':earned')],
  [
    'Member :member: the coupon of bill :spent is not marked as used',
    'update coupon_grants set used_at = null',
  ],
  [
    'Member :member: the coupon encore is marked as used, but no paid bill has it',
    `update coupon_grants set used_at = now() where coupon_id = 'encore'`,
  ],
  [
    'Member :member: was given the coupon welcome 2 times',
    `update coupon_grants set coupon_id = 'welcome' where coupon_id = 'encore'`,
  ],
  ['Bill :open: has 2 coupons', part(COUPON, ':open')],

  ['Booking :booking: holds no room', 'delete from room_holds'],
  ['Bill :open: holds no room', 'delete from room_holds'],
  ['Booking :booking: its hold is for another room or time', `update bookings set room_id = '301'`],
  ['Bill :open: its hold is for another room or time', bill('planned_minutes = 90', ':open')],
  [
    'Room 101 at shibuya: held for :booking, which is no awaited booking or open bill',
    `update bookings set status = 'cancelled' where id = :booking`,
  ],
  ['Booking :arrived: is checkedIn, but its bill is missing', bill('booking_id = null', ':open')],
  ['Booking :arrived: is noShow, but its bill is open', `update bookings set status = 'noShow'`],
])('finds “%s”', async (finding, corruption) => {
  expect(await findingsAfter(corruption)).toContainEqual(expect.stringContaining(withIds(finding)));
});

test('reads past the first batch of accounts', async () => {
  const last = 'ffffffff-ffff-4fff-bfff-ffffffffffff';
  const findings = await findingsAfter(`insert into point_accounts
    select gen_random_uuid(), 0, '[]'::jsonb, 0, now(), null::date, true from generate_series(1, 2500)
    union all select '${last}', 5, '[]', 0, now(), null, true`);
  expect(findings).toContain(`Member ${last}: the balance is 5 but the entries come to 0`);
});

test('says that it has cut a long list short', async () => {
  const findings = await findingsAfter(`insert into point_accounts
    select gen_random_uuid(), 0, '[]', 1, now(), null, true from generate_series(1, 2500)`);
  expect(findings).toHaveLength(MAX_FINDINGS + 1);
  expect(findings.at(-1)).toMatch(/not listed/);
});
