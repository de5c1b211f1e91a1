import type { BranchRecord } from '../branch';
import type { PriceRow } from '../contract/branches';

function price(
  ...[dayType, bandStart, bandEnd, unit, memberYen, regularYen]: [
    PriceRow['dayType'],
    string,
    string,
    PriceRow['unit'],
    number,
    number,
  ]
): PriceRow {
  return { dayType, bandStart, bandEnd, unit, memberYen, regularYen };
}

export function everyDay(open: string, close: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

/** Open 11:00 to 02:00, and to 05:00 on Friday and Saturday. */
export const SHIBUYA: Pick<BranchRecord, 'hours' | 'rooms' | 'prices' | 'fridayIsWeekend'> = {
  fridayIsWeekend: false,
  hours: everyDay('11:00', '02:00').map((row) => (row.day >= 5 ? { ...row, close: '05:00' } : row)),
  rooms: [
    { name: '101', capacity: 2, machine: 'LIVE DAM Ai' },
    { name: '102', capacity: 4, machine: 'LIVE DAM Ai' },
    { name: '103', capacity: 4, machine: 'JOYSOUND X1' },
    { name: '201', capacity: 6, machine: 'JOYSOUND X1' },
    { name: '202', capacity: 8, machine: 'LIVE DAM Ai' },
    { name: '301', capacity: 20, machine: 'JOYSOUND MAX GO' },
  ],
  prices: [
    price('weekday', '11:00', '18:00', 'per30min', 200, 280),
    price('weekday', '18:00', '05:00', 'per30min', 420, 560),
    price('weekday', '11:00', '18:00', 'freeTime', 1300, 1700),
    price('weekday', '23:00', '05:00', 'freeTime', 1900, 2500),
    price('weekend', '11:00', '18:00', 'per30min', 300, 400),
    price('weekend', '18:00', '05:00', 'per30min', 520, 690),
    price('weekend', '11:00', '18:00', 'freeTime', 1900, 2500),
    price('weekend', '23:00', '05:00', 'freeTime', 2600, 3400),
    price('holiday', '11:00', '18:00', 'per30min', 330, 440),
    price('holiday', '18:00', '05:00', 'per30min', 560, 740),
    price('holiday', '11:00', '18:00', 'freeTime', 2100, 2800),
    price('holiday', '23:00', '05:00', 'freeTime', 2800, 3700),
  ],
};

/** A time in Japan, as `2027-01-13T14:00`. */
export function at(wallClock: string) {
  return Date.parse(`${wallClock}+09:00`);
}

export const SEEDED = { seed: 20270106, numRuns: 200 };
