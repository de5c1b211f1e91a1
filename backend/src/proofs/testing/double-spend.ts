import { CARD } from '@karaoke/domain/limits';
import { SECOND_MS } from '@karaoke/domain/time';
import type { Chain } from '../../testing/chain';
import { runner } from './racetrack';

/** A balance of 500, and two tills that have each scanned a card and are about to take all of it. */
export async function twoTillsOneBalance(chain: Chain) {
  const guest = await chain.signUp();
  await chain.earn(guest, 50_000);
  const runners = [];
  for (const till of [chain.counter, chain.manager]) {
    await chain.advance(CARD.rotateSeconds * SECOND_MS);
    const bill = await chain.scanCard(await chain.openBill(500), guest);
    runners.push(runner(till, 'POST /counter/bills/:id/payment', chain.payment(bill, [guest, 500])));
  }
  return { guest, runners };
}
