import type { Coupon } from '../contract/coupons';
import type { Fault } from '../contract/fault';
import type { RanksInput } from '../contract/office-catalog';
import type { Staff } from '../contract/staff';
import { Refusal } from '../refusal';
import { OFFICE } from './vocabulary';

/** The fields that tell the rows of each list apart. */
export const ROW_KEYS = {
  hours: ['day'],
  rooms: ['name'],
  prices: ['dayType', 'unit', 'bandStart', 'bandEnd'],
  menu: ['category', 'name'],
  ranks: ['id'],
  holidays: ['date'],
} as const;
export type ListName = keyof typeof ROW_KEYS;

export function rowKey(list: ListName, row: object): string {
  return ROW_KEYS[list].map((field) => (row as Record<string, unknown>)[field]).join('\t');
}

export function repeatsIn<Row extends object>(
  list: ListName,
  rows: readonly Row[],
  blamed: keyof Row & string,
): Fault[] {
  const seen = new Set<string>();
  return rows.flatMap<Fault>((row, index) => {
    const key = rowKey(list, row);
    if (seen.has(key))
      return { kind: 'repeated', field: `${list}.${index}.${blamed}`, value: String(row[blamed]) };
    seen.add(key);
    return [];
  });
}

export function refusalOf(faults: readonly Fault[]): Refusal {
  return new Refusal('edit_refused', {
    faults: faults.slice(0, OFFICE.maxFaultsListed),
    faultCount: faults.length,
  });
}

export function refuseFaults(faults: readonly Fault[]): void {
  if (faults.length > 0) throw refusalOf(faults);
}

function when(holds: boolean, fault: Fault): Fault[] {
  return holds ? [fault] : [];
}

function unknownIn(ids: readonly string[], known: ReadonlySet<string>, fault: Fault): Fault[] {
  return ids.filter((id) => !known.has(id)).map((value) => ({ ...fault, value }));
}

export function couponFaults(coupon: Coupon, branchIds: ReadonlySet<string>): Fault[] {
  const named = coupon.branchIds === 'all' ? [] : coupon.branchIds;
  return [
    ...when(coupon.discountType === 'percent' && coupon.value > 100, {
      kind: 'too_big',
      field: 'value',
      limit: 100,
    }),
    ...when(coupon.validTo < coupon.validFrom, { kind: 'window_reversed', field: 'validTo' }),
    ...unknownIn(named, branchIds, { kind: 'unknown_branch', field: 'branchIds' }),
  ];
}

/** Nobody rises to the lowest rank, so a perk of it would reach no one. */
export function rankFaults(ranks: RanksInput['ranks'], couponIds: ReadonlySet<string>): Fault[] {
  return ranks.flatMap(({ minLifetimePoints, perkCouponIds }, index) => {
    const [threshold, perks] = [`ranks.${index}.minLifetimePoints`, `ranks.${index}.perkCouponIds`];
    const limit = ranks[index - 1]?.minLifetimePoints;
    if (limit === undefined) {
      return [
        ...when(minLifetimePoints > 0, { kind: 'lowest_rank_above_zero', field: threshold }),
        ...when(perkCouponIds.length > 0, { kind: 'lowest_rank_with_perks', field: perks }),
      ];
    }
    return [
      ...when(minLifetimePoints <= limit, { kind: 'ranks_out_of_order', field: threshold, limit }),
      ...when(new Set(perkCouponIds).size < perkCouponIds.length, { kind: 'repeated', field: perks }),
      ...unknownIn(perkCouponIds, couponIds, { kind: 'unknown_coupon', field: perks }),
    ];
  });
}

export function postFaults(
  { role, branchId }: Pick<Staff, 'role' | 'branchId'>,
  branchIds: ReadonlySet<string>,
): Fault[] {
  const field = 'branchId';
  if (role === 'operator') return when(branchId !== null, { kind: 'operator_with_branch', field });
  return branchId === null
    ? [{ kind: 'required', field }]
    : unknownIn([branchId], branchIds, { kind: 'unknown_branch', field });
}
