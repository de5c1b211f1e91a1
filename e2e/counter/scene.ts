import type { Chain, SignedInMember } from '../support/chain';
import { test as base } from '../support/test';
import { Till } from './till';

export { expect } from '../support/test';

/** A weekday evening at Shibuya: ¥420 a half hour for members, ¥560 for others. */
export function friday(time: string): string {
  return `2027-01-15T${time}:00+09:00`;
}

export async function cardOf({ api }: SignedInMember): Promise<string> {
  return (await api('POST /me/card-token')).token;
}

export async function balanceOf({ api }: SignedInMember): Promise<number> {
  return (await api('GET /me')).pointBalance;
}

export async function couponOf({ api }: SignedInMember, couponId: string): Promise<string> {
  return (await api('GET /me/coupons')).items.find((coupon) => coupon.couponId === couponId)!.code!;
}

export async function memberWith(chain: Chain, displayName: string, points: number): Promise<SignedInMember> {
  const member = await chain.signUp({ displayName });
  await chain.earn(member, points * 100);
  return member;
}

/** Brings an open bill of one item to the front. */
export async function ringUp(till: Till, chain: Chain, totalYen: number, guests = 2): Promise<string> {
  const { id } = await chain.openBill({ totalYen, guests });
  await till.showBill(id);
  return id;
}

export const test = base.extend<{ fridayEvening: unknown; till: Till; managerTill: Till }>({
  fridayEvening: [async ({ chain }, use) => use(await chain.setClock(friday('19:00'))), { auto: true }],
  till: async ({ openConsole }, use) => use(new Till(await openConsole('counter'))),
  managerTill: async ({ openConsole }, use) => use(new Till(await openConsole('manager'))),
});
