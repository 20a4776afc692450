import { subtract } from '@/core/geometry/points';
import { boxPrice, eachText } from '@/core/inventory/costPerRound';
import { amountFor } from '@/core/inventory/money';
import { formatMils, formatMoa, NO_FIGURE } from '@/core/measure/formatting';
import { moaToMils } from '@/core/measure/units';
import { impactOf } from '@/core/stats/pool';
import { PER_SIGMA, scaled } from '@/core/stats/sigma';
import type { Point } from '@/types/geometry.types';
import type { Catalog } from '@/types/history.types';
import type { Units } from '@/types/settings.types';
import type { Estimate, Interval, Stratum } from '@/types/stats.types';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/sumBy';
import { matchedFacets } from './dimensions';
import type { Dimension } from './dimensions';
import { sharedStrata } from './sides';
import type { Side } from './sides';

/** How far a side hits from where another does, under the circumstances that they share. */
function impactShift(side: Side, from: Side): Point | null {
  const strata = sharedStrata(side, from);
  if (strata.length === 0) return null;
  const weight = ([a, b]: Stratum): number => 1 / (1 / a.shots + 1 / b.shots);
  const mean = (axis: keyof Point): number =>
    sumBy(strata, (stratum) => weight(stratum) * subtract(impactOf(stratum[0]), impactOf(stratum[1]))[axis]) /
    sumBy(strata, weight);
  return { x: mean('x'), y: mean('y') };
}

/** "0.62 MOA", and on a second line its mils for those who want them. */
const angleText = (moa: number | null, { mils }: Units): string =>
  mils && moa !== null ? `${formatMoa(moa)}\n${formatMils(moa)}` : formatMoa(moa);

/** "0.20 R, 0.35 U MOA", in each angle that the user wants. */
function offsetTexts({ x, y }: Point, { mils }: Units): string[] {
  const part = (angle: number, sides: string): string => {
    const figure = Math.abs(angle).toFixed(2);
    return Number(figure) === 0 ? figure : `${figure} ${sides.charAt(angle < 0 ? 1 : 0)}`;
  };
  const text = (factor: number, unit: string): string =>
    `${part(x * factor, 'RL')}, ${part(y * factor, 'UD')} ${unit}`;
  return [text(1, 'MOA'), ...(mils ? [text(moaToMils(1), 'mil')] : [])];
}

/** Today's prices, averaged over the side's shots, for each currency. Null when none has a price. */
function sideCostText({ cells }: Side, { ammunition }: Catalog): string | null {
  const priced = cells.flatMap(({ ammoId, shots }) => {
    const ammo = ammoId ? ammunition.get(ammoId) : undefined;
    const price = ammo && boxPrice(ammo);
    return price ? [{ price, shots }] : [];
  });
  const texts = [...groupBy(priced, ({ price }) => price.currency)].map(([currency, parts]) => {
    const amount = sumBy(parts, ({ price, shots }) => amountFor(price, shots));
    return eachText({ currency, amount, rounds: sumBy(parts, ({ shots }) => shots) });
  });
  return texts.sort().join(', ') || null;
}

/** What very many shots would show. A single group's own mean radius runs low, as its centre follows its shots. */
export const meanRadiusOf = ({ sigma }: Side): Estimate | null =>
  sigma && scaled(sigma, PER_SIGMA.meanRadius);

export const intervalText = ([low, high]: Interval): string => `95%: ${low.toFixed(2)}–${high.toFixed(2)}`;

/** Labels and values. */
export const sideFacts = (side: Side, catalog: Catalog, units: Units): [string, string][] => [
  ['Average group', angleText(side.average?.groupMoa ?? null, units)],
  ['Best group', angleText(side.best?.groupMoa ?? null, units)],
  ['Likely 5-shot spread', angleText(side.sigma && side.sigma.value * PER_SIGMA.fiveShotSpread, units)],
  ['From aim', offsetTexts(impactOf(side.sums), units).join('\n')],
  ['Cost per round', sideCostText(side, catalog) ?? NO_FIGURE],
];

/** The shift from the first side above that it can be matched with. Two firearms have two zeros, and so no shift. */
export function shiftText(
  side: Side,
  sides: readonly Side[],
  dimension: Dimension,
  units: Units,
): string | null {
  const sameZero = (other: Side): boolean =>
    matchedFacets(dimension).includes('firearmId') || other.facets.firearmId === side.facets.firearmId;
  for (const other of sides.slice(0, sides.indexOf(side)).filter(sameZero)) {
    const shift = impactShift(side, other);
    if (shift) return `Point of impact shifts ${offsetTexts(shift, units).join(' or ')} from ${other.name}`;
  }
  return null;
}
