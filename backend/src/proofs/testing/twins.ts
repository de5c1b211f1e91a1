import { randomUUID } from 'node:crypto';
import type { Bill, RouteInput, RouteName } from '@karaoke/domain/contract';
import { addDays, DAY_MS, instantAt } from '@karaoke/domain/time';
import { expect } from 'vitest';
import type { Caller } from '../../testing/caller';
import type { Chain, Guest } from '../../testing/chain';
import { DISCOUNTS, type Grant, Person, Visit } from './model';

const REASON = { reason: '誤会計' };

/** Does each thing to the model and to the API, and fails as soon as they disagree. */
export class Twins {
  /** Outcomes, ranks and kinds of entry, so that a test can tell what a run has reached. */
  readonly seen = new Set<string>();
  readonly guests = new Map<Person, Guest>();
  readonly bills = new Map<Visit, Bill>();
  private readonly codes = new Map<Grant, string>();
  private readonly sent: { at: number; caller: Caller; repeat: () => Promise<unknown> }[] = [];

  constructor(readonly chain: Chain) {}

  get people() {
    return [...this.guests.keys()];
  }

  visits(...statuses: Visit['status'][]) {
    return [...this.bills.keys()].filter(({ status }) => statuses.includes(status));
  }

  async signUp() {
    this.guests.set(new Person(), await this.chain.signUp());
  }

  async delete(person: Person) {
    await this.guests.get(person)!.call('DELETE /me');
    this.guests.delete(person);
    person.deleted = true;
  }

  async open(yen: number, guests: number) {
    const visit = new Visit(yen, guests);
    this.bills.set(visit, await this.chain.openBill(yen, { guests }));
    return visit;
  }

  async reprice(visit: Visit, priceYen: number) {
    visit.itemsYen = priceYen;
    const body = { items: [{ name: 'コース', priceYen, quantity: 1 }] };
    await this.chain.counter.call('PATCH /counter/bills/:id', { params: this.paramsOf(visit), body });
  }

  async discard(visit: Visit) {
    await this.chain.counter.call('DELETE /counter/bills/:id', { params: this.paramsOf(visit) });
    this.bills.delete(visit);
    for (const original of this.bills.keys()) if (original.copy === visit) original.copy = undefined;
  }

  /** Waits for a new token first, since the last one may be tied to another bill. */
  async scanCard(visit: Visit, person: Person) {
    await this.chain.advance(60_000);
    visit.list(person, this.chain.now);
    await this.chain.scanCard(this.paramsOf(visit), this.guests.get(person)!);
  }

  async typeNumber(visit: Visit, person: Person) {
    visit.list(person);
    await this.chain.scan(this.paramsOf(visit), this.guests.get(person)!.memberNo);
  }

  async scanCoupon(visit: Visit, grant: Grant) {
    await this.compareCoupons(grant.owner);
    visit.list(grant.owner);
    visit.coupon = grant;
    await this.chain.scan(this.paramsOf(visit), this.codes.get(grant)!);
  }

  async takeOff(visit: Visit, person: Person) {
    visit.takeOff(person);
    const params = { ...this.paramsOf(visit), memberNo: this.guests.get(person)!.memberNo };
    await this.chain.counter.call('DELETE /counter/bills/:id/members/:memberNo', { params });
  }

  async pay(visit: Visit, spends: Map<Person, number>) {
    const { chain } = this;
    const input = chain.payment(
      { ...this.paramsOf(visit), totalYen: visit.liveTotalYen },
      ...[...spends].map(([person, points]): [Guest, number] => [this.guests.get(person)!, points]),
    );
    const paid = await this.send(
      chain.counter,
      'POST /counter/bills/:id/payment',
      input,
      visit.pay(spends, chain.now),
    );
    if (paid) this.bills.set(visit, paid);
  }

