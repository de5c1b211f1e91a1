import type { Branch, MenuItem, OpeningHours, PriceRow, Room } from './contract/branches';
import { BRANCH } from './limits';
import { DAY_MINUTES, minutesOf, spanMinutes, type TimeOfDay } from './time';
import { DAY_TYPES, type DayType } from './vocabulary';

/** All that the back office keeps about a branch. */
export interface BranchRecord extends Omit<Branch, 'machineModels' | 'roomCount'> {
  fridayIsWeekend: boolean;
  rooms: Room[];
  prices: PriceRow[];
  menu: MenuItem[];
}

export type BranchProblem =
  | { kind: 'no_hours' }
  | { kind: 'repeated_day' | 'hours_overlap'; day: number }
  | { kind: 'repeated_room'; room: string }
  | { kind: 'price_gap' | 'price_overlap'; dayType: DayType; time: TimeOfDay }
  | { kind: 'too_many_free_times'; dayType: DayType };

/** Bands include their start and not their end, and may run past midnight. */
export function bandHolds(start: TimeOfDay, end: TimeOfDay, minuteOfDay: number): boolean {
  return (minuteOfDay - minutesOf(start) + DAY_MINUTES) % DAY_MINUTES < spanMinutes(start, end);
}

function hoursProblems(hours: readonly OpeningHours[]): BranchProblem[] {
  if (hours.length === 0) return [{ kind: 'no_hours' }];
  return hours.flatMap<BranchProblem>(({ day, open, close }, index) => {
    if (hours.findIndex((row) => row.day === day) < index) return { kind: 'repeated_day', day };
    const next = hours.find((row) => row.day === (day + 1) % 7);
    const overlaps = next && minutesOf(open) + spanMinutes(open, close) > DAY_MINUTES + minutesOf(next.open);
    return overlaps ? { kind: 'hours_overlap', day } : [];
  });
}

/** The days of the week that can have this day type. Any day can be a holiday. */
function weekdaysOf(dayType: DayType, fridayIsWeekend: boolean): number[] {
  const weekend = fridayIsWeekend ? [0, 5, 6] : [0, 6];
  return [0, 1, 2, 3, 4, 5, 6].filter(
    (day) => dayType === 'holiday' || weekend.includes(day) === (dayType === 'weekend'),
  );
}

function priceProblems(
  branch: Pick<BranchRecord, 'hours' | 'prices' | 'fridayIsWeekend'>,
  dayType: DayType,
): BranchProblem[] {
  const rows = branch.prices.filter((row) => row.dayType === dayType);
  const unitRows = rows.filter((row) => row.unit === 'per30min');
  const weekdays = weekdaysOf(dayType, branch.fridayIsWeekend);
  const hours = branch.hours.filter(({ day }) => weekdays.includes(day));
  // Coverage can only change where a band or the opening hours begin or end.
  const edges = [
    ...hours.map(({ open }) => open),
    ...unitRows.flatMap((row) => [row.bandStart, row.bandEnd]),
  ];
  const problems = [...new Set(edges)].flatMap<BranchProblem>((time) => {
    const covering = unitRows.filter((row) => bandHolds(row.bandStart, row.bandEnd, minutesOf(time))).length;
    const isOpen = hours.some(({ open, close }) => bandHolds(open, close, minutesOf(time)));
    if (covering > 1) return { kind: 'price_overlap', dayType, time };
    return isOpen && covering === 0 ? { kind: 'price_gap', dayType, time } : [];
  });
  const tooManyFreeTimes = rows.length - unitRows.length > BRANCH.maxFreeTimeRowsPerDayType;
  return tooManyFreeTimes ? [...problems, { kind: 'too_many_free_times', dayType }] : problems;
}

/** What would keep a branch from being booked or priced correctly. Free-time bands may overlap. */
export function branchProblems(
  branch: Pick<BranchRecord, 'hours' | 'rooms' | 'prices' | 'fridayIsWeekend'>,
): BranchProblem[] {
  const names = branch.rooms.map(({ name }) => name);
  return [
    ...hoursProblems(branch.hours),
    ...names.flatMap<BranchProblem>((room, index) =>
      names.indexOf(room) < index ? { kind: 'repeated_room', room } : [],
    ),
    ...DAY_TYPES.flatMap((dayType) => priceProblems(branch, dayType)),
  ];
}

export function machineModelsOf(rooms: readonly Room[]): string[] {
  return [...new Set(rooms.map(({ machine }) => machine))].sort();
}
