/**
 * The rules of points, ranks, claims and coupons, written a second time and as plainly as possible. It imports
 * nothing from the product and stores no balance: every answer is worked out from the whole history.
 */
const HOUR = 3_600_000;
export const CLAIM_WINDOW = 7 * 24 * HOUR;
const SPEND_WINDOW = HOUR / 6;

const RANKS = [
  { id: 'regular', from: 0, rate: 100n, perks: [] },
  { id: 'silver', from: 1000, rate: 120n, perks: ['silver-perk'] },
  { id: 'gold', from: 3000, rate: 150n, perks: ['gold-perk'] },
  { id: 'platinum', from: 6000, rate: 200n, perks: ['platinum-perk', 'platinum-party'] },
];
const GOLD = 2;

export const DISCOUNTS: Record<string, (yen: number) => number> = {
  welcome: () => 300,
  'app-ten': (yen) => Number(BigInt(yen) / 10n),
  'gold-and-up': () => 800,
  'silver-perk': () => 500,
  'gold-perk': () => 1000,
  'platinum-perk': (yen) => Number((BigInt(yen) * 3n) / 10n),
  'platinum-party': () => 2000,
};

/** The midnight in Japan that ends the same date a year on, or the 28th of February. */
export function yearEnd(at: number) {
  const tokyo = new Date(at + 9 * HOUR);
  const [month, day] = [tokyo.getUTCMonth(), tokyo.getUTCDate()];
  return Date.UTC(tokyo.getUTCFullYear() + 1, month, (month === 1 ? Math.min(day, 28) : day) + 1) - 9 * HOUR;
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

export interface Grant {
  owner: Person;
  couponId: string;
  perkOf?: number;
  usedAt?: number;
  /** A void took its rank away while it was in use. */
  forfeited?: boolean;
}

export class Person {
  history: { at: number; points: number; bill?: Visit; earned?: boolean }[] = [];
  grants: Grant[] = ['welcome', 'app-ten', 'gold-and-up'].map((couponId) => ({ owner: this, couponId }));
  deleted = false;

  standing(now: number) {
    const events = this.history.filter(({ bill }) => bill?.status !== 'voided');
    const lots: { end: number; left: number }[] = [];
    let debt = 0;
    for (const { at, points } of events) {
      if (points > 0) lots.push({ end: yearEnd(at), left: points });
      else debt -= points;
      for (const lot of lots.filter(({ end }) => at < end)) {
        const taken = Math.min(debt, lot.left);
        lot.left -= taken;
        debt -= taken;
      }
    }
    const live = lots.filter(({ end, left }) => now < end && left > 0);
    const counted = events.filter(({ earned, at }) => earned && now < yearEnd(at));
    const lifetimePoints = sum(counted.map(({ points }) => points));
    const rank = RANKS.findLastIndex(({ from }) => lifetimePoints >= from);
    return {
      pointBalance: sum(live.map(({ left }) => left)) - debt,
      lifetimePoints,
      rank,
      rankId: RANKS[rank]!.id,
      expiresAt: live[0]?.end,
      expiring: sum(live.filter(({ end }) => end === live[0]!.end).map(({ left }) => left)),
    };
  }

  usableGrants(now: number) {
    const isGold = this.standing(now).rank >= GOLD;
    return this.grants.filter(({ couponId, usedAt }) => !usedAt && (isGold || couponId !== 'gold-and-up'));
  }

  adjust(points: number, now: number) {
    if (points < 0 && -points > this.standing(now).pointBalance) return 'not_enough_points';
    this.history.push({ at: now, points });
    return 'ok';
  }

  earn(bill: Visit, rate: bigint, now: number) {
    const before = this.standing(now).rank;
    const points = Number((BigInt(bill.totalYen) * rate) / 10_000n);
    this.history.push({ at: now, points, bill, earned: true });
    for (let rank = before + 1; rank <= this.standing(now).rank; rank++) {
      for (const couponId of RANKS[rank]!.perks) {
        const earlier = this.grants.filter((grant) => grant.couponId === couponId);
        if (earlier.every(({ usedAt }) => usedAt && now >= yearEnd(usedAt))) {
          this.grants.push({ owner: this, couponId, perkOf: rank });
        }
      }
    }
  }

  /** Withdraws perks as if the bills that used them, and are voided later, had been voided first. */
  afterVoid(rankBefore: number, givenBack: Grant | undefined, now: number) {
    const { rank } = this.standing(now);
    this.grants = this.grants.filter((grant) => {
      const { perkOf = 0 } = grant;
      const lostNow = rank < perkOf && perkOf <= rankBefore;
      const lostEarlier = rank < perkOf && grant === givenBack && grant.forfeited;
      if (grant === givenBack) grant.usedAt = undefined;
      grant.forfeited ||= lostNow;
      return grant.usedAt || !(lostNow || lostEarlier);
    });
  }
}

export class Visit {
  status: 'open' | 'paid' | 'voided' = 'open';
  /** Who is listed, and until when their scan may spend. */
  listed = new Map<Person, number>();
  spends = new Map<Person, number>();
  /** On a corrected copy, the spends of the original. */
  carried = new Map<Person, number>();
  /** With the rate of each. */
  claims = new Map<Person, bigint>();
  coupon?: Grant;
  copy?: Visit;
  paidAt = 0;
  totalYen = 0;

  constructor(
    public itemsYen: number,
    readonly guests: number,
  ) {}

  get liveTotalYen() {
    const off =
      this.coupon && !this.coupon.owner.deleted ? DISCOUNTS[this.coupon.couponId]!(this.itemsYen) : 0;
    return Math.max(0, this.itemsYen - off);
  }

  get members() {
    return [...this.listed.keys()].filter(({ deleted }) => !deleted);
  }

  get everyone() {
    return [...new Set([...this.listed.keys(), ...this.claims.keys()])];
  }

  list(person: Person, scannedCardAt?: number) {
    this.listed.set(person, scannedCardAt ? scannedCardAt + SPEND_WINDOW : (this.listed.get(person) ?? 0));
  }

  takeOff(person: Person) {
    this.listed.delete(person);
    this.carried.delete(person);
    if (this.coupon?.owner === person) this.coupon = undefined;
  }

  /** Every refusal that applies, since the rules put them in no order; or `ok`. */
  pay(spends: Map<Person, number>, now: number) {
    const coupon = this.coupon?.owner.deleted ? undefined : this.coupon;
    const allowance = (person: Person) =>
      now <= this.listed.get(person)! ? Infinity : (this.carried.get(person) ?? 0);
    const refusals = Object.entries({
      too_many_members: this.members.length > this.guests,
      spend_not_allowed: [...spends].some(([person, points]) => points > allowance(person)),
      points_exceed_total: sum([...spends.values()]) > this.liveTotalYen,
      not_enough_points: [...spends].some(([person, points]) => points > person.standing(now).pointBalance),
      coupon_not_valid: coupon && (coupon.usedAt || !coupon.owner.grants.includes(coupon)),
    }).flatMap(([code, applies]) => (applies ? code : []));
    if (refusals.length > 0) return refusals;

    Object.assign(this, { status: 'paid', paidAt: now, totalYen: this.liveTotalYen, spends, coupon });
    if (coupon) coupon.usedAt = now;
    for (const [person, points] of spends) person.history.push({ at: now, points: -points, bill: this });
    for (const [person, rate] of this.claims) person.earn(this, rate, now);
    return ['ok'];
  }

  claim(person: Person, now: number): string {
    if (this.copy && this.copy.status !== 'open') return this.copy.claim(person, now);
    if (this.status === 'voided') return 'bill_voided';
    if (this.claims.has(person)) return 'already_claimed';
    if (now - this.paidAt > CLAIM_WINDOW) return 'claim_period_ended';
    const holders = new Set([...this.members, ...this.claims.keys()]);
    if (!holders.has(person) && holders.size >= this.guests) return 'claim_places_taken';
    const { rate } = RANKS[person.standing(now).rank]!;
    this.claims.set(person, rate);
    person.earn(this, rate, now);
    return 'ok';
  }

  void(now: number) {
    if (this.status === 'voided') return 'already_voided';
    const ranksBefore = this.everyone.map((person) => person.standing(now).rank);
    this.status = 'voided';
    this.everyone.forEach((person, index) => person.afterVoid(ranksBefore[index]!, this.coupon, now));
    return 'ok';
  }

  correct(now: number) {
    if (this.copy) return 'already_corrected';
    if (this.status === 'voided') return 'already_voided';
    this.void(now);
    this.copy = Object.assign(new Visit(this.itemsYen, this.guests), {
      listed: new Map(this.members.map((person) => [person, 0])),
      carried: new Map(this.spends),
      claims: new Map(this.claims),
      coupon: this.coupon,
    });
    return 'ok';
  }
}
