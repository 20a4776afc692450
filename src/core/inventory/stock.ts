import { plural } from '@/core/records/names';
import type { Ammunition, Movement } from '@/types/gear.types';
import { isFiring } from './movements';

/** The one rule of the stock. It is null until the user has entered, bought or counted any. */
export function stockAfter(
  stock: number | null,
  { type, rounds }: Pick<Movement, 'type' | 'rounds'>,
): number | null {
  if (type === 'count') return rounds;
  if (type === 'purchase') return (stock ?? 0) + rounds;
  return stock === null ? null : Math.max(0, stock - rounds);
}

/** The rounds that each firing found missing, by its id. */
export function shortages(opening: number | null, history: readonly Movement[]): Map<string, number> {
  const found = new Map<string, number>();
  let stock = opening;
  for (const movement of history) {
    if (stock !== null && isFiring(movement) && movement.rounds > stock)
      found.set(movement.id, movement.rounds - stock);
    stock = stockAfter(stock, movement);
  }
  return found;
}

export const stockText = ({ stockKnown, quantityOnHand }: Ammunition): string =>
  stockKnown ? `${plural(quantityOnHand, 'round')} left` : 'Stock not entered';

/** "2 boxes + 5" */
export function boxesText({ quantityOnHand, roundsPerBox }: Ammunition): string {
  const boxes = Math.floor(quantityOnHand / roundsPerBox);
  const loose = quantityOnHand % roundsPerBox;
  const whole = `${boxes.toLocaleString('en-US')} ${boxes === 1 ? 'box' : 'boxes'} of ${roundsPerBox}`;
  return loose ? `${whole} + ${loose} loose` : whole;
}

export function stockWarning({
  stockKnown,
  quantityOnHand,
  lowStockAt,
  archivedAt,
}: Ammunition): string | null {
  if (!stockKnown || archivedAt) return null;
  if (quantityOnHand === 0) return 'Out of stock';
  return lowStockAt !== null && quantityOnHand <= lowStockAt ? 'Low stock' : null;
}
