import type { Member, MemberCoupon, PointEntry, Rank } from '@karaoke/domain/contract';

export function aMember(changes: Partial<Member> = {}): Member {
  return {
    id: 'member-1',
    email: 'hana@example.jp',
    displayName: 'Hana',
    phone: '+819012345678',
    birthDate: '1990-04-01',
    memberNo: '1234567890',
    rankId: 'regular',
    pointBalance: 500,
    lifetimePoints: 700,
    createdAt: '2026-04-01T12:00:00+09:00',
    nextRank: { rankId: 'silver', pointsNeeded: 300 },
    nextExpiry: { points: 200, lastDay: '2027-04-01' },
    rankFall: null,
    ...changes,
  };
}

export function aCoupon(changes: Partial<MemberCoupon> = {}): MemberCoupon {
  return {
    id: 'welcome',
    couponId: 'welcome',
    title: 'はじめてクーポン',
    terms: 'お一人様1回限り。',
    titleEn: 'Welcome gift',
    termsEn: 'Once per member.',
    discountType: 'yen',
    value: 300,
    branchIds: 'all',
    branchNames: [],
    validFrom: '2027-01-01',
    validTo: '2027-03-31',
    rankOnly: null,
    perkOfRankId: null,
    status: 'available',
    usedAt: null,
    code: '12345678901234',
    ...changes,
  };
}

export function anEntry(changes: Partial<PointEntry> = {}): PointEntry {
  return {
    id: '1',
    memberId: 'member-1',
    type: 'earn',
    points: 25,
    balance: 500,
    at: '2027-01-10T21:30:00+09:00',
    expiresAt: '2028-01-10',
    billClaimCode: null,
    branchName: '渋谷店',
    cause: null,
    ...changes,
  };
}

export const SILVER_PERK = aCoupon({
  id: 'silver-perk',
  title: 'シルバー特典',
  titleEn: 'Silver treat',
  value: 500,
});

export const RANKS: Rank[] = (
  [
    ['regular', 0, 1],
    ['silver', 1000, 1.2],
    ['gold', 3000, 1.5],
    ['platinum', 6000, 2],
  ] as const
).map(([id, minLifetimePoints, earnMultiplier]) => {
  const perks = id === 'silver' ? [SILVER_PERK] : [];
  return {
    id,
    name: id,
    minLifetimePoints,
    earnMultiplier,
    perks,
    perkCouponIds: perks.map((perk) => perk.id),
  };
});

export function listOf<Item>(items: Item[], next: string | null = null) {
  return { items, next };
}
