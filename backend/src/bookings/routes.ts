import { freeSlots, needsMinorsNotice, periodOf } from '@karaoke/domain/booking';
import { businessDateAt, businessDay } from '@karaoke/domain/business-day';
import type { Booking } from '@karaoke/domain/contract';
import { roomCharges } from '@karaoke/domain/room-charge';
import { toIso } from '@karaoke/domain/time';
import { branchIn, tariffIn } from '../catalog/catalog';
import type { Transaction } from '../db/database';
import type { Context, Handlers, MemberCaller } from '../http/call';
import type { Once } from '../http/idempotency';
import { pageAtOffset, recordId, whole } from '../http/records';
import { book, cancelBooking, changeBooking, ownBooking, slotView } from './book';
import { listDayBookings } from './day-list';
import { type BookingRow, holdsDuring, withoutHolders } from './holds';
import { bookingsOf, bookingView, findBooking } from './records';

async function showBooking(call: Context & MemberCaller, id: string): Promise<Booking> {
  return bookingView(call, ownBooking(await findBooking(call.db, { id: recordId(id) }), call.profile.id));
}

function writeOnce(
  call: Context & MemberCaller & { once: Once },
  write: (tx: Transaction) => Promise<BookingRow>,
): Promise<Booking> {
  return call.once({
    run: async (tx) => bookingView(call, await write(tx)),
    remember: ({ id }) => ({ id }),
    recall: ({ id }) => showBooking(call, id),
  });
}

export const bookingHandlers = {
  'GET /branches/:id/slots': async ({ db, catalog, now, params, query }) => {
    const branch = branchIn(catalog, params.id);
    const day = businessDay(branch.hours, query.date);
    if (!day) return whole([]);
    const { endAt } = periodOf({ startAt: day.closesAt, minutes: query.minutes });
    const holds = await holdsDuring(db, { branchId: branch.id, startAt: day.opensAt, endAt });
    const rooms = withoutHolders({ branch, holds, now }, query.bookingId);
    return whole(freeSlots(rooms, query.date, { ...query, machine: query.machine ?? null }).map(slotView));
  },

  'GET /branches/:id/estimate': ({ catalog, profile, params, query }) => {
    const tariff = tariffIn(catalog, params.id);
    const period = periodOf(query);
    const { member, regular, unpricedAt } = roomCharges(tariff, [
      { guests: query.partySize, startedAt: period.startAt, endedAt: period.endAt },
    ]);
    return {
      endAt: toIso(period.endAt),
      businessDate: businessDateAt(tariff.branch.hours, period.startAt),
      memberYen: unpricedAt === null ? member.yen : null,
      regularYen: unpricedAt === null ? regular.yen : null,
      minorsNotice: needsMinorsNotice(profile.birthDate, period),
    };
  },

  'POST /bookings': (call) =>
    writeOnce(call, (tx) =>
      book(tx, call.profile.id, { ...call.body, machine: call.body.machine ?? null }, call.now),
    ),

  'GET /bookings': async (call) => {
    const { cursor = 0, limit } = call.query;
    const rows = await bookingsOf(call.db, { memberId: call.profile.id, offset: cursor, limit: limit + 1 });
    return pageAtOffset(
      rows.map((row) => bookingView(call, row)),
      call.query,
    );
  },

  'GET /bookings/:id': (call) => showBooking(call, call.params.id),

  'PATCH /bookings/:id': (call) =>
    writeOnce(call, (tx) =>
      changeBooking(tx, call.profile.id, { ...call.body, id: call.params.id }, call.now),
    ),

  'POST /bookings/:id/cancel': (call) =>
    writeOnce(call, (tx) => cancelBooking(tx, call.profile.id, call.params.id, call.now)),

  'GET /counter/bookings': async (call) => whole(await listDayBookings(call, call.branchId, call.query.date)),
} satisfies Partial<Handlers>;
