import type { Ammunition, Price } from '@/types/gear.types';
import { costOf, formatMinor } from './money';

type Boxed = Pick<Ammunition, 'costPerBox' | 'roundsPerBox' | 'currency'>;

export const boxPrice = ({ costPerBox, roundsPerBox, currency }: Boxed): Price | null =>
  costPerBox === null ? null : { amount: costPerBox, rounds: roundsPerBox, currency };

/** Two decimals in every currency. */
export const eachText = (price: Price): string => formatMinor(costOf(price, 1, 2), price.currency, 2);

/** "$1.25", or null without a price. */
export function costPerRoundText(ammo: Boxed): string | null {
  const price = boxPrice(ammo);
  return price && eachText(price);
}
