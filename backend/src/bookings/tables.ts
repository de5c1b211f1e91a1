import type { BookingStatus } from '@karaoke/domain/vocabulary';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { branches } from '../catalog/tables';
import { instant } from '../db/columns';

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    /** No foreign key: a branch's past bookings outlive a deleted member. */
    memberId: uuid().notNull(),
    branchId: text()
      .notNull()
      .references(() => branches.id),
    startAt: instant().notNull(),
    minutes: integer().notNull(),
    partySize: integer().notNull(),
    machine: text(),
    roomId: text().notNull(),
    roomMachine: text().notNull(),
    status: text().$type<BookingStatus>().notNull(),
    bookingNo: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.memberId, table.startAt),
    index().on(table.branchId, table.startAt),
    // Eight digits would run out over the years, so a number is unique only among bookings still awaited.
    uniqueIndex('bookings_booking_no_random')
      .on(table.bookingNo)
      .where(sql`${table.status} in ('confirmed', 'changed')`),
  ],
);

/** Bookings and parties hold the same rooms. An exclusion constraint refuses any overlap. */
export const roomHolds = pgTable(
  'room_holds',
  {
    /** A booking, or the open bill of a party that is here. */
    holderId: uuid().primaryKey(),
    branchId: text().notNull(),
    roomId: text().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    lapsesAt: instant(),
    bookingNo: text(),
  },
  (table) => [
    index().on(table.branchId, table.startAt),
    index().on(table.lapsesAt).where(isNotNull(table.lapsesAt)),
  ],
);
