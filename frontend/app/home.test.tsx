import { screen } from '@testing-library/react-native';
// Compiled here, where a slow first run does not count against a test's time.
import '@/components/motion/motion';
import { launch, pass, press, relaunch } from '@/testing/launch';
import { aCoupon, aMember, anEntry, listOf, SILVER_PERK } from '@/testing/records';
import { server } from '@/testing/server';
import { aBooking, holding, TONIGHT } from '@/testing/visits';

test('shows the figures, and each opens its screen', async () => {
  server.on('GET /me/points', listOf([anEntry()]));
  await launch();
  expect(screen.getByText('Earned at 渋谷店')).toBeVisible();
  expect(screen.getByText('1 Apr 2027')).toBeVisible();
  await press('To Silver');
  expect(await screen.findByText('Earned in the last 12 months')).toBeVisible();
});

test('reminds of an unclaimed bill with its deadline, but not of one that is past it', async () => {
  const bill = { visitedAt: '2027-01-10T21:00:00+09:00' };
  server.on('GET /me/notices', {
    nextBooking: null,
    unclaimedBills: [
      { ...bill, billId: 'a', branchName: '渋谷店', claimDeadline: '2027-01-17T21:00:00+09:00' },
      { ...bill, billId: 'b', branchName: '新宿店', claimDeadline: '2027-01-13T18:59:00+09:00' },
    ],
  });
  await launch();
  expect(screen.getByText('Scan the receipt by 17 Jan 2027 21:00')).toBeVisible();
  expect(screen.queryByText(/新宿店/)).toBeNull();
  await press(/Points are waiting from 渋谷店/);
  expect(await screen.findByLabelText('Claim code')).toHaveDisplayValue('');
});

test.each([
  ['2027-01-13', 1],
  ['2027-02-12', 1],
  ['2027-02-13', 0],
])('points that last through %s get %i reminder', async (lastDay, reminders) => {
  server.on('GET /me', aMember({ nextExpiry: { points: 200, lastDay } }));
  await launch();
  expect(screen.queryAllByText('200 pt will expire soon')).toHaveLength(reminders);
});

test('offline, a booking that is over gives way to the one after it', async () => {
  holding(aBooking('2027-01-15T20:00', { id: 'friday' }), TONIGHT);
  server.on('GET /me/notices', { unclaimedBills: [], nextBooking: TONIGHT });
  await launch();
  await pass(2500);
  expect(screen.getByText(/Wed 13 Jan/)).toBeVisible();

  server.line = 'down';
  jest.setSystemTime(Date.parse('2027-01-14T12:00+09:00'));
  await relaunch();
  expect(screen.getByText(/Fri 15 Jan/)).toBeVisible();
  expect(screen.queryByText(/Wed 13 Jan/)).toBeNull();
});

test('the carousel holds only coupons that can be used', async () => {
  server.on(
    'GET /me/coupons',
    listOf([aCoupon(), SILVER_PERK, aCoupon({ id: 'old', titleEn: 'Old', status: 'used' })]),
  );
  await launch();
  expect(await screen.findByTestId('carousel')).toBeVisible();
  expect(screen.queryByText('Old')).toBeNull();
  await press(/Welcome gift/);
  expect(await screen.findByText('Once per member.')).toBeVisible();
});

test('with nothing saved, a failure is not a zero or an empty list', async () => {
  server.line = 'down';
  await launch('/', { language: 'ja' });
  expect(screen.getAllByText('読み込めませんでした').length).toBeGreaterThan(0);
  expect(screen.queryByText(/^0$|ありません$/)).toBeNull();
});
