import type { ClaimResult } from '@karaoke/domain/contract';
import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { AccessibilityInfo, Linking } from 'react-native';
import { device, reportNetwork, setAppState } from '@/testing/device';
// Compiled here, where a slow first run does not count against a test's time.
import '@/components/motion/motion';
import { launch, pass, press, relaunch, type } from '@/testing/launch';
import { aMember, SILVER_PERK } from '@/testing/records';
import { server } from '@/testing/server';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const CODE = 'AB1C2D3E4FG0';
const LINK = `https://karaoke.example/claim/${CODE}`;

const EARNED: ClaimResult = {
  points: 25,
  member: aMember({
    pointBalance: 525,
    lifetimePoints: 725,
    nextRank: { rankId: 'silver', pointsNeeded: 275 },
  }),
  branchName: '渋谷店',
  totalYen: 2599,
  earnMultiplier: 1,
  earnedAsRankId: 'regular',
  claimedCount: 2,
  places: 4,
  rankUp: null,
};

async function scan(data: string, times = 1) {
  const { onBarcodeScanned } = (await screen.findByTestId('viewfinder', { includeHiddenElements: true }))
    .props;
  await act(async () => Array.from({ length: times }, () => onBarcodeScanned({ data })));
  await pass();
}

function claimedCodes() {
  return server.callsTo('POST /claims').map((call) => call.body.code);
}

beforeEach(() => server.on('POST /claims', EARNED));

describe('the camera', () => {
  test('five callbacks in one tick make one request, and the result explains itself', async () => {
    await launch('/claim');
    await scan(LINK, 5);
    expect(claimedCodes()).toEqual([CODE]);
    for (const text of [
      '+25 pt',
      '¥2,599 ÷ 100 × 1.0 = 25 pt, rounded down',
      '525 pt',
      '275 pt to Silver',
      'Claimed by 2 of 4 guests',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('an unknown receipt held in view is tried once', async () => {
    server.refuse('POST /claims', 'unknown_code');
    await launch('/claim');
    await scan(LINK);
    await scan(CODE);
    expect(claimedCodes()).toEqual([CODE]);
    expect(screen.getByText(/^No receipt has this code/)).toBeVisible();
  });

  test.each(['https://example.com/menu', '12345678901234567890', 'WIFI:S:karaoke;;'])(
    '%s is not ours',
    async (data) => {
      await launch('/claim');
      await scan(data);
      expect(screen.getByText('That QR code is not from one of our receipts.')).toBeVisible();
      expect(claimedCodes()).toEqual([]);
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );

  test('has a torch, and stops in the background', async () => {
    const viewfinder = () => screen.queryByTestId('viewfinder', { includeHiddenElements: true });
    await launch('/claim');
    await press('Turn the torch on');
    expect(viewfinder()).toHaveProp('enableTorch', true);
    await setAppState('background');
    expect(viewfinder()).toBeNull();
  });

  test('can be asked for again after one refusal', async () => {
    device.camera = { status: 'undetermined', canAskAgain: true, answer: 'denied' };
    await launch('/claim');
    device.camera.answer = 'granted';
    await press('Allow the camera');
    await scan(LINK);
    expect(claimedCodes()).toEqual([CODE]);
  });

  test('denied for good, leads to the settings and works on return', async () => {
    device.camera = { status: 'denied', canAskAgain: false, answer: 'denied' };
    await launch('/claim');
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await setAppState('background');
    device.camera.status = 'granted';
    await setAppState('active');
    await scan(LINK);
    expect(claimedCodes()).toEqual([CODE]);
  });
});

describe('the typed code', () => {
  test.each([
    ['ab1c2', 'AB1C-2'],
    ['AB1C-', 'AB1C'],
    ['ab1c－2d3e 4fgo', 'AB1C-2D3E-4FG0'],
    [LINK, 'AB1C-2D3E-4FG0'],
    ['ａｂ', 'ａｂ'],
  ])('%s shows as %s', async (typed, shown) => {
    await launch('/claim');
    await type('Claim code', typed);
    expect(screen.getByLabelText('Claim code')).toHaveDisplayValue(shown);
  });

  test.each([
    ['AB1C2D3E', 'A code has 12 characters; this has 8.'],
    ['AB1C2D3E4FG00', 'A code has 12 characters; this has 13.'],
    ['AB1C2D3E4FGU', 'A code never holds “U”. Please check the receipt.'],
  ])('%s is refused on the phone', async (typed, message) => {
    await launch('/claim');
    await type('Claim code', typed);
    await press('Claim points');
    expect(screen.getByText(message)).toBeVisible();
    expect(claimedCodes()).toEqual([]);
  });

  test('can be pasted', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(` ${LINK}\n`);
    await launch('/claim');
    await press('Paste');
    await press('Claim points');
    expect(claimedCodes()).toEqual([CODE]);
  });
});

describe('the outcome', () => {
  test.each([
    ['already_claimed', { points: 25 }, 'You earned 25 pt from this bill.'],
    ['bill_voided', {}, 'This bill was voided'],
    ['claim_period_ended', {}, 'Claim period ended'],
    ['claim_places_taken', {}, 'Every place is taken'],
    ['too_many_requests', { retryAfterSeconds: 1800 }, 'Too many tries. Please try again in 30 minutes.'],
  ] as const)('%s has its own words', async (code, details, words) => {
    server.refuse('POST /claims', code, details);
    await launch(`/claim/${CODE}`);
    await press('Claim points');
    expect(screen.getByText(words)).toBeVisible();
  });

  test('a lost reply is retried with the same key, and the next claim gets another', async () => {
    server.loseReply('POST /claims');
    await launch('/claim');
    await scan(LINK);
    server.on('POST /claims', EARNED);
    await press('Try again');
    expect(screen.getByText('+25 pt')).toBeVisible();
    await relaunch(`/claim/${CODE}`);
    await press('Claim points');

    const [first, retry, next] = server
      .callsTo('POST /claims')
      .map((call) => call.headers['Idempotency-Key']);
    expect(retry).toBe(first);
    expect(next).not.toBe(first);
  });

  test('offline, a scan is kept until the connection is back', async () => {
    await launch('/claim');
    server.line = 'down';
    await reportNetwork(false);
    await pass();
    await scan(LINK);
    expect(screen.getByRole('button', { name: 'Claim points' })).toBeDisabled();
    expect(claimedCodes()).toEqual([]);

    server.line = 'up';
    await pass(3000);
    await press('Claim points');
    expect(claimedCodes()).toEqual([CODE]);
  });

  test('a link that meets an ended session waits for the next sign-in', async () => {
    server.refuse('POST /claims', 'unauthorized');
    await launch(`/claim/${CODE}`);
    await press('Claim points');
    expect(await screen.findByText(/you can claim the points on this receipt/)).toBeVisible();
  });

  test.each([false, true])(
    'a rank-up shows its perks, and moves unless motion is reduced (%s)',
    async (isReduced) => {
      jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);
      server.on('POST /claims', { ...EARNED, rankUp: { rankId: 'silver', perks: [SILVER_PERK] } });
      await launch(`/claim/${CODE}`);
      await press('Claim points');
      await pass();
      expect(screen.getByText('You reached Silver!')).toBeVisible();
      expect(screen.getByText('Coupon: Silver treat')).toBeVisible();
      expect(screen.queryAllByTestId('celebration')).toHaveLength(isReduced ? 0 : 1);
    },
  );
});
