import type { Firearm, Gear, Movement } from '@/types/gear.types';
import { NO_MONEY } from './money';
import type { Money } from './money';
import { openingOf } from './movements';
import { replay } from './replay';
import { openingCost } from './summary';

/** A movement, or the opening, with the stock or the firearm's rounds in all that it left. */
export interface HistoryLine {
  movement: Movement | null;
  balance: number | null;
  cost: Money;
}

function firearmLines({ openingRounds }: Firearm, history: readonly Movement[]): HistoryLine[] {
  let balance = openingRounds ?? 0;
  const opening = balance ? [{ movement: null, balance, cost: NO_MONEY }] : [];
  return [
    ...opening,
    ...history.map((movement) => {
      balance = movement.type === 'count' ? movement.rounds : balance + movement.rounds;
      return { movement, balance, cost: NO_MONEY };
    }),
  ];
}

/** Newest first. */
export function historyLines(gear: Gear, history: readonly Movement[]): HistoryLine[] {
  if (gear.kind === 'firearm') return firearmLines(gear, history).reverse();
  const opening = openingOf(gear);
  const lines = replay(opening, history).steps.map(({ movement, stock, cost }) => ({
    movement,
    balance: stock,
    cost,
  }));
  return [{ movement: null, balance: opening.rounds, cost: openingCost(gear) }, ...lines].reverse();
}
