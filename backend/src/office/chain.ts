/** What the chain has one of: its settings, its rank rules and its list of extra holidays. */
import type { RanksInput } from '@karaoke/domain/contract';
import { rankFaults, refuseFaults, repeatsIn } from '@karaoke/domain/office/faults';
import { eq } from 'drizzle-orm';
import { chainSettings, coupons, extraHolidays, ranks } from '../catalog/tables';
import { type Editable, idsIn } from './editing';

export const SETTINGS: Editable<typeof chainSettings.$inferSelect> = {
  subject: 'chain',
  id: 'settings',
  read: async ({ orm }) => (await orm.select().from(chainSettings))[0],
  write: async ({ orm }, settings) => void (await orm.update(chainSettings).set(settings)),
};

export const RANKS: Editable<RanksInput> = {
  subject: 'chain',
  id: 'ranks',
  async read({ orm }) {
    const rows = await orm.select().from(ranks).orderBy(ranks.minLifetimePoints);
    return {
      ranks: rows.map(({ name, multiplierHundredths, ...rank }) => ({
        ...rank,
        earnMultiplier: multiplierHundredths / 100,
      })),
    };
  },
  async write(tx, next) {
    refuseFaults(rankFaults(next.ranks, await idsIn(tx, coupons)));
    for (const { id, earnMultiplier, ...rank } of next.ranks) {
      const multiplierHundredths = Math.round(earnMultiplier * 100);
      await tx.orm
        .update(ranks)
        .set({ ...rank, multiplierHundredths })
        .where(eq(ranks.id, id));
    }
  },
};

export const HOLIDAYS: Editable<{ holidays: (typeof extraHolidays.$inferSelect)[] }> = {
  subject: 'chain',
  id: 'holidays',
  read: async ({ orm }) => ({ holidays: await orm.select().from(extraHolidays).orderBy(extraHolidays.date) }),
  async write({ orm }, { holidays }) {
    refuseFaults(repeatsIn('holidays', holidays, 'date'));
    await orm.delete(extraHolidays);
    if (holidays.length > 0) await orm.insert(extraHolidays).values(holidays);
  },
};
