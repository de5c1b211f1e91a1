import type { RankId } from '@karaoke/domain/vocabulary';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { coupons } from '../catalog/tables';
import { instant } from '../db/columns';
import { members } from '../members/tables';

/**
 * Written only while the member's account is locked. A coupon for every member gets its row when the member
 * first lists it, so publishing one costs nothing.
 */
export const couponGrants = pgTable(
  'coupon_grants',
  {
    code: text().notNull().unique('coupon_grants_code_random'),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    couponId: text()
      .notNull()
      .references(() => coupons.id),
    perkOfRankId: text().$type<RankId>(),
    usedAt: instant(),
    /** A void took away the rank of this perk after it had been used, so a later void does not bring it back. */
    rankLost: boolean().notNull(),
  },
  (table) => [index().on(table.memberId), index().on(table.couponId)],
);
