import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { launch, pass, press, type } from '@/testing/launch';
import { centre } from '@/testing/notifications';
import { listOf } from '@/testing/records';
import { server } from '@/testing/server';
import {
  aBooking,
  aSlot,
  DAM,
  holding,
  JOYSOUND,
  keysOf,
  serveBranches,
  serveDeviceSettings,
  TONIGHT,
} from '@/testing/visits';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ESTIMATE = {
  endAt: TONIGHT.endAt,
  businessDate: '2027-01-13',
  memberYen: 2520,
  regularYen: 3360,
  minorsNotice: false,
};

const lastSlotQuery = () => server.callsTo('GET /branches/:id/slots').at(-1)?.query;

async function review(time = '21:00') {
  await press(time, 'radio');
  await press('Review booking');
}

beforeEach(() => {
  serveBranches();
  server.on(
    'GET /branches/:id/slots',
    listOf([
      aSlot('2027-01-13T19:15'),
      aSlot('2027-01-13T21:00'),
      aSlot('2027-01-13T21:30', JOYSOUND),
      aSlot('2027-01-14T00:30'),
    ]),
  );
  server.on('GET /branches/:id/estimate', ESTIMATE);
  server.on('POST /bookings', () => holding(TONIGHT));
});

describe('booking', () => {
  test('goes from the plan through the estimate to the number, and then offers reminders', async () => {
    serveDeviceSettings();
    await launch('/book?branchId=shibuya');
    await press('Increase People');
    expect(lastSlotQuery()).toEqual({ date: '2027-01-13', minutes: 60, partySize: 3 });
    expect(screen.getByRole('radio', { name: '21:15' })).toBeDisabled();
    await review();
    expect(screen.getByText('¥2,520')).toBeVisible();
    await press('Confirm booking');
    expect(server.callsTo('POST /bookings').map(({ body }) => body)).toEqual([
      { branchId: 'shibuya', startAt: TONIGHT.startAt, minutes: 60, partySize: 3, machine: null },
    ]);
    await press('Copy number');
    expect(setStringAsync).toHaveBeenCalledWith('12345678');
    expect(centre.status).toBe('undetermined');
    await press('Done');
    await pass(2500);
    expect(screen.getByText('Confirmed')).toBeVisible();
    expect(centre.scheduled).toHaveLength(1);
  });

  test('asks for a start time before the review', async () => {
    await launch('/book?branchId=shibuya');
    await press('Review booking');
    expect(screen.getByText('Choose a free start time.')).toBeVisible();
    expect(screen.queryByText('Check your booking')).toBeNull();
  });

  test('starts from the last branch, a favourite or a typed name', async () => {
    holding(aBooking('2027-01-05T20:00', { status: 'completed' }));
    server.on('GET /me/favourites', listOf([{ branchId: 'umeda' }]));
    await launch('/book');
    expect(screen.getAllByText(/店$/).map((name) => name.props.children)).toEqual(['渋谷店', '梅田店']);
    await type('Search by name or place', 'shinjuku');
    await press(/新宿店/);
    expect(server.callsTo('GET /branches/:id/slots').at(-1)?.url).toBe('/branches/shinjuku/slots');
  });

  test('a change of branch keeps what that branch can offer', async () => {
    await launch('/book?branchId=shibuya');
    for (const name of ['Increase People', 'Increase Length']) await press(name);
    await press(DAM, 'radio');
    await press('Fri 15 Jan', 'radio');
    await press(/Change branch/);
    await type('Search by name or place', '新宿');
    await press(/新宿店/);
    expect(lastSlotQuery()).toEqual({ date: '2027-01-15', minutes: 75, partySize: 2 });
  });

  test('going back from a change of branch returns to the form, and the card stays one tap away', async () => {
    await launch('/book?branchId=shibuya');
    await press('21:00', 'radio');
    await press(/Change branch/);
    await press('Back');
    expect(screen.getByRole('radio', { name: '21:00' })).toBeChecked();
    await press(/Change branch/);
    await press('Show my card');
    expect(screen.getByTestId('card-qr')).toBeVisible();
  });

  test("after midnight on the server's clock, the running business day is still on offer", async () => {
    server.aheadOfPhoneMs = Date.parse('2027-01-14T00:10:00+09:00') - Date.now();
    await launch('/book?branchId=shibuya');
    expect(lastSlotQuery().date).toBe('2027-01-13');
    expect(screen.getByText('After midnight (Thu 14 Jan)')).toBeVisible();
    expect(screen.queryByRole('radio', { name: '21:00' })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Sat 13 Feb' })).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Sun 14 Feb' })).toBeNull();
  });

  test('tells of another machine, the limits on minors and a missing price before confirming', async () => {
    server.on('GET /branches/:id/estimate', {
      ...ESTIMATE,
      memberYen: null,
      regularYen: null,
      minorsNotice: true,
    });
    await launch('/book?branchId=shibuya');
    await press(DAM, 'radio');
    await review('21:30*');
    expect(
      screen.getByText(`No room with ${DAM} is free at this time, so your room has ${JOYSOUND}.`),
    ).toBeVisible();
    expect(screen.getByText(/guests under 18/)).toBeVisible();
    expect(screen.getByText(/ask the branch for the price/)).toBeVisible();
  });

  test('warns that a booking inside the cut-off is final', async () => {
    await launch('/book?branchId=shibuya');
    await review('19:15');
    expect(screen.getByText(/cannot be changed or cancelled afterwards/)).toBeVisible();
  });

  test('a retry after a lost reply carries the same key', async () => {
    server.loseReply('POST /bookings');
    await launch('/book?branchId=shibuya');
    await review();
    await press('Confirm booking');
    expect(screen.getByText(/will not be done twice/)).toBeVisible();
    server.on('POST /bookings', TONIGHT);
    await press('Confirm booking');
    expect(screen.getByText('Your room is booked')).toBeVisible();
    expect(keysOf('POST /bookings')).toEqual(Array(2).fill(keysOf('POST /bookings')[0]));
  });

  test('a taken slot lists other times, and one of them is a new request', async () => {
    const other = aSlot('2027-01-14T11:00');
    server.refuse('POST /bookings', 'slot_taken', { alternatives: [other] });
    await launch('/book?branchId=shibuya');
    await review();
    await press('Confirm booking');
    await press(/Thu 14 Jan 11:00–12:00/);
    expect(lastSlotQuery().date).toBe('2027-01-14');
    await press('Confirm booking');
    expect(server.callsTo('POST /bookings')[1]?.body.startAt).toBe(other.startAt);
    expect(new Set(keysOf('POST /bookings')).size).toBe(2);
  });

  test.each([
    ['too_many_bookings', /hold 3 bookings at a time/],
    ['outside_hours', /outside the opening hours/],
    ['already_booked', /already hold this booking/],
    ['too_late', /start time has passed/],
  ] as const)('words the refusal %s', async (code, words) => {
    server.refuse('POST /bookings', code);
    await launch('/book?branchId=shibuya');
    await review();
    await press('Confirm booking');
    expect(screen.getByText(words)).toBeVisible();
  });

  test('a change uses the same form, prefilled', async () => {
    holding(aBooking('2027-01-14T00:30', { partySize: 4, minutes: 90, machine: DAM }));
    server.on('PATCH /bookings/:id', () => holding({ ...TONIGHT, status: 'changed' }));
    await launch('/bookings/booking-1');
    await press('Change');
    expect(lastSlotQuery()).toEqual({
      date: '2027-01-13',
      minutes: 90,
      partySize: 4,
      machine: DAM,
      bookingId: 'booking-1',
    });
    expect(screen.getByRole('radio', { name: '00:30' })).toBeChecked();
    await review();
    await press('Confirm change');
    await press('Done');
    expect(screen.getByText('Changed')).toBeVisible();
    expect(server.callsTo('PATCH /bookings/:id')[0]?.headers['Idempotency-Key']).toBeTruthy();
  });
});
