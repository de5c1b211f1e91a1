import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { shownBrightness } from '@/testing/device';
import { launch, pass, press, relaunch } from '@/testing/launch';
import { aCoupon, listOf } from '@/testing/records';
import { server } from '@/testing/server';

test('using a coupon only shows its code, brightly, until the bill is paid', async () => {
  server.on(
    'GET /me/coupons',
    listOf([aCoupon({ branchIds: ['a', 'b'], branchNames: ['渋谷店', '新宿店'] })]),
  );
  await launch('/coupons');
  await press(/Welcome gift/);
  expect(screen.getByText('渋谷店, 新宿店')).toBeVisible();
  await press('Use this coupon');
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('12345678901234');
  expect(shownBrightness()).toBe(1);

  server.on(
    'GET /me/coupons',
    listOf([
      aCoupon({ id: 'welcome:1', status: 'used', usedAt: '2027-01-13T19:00:00+09:00', code: undefined }),
    ]),
  );
  await pass(3000);
  expect(screen.getByText('Used on 13 Jan 2027')).toBeVisible();
  expect(screen.queryByTestId('coupon-qr')).toBeNull();
  expect(shownBrightness()).toBe(0.3);
});

test("a receipt's link is not covered by the coupon's code that was left open", async () => {
  server.on('GET /me/coupons', listOf([aCoupon()]));
  await launch('/coupons/welcome');
  await press('Use this coupon');
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => onLink({ url: 'karaoke://claim/AB1C2D3E4FG0' }));
  await pass();
  expect(screen.getByLabelText('Claim code')).toHaveDisplayValue('AB1C-2D3E-4FG0');
  expect(screen.queryByTestId('coupon-qr', { includeHiddenElements: true })).toBeNull();
});

test("a saved coupon expires at Japan's midnight, offline too", async () => {
  jest.setSystemTime(Date.parse('2027-01-06T14:30Z'));
  server.on('GET /me/coupons', listOf([aCoupon({ validTo: '2027-01-06' })]));
  await launch('/coupons');
  expect(screen.getByText('Ends today')).toBeVisible();

  server.line = 'down';
  jest.setSystemTime(Date.parse('2027-01-06T15:30Z'));
  await relaunch('/coupons');
  expect(screen.getByRole('tab', { name: 'Available 0' })).toBeSelected();
  await press('Expired 1', 'tab');
  await press(/Welcome gift/);
  expect(screen.getByText('Every branch')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Use this coupon' })).toBeNull();
});

test('a coupon without English words shows as the chain typed it, and not before its first day', async () => {
  server.on('GET /me/coupons', listOf([aCoupon({ titleEn: null, termsEn: null, validFrom: '2027-02-01' })]));
  await launch('/coupons/welcome');
  expect(screen.getByText('お一人様1回限り。')).toBeVisible();
  expect(screen.getByText('Starts on 1 Feb 2027')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Use this coupon' })).toBeNull();
});
