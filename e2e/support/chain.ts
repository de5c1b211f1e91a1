import { randomUUID } from 'node:crypto';
import { signInCodeIn } from '@karaoke/backend/demo/sign-in-code';
import type { Fault } from '@karaoke/backend/stand-in/faults';
import { type Api, createApi } from '@karaoke/client/api';
import type { Bill, Member, RouteInput, Staff } from '@karaoke/domain/contract';
import type { StaffRole } from '@karaoke/domain/vocabulary';

const STAND_IN_PASSWORD = 'stand-in';

export interface SignedInMember {
  email: string;
  token: string;
  /** As at sign-up; ask `api('GET /me')` for the present. */
  member: Member;
  api: Api;
}

export interface SignedInStaff {
  token: string;
  staff: Staff;
  api: Api;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface BillOrder {
  /** The bill's one item. The stay has no minutes, so there is no room charge. */
  totalYen: number;
  guests?: number;
  /** Their cards are scanned onto the bill. */
  members?: SignedInMember[];
  points?: RouteInput<'POST /counter/bills/:id/payment'>['body']['points'];
}

export type PaidBill = Bill & Required<Pick<Bill, 'claimCode' | 'claimUrl'>>;

/** A test's handle on its stand-in: sets the scene through the same API that the app and the console use. */
export class Chain {
  private readonly staffSessions = new Map<StaffRole, Promise<SignedInStaff>>();

  constructor(readonly origin: string) {}

  api(token: string | null = null): Api {
    return createApi({ origin: this.origin, getToken: () => token });
  }

  /** Holds the server's clock at an ISO time or an instant. */
  async setClock(now: string | number): Promise<void> {
    await this.control('PUT', 'clock', { now: typeof now === 'number' ? new Date(now).toISOString() : now });
  }

  async now(): Promise<number> {
    let serverTime = 0;
    await createApi({ origin: this.origin, getToken: () => null, onAnswer: (time) => (serverTime = time) })(
      'GET /chain',
    );
    return serverTime;
  }

  async advanceClock(ms: number): Promise<void> {
    await this.setClock((await this.now()) + ms);
  }

  async injectFault(fault: Fault): Promise<void> {
    await this.control('POST', 'faults', fault);
  }

  async clearFaults(): Promise<void> {
    await this.control('DELETE', 'faults');
  }

  /** Newest first. */
  async mail(to: string): Promise<Mail[]> {
    const response = await this.control('GET', `mail?${new URLSearchParams({ to })}`);
    return ((await response.json()) as { items: Mail[] }).items;
  }

  /** The newest code. After pressing a button, wait for the code screen first. */
  async signInCode(email: string): Promise<string> {
    const [newest] = await this.mail(email);
    if (!newest) throw new Error(`No mail was sent to ${email}`);
    return signInCodeIn(newest);
  }

  async signUp({
    email = `guest-${randomUUID().slice(0, 8)}@example.com`,
    ...profile
  }: { email?: string } & Partial<RouteInput<'POST /me'>['body']> = {}): Promise<SignedInMember> {
    await this.api()('POST /auth/code', { body: { email } });
    const { token } = await this.api()('POST /auth/verify', {
      body: { email, code: await this.signInCode(email) },
    });
    const api = this.api(token);
    const body = { displayName: 'Hanako', phone: '090-1234-5678', birthDate: '1990-04-01', ...profile };
    return { email, token, api, member: await api('POST /me', { body }) };
  }

  staff(login: StaffRole): Promise<SignedInStaff> {
    const session = this.staffSessions.get(login) ?? this.signInStaff(login);
    this.staffSessions.set(login, session);
    return session;
  }

  async signInStaff(login: string, password = STAND_IN_PASSWORD): Promise<SignedInStaff> {
    const { token, staff } = await this.api()('POST /staff/sign-in', { body: { login, password } });
    return { token, staff, api: this.api(token) };
  }

  /** Opens a bill at Shibuya and leaves it unpaid. */
  async openBill({ totalYen, members = [], guests = Math.max(members.length, 1) }: BillOrder): Promise<Bill> {
    const { api } = await this.staff('counter');
    const now = new Date(await this.now()).toISOString();
    const items = [{ name: 'パーティープレート', priceYen: totalYen, quantity: 1 }];
    let bill = await api('POST /counter/bills', { body: { guests, items, startedAt: now, endedAt: now } });
    for (const member of members) {
      const { token } = await member.api('POST /me/card-token');
      bill = await api('POST /counter/bills/:id/scans', { params: { id: bill.id }, body: { code: token } });
    }
    return bill;
  }

  async payBill(order: BillOrder): Promise<PaidBill> {
    const { id, totalYen } = await this.openBill(order);
    const { api } = await this.staff('counter');
    const body = { totalYen, points: order.points, tender: 'cash' } as const;
    return (await api('POST /counter/bills/:id/payment', { params: { id }, body })) as PaidBill;
  }

  /** Pays a bill and claims it. A Regular member earns a point for each ¥100. */
  async earn(member: SignedInMember, totalYen: number): Promise<Member> {
    const { claimCode } = await this.payBill({ totalYen });
    return (await member.api('POST /claims', { body: { code: claimCode } })).member;
  }

  private async control(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(`${this.origin}/stand-in/${path}`, {
      method,
      ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
    });
    if (!response.ok) throw new Error(`${method} /stand-in/${path}: ${await response.text()}`);
    return response;
  }
}
