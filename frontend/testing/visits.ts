import type { Booking, BranchDetail, RouteName, Slot } from '@karaoke/domain/contract';
import { MINUTE_MS, toIso } from '@karaoke/domain/time';
import { listOf } from './records';
import { server } from './server';

export const DAM = 'LIVE DAM Ai';
export const JOYSOUND = 'JOYSOUND X1';

export function aBranch(changes: Partial<BranchDetail> = {}): BranchDetail {
  return {
    id: 'shibuya',
    name: '渋谷店',
    prefecture: '東京都',
    area: '渋谷',
    address: '東京都渋谷区見本町1-2-3',
    lat: 35.6595,
    lng: 139.7005,
    phone: '+81312345678',
    hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '11:00', close: day < 5 ? '02:00' : '05:00' })),
    machineModels: [DAM, JOYSOUND],
    facilities: ['wifi', 'drinkBar'],
    roomCount: 6,
    fridayIsWeekend: false,
    maxPartySize: 20,
    prices: [
      {
        dayType: 'weekday',
        bandStart: '11:00',
        bandEnd: '05:00',
        unit: 'per30min',
        memberYen: 200,
        regularYen: 280,
      },
      {
        dayType: 'holiday',
        bandStart: '23:00',
        bandEnd: '05:00',
        unit: 'freeTime',
        memberYen: 2800,
        regularYen: 3700,
      },
    ],
    menu: [
      { category: 'フード', name: 'ポテト', priceYen: 480, photoUrl: '/pictures/fries.svg' },
      { category: 'ドリンク', name: 'ウーロン茶', priceYen: 350, photoUrl: null },
    ],
    ...changes,
  };
}

export const SHIBUYA = aBranch();
export const SHINJUKU = aBranch({
  id: 'shinjuku',
  name: '新宿店',
  area: '新宿',
  address: '東京都新宿区見本町4',
  lat: 35.6938,
  lng: 139.7034,
  machineModels: [JOYSOUND],
  facilities: ['wifi'],
  maxPartySize: 2,
});
export const UMEDA = aBranch({
  id: 'umeda',
  name: '梅田店',
  prefecture: '大阪府',
  area: '梅田',
  address: '大阪府大阪市見本町5',
  lat: 34.7025,
  lng: 135.4959,
  machineModels: [DAM],
});

/** `start` is Japan's time, such as `2027-01-13T21:00`. */
export function aSlot(start: string, machine = DAM): Slot {
  const startAt = Date.parse(`${start}:00+09:00`);
  return { startAt: toIso(startAt), endAt: toIso(startAt + 60 * MINUTE_MS), machine };
}

export function aBooking(start: string, changes: Partial<Booking> = {}): Booking {
  const { startAt, endAt } = aSlot(start);
  return {
    id: 'booking-1',
    memberId: 'member-1',
    branchId: SHIBUYA.id,
    branchName: SHIBUYA.name,
    startAt,
    endAt,
    minutes: 60,
    partySize: 2,
    machine: null,
    roomMachine: DAM,
    status: 'confirmed',
    bookingNo: '12345678',
    changeDeadline: toIso(Date.parse(startAt) - 30 * MINUTE_MS),
    updatedAt: '2027-01-12T12:00:00+09:00',
    ...changes,
  };
}

export const TONIGHT = aBooking('2027-01-13T21:00');

/** Makes these the member's bookings, and returns the first. */
export function holding(...bookings: Booking[]) {
  server.on('GET /bookings', listOf(bookings));
  return bookings[0]!;
}

export function keysOf(route: RouteName) {
  return server.callsTo(route).map(({ headers }) => headers['Idempotency-Key']);
}

export function serveBranches(branches = [SHIBUYA, SHINJUKU, UMEDA]) {
  server.on('GET /branches', listOf(branches));
  server.on('GET /branches/:id', ({ url }) => branches.find(({ id }) => url.endsWith(id))!);
}

/** Keeps what is saved, as the API does. */
export function serveDeviceSettings(toggles = { notifyBookings: true, notifyCoupons: true }) {
  const settings = { pushId: null as string | null, ...toggles };
  server.on('GET /me/device-settings', () => ({ ...settings }));
  server.on('PUT /me/device-settings', ({ body }) => ({ ...Object.assign(settings, body) }));
  return settings;
}
