import { randomUUID } from 'node:crypto';
import { type RouteName, routes } from '@karaoke/domain/contract';
import { dateOf, DAY_MS, HOUR_MS, toIso } from '@karaoke/domain/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll } from 'vitest';
import type { Request } from '../../testing/caller';
import { Chain, PROFILE } from '../../testing/chain';
import { exampleOf, type Input, type Operation, readOperations } from './operations';

export const ROUTE_NAMES = Object.keys(routes) as RouteName[];

async function newRecords(chain: Chain) {
  for (const { id } of (await chain.counter.call('GET /counter/floor')).bills) {
    await chain.counter.call('DELETE /counter/bills/:id', { params: { id } });
  }
  await chain.advance(DAY_MS);
  const owner = await chain.signUp();
  const { bill: paid } = await chain.earn(owner, 1000);
  const open = await chain.scanCard(await chain.openBill(1000), owner);
  const booking = await owner.call('POST /bookings', {
    body: { branchId: 'shibuya', startAt: toIso(chain.now + HOUR_MS), minutes: 60, partySize: 2 },
  });
  return { owner, paid, open, booking };
}

/** Sets up records for any route to act on, and makes a request that the route would take. */
export class Stage {
  readonly chain = new Chain();
  operations!: Map<string, Operation>;
  /** Kept until a write succeeds. */
  private records?: Awaited<ReturnType<typeof newRecords>>;

  async send(request: Request) {
    const { status, text } = await this.chain.nobody.transport(request);
    if (status < 300 && request.method !== 'GET') this.records = undefined;
    return { status, text, body: text ? JSON.parse(text) : undefined };
  }

  /** Changes with every row that is added, rewritten or deleted, in any table. */
  async fingerprint() {
    const rows = sql`format('select count(*), sum(hashtext(xmin::text || ctid::text)) from %I', tablename)`;
    const tables = await this.chain.db.orm
      .select({ table: sql`tablename`, rows: sql`query_to_xml(${rows}, false, true, '')::text` })
      .from(sql`pg_tables`)
      .where(sql`schemaname = 'public'`);
    return Object.fromEntries(tables.map(({ table, rows }) => [table, rows]));
  }

  /** A member with points, a booking, an open bill and a paid one at Shibuya, and a sound input that names them. */
  async scene(name: RouteName) {
    this.records ??= await newRecords(this.chain);
    const { owner, paid, open, booking } = this.records;
    const operation = this.operations.get(name)!;
    const codes = { '/claims': paid.claimCode, '/check-ins': booking.bookingNo, '/scans': owner.memberNo };
    const input: Input = exampleOf(operation.schema, {
      ...PROFILE,
      ...this.commonFields(),
      code: Object.entries(codes).find(([path]) => name.endsWith(path))?.[1] ?? paid.claimCode,
      memberNo: owner.memberNo,
      query: owner.memberNo,
      bookingId: booking.id,
    });
    const ids = {
      '/bookings/': booking.id,
      '/counter/bills/': operation.refusals.includes('bill_not_paid') ? paid.id : open.id,
      '/office/members/': owner.id,
    };
    if ('id' in input.params) {
      input.params.id =
        Object.entries(ids).find(([path]) => name.includes(path))?.[1] ?? (await this.anyId(name));
    }
    if (name.startsWith('PUT /office/')) Object.assign(input.body, await this.stored(name, input));
    return { owner, input, records: [paid.id, open.id, booking.id, booking.bookingNo] };
  }

  /** Values for the fields, and formats, that take more than their schema says. */
  private commonFields() {
    const { now } = this.chain;
    const today = dateOf(now);
    return {
      ...{ 'date-time': toIso(now), startAt: toIso(now + 3 * HOUR_MS), minutes: 60, roomId: '301' },
      ...{ date: today, validFrom: today, validTo: today, open: '10:00', close: '22:00' },
      ...{ bandStart: '10:00', bandEnd: '22:00', photoUrl: '/photo.png', registrationNo: 'T0000000000000' },
      ...{ branchId: 'shibuya', branchIds: 'shibuya', cursor: '0', totalYen: 1000, places: 5 },
      ...{ email: `${randomUUID()}@members.example`, cashReceivedYen: 1000 },
    };
  }

  private async listAt(name: RouteName) {
    const list = name.replace(/^\w+ (.*?)\/:id.*/, 'GET $1') as 'GET /office/coupons';
    return list in routes ? (await this.chain.operator.call(list)).items : [];
  }

  private async anyId(name: RouteName) {
    return name.includes('/office/') ? (await this.listAt(name))[0]?.id : 'shibuya';
  }

  /** What the back office's form would start from, with its version. */
  private async stored(name: RouteName, { params }: Input) {
    const read = name.replace('PUT', 'GET') as 'GET /office/branches/:id';
    if (read in routes) return this.chain.operator.call(read, { params: { id: params.id } });
    return (await this.listAt(name))[0];
  }
}

export function useStage() {
  const stage = new Stage();
  beforeAll(async () => {
    await stage.chain.start();
    stage.operations = await readOperations(stage.chain.nobody.transport);
  });
  afterAll(() => stage.chain.stop());
  return stage;
}
