import holidayJp from '@holiday-jp/holiday_jp';
import { type IsoDate, weekdayOf } from './time';
import type { DayType } from './vocabulary';

const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];

export function dayTypeOf(
  date: IsoDate,
  fridayIsWeekend: boolean,
  extraHolidays: ReadonlySet<IsoDate>,
): DayType {
  if (date in holidayJp.holidays || extraHolidays.has(date)) return 'holiday';
  const weekday = weekdayOf(date);
  return weekday === SATURDAY || weekday === SUNDAY || (fridayIsWeekend && weekday === FRIDAY)
    ? 'weekend'
    : 'weekday';
}
