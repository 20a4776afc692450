import type { Ammunition } from '@/types/gear.types';
import { groupBy } from '@/utils/groupBy';
import { calibreKey, calibreOf } from './calibres';
import { NO_MONEY, sumMoney } from './money';
import type { Money } from './money';
import { isFiring } from './movements';
import { totalCost } from './replay';
import type { Replay, Step } from './replay';
import { openingCost, roundsIn } from './summary';

export interface Tally {
  rounds: number;
  cost: Money;
}

export interface CostReport {
  /** Newest first. A month is written 2027-01. */
  months: (Tally & { month: string; bought: Money })[];
  byFirearm: Map<string | null, Tally>;
  bySession: Map<string | null, Tally>;
  /** Rounds in stock and their value, the most first. */
  calibres: (Tally & { name: string })[];
  /** Rounds fired that had no price. */
  unpriced: number;
}

export type Ledger = Replay & { ammo: Ammunition };

/** In the device's time zone. */
export function monthOf(time: string | Date): string {
  const date = new Date(time);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

const tally = (steps: readonly Step[]): Tally => ({ rounds: roundsIn(steps), cost: totalCost(steps) });

const tallyBy = <Key>(steps: readonly Step[], keyOf: (step: Step) => Key): Map<Key, Tally> =>
  new Map([...groupBy(steps, keyOf)].map(([key, group]) => [key, tally(group)]));

function stockByCalibre(ledgers: readonly Ledger[]): CostReport['calibres'] {
  const stocked = ledgers.filter(({ ammo }) => ammo.quantityOnHand > 0 && !ammo.archivedAt);
  return [...groupBy(stocked, ({ ammo }) => calibreKey(ammo.caliber)).values()]
    .map((group) => {
      const typed = group[0].ammo.caliber;
      return {
        name: calibreOf(typed)?.name ?? (typed || 'No calibre'),
        rounds: group.reduce((sum, { ammo }) => sum + ammo.quantityOnHand, 0),
        cost: sumMoney(group.map(({ valueOnHand }) => valueOnHand)),
      };
    })
    .sort((a, b) => b.rounds - a.rounds);
}

/** Rounds of a firearm that is not among `firearmIds` go under null. */
export function costReport(ledgers: readonly Ledger[], firearmIds: ReadonlySet<string | null>): CostReport {
  const steps = ledgers.flatMap((ledger) => ledger.steps);
  const firings = steps.filter(({ movement }) => isFiring(movement));
  const payments = [
    ...ledgers.map(({ ammo }) => ({ at: ammo.createdAt, cost: openingCost(ammo) })),
    ...steps.flatMap(({ movement: { type, at }, cost }) => (type === 'purchase' ? [{ at, cost }] : [])),
  ].filter(({ cost }) => cost.size);
  const paid = groupBy(payments, ({ at }) => monthOf(at));
  const fired = tallyBy(firings, ({ movement }) => monthOf(movement.at));
  return {
    months: [...new Set([...fired.keys(), ...paid.keys()])]
      .sort()
      .reverse()
      .map((month) => ({
        month,
        ...(fired.get(month) ?? { rounds: 0, cost: NO_MONEY }),
        bought: sumMoney(paid.get(month)?.map(({ cost }) => cost) ?? []),
      })),
    byFirearm: tallyBy(firings, ({ movement }) =>
      firearmIds.has(movement.firearmId) ? movement.firearmId : null,
    ),
    bySession: tallyBy(firings, ({ movement }) => movement.sessionId),
    calibres: stockByCalibre(ledgers),
    unpriced: firings.reduce((sum, { unpriced }) => sum + unpriced, 0),
  };
}
