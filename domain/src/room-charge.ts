import { bandHolds, type BranchRecord } from './branch';
import { nearestOpenMinute, openDayAt } from './business-day';
import type { RoomLine } from './contract/bills';
import type { PriceRow } from './contract/branches';
import { dayTypeOf } from './day-type';
import { sumOf } from './sum';
import { type Instant, type IsoDate, MINUTE_MS, minuteOfDay } from './time';

const UNIT_MINUTES = 30;

export interface Tariff {
  branch: Pick<BranchRecord, 'hours' | 'prices' | 'fridayIsWeekend'>;
  extraHolidays: ReadonlySet<IsoDate>;
}

export interface TimedStay {
  guests: number;
  startedAt: Instant;
  endedAt: Instant;
}

export interface RoomCharge {
  lines: RoomLine[];
  yen: number;
}

export interface RoomCharges {
  member: RoomCharge;
  regular: RoomCharge;
  /** The first unit that no row covers. The charges leave it out, so they must not be collected. */
  unpricedAt: Instant | null;
}

type PriceColumn = 'memberYen' | 'regularYen';

/** Thirty minutes of a stay, with the rows that could pay for it. */
interface Unit {
  startsAt: Instant;
  businessDate: IsoDate | undefined;
  unitRow: PriceRow | undefined;
  freeTimeRows: PriceRow[];
}

function unitAt({ branch, extraHolidays }: Tariff, startsAt: Instant): Unit {
  const openDay = openDayAt(branch.hours, startsAt);
  const priced = openDay ? { day: openDay, at: startsAt } : nearestOpenMinute(branch.hours, startsAt);
  const dayType = priced && dayTypeOf(priced.day.date, branch.fridayIsWeekend, extraHolidays);
  const minute = minuteOfDay(priced?.at ?? startsAt);
  const rows = branch.prices.filter(
    (row) => row.dayType === dayType && bandHolds(row.bandStart, row.bandEnd, minute),
  );
  return {
    startsAt,
    businessDate: priced?.day.date,
    unitRow: rows.find((row) => row.unit === 'per30min'),
    freeTimeRows: openDay ? rows.filter((row) => row.unit === 'freeTime') : [],
  };
}

function unitsOf(tariff: Tariff, { startedAt, endedAt }: TimedStay): Unit[] {
  const minutes = Math.max(0, Math.floor((endedAt - startedAt) / MINUTE_MS));
  return Array.from({ length: Math.ceil(minutes / UNIT_MINUTES) }, (_, index) =>
    unitAt(tariff, startedAt + index * UNIT_MINUTES * MINUTE_MS),
  );
}

function byBusinessDay(units: readonly Unit[]): Unit[][] {
  const days: Unit[][] = [];
  for (const unit of units) {
    const day = days.at(-1);
    if (day && day[0]?.businessDate === unit.businessDate) day.push(unit);
    else days.push([unit]);
  }
  return days;
}

function subsetsOf<T>(items: readonly T[]): T[][] {
  return items.reduce<T[][]>(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );
}

/** How many units each row pays for when these free times are bought, or nothing if a unit stays uncovered. */
function coverWith(units: readonly Unit[], freeTimes: readonly PriceRow[]): [PriceRow, number][] | undefined {
  const counts = new Map<PriceRow, number>();
  for (const unit of units) {
    const row = unit.freeTimeRows.find((each) => freeTimes.includes(each)) ?? unit.unitRow;
    if (!row) return undefined;
    counts.set(row, (counts.get(row) ?? 0) + 1);
  }
  return [...counts];
}

function yenPerGuest(row: PriceRow, units: number, column: PriceColumn): number {
  return row[column] * (row.unit === 'freeTime' ? 1 : units);
}

/** Free times may overlap, so every combination is tried; a price table holds only a few. */
function cheapestCover(units: readonly Unit[], column: PriceColumn): [PriceRow, number][] {
  const costOf = (cover: [PriceRow, number][]): number =>
    sumOf(cover, ([row, count]) => yenPerGuest(row, count, column));
  return subsetsOf([...new Set(units.flatMap((unit) => unit.freeTimeRows))])
    .map((freeTimes) => coverWith(units, freeTimes))
    .filter((cover) => cover !== undefined)
    .reduce((best, cover) => (costOf(cover) < costOf(best) ? cover : best));
}

function isPriced(unit: Unit): boolean {
  return unit.unitRow !== undefined || unit.freeTimeRows.length > 0;
}

/** The cheapest charge for these stays, at member and at regular prices. */
export function roomCharges(tariff: Tariff, stays: readonly TimedStay[]): RoomCharges {
  const cut = stays.map((stay) => ({ guests: stay.guests, units: unitsOf(tariff, stay) }));
  const chargeAt = (column: PriceColumn): RoomCharge => {
    const lines = cut.flatMap(({ guests, units }, stay) =>
      byBusinessDay(units.filter(isPriced))
        .flatMap((day) => cheapestCover(day, column))
        .map(([row, count]): RoomLine => {
          const { unit, dayType, bandStart, bandEnd } = row;
          const yen = guests * yenPerGuest(row, count, column);
          return {
            stay,
            unit,
            dayType,
            bandStart,
            bandEnd,
            units: count,
            guests,
            priceYen: row[column],
            yen,
          };
        }),
    );
    return { lines, yen: sumOf(lines, (line) => line.yen) };
  };
  return {
    member: chargeAt('memberYen'),
    regular: chargeAt('regularYen'),
    unpricedAt: cut.flatMap(({ units }) => units).find((unit) => !isPriced(unit))?.startsAt ?? null,
  };
}