  async claim(visit: Visit, person: Person) {
    const input = { body: { code: this.bills.get(visit)!.claimCode! } };
    const result = await this.send(this.guests.get(person)!, 'POST /claims', input, [
      visit.claim(person, this.chain.now),
    ]);
    if (result) expect(result.points).toBe(person.history.at(-1)!.points);
  }

  async void(visit: Visit) {
    const input = { params: this.paramsOf(visit), body: REASON };
    await this.send(this.chain.manager, 'POST /counter/bills/:id/void', input, [visit.void(this.chain.now)]);
  }

  async correct(visit: Visit) {
    const input = { params: this.paramsOf(visit), body: REASON };
    const expected = visit.correct(this.chain.now);
    const { body } = await this.chain.manager.attempt('POST /counter/bills/:id/correction', input);
    expect(body.code ?? 'ok').toBe(expected);
    if (expected === 'ok') this.bills.set(visit.copy!, body);
  }

  async adjust(person: Person, points: number) {
    const input = { params: { id: this.guests.get(person)!.id }, body: { points, ...REASON } };
    await this.send(this.chain.operator, 'POST /office/members/:id/adjustments', input, [
      person.adjust(points, this.chain.now),
    ]);
  }

  /** The last weeks' successes, ready to be sent again with their keys. The model is not told. */
  retries() {
    const callers: Caller[] = [this.chain.counter, this.chain.manager, ...this.guests.values()];
    return this.sent
      .filter(({ at, caller }) => this.chain.now - at < 21 * DAY_MS && callers.includes(caller))
      .map(({ repeat }) => repeat);
  }

  async compare(person: Person) {
    const { pointBalance, lifetimePoints, rankId, expiresAt, expiring } = person.standing(this.chain.now);
    const { nextExpiry, ...member } = await this.guests.get(person)!.call('GET /me');
    expect(member).toMatchObject({ pointBalance, lifetimePoints, rankId });
    expect(nextExpiry && [nextExpiry.points, instantAt(addDays(nextExpiry.lastDay, 1))]).toEqual(
      expiresAt ? [expiring, expiresAt] : null,
    );
    await this.compareCoupons(person);
    this.seen.add(rankId).add(pointBalance < 0 ? 'debt' : 'credit');
  }

  async compareHistory(person: Person) {
    const { items } = await this.guests.get(person)!.call('GET /me/points', { query: { limit: 200 } });
    expect(items[0]?.balance ?? 0).toBe(person.standing(this.chain.now).pointBalance);
    for (const { type } of items) this.seen.add(type);
  }

  private async compareCoupons(person: Person) {
    const { items } = await this.guests.get(person)!.call('GET /me/coupons');
    const shown = items.filter(({ couponId, status }) => status === 'available' && couponId in DISCOUNTS);
    const grants = person.usableGrants(this.chain.now);
    const idsOf = (coupons: { couponId: string }[]) => coupons.map(({ couponId }) => couponId).sort();
    expect(idsOf(shown)).toEqual(idsOf(grants));
    for (const grant of grants.filter((each) => !this.codes.has(each))) {
      const known = [...this.codes.values()];
      const fresh = shown.find(({ couponId, code }) => couponId === grant.couponId && !known.includes(code!));
      this.codes.set(grant, fresh!.code!);
    }
  }

  private paramsOf(visit: Visit) {
    return { id: this.bills.get(visit)!.id };
  }

  private async send<Name extends RouteName>(
    caller: Caller,
    name: Name,
    input: RouteInput<Name>,
    expected: string[],
  ) {
    const args = [{ ...input, key: randomUUID() }] as any;
    const { status, body } = await caller.attempt(name, ...args);
    const outcome = status < 300 ? 'ok' : body.code;
    expect(expected, name).toContain(outcome);
    this.seen.add(outcome);
    if (outcome !== 'ok') return undefined;
    this.sent.push({ at: this.chain.now, caller, repeat: () => caller.call(name, ...args) });
    return body;
  }
}
