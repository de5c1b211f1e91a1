import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { branches } from '../catalog/tables';
import { members } from '../members/tables';

export const favourites = pgTable(
  'favourites',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    branchId: text()
      .notNull()
      .references(() => branches.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.branchId] }), index().on(table.branchId)],
);
