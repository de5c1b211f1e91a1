import { HOUR_MS, toIso } from '@karaoke/domain/time';
import { describe, expect, it } from 'vitest';
import { useChain } from '../testing/chain';
import { logOf } from './testing/desk';

const chain = useChain();

const COUPON = {
  id: 'spring',
  title: '春の割引',
  terms: '',
  titleEn: null,
  termsEn: null,
  discountType: 'percent' as const,
  value: 20,
  branchIds: ['shibuya'],
  validFrom: '2027/1/1',
  validTo: '２０２７年３月３１日',
  rankOnly: null,
};

describe('coupons', () => {
  it('reach members at once, with their edits, and then cannot be deleted', async () => {
    const guest = await chain.signUp();
    const held = async () =>
      (await guest.call('GET /me/coupons')).items.find(({ couponId }) => couponId === 'spring');
    const created = await chain.operator.call('POST /office/coupons', { body: COUPON });
    expect(await held()).toMatchObject({ value: 20, validTo: '2027-03-31', status: 'available' });
    expect((await chain.operator.call('GET /office/coupons')).items).toContainEqual(created);

    await chain.operator.call('PUT /office/coupons/:id', {
      params: created,
      body: { ...created, value: 100 },
    });
    expect((await held())!.value).toBe(100);
    const stale = { params: created, body: { ...created, title: '古い画面から' } };
    expect((await chain.operator.refusal('PUT /office/coupons/:id', stale)).code).toBe('edit_conflict');
    const { faults } = await chain.operator.refusal('DELETE /office/coupons/:id', { params: created });
    expect(faults).toEqual([{ kind: 'coupon_in_use' }]);
  });

  it('can be deleted before anyone has one', async () => {
    const params = await chain.operator.call('POST /office/coupons', { body: { ...COUPON, id: 'typo' } });
    await chain.operator.call('DELETE /office/coupons/:id', { params });
    expect((await logOf(chain, 'typo')).map(({ action }) => action)).toEqual([
      'coupon.delete',
      'coupon.create',
    ]);
  });

  it('are refused over 100%, with a reversed window or at an unknown branch', async () => {
    const body = {
      ...COUPON,
      id: 'bad',
      value: 101,
      validTo: '2026-12-31',
      branchIds: ['shibuya', 'atlantis'],
    };
    expect((await chain.operator.refusal('POST /office/coupons', { body })).faults).toEqual([
      { kind: 'too_big', field: 'value', limit: 100 },
      { kind: 'window_reversed', field: 'validTo' },
      { kind: 'unknown_branch', field: 'branchIds', value: 'atlantis' },
    ]);
  });
});

describe('rank rules', () => {
  async function editing(index: number, fields: object) {
    const { ranks, version } = await chain.operator.call('GET /office/ranks');
    return { body: { version, ranks: ranks.with(index, { ...ranks[index]!, ...fields }) } };
  }

  it('apply to the next claim, in exact hundredths', async () => {
    await chain.operator.call('PUT /office/ranks', await editing(0, { earnMultiplier: 1.15 }));
    expect((await chain.earn(await chain.signUp(), 6000)).points).toBe(69);
    const { code, field } = await chain.operator.refusal(
      'PUT /office/ranks',
      await editing(1, { earnMultiplier: 1.205 }),
    );
    expect([code, field]).toEqual(['invalid', 'ranks.1.earnMultiplier']);
  });

  it.each([
    [0, { minLifetimePoints: 1 }, 'lowest_rank_above_zero'],
    [0, { perkCouponIds: ['welcome'] }, 'lowest_rank_with_perks'],
    [1, { minLifetimePoints: 0 }, 'ranks_out_of_order'],
    [2, { minLifetimePoints: 6000 }, 'ranks_out_of_order'],
    [3, { perkCouponIds: ['nothing'] }, 'unknown_coupon'],
  ])('refuse rank %i with %j', async (index, fields, kind) => {
    expect(
      (await chain.operator.refusal('PUT /office/ranks', await editing(index, fields))).faults,
    ).toMatchObject([{ kind }]);
  });
});

describe('extra holidays', () => {
  it('put holiday prices on a date, once', async () => {
    const roomYen = async () =>
      (await chain.openBill(0, { guests: 1, startedAt: toIso(chain.now - HOUR_MS) })).roomYen;
    const { version } = await chain.operator.call('GET /office/holidays');
    const holiday = { date: '2027/1/13', name: '創業祭' };
    expect(await roomYen()).toBe(560);
    const twice = { body: { version, holidays: [holiday, { ...holiday, date: '2027-01-13' }] } };
    expect((await chain.operator.refusal('PUT /office/holidays', twice)).faults).toMatchObject([
      { kind: 'repeated' },
    ]);
    await chain.operator.call('PUT /office/holidays', { body: { version, holidays: [holiday] } });
    expect(await roomYen()).toBe(880);
  });
});

describe('settings', () => {
  it('reach the next receipt and lift the limit on claims', async () => {
    const { version } = await chain.operator.call('GET /office/settings');
    const body = {
      version,
      name: 'うたの森',
      registrationNo: 'ｔ１－２３４５－６７８９－０１２３',
      limitClaims: false,
    };
    const short = { body: { ...body, registrationNo: 'T123456789012' } };
    expect((await chain.operator.refusal('PUT /office/settings', short)).field).toBe('registrationNo');
    await chain.operator.call('PUT /office/settings', { body });

    const bill = await chain.paidBill(1000, { guests: 1 });
    expect(bill.issuer).toMatchObject({ name: 'うたの森', registrationNo: 'T1234567890123' });
    for (const guest of [await chain.signUp(), await chain.signUp()])
      expect((await guest.attempt('POST /claims', { body: { code: bill.claimCode } })).status).toBe(200);
  });
});
