import type { Bill } from '@karaoke/domain/contract';
import { HOUR_MS, toIso } from '@karaoke/domain/time';
import { expect, test } from 'vitest';
import { useChain } from '../testing/chain';

const chain = useChain();

async function stored(write: Promise<Bill>) {
  const answer = await write;
  const read = await chain.manager.call('GET /counter/bills/:id', { params: { id: answer.id } });
  expect(answer).toEqual(read);
  return answer;
}

test.each(['void', 'correction'] as const)(
  'up to a %s, each write answers with the bill as stored',
  async (end) => {
    const { manager } = chain;
    const [payer, friend, leaver] = [await chain.signUp(), await chain.signUp(), await chain.signUp()];
    await chain.earn(payer, 90_000);
    const body = { guests: 3, startedAt: toIso(chain.now - HOUR_MS), plannedMinutes: 90 };
    const { id } = await stored(manager.call('POST /counter/bills', { body }));
    const [params, reason] = [{ id }, '確認のため'];
    for (const guest of [payer, leaver]) await chain.scanCard(params, guest);

    const items = [{ name: 'コース', priceYen: 30_000, quantity: 1 }];
    await stored(manager.call('PATCH /counter/bills/:id', { params, body: { items } }));
    await stored(manager.call('PUT /counter/bills/:id/discount', { params, body: { yen: 100, reason } }));
    const due = await stored(manager.call('POST /counter/bills/:id/check-out', { params }));
    const { claimCode: code = '' } = await stored(chain.pay(due, [payer, 500]));
    // The payer's claim lifts their rank, and the void takes it away again.
    for (const guest of [payer, friend, leaver]) await guest.call('POST /claims', { body: { code } });
    await leaver.call('DELETE /me');
    const raised = await stored(
      manager.call('PUT /counter/bills/:id/places', { params, body: { places: 5, reason } }),
    );
    const undone = await stored(manager.call(`POST /counter/bills/:id/${end}`, { params, body: { reason } }));
    expect([raised, undone].map(({ members }) => members[0]?.rankId)).toEqual(['silver', 'regular']);
  },
);

test.each([
  'POST /counter/bills/:id/scans',
  'PUT /counter/bills/:id/discount',
  'PUT /counter/bills/:id/places',
  'POST /counter/bills/:id/void',
  'POST /counter/bills/:id/correction',
] as const)('%s finds no bill by an id that is no UUID', async (route) => {
  const body = { code: '1234567890', yen: 1, places: 5, reason: '確認のため' };
  expect(await chain.manager.refusal(route, { params: { id: 'nonsense' }, body })).toMatchObject({
    code: 'not_found',
  });
});
