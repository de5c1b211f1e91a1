import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setAppState } from '@/testing/device';
import { launch, pass, press, type } from '@/testing/launch';
import { centre, expoNotifications, tapNotification } from '@/testing/notifications';
import { aCoupon, aMember, listOf, SILVER_PERK } from '@/testing/records';
import { server } from '@/testing/server';
import { serveBranches, serveDeviceSettings, TONIGHT } from '@/testing/visits';

const toggle = (name: string) => screen.getByLabelText(name);
const shownBodies = () => centre.shown.map(({ content }) => content.body);

async function setToggle(name: string, isOn: boolean) {
  fireEvent(toggle(name), 'valueChange', isOn);
  await pass();
}

async function resume() {
  await setAppState('background');
  await setAppState('active');
  await pass();
}

async function openAllowed(path = '/account') {
  const settings = serveDeviceSettings();
  centre.status = 'granted';
  serveBranches();
  server.on('GET /bookings', listOf([TONIGHT]));
  server.on('GET /me/coupons', listOf([aCoupon()]));
  await launch(path);
  await pass(2500);
  return settings;
}

describe('profile', () => {
  test('saves an edit and shows it', async () => {
    const renamed = aMember({ displayName: 'はな' });
    server.on('PATCH /me', () => (server.on('GET /me', renamed), renamed));
    await launch('/account');
    await press('Profile: Edit');
    await type('Display name', 'はな');
    await press('Save');
    expect(server.callsTo('PATCH /me')[0]?.body).toEqual({
      displayName: 'はな',
      phone: '090-1234-5678',
      birthDate: '1990/04/01',
    });
    expect(screen.getByText('はな')).toBeVisible();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('keeps typed text through a failed save, and asks before dropping it', async () => {
    server.refuse('PATCH /me', 'unavailable');
    await launch('/account/profile');
    await type('Display name', 'はな');
    await press('Save');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('はな');
    await press('Back');
    await press('Discard');
    expect(screen.queryByLabelText('Display name')).toBeNull();
  });
});

describe('notifications', () => {
  test('nothing prompts until the member asks, and the test then arrives', async () => {
    const settings = serveDeviceSettings();
    await launch('/account');
    await pass(2500);
    expect(screen.getByText('Notifications are not allowed on this device yet.')).toBeVisible();
    expect([centre.status, settings.pushId]).toEqual(['undetermined', null]);
    await press('Send a test notification');
    expect(shownBodies()).toEqual(['Notifications work on this device.']);
    expect(settings.pushId).toMatch(/^local-/);
  });

  test('a refusal leads to the system settings', async () => {
    serveDeviceSettings();
    centre.answer = 'denied';
    await launch('/account');
    await press('Send a test notification');
    expect(centre.shown).toEqual([]);
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('a reminder comes an hour before the start, on a phone whose clock is wrong too', async () => {
    server.aheadOfPhoneMs = 10 * 60_000;
    await openAllowed();
    expect(centre.scheduled).toMatchObject([
      {
        trigger: { date: Date.parse('2027-01-13T19:50:00+09:00') },
        content: { title: 'Your room is booked for 21:00' },
      },
    ]);
  });

  test('reminders follow the toggle, the language and a cancellation', async () => {
    const settings = await openAllowed();
    await setToggle('Booking reminders', false);
    expect(centre.scheduled).toEqual([]);
    expect(settings).toEqual({ pushId: expect.any(String), notifyBookings: false, notifyCoupons: true });
    await setToggle('Booking reminders', true);
    await press('日本語', 'radio');
    expect(centre.scheduled.map(({ content }) => content.title)).toEqual(['21:00からご予約があります']);
    server.on('GET /bookings', listOf([{ ...TONIGHT, status: 'cancelled' as const }]));
    await resume();
    expect(centre.scheduled).toEqual([]);
  });

  test('a toggle that could not be saved moves back', async () => {
    await openAllowed();
    server.refuse('PUT /me/device-settings', 'unavailable');
    await setToggle('New coupons', false);
    expect(screen.getByText(/^The service is busy/)).toBeVisible();
    // Each platform's switch has its own name for its state.
    expect(toggle('New coupons')).toHaveProp(Platform.OS === 'android' ? 'on' : 'value', true);
  });

  test('a new coupon is announced once, and not while its toggle is off', async () => {
    await openAllowed();
    server.on('GET /me/coupons', listOf([aCoupon(), SILVER_PERK]));
    await resume();
    await resume();
    expect(shownBodies()).toEqual(['Silver treat']);
    await setToggle('New coupons', false);
    server.on('GET /me/coupons', listOf([aCoupon({ id: 'quiet' })]));
    await resume();
    await setToggle('New coupons', true);
    expect(shownBodies()).toEqual(['Silver treat']);
  });

  test('a tap on a reminder opens its booking', async () => {
    await openAllowed();
    await tapNotification(centre.scheduled[0]!);
    expect(await screen.findByText('1234 5678')).toBeVisible();
  });

  test('so does the tap that starts the app', async () => {
    const content = { title: '', body: '', data: { kind: 'booking', bookingId: TONIGHT.id } };
    jest
      .spyOn(expoNotifications, 'getLastNotificationResponse')
      .mockReturnValueOnce({ notification: { request: { content, trigger: {} } } });
    await openAllowed('/');
    expect(screen.getByText('1234 5678')).toBeVisible();
  });
});

describe('leaving', () => {
  test('signing out asks first, then leaves no reminder, push id or booking behind', async () => {
    const settings = await openAllowed();
    await press('Send a test notification');
    await press('Sign out');
    expect(centre.scheduled).toHaveLength(1);
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await pass(500);
    expect(screen.getByLabelText('Email address')).toBeVisible();
    expect([centre.scheduled, centre.shown, settings.pushId]).toEqual([[], [], null]);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(
      /12345678|local-/,
    );
  });

  test('a session that the server ended takes its reminders with it', async () => {
    await openAllowed();
    server.refuse('GET /me', 'unauthorized');
    await resume();
    expect(centre.scheduled).toEqual([]);
  });

  test('deleting names the points as they are now, and a failure keeps the account', async () => {
    await openAllowed();
    server.on('GET /me', aMember({ pointBalance: 1234 }));
    server.refuse('DELETE /me', 'server_error');
    await press('Delete account');
    expect(screen.getByText(/^You will lose 1,234 pt/)).toBeVisible();
    await press('Delete for good');
    expect(screen.getByText(/^Something went wrong on our side/)).toBeVisible();
    server.on('DELETE /me', undefined);
    await press('Delete for good');
    expect(screen.getByText('Your account is deleted')).toBeVisible();
    expect(centre.scheduled).toEqual([]);
  });
});
