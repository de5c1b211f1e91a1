import type { Bill } from '@karaoke/domain/contract';
import type { Transaction } from '../db/database';
import type { Handlers } from '../http/call';
import type { Once } from '../http/idempotency';
import { checkIn, checkInByCode, checkInOnto } from './check-in';
import { claimOnce } from './claims';
import { summariseDay } from './day-summary';
import { checkOut, discardBill, editBill, openBill, setDiscount } from './editing';
import { findPaidBills, showFloor } from './lists';
import { payBill } from './payment';
import { loadBill, type LoadedBill, type Till } from './records';
import { removeCoupon, removeMember, scanOnto } from './scans';
import { billView } from './view';
import { correctBill, raisePlaces, voidBill } from './voids';

type TillCall = Till & { once: Once };

async function showBill(till: Till, billId: string): Promise<Bill> {
  return billView(till, await loadBill(till.db, till, billId));
}

/** Opens or changes a bill, and answers with it. */
function write(call: TillCall, run: (tx: Transaction) => Promise<LoadedBill>): Promise<Bill> {
  return call.once({
    run: async (tx) => billView(call, await run(tx)),
    remember: ({ id }) => ({ id }),
    recall: ({ id }) => showBill(call, id),
  });
}

/** The same for the bill in the path. */
function change<Body>(
  call: TillCall & { params: { id: string } },
  operation: (tx: Transaction, till: Till, billId: string, body: Body) => Promise<LoadedBill>,
  body: Body,
): Promise<Bill> {
  return write(call, (tx) => operation(tx, call, call.params.id, body));
}

export const billHandlers = {
  'POST /claims': claimOnce,

  'GET /counter/floor': showFloor,
  'GET /counter/summary': (call) => summariseDay(call, call.query.date),
  'GET /counter/bills': (call) => findPaidBills(call, call.query),
  'GET /counter/bills/:id': (call) => showBill(call, call.params.id),

  'POST /counter/check-ins': (call) => write(call, (tx) => checkInByCode(tx, call, call.body.code)),
  'POST /counter/bills': (call) => {
    const { bookingId, ...input } = call.body;
    return write(call, (tx) => (bookingId ? checkIn(tx, call, bookingId, input) : openBill(tx, call, input)));
  },
  'PATCH /counter/bills/:id': (call) => {
    const { bookingId, ...edit } = call.body;
    return bookingId ? change(call, checkInOnto, { ...edit, bookingId }) : change(call, editBill, edit);
  },
  'DELETE /counter/bills/:id': (call) => call.db.transaction((tx) => discardBill(tx, call, call.params.id)),
  'POST /counter/bills/:id/check-out': (call) => change(call, checkOut, undefined),
  'PUT /counter/bills/:id/discount': (call) => change(call, setDiscount, call.body),

  'POST /counter/bills/:id/scans': async (call) => {
    const scanned = await call.db.transaction((tx) => scanOnto(tx, call, call.params.id, call.body.code));
    return { ...billView(call, scanned), scan: scanned.scan };
  },
  'DELETE /counter/bills/:id/members/:memberNo': (call) => change(call, removeMember, call.params.memberNo),
  'DELETE /counter/bills/:id/coupon': (call) => change(call, removeCoupon, undefined),

  'POST /counter/bills/:id/payment': (call) => change(call, payBill, call.body),
  'POST /counter/bills/:id/void': (call) => change(call, voidBill, call.body.reason),
  'POST /counter/bills/:id/correction': (call) => change(call, correctBill, call.body.reason),
  'PUT /counter/bills/:id/places': (call) => change(call, raisePlaces, call.body),
} satisfies Partial<Handlers>;
