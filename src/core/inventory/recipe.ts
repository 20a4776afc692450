import type { Price, Recipe } from '@/types/gear.types';
import { AMOUNT_DECIMALS } from './money';

export const GRAINS_PER_POUND = 7000;
export const GRAINS_PER_KILOGRAM = 15_432.358;

/** Priced by the thousand, so that fractions of a cent survive. */
const BATCH = 1000;

/** What the priced components come to. Null when there are none. */
export function recipePrice(recipe: Recipe | null, currency: string): Price | null {
  if (!recipe) return null;
  const { packs, chargeGr, firingsPerCase } = recipe;
  const used = [
    [packs.bullet, 1],
    [packs.powder, chargeGr ?? 0],
    [packs.primer, 1],
    [packs.brass, 1 / firingsPerCase],
  ] as const;
  const costs = used.flatMap(([pack, each]) =>
    pack && each ? [(pack.amount * each * BATCH) / pack.size] : [],
  );
  if (!costs.length) return null;
  const amount = Number(costs.reduce((sum, cost) => sum + cost).toFixed(AMOUNT_DECIMALS));
  return { amount, rounds: BATCH, currency };
}
