import { randomUUID } from 'node:crypto';
import type { Bill, Member, RouteInput } from '@karaoke/domain/contract';
import { toIso } from '@karaoke/domain/time';
import type { StaffRole } from '@karaoke/domain/vocabulary';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { Database } from '../db/database';
import { signInCodeIn } from '../demo/sign-in-code';
import { startStaffSession } from '../staff/sessions';
import { createStaff } from '../staff/staff';
import { buildStandIn, type StandIn } from '../stand-in/stand-in';
import { Caller, inProcess } from './caller';
import { openTestDatabase } from './database';

/** A Wednesday afternoon. */
export const START = '2027-01-13T14:00:00+09:00';
export const PROFILE = { displayName: 'テスト会員', phone: '090-1234-5678', birthDate: '1990-04-01' };

type BillBody = RouteInput<'POST /counter/bills'>['body'];
export type Guest = Caller & Pick<Member, 'id' | 'memberNo' | 'email'>;

/** The stand-in in this process, with shortcuts for what most tests need. */
export class Chain {
  standIn!: StandIn;
  nobody!: Caller;
  counter!: Caller;
  manager!: Caller;
  operator!: Caller;

  get db() {
    return this.standIn.services.db;
  }

  get now() {
    return this.standIn.services.now();
  }

  async start(db?: Database) {
    this.standIn = await buildStandIn({
      db: db ?? (await openTestDatabase()),
      server: { logger: { level: 'error' } },
    });
    this.nobody = this.as(undefined);
    this.counter = await this.staff('counter');
    this.manager = await this.staff('manager');
    this.operator = await this.staff('operator');
    await this.setClock(START);
    return this;
  }

  stop() {
    return this.standIn.app.close();
  }

  as(token: string | undefined) {
    return new Caller(inProcess(this.standIn.app), token);
  }

  async staff(role: StaffRole, branchId = 'shibuya') {
    const fields = {
      login: `${role}-${randomUUID()}`,
      role,
      branchId: role === 'operator' ? null : branchId,
    };
    const { id } = await createStaff(this.db, { ...fields, passwordHash: '' });
    return this.as(await startStaffSession(this.db, id));
  }

  async setClock(now: string | number) {
    await this.standIn.app
      .inject()
      .put('/stand-in/clock')
      .body({ now: toIso(new Date(now).getTime()) });
  }

  advance(ms: number) {
    return this.setClock(this.now + ms);
  }

  async mailTo(to: string): Promise<{ to: string; subject: string; text: string }[]> {
    return (await this.standIn.app.inject().get('/stand-in/mail').query({ to })).json().items;
  }

  async requestCode(email: string) {
    await this.nobody.call('POST /auth/code', { body: { email } });
    return signInCodeIn((await this.mailTo(email))[0]!);
  }

  async verify(email: string) {
    const code = await this.requestCode(email);
    return this.as((await this.nobody.call('POST /auth/verify', { body: { email, code } })).token);
  }

  async signUp(profile: Partial<typeof PROFILE & { email: string }> = {}): Promise<Guest> {
    const caller = await this.verify(profile.email ?? `${randomUUID()}@members.example`);
    const { id, memberNo, email } = await caller.call('POST /me', { body: { ...PROFILE, ...profile } });
    return Object.assign(caller, { id, memberNo, email });
  }

  /** A bill for one item and no room time, unless `body` says otherwise. */
  openBill(yen: number, body: Partial<BillBody> = {}, till = this.counter) {
    const [now, items] = [toIso(this.now), [{ name: 'コース', priceYen: yen, quantity: 1 }]];
    return till.call('POST /counter/bills', {
      body: { guests: 4, startedAt: now, endedAt: now, items, ...body },
    });
  }

  scan({ id }: Pick<Bill, 'id'>, code: string, till = this.counter) {
    return till.call('POST /counter/bills/:id/scans', { params: { id }, body: { code } });
  }

  async scanCard(bill: Pick<Bill, 'id'>, guest: Caller, till = this.counter) {
    return this.scan(bill, (await guest.call('POST /me/card-token')).token, till);
  }

  /** The input of a payment in cash, with these members' points. */
  payment({ id, totalYen }: Pick<Bill, 'id' | 'totalYen'>, ...spends: [Guest, number][]) {
    const points = spends.map(([{ memberNo }, amount]) => ({ memberNo, points: amount }));
    return { params: { id }, body: { totalYen, points, tender: 'cash' as const } };
  }

  async pay(bill: Pick<Bill, 'id' | 'totalYen'>, ...spends: [Guest, number][]) {
    return (await this.counter.call(
      'POST /counter/bills/:id/payment',
      this.payment(bill, ...spends),
    )) as Bill & {
      claimCode: string;
    };
  }

  async paidBill(yen: number, body: Partial<BillBody> = {}) {
    return this.pay(await this.openBill(yen, body));
  }

  /** The guest claims a new bill of this many yen. */
  async earn(guest: Caller, yen: number) {
    const bill = await this.paidBill(yen);
    return { bill, ...(await guest.call('POST /claims', { body: { code: bill.claimCode } })) };
  }

  /** The guest pays a new bill wholly with points. */
  async spend(guest: Guest, points: number) {
    return this.pay(await this.scanCard(await this.openBill(points), guest), [guest, points]);
  }

  void({ id }: Pick<Bill, 'id'>) {
    return this.manager.call('POST /counter/bills/:id/void', { params: { id }, body: { reason: '誤会計' } });
  }

  async balanceOf(guest: Caller) {
    return (await guest.call('GET /me')).pointBalance;
  }
}

/** One chain for a test file, with its clock back at `START` before each test. */
export function useChain() {
  const chain = new Chain();
  beforeAll(() => chain.start());
  beforeEach(() => chain.setClock(START));
  afterAll(() => chain.stop());
  return chain;
}
