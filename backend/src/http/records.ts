import { Refusal } from '@karaoke/domain/refusal';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** An id from a caller, safe to look up. Text that is no UUID names no record. */
export function recordId(id: string): string {
  if (!UUID.test(id)) throw new Refusal('not_found');
  return id.toLowerCase();
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

/** A list that is always sent whole. */
export function whole<Item>(items: Item[]): { items: Item[]; next: null } {
  return { items, next: null };
}

/** A page of rows that were read from `cursor` on, with one more than `limit` to see whether any follow. */
export function pageAtOffset<Item>(
  rows: Item[],
  { cursor = 0, limit }: { cursor?: number; limit: number },
): { items: Item[]; next: string | null } {
  return { items: rows.slice(0, limit), next: rows.length > limit ? String(cursor + limit) : null };
}
