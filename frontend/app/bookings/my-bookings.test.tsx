import { screen } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { launch, pass, press, relaunch } from '@/testing/launch';
import { listOf } from '@/testing/records';
import { server } from '@/testing/server';
import { aBooking, holding, keysOf, serveBranches, SHIBUYA, TONIGHT } from '@/testing/visits';

const button = (name: string) => screen.getByRole('button', { name });

beforeEach(() => serveBranches());

describe('a booking that is held', () => {
  test('is cancelled after a question, once however often it is tried', async () => {
    holding(TONIGHT);
    server.loseReply('POST /bookings/:id/cancel');
    await launch('/bookings/booking-1');
    await press('Cancel booking');
    expect(keysOf('POST /bookings/:id/cancel')).toEqual([]);
    await press('Yes, cancel it');
    server.on('POST /bookings/:id/cancel', () => holding({ ...TONIGHT, status: 'cancelled' }));
    await press('Yes, cancel it');
    expect(screen.getByText('Cancelled')).toBeVisible();
    expect(new Set(keysOf('POST /bookings/:id/cancel')).size).toBe(1);
  });

  test("closes to changes by the server's clock, while the screen is open", async () => {
    holding(TONIGHT);
    server.aheadOfPhoneMs = Date.parse(TONIGHT.changeDeadline) - Date.now();
    await launch('/bookings/booking-1');
    expect(button('Change')).toBeEnabled();
    await pass(5000);
    expect(screen.getByText(/close 30 minutes before the start/)).toBeVisible();
    expect(button('Change')).toBeDisabled();
    expect(button('Cancel booking')).toBeDisabled();
  });

  test('is not called a no-show when the party checked in meanwhile', async () => {
    const late = holding(aBooking('2027-01-13T19:00'));
    server.aheadOfPhoneMs = 14 * 60_000 + 50_000;
    await launch('/bookings/booking-1');
    await pass(5000);
    holding({ ...late, status: 'checkedIn' });
    await pass(10_000);
    expect(screen.getByText('Checked in')).toBeVisible();
  });

  test.each(['16.4', '17.0'])(
    'goes to the calendar, asking permission only on iOS before 17 (%s)',
    async (version) => {
      const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
      const ask = jest
        .mocked(requestCalendarPermissionsAsync)
        .mockClear()
        .mockResolvedValue({ granted: true } as never);
      jest.mocked(createEventInCalendarAsync).mockResolvedValue({ action: 'saved', id: '1' } as never);
      holding(TONIGHT);
      await launch('/bookings/booking-1');
      await press('Add to calendar');
      versionSpy.mockRestore();
      expect(ask).toHaveBeenCalledTimes(Platform.OS === 'ios' && version === '16.4' ? 1 : 0);
      expect(createEventInCalendarAsync).toHaveBeenLastCalledWith({
        title: 'Karaoke at 渋谷店',
        location: SHIBUYA.address,
        notes: 'Booking number 12345678',
        startDate: new Date('2027-01-13T12:00:00Z'),
        endDate: new Date('2027-01-13T13:00:00Z'),
        timeZone: 'Asia/Tokyo',
      });
      expect(screen.getByText('Added to your calendar')).toBeVisible();
    },
  );
});

describe('My Bookings', () => {
  const shownNumbers = () => screen.getAllByText(/^\d{4} \d{4}$/).map((text) => text.props.children);

  test('puts the soonest first, and a missed booking in the past', async () => {
    holding(
      aBooking('2027-01-20T19:00', { id: 'later', bookingNo: '33333333' }),
      aBooking('2027-01-14T19:00', { id: 'sooner', bookingNo: '22222222', status: 'changed' }),
      aBooking('2027-01-13T18:45', { id: 'missed', bookingNo: '11111111' }),
    );
    await launch('/bookings');
    expect(shownNumbers()).toEqual(['2222 2222', '3333 3333']);
    await press('Past 1', 'tab');
    expect(screen.getByText('No-show')).toBeVisible();
  });

  test('reads older pages as the past is scrolled', async () => {
    const done = (id: string) =>
      aBooking('2026-05-01T19:00', { id, bookingNo: id.repeat(8), status: 'completed' });
    server.on('GET /bookings', ({ query }) =>
      query.cursor ? listOf([done('2')]) : listOf([done('1')], '200'),
    );
    await launch('/bookings');
    await press(/^Past/, 'tab');
    await pass(500);
    expect(shownNumbers()).toEqual(['1111 1111', '2222 2222']);
  });

  test('shows from the cache offline, with every write disabled', async () => {
    holding(TONIGHT);
    await launch('/card');
    await pass(2500);
    server.line = 'down';
    await relaunch('/bookings');
    expect(button('Book a room')).toBeDisabled();
    await press(/1234 5678/);
    expect(screen.getByText('Booking, changing and cancelling need a connection.')).toBeVisible();
    expect(button('Change')).toBeDisabled();
  });
});
