import { differenceInCalendarDays, parseISO, subDays } from 'date-fns';
import { plural } from '@/core/records/names';
import type { Ammunition } from '@/types/gear.types';
import { moneyFor, sumMoney } from './money';
import type { Money } from './money';
import { isFiring, openingOf } from './movements';
import { totalCost } from './replay';
import type { Replay, Step } from './replay';

const RECENT_DAYS = 90;
/** One trip to the range is no daily rate. */
const FEWEST_DAYS = 14;

export interface AmmunitionSummary {
  valueOnHand: Money;
  fired: number;
  firedCost: Money;
  /** The opening stock and every purchase. */
  spent: Money;
  /** Null when nothing was fired lately. */
  roundsPerDay: number | null;
}

export const roundsIn = (steps: readonly Step[]): number =>
  steps.reduce((sum, { movement }) => sum + movement.rounds, 0);

export function openingCost(ammo: Ammunition): Money {
  const { rounds, price } = openingOf(ammo);
  return moneyFor(rounds ? price : null, rounds ?? 0);
}

function recentRate(firings: readonly Step[], now: Date): number | null {
  const from = subDays(now, RECENT_DAYS).toISOString();
  const rounds = roundsIn(firings.filter(({ movement }) => movement.at > from));
  if (!firings[0] || !rounds) return null;
  const daysInUse = differenceInCalendarDays(now, parseISO(firings[0].movement.at));
  return rounds / Math.min(RECENT_DAYS, Math.max(FEWEST_DAYS, daysInUse));
}

export function summarize(ammo: Ammunition, { steps, valueOnHand }: Replay, now: Date): AmmunitionSummary {
  const firings = steps.filter(({ movement }) => isFiring(movement));
  const purchases = steps.filter(({ movement }) => movement.type === 'purchase');
  return {
    valueOnHand,
    fired: roundsIn(firings),
    firedCost: totalCost(firings),
    spent: sumMoney([openingCost(ammo), totalCost(purchases)]),
    roundsPerDay: recentRate(firings, now),
  };
}

/** "About 7 weeks" */
export function lastsText(stock: number, roundsPerDay: number | null): string | null {
  if (!stock || !roundsPerDay) return null;
  const days = stock / roundsPerDay;
  const [unit, length] =
    days < 14 ? ['day', 1] : days < 70 ? ['week', 7] : days < 730 ? ['month', 30.44] : ['year', 365.25];
  return `About ${plural(Math.max(1, Math.round(days / length)), unit)}`;
}
