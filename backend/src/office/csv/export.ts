import type { BranchRecord } from '@karaoke/domain/branch';
import { formatPhone } from '@karaoke/domain/input/phone';
import { COLUMNS } from '@karaoke/domain/office/columns';
import {
  DAY_TYPE_TERMS,
  FACILITY_TERMS,
  termIn,
  type Terms,
  UNIT_TERMS,
  YES_NO_TERMS,
} from '@karaoke/domain/office/terms';
import type { SheetName } from '@karaoke/domain/office/vocabulary';
import { dateOf } from '@karaoke/domain/time';
import type { Language } from '@karaoke/domain/vocabulary';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../http/call';
import { guard } from './excel';
import { TEXT_FIELDS } from './rows';

type Cells = Record<string, unknown>;

function branchCells(branch: BranchRecord, language: Language): Cells {
  return {
    ...branch,
    // With its hyphens, Excel takes the number for text and keeps the leading zero.
    phone: formatPhone(branch.phone),
    facilities: branch.facilities
      .map((each) => termIn(FACILITY_TERMS[each], language))
      .join(language === 'ja' ? '、' : ' / '),
    fridayIsWeekend: termIn(YES_NO_TERMS[`${branch.fridayIsWeekend}`], language),
    ...Object.fromEntries(
      branch.hours.flatMap(({ day, open, close }) => [
        [`open${day}`, open],
        [`close${day}`, close],
      ]),
    ),
  };
}

function cellsOf(sheet: SheetName, branch: BranchRecord, language: Language): Cells[] {
  if (sheet === 'branches') return [branchCells(branch, language)];
  const rows =
    sheet === 'prices'
      ? branch.prices.map((row) => ({
          ...row,
          dayType: termIn(DAY_TYPE_TERMS[row.dayType], language),
          unit: termIn(UNIT_TERMS[row.unit], language),
        }))
      : branch[sheet];
  return rows.map((row) => ({ id: branch.id, branchName: branch.name, ...row }));
}

/** Begins with a byte-order mark, without which Excel reads UTF-8 as Shift_JIS. */
export function exportSheet(
  { catalog, now }: Context,
  sheet: SheetName,
  language: Language,
): { filename: string; text: string } {
  const columns = Object.entries(COLUMNS[sheet] as Terms);
  const rows = [...catalog.branches.values()]
    .flatMap((branch) => cellsOf(sheet, branch, language))
    .map((cells) =>
      columns.map(([field]) => (TEXT_FIELDS.has(field) ? guard(String(cells[field] ?? '')) : cells[field])),
    );
  const header = columns.map(([, term]) => termIn(term, language));
  return {
    filename: `${sheet}-${dateOf(now)}.csv`,
    text: stringify([header, ...rows], { bom: true, record_delimiter: 'windows', quoted_match: /;/ }),
  };
}
