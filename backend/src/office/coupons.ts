import type { Coupon } from '@karaoke/domain/contract';
import { perkRankOf } from '@karaoke/domain/coupon';
import { couponFaults, refusalOf, refuseFaults } from '@karaoke/domain/office/faults';
import { eq } from 'drizzle-orm';
import { branches, coupons, ranks } from '../catalog/tables';
import { couponGrants } from '../coupons/tables';
import { type Desk, type Editable, idsIn, remove } from './editing';

export function editableCoupon(id: string): Editable<Coupon> {
  return {
    subject: 'coupon',
    id,
    read: async ({ orm }) => (await orm.select().from(coupons).where(eq(coupons.id, id)))[0],
    async write(tx, coupon) {
      refuseFaults(couponFaults(coupon, await idsIn(tx, branches)));
      await tx.orm.insert(coupons).values(coupon).onConflictDoUpdate({ target: coupons.id, set: coupon });
    },
  };
}

export function deleteCoupon(desk: Desk, id: string): Promise<void> {
  return remove(desk, editableCoupon(id), async ({ orm }) => {
    await orm.select({ id: coupons.id }).from(coupons).where(eq(coupons.id, id)).for('update');
    const [grant] = await orm.select().from(couponGrants).where(eq(couponGrants.couponId, id)).limit(1);
    const perkRank = perkRankOf(id, await orm.select().from(ranks));
    if (grant || perkRank) throw refusalOf([{ kind: 'coupon_in_use' }]);
    await orm.delete(coupons).where(eq(coupons.id, id));
  });
}
