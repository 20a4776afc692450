import type { Ammunition, Firearm, Movement } from '@/types/gear.types';
import { NO_MONEY } from './money';
import type { Money } from './money';
import { openingOf } from './movements';
import type { Replay } from './replay';
import { openingCost } from './summary';

/** A movement, or the opening, with the stock or the firearm's rounds in all that it left. Listed newest first. */
export interface HistoryLine {
  movement: Movement | null;
  balance: number | null;
  cost: Money;
}

export function firearmLines({ openingRounds }: Firearm, history: readonly Movement[]): HistoryLine[] {
  let balance = openingRounds ?? 0;
  const opening = balance ? [{ movement: null, balance, cost: NO_MONEY }] : [];
  return [
    ...opening,
    ...history.map((movement) => {
      balance = movement.type === 'count' ? movement.rounds : balance + movement.rounds;
      return { movement, balance, cost: NO_MONEY };
    }),
  ].reverse();
}

export function ammunitionLines(ammo: Ammunition, { steps }: Replay): HistoryLine[] {
  const lines = steps.map(({ movement, stock, cost }) => ({ movement, balance: stock, cost }));
  return [{ movement: null, balance: openingOf(ammo).rounds, cost: openingCost(ammo) }, ...lines].reverse();
}
