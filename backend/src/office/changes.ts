import { isDeepStrictEqual } from 'node:util';
import type { Change } from '@karaoke/domain/contract';
import { type ListName, ROW_KEYS, rowKey } from '@karaoke/domain/office/faults';

function keyed(list: ListName, rows: readonly object[]): Map<string, object> {
  return new Map(rows.map((row) => [rowKey(list, row), row]));
}

function rowChanges(list: ListName, before: readonly object[], after: readonly object[]): Change[] {
  const [was, is] = [keyed(list, before), keyed(list, after)];
  return [...new Set([...is.keys(), ...was.keys()])]
    .map((key) => ({ field: list, key, from: was.get(key) ?? null, to: is.get(key) ?? null }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
}

/** The keys of the rows that both lists hold, but in another order among themselves. */
export function movedKeys(list: ListName, before: readonly object[], after: readonly object[]): string[] {
  const [was, is] = [keyed(list, before), keyed(list, after)];
  const oldOrder = [...was.keys()].filter((key) => is.has(key));
  return [...is.keys()].filter((key) => was.has(key)).filter((key, place) => key !== oldOrder[place]);
}

function isList(field: string): field is ListName {
  return field in ROW_KEYS;
}

/** What differs between two states of a record, field by field and, in its lists, row by row. */
export function changesBetween(before: object, after: object): Change[] {
  const [was, is] = [before, after] as [Record<string, unknown>, Record<string, unknown>];
  return Object.keys({ ...is, ...was }).flatMap((field): Change[] => {
    const [from = null, to = null] = [was[field], is[field]];
    if (isDeepStrictEqual(from, to)) return [];
    if (!isList(field)) return [{ field, from, to }];
    const lists = [(from ?? []) as object[], (to ?? []) as object[]] as const;
    const reordered = movedKeys(field, ...lists).length > 0;
    return [
      ...rowChanges(field, ...lists),
      ...(reordered ? [{ field: 'order', from: null, to: field }] : []),
    ];
  });
}
