import type { BranchRecord } from '@karaoke/domain/branch';
import type { Coupon } from '@karaoke/domain/contract';
import type { RankId } from '@karaoke/domain/vocabulary';
import { boolean, date, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { json } from '../db/columns';

/** One row. A trigger on each table below draws a new version whenever it is written. */
export const catalogVersion = pgTable('catalog_version', { version: uuid().notNull() });

/** One row. */
export const chainSettings = pgTable('chain_settings', {
  name: text().notNull(),
  registrationNo: text().notNull(),
  limitClaims: boolean().notNull(),
});

export const ranks = pgTable('ranks', {
  id: text().$type<RankId>().primaryKey(),
  name: text().notNull(),
  minLifetimePoints: integer().notNull(),
  multiplierHundredths: integer().notNull(),
  perkCouponIds: json<string[]>().notNull(),
});

export const extraHolidays = pgTable('extra_holidays', { date: date().primaryKey(), name: text().notNull() });

export const coupons = pgTable('coupons', {
  id: text().primaryKey(),
  title: text().notNull(),
  terms: text().notNull(),
  titleEn: text(),
  termsEn: text(),
  discountType: text().$type<Coupon['discountType']>().notNull(),
  value: integer().notNull(),
  branchIds: json<Coupon['branchIds']>().notNull(),
  validFrom: date().notNull(),
  validTo: date().notNull(),
  rankOnly: text().$type<RankId>(),
});

/** Hours, rooms, prices and menu are checked and saved as a whole, so each is one document. */
export const branches = pgTable('branches', {
  id: text().primaryKey(),
  name: text().notNull(),
  prefecture: text().notNull(),
  area: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  phone: text().notNull(),
  fridayIsWeekend: boolean().notNull(),
  hours: json<BranchRecord['hours']>().notNull(),
  facilities: json<BranchRecord['facilities']>().notNull(),
  rooms: json<BranchRecord['rooms']>().notNull(),
  prices: json<BranchRecord['prices']>().notNull(),
  menu: json<BranchRecord['menu']>().notNull(),
});
