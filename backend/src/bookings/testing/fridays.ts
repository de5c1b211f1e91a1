import { addDays } from '@karaoke/domain/time';
import { beforeEach } from 'vitest';
import type { Caller } from '../../testing/caller';
import type { Chain } from '../../testing/chain';

/** Gives each test a Friday of its own, from noon and with empty rooms. A party of 20 fits only room 301. */
export function useFridays(chain: Chain) {
  let date = '2027-01-08';
  const time = (clock: string, daysLater = 0) => `${addDays(date, daysLater)}T${clock}:00+09:00`;
  const wish = (clock: string, change = {}) => ({
    branchId: 'shibuya',
    startAt: time(clock),
    minutes: 60,
    partySize: 20,
    ...change,
  });

  beforeEach(async () => {
    date = addDays(date, 7);
    await chain.setClock(time('12:00'));
    for (const { id } of (await chain.counter.call('GET /counter/floor')).bills) {
      await chain.counter.call('DELETE /counter/bills/:id', { params: { id } });
    }
  });

  return {
    time,
    wish,
    book: (guest: Caller, clock: string, change = {}) =>
      guest.call('POST /bookings', { body: wish(clock, change) }),
    statusOf: async (guest: Caller, { id }: { id: string }) =>
      (await guest.call('GET /bookings/:id', { params: { id } })).status,
    async freeStarts() {
      const { items } = await chain.nobody.call('GET /branches/:id/slots', {
        params: { id: 'shibuya' },
        query: { date, minutes: 60, partySize: 20 },
      });
      return items.map(({ startAt }) => startAt.slice(11, 16));
    },
  };
}
