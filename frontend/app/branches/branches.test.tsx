import { fireEvent, screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { launch, pass, press, relaunch, type } from '@/testing/launch';
import { listOf } from '@/testing/records';
import { server } from '@/testing/server';
import { aBranch, DAM, JOYSOUND, serveBranches, SHIBUYA, UMEDA } from '@/testing/visits';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

beforeEach(() => {
  serveBranches();
  Constants.expoConfig!.extra = { hasAndroidMapsKey: true };
});

const listed = () =>
  screen.queryAllByTestId('branch-card').map((card) => within(card).getByText(/店$/).props.children);

function allowLocation(status: string, position: Promise<unknown> = new Promise(() => undefined)) {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ status } as never);
  jest.mocked(getCurrentPositionAsync).mockReturnValue(position as never);
}

async function choose(filter: string, ...choices: [name: string, role: string][]) {
  await press(filter);
  for (const [name, role] of choices) await press(name, role);
  await press(/^Show \d/);
}

describe('search', () => {
  test('takes a name in any width or case, and says when nothing matches', async () => {
    await launch('/branches');
    await type('Search by name or place', ' ＯＳＡＫＡ ');
    expect(listed()).toEqual(['梅田店']);
    await type('Search by name or place', 'atlantis');
    expect(screen.getByText('No branch matches')).toBeVisible();
    await press('Clear the search');
    expect(listed()).toHaveLength(3);
  });

  test('wants any of the machines and all of the facilities', async () => {
    await launch('/branches');
    await choose('Machines', [DAM, 'checkbox'], [JOYSOUND, 'checkbox']);
    expect(listed()).toHaveLength(3);
    await choose('Facilities', ['Wi-Fi', 'checkbox'], ['Drink bar', 'checkbox']);
    expect(listed()).toEqual(['渋谷店', '梅田店']);
  });

  test('near me sorts on the device and sends no position', async () => {
    allowLocation('granted', Promise.resolve({ coords: { latitude: 34.7, longitude: 135.4959 } }));
    await launch('/branches');
    await press('Near me', 'checkbox');
    expect(
      screen
        .getAllByText(/^[\d.]+ k?m$/)
        .map((text) => text.props.children)
        .sort(),
    ).toEqual(['280 m', '397 km', '398 km']);
    expect(JSON.stringify(server.calls)).not.toContain('34.7');
  });

  test('by area still works when location is denied', async () => {
    allowLocation('denied');
    await launch('/branches');
    await press('Near me', 'checkbox');
    expect(screen.getByText(/^Location is not allowed/)).toBeVisible();
    await choose('Area', ['Tokyo', 'button'], ['新宿', 'checkbox']);
    expect(listed()).toEqual(['新宿店']);
  });

  test('gives up on a position that never comes', async () => {
    allowLocation('granted');
    await launch('/branches');
    await press('Near me', 'checkbox');
    expect(screen.getByText('Locating…')).toBeVisible();
    await pass(15_000);
    expect(screen.getByText(/^Your location could not be found/)).toBeVisible();
  });

  test('works offline though never opened before, with booking disabled', async () => {
    await launch('/card');
    await pass(2500);
    server.line = 'down';
    await relaunch('/branches');
    await type('Search by name or place', '梅田');
    expect(screen.getByRole('button', { name: 'Book 梅田店' })).toBeDisabled();
    await press(/^梅田店/);
    expect(screen.getByText(UMEDA.address)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test('a failure does not look like an empty list', async () => {
    server.refuse('GET /branches', 'server_error');
    await launch('/branches');
    expect(screen.getByText('This could not be loaded')).toBeVisible();
    expect(screen.queryByText('No branch matches')).toBeNull();
  });
});

describe('map', () => {
  test('has a pin for each result, which opens its branch', async () => {
    await launch('/branches');
    await type('Search by name or place', 'tokyo');
    await press('Map', 'tab');
    const pins = within(screen.getByTestId('system-map')).getAllByLabelText(/店$/);
    expect(pins.map((pin) => pin.props.title)).toEqual(['渋谷店', '新宿店']);
    expect(pins[0]!.props.coordinate).toEqual({ latitude: SHIBUYA.lat, longitude: SHIBUYA.lng });
    fireEvent.press(pins[1]!);
    expect(listed()).toEqual(['新宿店']);
  });

  test('without a Maps key, Android alone draws the outline', async () => {
    Constants.expoConfig!.extra = {};
    await launch('/branches/shibuya');
    expect(screen.queryByTestId('system-map') !== null).toBe(Platform.OS === 'ios');
    expect(screen.queryByText('Map data: Natural Earth') !== null).toBe(Platform.OS === 'android');
  });
});

describe('detail', () => {
  test('shows hours, prices by day type and the menu with its photos', async () => {
    await launch('/branches/shibuya');
    for (const text of [
      SHIBUYA.address,
      'Mon–Thu',
      'Fri–Sat',
      '¥200',
      '¥280',
      'ポテト',
      'Wi-Fi / Drink bar',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.getByTestId('menu-photo').props.source).toEqual([
      { uri: 'http://localhost:3000/pictures/fries.svg' },
    ]);
    await press('Holiday', 'tab');
    expect(screen.getByText('¥2,800')).toBeVisible();
    await press('ドリンク', 'tab');
    expect(screen.queryByTestId('menu-photo')).toBeNull();
  });

  test('words a closed day, a 24-hour day and a night in Japanese', async () => {
    serveBranches([
      aBranch({
        hours: [
          { day: 1, open: '06:00', close: '06:00' },
          { day: 3, open: '11:00', close: '05:00' },
        ],
      }),
    ]);
    await launch('/branches/shibuya', { language: 'ja' });
    expect(screen.getByText('24時間営業')).toBeVisible();
    expect(screen.getAllByText('休業')).toHaveLength(2);
    expect(screen.getByText('本日 11:00〜翌05:00')).toBeVisible();
  });

  test('dials the branch, or says that it cannot', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('No dialler'));
    await launch('/branches/shibuya');
    await press(/03-1234-5678/);
    expect(openURL).toHaveBeenCalledWith('tel:+81312345678');
    expect(screen.getByText('This device cannot make calls.')).toBeVisible();
  });

  test('a favourite changes only when the server takes it', async () => {
    server.on('GET /me/favourites', listOf([{ branchId: 'shibuya' }]));
    server.refuse('DELETE /me/favourites/:id', 'unavailable');
    await launch('/branches/shibuya');
    await press('Remove from favourites');
    expect(screen.getByText(/^The service is busy/)).toBeVisible();
    server.on('DELETE /me/favourites/:id', undefined);
    await press('Remove from favourites');
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
  });
});
