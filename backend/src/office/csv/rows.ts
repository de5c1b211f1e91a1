/** From the rows that a file has for one branch to the branch as it would be. */
import type { BranchRecord } from '@karaoke/domain/branch';
import { BranchInput, type Fault, MenuItem, OpeningHours, PriceRow, Room } from '@karaoke/domain/contract';
import { BRANCH } from '@karaoke/domain/limits';
import { WEEK } from '@karaoke/domain/office/columns';
import { rowKey } from '@karaoke/domain/office/faults';
import { readTyped } from '@karaoke/domain/office/typed-fields';
import type { SheetName } from '@karaoke/domain/office/vocabulary';
import type { z } from 'zod';
import { codeKey, isErrorValue, isLossyCopy, unguard, wasRewritten } from './excel';
import type { Row } from './table';

export type ListSheet = Exclude<SheetName, 'branches'>;
export type Blame = (row: Row, field: string, fault: Fault) => void;

/** The fields that hold free text, which an export guards and Excel may have damaged. */
export const TEXT_FIELDS = new Set([
  'id',
  'branchName',
  'name',
  'area',
  'address',
  'machine',
  'category',
  'photoUrl',
]);

const LISTS = {
  rooms: { schema: Room, limit: BRANCH.maxRooms },
  prices: { schema: PriceRow, limit: BRANCH.maxPriceRows },
  menu: { schema: MenuItem, limit: BRANCH.maxMenuItems },
};
const BranchFields = BranchInput.omit({ hours: true, rooms: true, prices: true, menu: true });
const CLOSED = /^(|休み?|休業|定休日?|closed|[-ー―－])$/i;

/** Pasted text differs from typed text in ways that nobody sees. NFC on all of it would also change kanji in names. */
function asIfTyped(text: string): string {
  return text.replaceAll('\u00A0', ' ').replace(/\P{M}\p{M}+/gu, (letter) => letter.normalize('NFC'));
}

/** The text that a cell stands for: a stored one of which it is a damaged copy, or else itself. */
function restore(cell: string, field: string, stored: readonly object[], isCode: boolean): string {
  const text = unguard(cell);
  const typed = asIfTyped(text);
  if (!isCode && !text.includes('?') && typed === text) return text;
  const known = stored.map((row) => String((row as Record<string, unknown>)[field]));
  if (known.includes(text)) return text;
  const isCopyOf = (each: string): boolean =>
    isLossyCopy(text, each) || (isCode && cell === text && codeKey(each) === codeKey(text));
  return known.find(isCopyOf) ?? typed;
}

function restored({ cells }: Row, stored: readonly object[], codeField?: string): Row['cells'] {
  return Object.fromEntries(
    Object.entries(cells).map(([field, cell]) => [
      field,
      cell && TEXT_FIELDS.has(field) ? restore(cell, field, stored, field === codeField) : cell,
    ]),
  );
}

/** An error value would pass for text, where in any other column it cannot be read. */
export function blameErrorValues(row: Row, blame: Blame): void {
  for (const field of TEXT_FIELDS) {
    if (field !== 'branchName' && isErrorValue(row.cells[field] ?? ''))
      blame(row, field, { kind: 'error_value' });
  }
}

function read<Schema extends z.ZodType>(
  schema: Schema,
  values: Record<string, unknown>,
  blame: (field: string, fault: Fault) => void,
): z.output<Schema> | undefined {
  const { record, faults = [] } = readTyped(schema, values);
  for (const fault of faults) blame(fault.field?.split('.')[0] ?? '', fault);
  return record;
}

function hoursIn(row: Row, blame: Blame): OpeningHours[] {
  return WEEK.flatMap((day) => {
    const [open, close] = [row.cells[`open${day}`], row.cells[`close${day}`]];
    // A row that is cut short has no cells here, which is not the same as empty ones.
    if ([open, close].every((cell) => cell !== undefined && CLOSED.test(cell))) return [];
    return (
      read(OpeningHours, { day, open, close }, (field, fault) => blame(row, `${field}${day}`, fault)) ?? []
    );
  });
}

export function branchFrom(
  id: string,
  [row, ...repeats]: [Row, ...Row[]],
  before: BranchRecord | undefined,
  blame: Blame,
): BranchRecord | undefined {
  for (const repeat of repeats) blame(repeat, 'id', { kind: 'repeated' });
  const cells = restored(row, before ? [before] : []);
  const values = {
    ...cells,
    id,
    fridayIsWeekend: cells.fridayIsWeekend === '' ? false : cells.fridayIsWeekend,
  };
  const fields = read(BranchFields, values, (field, fault) =>
    blame(row, field, wasRewritten(cells[field] ?? '') ? { kind: 'changed_by_excel' } : fault),
  );
  const hours = hoursIn(row, blame);
  return fields && { rooms: [], prices: [], menu: [], ...before, ...fields, hours };
}

/** The file's rows take the place of the branch's whole list. */
export function withList(
  sheet: ListSheet,
  rows: [Row, ...Row[]],
  before: BranchRecord,
  blame: Blame,
): BranchRecord {
  const { schema, limit } = LISTS[sheet];
  const photos = new Map(
    sheet === 'menu' ? before.menu.map((item) => [rowKey(sheet, item), item.photoUrl]) : [],
  );
  const beyond = rows[limit];
  if (beyond) blame(beyond, 'id', { kind: 'too_many', limit });
  const list = rows.slice(0, limit).flatMap((row) => {
    const cells = restored(row, before[sheet], sheet === 'rooms' ? 'name' : undefined);
    if (sheet === 'rooms' && wasRewritten(row.cells.name ?? ''))
      blame(row, 'name', { kind: 'changed_by_excel' });
    const photoUrl = (cells.photoUrl ?? photos.get(rowKey('menu', cells))) || null;
    return read(schema, { ...cells, photoUrl }, (field, fault) => blame(row, field, fault)) ?? [];
  });
  return { ...before, [sheet]: list };
}
