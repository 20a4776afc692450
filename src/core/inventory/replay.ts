import type { Movement, Opening, Price } from '@/types/gear.types';
import { costOf, moneyFor, NO_MONEY, sumMoney } from './money';
import type { Money } from './money';
import { isFiring } from './movements';
import { stockAfter } from './stock';

/** Rounds that came in together, of which the first `used` are gone. */
interface Lot {
  price: Price | null;
  rounds: number;
  used: number;
}

export type Flow = Pick<Movement, 'type' | 'rounds' | 'price'>;

export interface Step<Moved = Movement> {
  movement: Moved;
  /** What was left afterwards. */
  stock: number | null;
  /** What a purchase cost, or what the rounds of a firing had cost. */
  cost: Money;
  /** Rounds fired that had no price. */
  unpriced: number;
}

export interface Replay<Moved = Movement> {
  steps: Step<Moved>[];
  valueOnHand: Money;
}

type Taken = Pick<Step, 'cost' | 'unpriced'>;

/** Uses up the oldest rounds. Each share is a difference of running totals, so a lot's shares add up to its price. */
function take(lots: Lot[], wanted: number): Taken {
  const cost = new Map<string, number>();
  let unpriced = 0;
  let left = wanted;
  for (let lot = lots[0]; lot && left > 0; lot = lots[0]) {
    const { price, used } = lot;
    const rounds = Math.min(left, lot.rounds - used);
    if (!price) unpriced += rounds;
    else if (rounds) {
      const share = costOf(price, used + rounds) - costOf(price, used);
      cost.set(price.currency, (cost.get(price.currency) ?? 0) + share);
    }
    lot.used += rounds;
    left -= rounds;
    if (lot.used === lot.rounds) lots.shift();
  }
  return { cost, unpriced };
}

/**
 * Plays one ammunition's history from its opening, costing rounds first in, first out.
 * Rounds that no purchase explains, found by a count or fired from an empty stock, take the latest price until then.
 */
export function replay<Moved extends Flow>(opening: Opening, history: readonly Moved[]): Replay<Moved> {
  let stock = opening.rounds;
  let price = opening.price;
  const lots: Lot[] = [{ price, rounds: stock ?? 0, used: 0 }];

  function apply(movement: Flow, held: number): Taken {
    const { type, rounds } = movement;
    if (type === 'purchase') {
      price = movement.price ?? price;
      lots.push({ price: movement.price, rounds, used: 0 });
      return { cost: moneyFor(movement.price, rounds), unpriced: 0 };
    }
    if (rounds > held) lots.push({ price, rounds: rounds - held, used: 0 });
    if (isFiring(movement)) return take(lots, rounds);
    take(lots, held - rounds);
    return { cost: NO_MONEY, unpriced: 0 };
  }

  const steps = history.map((movement): Step<Moved> => {
    const { cost, unpriced } = apply(movement, stock ?? 0);
    stock = stockAfter(stock, movement);
    return { movement, stock, cost, unpriced };
  });
  return { steps, valueOnHand: take(lots, stock ?? 0).cost };
}

export const totalCost = (steps: readonly Step[]): Money => sumMoney(steps.map(({ cost }) => cost));
