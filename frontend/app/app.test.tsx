import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { startSession } from '@/store/session';
import { device, netInfo, reportNetwork, setAppState } from '@/testing/device';
import { launch, pass, press, relaunch, SESSION } from '@/testing/launch';
import { aMember } from '@/testing/records';
import { server } from '@/testing/server';
import { signOut } from '@/utils/sign-out';

const BANNER = 'You are offline. Showing saved information.';

async function savedText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('the session', () => {
  test('a token that cannot be decrypted leads to Welcome, and the cache goes with it', async () => {
    await launch();
    expect(await savedText()).toContain('hana@example.jp');
    device.secretError = new Error('Could not decrypt the value');
    await relaunch();
    expect(await screen.findByLabelText('Email address')).toBeVisible();
    expect(await savedText()).not.toContain('hana@example.jp');
  });

  test('a reinstalled app starts at Welcome, though the keychain kept the token', async () => {
    await launch();
    await AsyncStorage.clear();
    await relaunch();
    expect(await screen.findByLabelText('Email address')).toBeVisible();
    expect(device.keychain).toEqual({});
  });

  test('a locked phone keeps its token, and reads it in the foreground', async () => {
    device.secretError = new Error('User interaction is not allowed');
    AppState.currentState = 'background';
    await launch();
    expect(device.keychain.session).toBeDefined();
    expect(screen.queryByLabelText('Email address')).toBeNull();

    device.secretError = null;
    await setAppState('active');
    expect(await screen.findByText('Hello,')).toBeVisible();
  });

  test('a 401 leads to Welcome and says why', async () => {
    await launch('/card');
    server.refuse('GET /me/card', 'unauthorized');
    await pass(2000);
    expect(await screen.findByLabelText('Email address')).toBeVisible();
    expect(screen.getByText('Please sign in again.')).toBeVisible();
    expect(device.keychain).toEqual({});
  });

  test('signing out revokes the token, and an answer that comes later is not kept', async () => {
    server.on('GET /me', () => new Promise((resolve) => setTimeout(resolve, 3000, aMember())));
    await launch();
    await act(signOut);
    await pass(4000);
    expect(server.callsTo('POST /auth/sign-out')[0]?.headers.Authorization).toBe('Bearer session-token');
    expect(await savedText()).not.toMatch(/hana|card-token/i);
    expect(device.keychain).toEqual({});
  });
});

describe('signing out without a connection', () => {
  async function signOutOffline() {
    await launch();
    server.line = 'down';
    await act(signOut);
    await pass();
    server.calls = [];
  }
  const revocations = () => server.callsTo('POST /auth/sign-out').map(({ headers }) => headers.Authorization);

  test('leaves nothing of the member, also after a restart, and revokes the token once it can', async () => {
    await signOutOffline();
    await relaunch('/card');
    expect(screen.getByLabelText('Email address')).toBeVisible();
    expect((await savedText()) + JSON.stringify(device.keychain)).not.toMatch(/hana|card-token/i);
    expect(await savedText()).not.toContain('session-token');

    server.calls = [];
    server.line = 'up';
    await pass(3000);
    expect(server.calls.filter(({ headers }) => headers.Authorization)).toHaveLength(1);
    expect(revocations()).toEqual(['Bearer session-token']);
    expect(device.keychain).toEqual({});
  });

  test('outlasts a failing server, and leaves the next member signed in', async () => {
    await signOutOffline();
    server.refuse('POST /auth/sign-out', 'unavailable');
    server.line = 'up';
    await pass(3000);
    await act(() => startSession({ ...SESSION, token: 'next-token' }));

    server.refuse('POST /auth/sign-out', 'unauthorized');
    await pass(60_000);
    expect(revocations()).toEqual(['Bearer session-token', 'Bearer session-token']);
    expect(Object.keys(device.keychain)).toEqual(['session']);
    expect(screen.getByText('Hello,')).toBeVisible();
  });
});

describe('the connection', () => {
  test('a silent server counts as offline after 10 s, with the cached figures', async () => {
    await launch();
    server.line = 'silent';
    await relaunch();
    await pass(9500);
    expect(screen.queryByText(BANNER)).toBeNull();
    await pass(500);
    expect(screen.getByText(BANNER)).toBeVisible();
    expect(screen.getByText('500')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Scan Bill' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Book a room' })).toBeDisabled();
  });

  test('airplane mode shows the banner at once, and it goes by itself', async () => {
    await launch();
    server.line = 'down';
    await reportNetwork(false);
    expect(await screen.findByText(BANNER)).toBeVisible();

    server.line = 'up';
    server.on('GET /me', aMember({ pointBalance: 640 }));
    await pass(3000);
    expect(screen.queryByText(BANNER)).toBeNull();
    expect(screen.getByText('640')).toBeVisible();
  });

  test('a failing server leaves the saved figures up, marked, with a retry', async () => {
    await launch();
    server.refuse('GET /me', 'server_error');
    await relaunch();
    expect(screen.getByText('500')).toBeVisible();
    expect(screen.getByText(/^Could not refresh/)).toBeVisible();

    server.on('GET /me', aMember());
    await press('Try again');
    expect(screen.queryByText(/^Could not refresh/)).toBeNull();
  });

  test('NetInfo asks no host but ours', async () => {
    await launch();
    expect(netInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'http://localhost:3000/healthz' }),
    );
  });
});

test('a screen that crashes leaves the card usable', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  server.on('GET /me/notices', { unclaimedBills: [null as never], nextBooking: null });
  await launch();
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  await press('Card', 'tab');
  expect(screen.getByTestId('card-qr')).toBeVisible();
  logged.mockRestore();
});
