import type { BillItem, RoomLine } from './contract/bills';
import type { Coupon } from './contract/coupons';
import { roomCharges, type Tariff, type TimedStay } from './room-charge';
import { divideDown, sumOf } from './sum';
import type { Instant } from './time';

const TAX_PERCENT = 10;

export type CouponTerms = Pick<Coupon, 'title' | 'titleEn' | 'discountType' | 'value'>;

export interface BillContents {
  stays: readonly TimedStay[];
  items: readonly BillItem[];
  memberPricing: boolean;
  manualDiscountYen: number;
  coupon: CouponTerms | null;
}

/** A bill's sum, step by step. A paid bill keeps the one that it was paid with. */
export interface BillTotal {
  memberPricing: boolean;
  roomLines: RoomLine[];
  roomYen: number;
  memberSavingYen: number;
  unpricedAt: Instant | null;
  itemsYen: number;
  manualDiscountYen: number;
  coupon: { title: string; titleEn: string | null; yen: number } | null;
  totalYen: number;
}

export function itemsYenOf(items: readonly BillItem[]): number {
  return sumOf(items, (item) => item.priceYen * item.quantity);
}

export function couponYen(
  { discountType, value }: Pick<Coupon, 'discountType' | 'value'>,
  yen: number,
): number {
  return Math.min(yen, discountType === 'yen' ? value : divideDown(yen * value, 100));
}

/** The consumption tax inside a total, rounded down once. */
export function taxInside(totalYen: number): number {
  return divideDown(totalYen * TAX_PERCENT, 100 + TAX_PERCENT);
}

export function sharePerGuest(yen: number, guests: number): number {
  return divideDown(yen + guests - 1, guests);
}

export function billTotal(tariff: Tariff, contents: BillContents): BillTotal {
  const { member, regular, unpricedAt } = roomCharges(tariff, contents.stays);
  const room = contents.memberPricing ? member : regular;
  const itemsYen = itemsYenOf(contents.items);
  const manualDiscountYen = Math.min(contents.manualDiscountYen, room.yen + itemsYen);
  const beforeCouponYen = room.yen + itemsYen - manualDiscountYen;
  const coupon = contents.coupon && {
    title: contents.coupon.title,
    titleEn: contents.coupon.titleEn,
    yen: couponYen(contents.coupon, beforeCouponYen),
  };
  return {
    memberPricing: contents.memberPricing,
    roomLines: room.lines,
    roomYen: room.yen,
    memberSavingYen: regular.yen - member.yen,
    unpricedAt,
    itemsYen,
    manualDiscountYen,
    coupon,
    totalYen: beforeCouponYen - (coupon?.yen ?? 0),
  };
}
