import { isDeepStrictEqual } from 'node:util';
import type { BranchRecord } from '@karaoke/domain/branch';
import { businessDateAt } from '@karaoke/domain/business-day';
import type { Change, Fault, ImportResult, RouteRequest } from '@karaoke/domain/contract';
import { COLUMNS } from '@karaoke/domain/office/columns';
import { refuseFaults } from '@karaoke/domain/office/faults';
import { parseId } from '@karaoke/domain/office/typed-fields';
import type { SheetName } from '@karaoke/domain/office/vocabulary';
import { sumOf } from '@karaoke/domain/sum';
import { weekdayOf } from '@karaoke/domain/time';
import { branches } from '../../catalog/tables';
import { logAction } from '../../staff/log';
import { type BranchEdit, checkBranches, readBranches, writeBranches } from '../branches';
import { changesBetween, movedKeys } from '../changes';
import { checkVersion, type Desk, idsIn, inTurn, versionOf } from '../editing';
import { codeKey, unguard, wasRewritten } from './excel';
import { type Blame, blameErrorValues, branchFrom, withList } from './rows';
import { readTable, type Row } from './table';

type Rows = [Row, ...Row[]];
type Counts = Pick<ImportResult, 'added' | 'changed' | 'removed' | 'moved'>;

interface FileEdit extends BranchEdit {
  rows: Rows;
  changes: Change[];
}

/** An id that has lost its leading zeros still finds its branch, unless it could be one of several. */
function rowsByBranch(rows: readonly Row[], knownIds: ReadonlySet<string>, blame: Blame): Map<string, Rows> {
  const idsByKey = new Map<string, string[]>();
  for (const id of knownIds) idsByKey.set(codeKey(id), [...(idsByKey.get(codeKey(id)) ?? []), id]);
  const groups = new Map<string, Rows>();
  for (const row of rows) {
    const cell = row.cells.id ?? '';
    const typed = parseId(unguard(cell));
    const isLiteral = knownIds.has(typed) || cell.startsWith("'");
    const [id = typed, ...others] = (isLiteral ? undefined : idsByKey.get(typed)) ?? [];
    if (!id) blame(row, 'id', { kind: 'required' });
    else if (others.length > 0 || (!isLiteral && wasRewritten(cell)))
      blame(row, 'id', { kind: 'changed_by_excel' });
    else if (groups.has(id)) groups.get(id)?.push(row);
    else groups.set(id, [row]);
  }
  return groups;
}

function branchAfter(
  sheet: SheetName,
  id: string,
  rows: Rows,
  before: BranchRecord | undefined,
  blame: Blame,
): BranchRecord | undefined {
  if (sheet === 'branches') return branchFrom(id, rows, before, blame);
  if (before) return withList(sheet, rows, before, blame);
  blame(rows[0], 'id', { kind: 'unknown_branch' });
  return undefined;
}

/** The cell behind a fault of a whole branch or, if no one cell is, the branch's first. */
function cellOf(sheet: SheetName, { rows, before, after }: FileEdit, fault: Fault): [Row, string] {
  const [list, index, field] = fault.field?.split('.') ?? [];
  if (list === sheet && field) return [rows[Number(index)] ?? rows[0], field];
  if (sheet !== 'branches' || list !== 'hours') return [rows[0], 'id'];
  if (!fault.at) return [rows[0], fault.day === undefined ? 'open0' : `close${fault.day}`];
  const hours = before?.hours ?? [];
  const day = weekdayOf(businessDateAt(hours, Date.parse(fault.at)));
  const [was, is] = [hours, after.hours].map((week) => week.find((row) => row.day === day));
  return [rows[0], was?.open === is?.open ? `close${day}` : `open${day}`];
}

function countsOf(sheet: SheetName, { before, after, changes }: FileEdit): Counts {
  if (sheet === 'branches' || !before)
    return { added: Number(!before), changed: Number(!!before), removed: 0, moved: 0 };
  const ofRows = changes.filter(({ field }) => field === sheet);
  const changedKeys = new Set(ofRows.map(({ key }) => key));
  return {
    added: ofRows.filter(({ from }) => !from).length,
    changed: ofRows.filter(({ from, to }) => from && to).length,
    removed: ofRows.filter(({ to }) => !to).length,
    moved: movedKeys(sheet, before[sheet], after[sheet]).filter((key) => !changedKeys.has(key)).length,
  };
}

function totalCounts(
  sheet: SheetName,
  edits: readonly FileEdit[],
  rowCount: number,
): Counts & { unchanged: number } {
  const counts = edits.map((edit) => countsOf(sheet, edit));
  const total = (name: keyof Counts): number => sumOf(counts, (each) => each[name]);
  const [added, changed, moved] = [total('added'), total('changed'), total('moved')];
  return { added, changed, moved, removed: total('removed'), unchanged: rowCount - added - changed - moved };
}

/** Branches that the file does not name stay as they are. */
export function importSheet(
  desk: Desk,
  sheet: SheetName,
  { file, preview, version }: RouteRequest<'POST /office/csv/:sheet'>['body'],
): Promise<ImportResult> {
  const table = readTable(Buffer.from(file, 'base64'), COLUMNS[sheet]);
  return inTurn(desk, async (tx) => {
    const faults: Fault[] = [];
    const blame: Blame = (row, field, fault) => void faults.push(table.at(row, field, fault));
    const refuseAny = (): void =>
      refuseFaults(faults.sort((one, other) => Number(one.row) - Number(other.row)));

    for (const row of table.rows) blameErrorValues(row, blame);
    const knownIds = await idsIn(tx, branches);
    const groups = rowsByBranch(table.rows, knownIds, blame);
    const stored = await readBranches(
      tx,
      [...groups.keys()].filter((id) => knownIds.has(id)),
    );
    if (version) checkVersion(stored, version);
    const storedById = new Map(stored.map((branch) => [branch.id, branch]));
    const edits = new Map<string, FileEdit>();
    for (const [id, rows] of groups) {
      const before = storedById.get(id);
      const after = branchAfter(sheet, id, rows, before, blame);
      const differs = after && !isDeepStrictEqual(before, after);
      if (differs) edits.set(id, { rows, before, after, changes: changesBetween(before ?? {}, after) });
    }
    refuseAny();

    for (const fault of await checkBranches(tx, [...edits.values()], desk.now)) {
      const edit = edits.get(fault.branchId);
      if (edit) blame(...cellOf(sheet, edit, fault), fault);
    }
    refuseAny();

    if (!preview) {
      await writeBranches(
        tx,
        [...edits.values()].map(({ after }) => after),
      );
      for (const [subjectId, { changes }] of edits)
        logAction(tx, desk, { action: 'branch.import', subjectId, details: { changes } });
    }
    return {
      ...totalCounts(sheet, [...edits.values()], table.rows.length),
      branchIds: [...edits.keys()],
      ignoredHeaders: table.ignoredHeaders,
      version: versionOf(stored),
    };
  });
}
