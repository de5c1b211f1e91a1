import { MINUTE_MS } from '@karaoke/domain/time';
import { expect, test } from 'vitest';
import { useChain } from '../testing/chain';

const chain = useChain();

test('deleting an account ends its session, bookings and open bills, and the address starts afresh', async () => {
  const guest = await chain.signUp();
  await chain.earn(guest, 50_000);
  const wish = { branchId: 'shibuya', startAt: '2027-01-13T19:00:00+09:00', minutes: 60, partySize: 20 };
  await guest.call('POST /bookings', { body: wish });
  await guest.call('PUT /me/device-settings', {
    body: { pushId: 'phone', notifyBookings: false, notifyCoupons: true },
  });
  const open = await chain.scanCard(await chain.openBill(1000), guest);
  await guest.call('DELETE /me');

  expect(await guest.refusal('GET /me')).toMatchObject({ status: 401 });
  expect(await chain.counter.call('GET /counter/bills/:id', { params: open })).toMatchObject({
    members: [],
    memberPricing: false,
  });
  await expect(chain.pay(open, [guest, 100])).rejects.toThrow('spend_not_allowed');
  await chain.advance(MINUTE_MS);
  const stranger = await chain.signUp({ email: guest.email });
  expect(await stranger.call('GET /me')).toMatchObject({ pointBalance: 0 });
  expect(await stranger.call('GET /me/device-settings')).toMatchObject({
    pushId: null,
    notifyBookings: true,
  });
  expect(await stranger.call('POST /bookings', { body: wish })).toMatchObject({ status: 'confirmed' });
});

test('a claimed place stays taken, an unclaimed one is freed, and a void skips the member', async () => {
  const [claimer, listed, one, other] = [
    await chain.signUp(),
    await chain.signUp(),
    await chain.signUp(),
    await chain.signUp(),
  ];
  const bill = await chain.pay(await chain.scanCard(await chain.openBill(1000, { guests: 2 }), listed));
  const claim = { body: { code: bill.claimCode } };
  await claimer.call('POST /claims', claim);
  await claimer.call('DELETE /me');
  await listed.call('DELETE /me');

  await one.call('POST /claims', claim);
  expect(await other.refusal('POST /claims', claim)).toMatchObject({ code: 'claim_places_taken' });
  expect(await chain.void(bill)).toMatchObject({ status: 'voided', members: [] });
  expect(await chain.balanceOf(one)).toBe(0);
});
