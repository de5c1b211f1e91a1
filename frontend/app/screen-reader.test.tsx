import { act, screen } from '@testing-library/react-native';
import { showToast } from '@/store/toast';
import { device, reportNetwork } from '@/testing/device';
import { launch, pass, press, type } from '@/testing/launch';
import { aMember, listOf } from '@/testing/records';
import { server } from '@/testing/server';
import { aSlot, serveBranches } from '@/testing/visits';

async function claim(code = 'AB1C2D3E4FG0') {
  await type('Claim code', code);
  await press('Claim points');
}

test("a field's error, a failure and a refusal are each spoken once", async () => {
  await launch('/claim');
  await claim('AB1');
  server.refuse('POST /claims', 'too_many_requests');
  await claim();
  server.refuse('POST /claims', 'claim_period_ended');
  await claim();
  expect(device.spoken).toEqual([
    expect.stringContaining('12 characters'),
    expect.stringMatching(/^Too many tries/),
    expect.stringMatching(/^Claim period ended\n/),
  ]);
});

test('the points that a claim earned are spoken', async () => {
  server.on('POST /claims', {
    points: 25,
    member: aMember(),
    branchName: '渋谷店',
    totalYen: 2500,
    earnMultiplier: 1,
    earnedAsRankId: 'regular',
    claimedCount: 1,
    places: 1,
    rankUp: null,
  });
  await launch('/claim');
  await claim();
  expect(device.spoken).toEqual([expect.stringMatching(/\n\+25 pt$/)]);
});

test('a payment is spoken once with the new balance, however often the card asks', async () => {
  await launch('/card');
  const payment = { billId: 'bill', branchName: '渋谷店', at: new Date().toISOString(), points: 300 };
  server.on('GET /me/card', {
    member: aMember({ pointBalance: 200 }),
    payment: { ...payment, claimed: false },
  });
  await pass(6000);
  expect(device.spoken).toEqual([
    expect.stringMatching(/^300 pt used at 渋谷店\nYour balance is now 200 pt/),
  ]);
});

test('going offline is spoken by the screen in front, and not by those behind it', async () => {
  await launch();
  await press('Account', 'tab');
  await press('Coupons', 'tab');
  device.spoken = [];
  server.line = 'down';
  await reportNetwork(false);
  await pass();
  expect(device.spoken).toEqual(['You are offline. Showing saved information.']);
});

test('a screen that could not load says so', async () => {
  server.refuse('GET /me/coupons', 'server_error');
  await launch('/coupons');
  expect(device.spoken).toEqual([expect.stringMatching(/^This could not be loaded\nSomething went wrong/)]);
});

test('a stepper speaks only when it moves, and a toast over a sheet once', async () => {
  serveBranches();
  server.on('GET /branches/:id/slots', listOf([aSlot('2027-01-13T21:00')]));
  await launch('/book?branchId=shibuya');
  await press('Increase People');
  expect(device.spoken).toEqual(['3 people']);

  await press('21:00', 'radio');
  await press('Review booking');
  device.spoken = [];
  await act(async () => showToast('Copied'));
  expect(screen.getAllByText('Copied', { includeHiddenElements: true })).toHaveLength(2);
  expect(device.spoken).toEqual(['Copied']);
});
