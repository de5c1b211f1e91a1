import { DAY_MS, HOUR_MS, MINUTE_MS } from '@karaoke/domain/time';
import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { device, reportNetwork, setAppState, shownBrightness } from '@/testing/device';
import { launch, pass, press, relaunch } from '@/testing/launch';
import { aMember } from '@/testing/records';
import { server } from '@/testing/server';
import { signOut } from '@/utils/sign-out';

/** The scripted server numbers its tokens from 1. */
function shownToken() {
  return Number(screen.UNSAFE_getByType(QRCode).props.value);
}

function payWith(points: number, claimed = false) {
  const payment = { billId: 'bill', branchName: '渋谷店', at: new Date().toISOString(), points, claimed };
  server.on('GET /me/card', { member: aMember({ pointBalance: 500 - points }), payment });
}

describe('rotation', () => {
  test.each([0, 3 * HOUR_MS, -400 * DAY_MS])(
    'follows the server when it is %i ms ahead of the phone',
    async (aheadMs) => {
      server.aheadOfPhoneMs = aheadMs;
      await launch('/card');
      expect(screen.getByText('New code in 60 s')).toBeVisible();
      await pass(59_000);
      expect(screen.getByText('New code in 1 s')).toBeVisible();
      expect(shownToken()).toBe(1);
      await pass(2000);
      expect(shownToken()).toBe(2);
      expect(server.callsTo('POST /me/card-token').length).toBeLessThanOrEqual(3);
    },
  );

  test('keeps the old code up until a slow answer brings the new one', async () => {
    await launch('/card');
    const next = {
      token: '9',
      issuedAt: '2027-01-13T19:01:05+09:00',
      expiresAt: '2027-01-13T19:02:05+09:00',
    };
    server.on('POST /me/card-token', () => new Promise((resolve) => setTimeout(resolve, 5000, next)));
    await pass(63_000);
    expect(screen.getByText('Getting a new code…')).toBeVisible();
    expect(shownToken()).toBe(1);
    await pass(3000);
    expect(shownToken()).toBe(9);
  });

  test('rests in the background and catches up on resume', async () => {
    await launch('/card');
    await pass(3000);
    await setAppState('background');
    server.calls = [];
    await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE_MS));
    expect(server.calls).toEqual([]);
    await setAppState('active');
    await pass();
    expect(shownToken()).toBe(2);
  });

  test('goes on, without a banner, when NetInfo wrongly says offline', async () => {
    await launch('/card');
    await reportNetwork(false);
    await pass(61_000);
    expect(screen.queryByText(/You are offline/)).toBeNull();
    expect(shownToken()).toBe(2);
  });
});

describe('without a signal', () => {
  test('a cold start shows the saved card before any call is answered, though it was never opened', async () => {
    await launch('/');
    server.line = 'silent';
    await relaunch('/card');
    expect(shownToken()).toBe(1);
    expect(screen.getByText('1234567890')).toBeVisible();
    expect(screen.getByText('500 pt')).toBeVisible();
  });

  test('says what the card can still do as it ages, and recovers by itself', async () => {
    await launch('/card');
    server.line = 'down';
    await pass(2000);
    expect(screen.getByText(/You are offline/)).toBeVisible();
    expect(screen.getByText(/can spend points for a moment longer/)).toBeVisible();

    jest.setSystemTime(Date.now() + DAY_MS - MINUTE_MS);
    await pass(1000);
    expect(screen.getByText(/To spend points, find a signal/)).toBeVisible();
    expect(screen.queryByText('This code may be expired')).toBeNull();

    jest.setSystemTime(Date.now() + MINUTE_MS);
    await pass(1000);
    expect(screen.getByText('This code may be expired')).toBeVisible();
    expect(shownToken()).toBe(1);

    server.line = 'up';
    await reportNetwork(true);
    await pass();
    expect(shownToken()).toBe(2);
    expect(screen.queryByText(/You are offline/)).toBeNull();
  });

  test('with no code at all, points to the member number', async () => {
    server.refuse('POST /me/card-token', 'unavailable');
    await launch('/card');
    expect(screen.getByText(/^Without a code, tell staff your member number/)).toBeVisible();
    expect(screen.getByText('1234567890')).toBeVisible();
  });
});

describe('a payment', () => {
  test('shows within 3 s with the new balance, and leads to Scan Bill', async () => {
    await launch('/card');
    const tokenCalls = server.callsTo('POST /me/card-token').length;
    payWith(300);
    await pass(3000);
    expect(screen.getByText('300 pt used at 渋谷店')).toBeVisible();
    expect(screen.getByText('200 pt')).toBeVisible();
    expect(server.callsTo('POST /me/card-token')).toHaveLength(tokenCalls + 1);
    await press('Scan Bill');
    expect(await screen.findByLabelText('Claim code')).toBeVisible();
  });

  test('stays dismissed', async () => {
    payWith(0);
    await launch('/card');
    expect(screen.getByText('Bill paid at 渋谷店')).toBeVisible();
    await press('Close');
    await pass(4000);
    expect(screen.queryByText('Bill paid at 渋谷店')).toBeNull();
  });
});

describe('brightness and sleep', () => {
  test.each([
    ['changing tab', () => press('Home', 'tab')],
    ['opening Scan Bill', () => press('Scan Bill')],
    ['the app switcher', () => setAppState('inactive')],
    ['leaving the app', () => setAppState('background')],
    ['the end of the session', () => act(signOut)],
  ])('are restored by %s', async (_, leave) => {
    await launch('/card');
    expect([shownBrightness(), device.isKeptAwake]).toEqual([1, true]);
    await leave();
    await pass();
    expect(device).toMatchObject({ brightness: 0.3, windowBrightness: null, isKeptAwake: false });
  });

  test('keep a level that was set in between, through quick returns', async () => {
    await launch('/card');
    await setAppState('background');
    device.brightness = 0.6;
    for (const state of ['active', 'inactive', 'active'] as const) await setAppState(state);
    expect(shownBrightness()).toBe(1);
    await press('Home', 'tab');
    expect(shownBrightness()).toBe(0.6);
  });
});
