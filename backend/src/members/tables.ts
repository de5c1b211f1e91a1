import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** All of a member's personal data. Deleting the row leaves ledger and bills with an id that leads to nobody. */
export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey(),
    email: text().notNull().unique('members_email_unique'),
    displayName: text().notNull(),
    phone: text().notNull(),
    birthDate: date().notNull(),
    memberNo: text().notNull().unique('members_member_no_random'),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.phone)],
);

export const deviceSettings = pgTable('device_settings', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  pushId: text(),
  notifyBookings: boolean().notNull(),
  notifyCoupons: boolean().notNull(),
});
