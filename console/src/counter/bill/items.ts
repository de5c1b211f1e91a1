import type { Bill, BillItem } from '@karaoke/domain/contract';
import { sumOf } from '@karaoke/domain/sum';
import { reviseBill } from '../writes';

export type Product = Pick<BillItem, 'name' | 'priceYen'>;

function isSame(one: Product, other: Product): boolean {
  return one.name === other.name && one.priceYen === other.priceYen;
}

export function quantityOf(items: BillItem[], product: Product): number {
  return sumOf(items, (item) => (isSame(item, product) ? item.quantity : 0));
}

function withMore(items: BillItem[], { name, priceYen }: Product, more: number): BillItem[] {
  const line = items.find((item) => isSame(item, { name, priceYen }));
  const changed = line
    ? items.map((item) => (item === line ? { ...item, quantity: item.quantity + more } : item))
    : [...items, { name, priceYen, quantity: more }];
  return changed.filter((item) => item.quantity > 0);
}

/**
 * Adds some of a product to a bill, or with a negative number takes some off. A repeated try passes the
 * items as they were before the first, which may have got through without an answer.
 */
export function order(
  billId: string,
  product: Product,
  more: number,
  before?: BillItem[],
): () => Promise<Bill> {
  return () =>
    reviseBill(billId, ({ items }) => {
      const alreadyAdded = before ? quantityOf(items, product) - quantityOf(before, product) : 0;
      return { items: withMore(items, product, more - alreadyAdded) };
    });
}
