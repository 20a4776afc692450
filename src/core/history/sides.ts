import { hasSpread, pool } from '@/core/stats/pool';
import { estimateSigma } from '@/core/stats/sigma';
import type { Cell, Facets, Pooled, SizeMetric, Sizes } from '@/types/history.types';
import type { Units } from '@/types/settings.types';
import type { Estimate, Stratum, Sums } from '@/types/stats.types';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/sumBy';
import { conditionOf, matchedFacets, sideFacets } from './dimensions';
import type { Dimension } from './dimensions';
import { facetsKey, facetsName, NOT_RECORDED, pickFacets } from './facets';

/** All the shots of one load, firearm, pair, distance or band. Angles are in MOA. */
export interface Side {
  key: string;
  name: string;
  facets: Partial<Facets>;
  /** False for "Not recorded" and the like, which no verdict can be about. */
  recorded: boolean;
  cells: Cell[];
  sums: Sums;
  /** These three are null when no group has two shots. */
  average: Sizes | null;
  best: Sizes | null;
  sigma: Estimate | null;
  /** The shots that a verdict may use, by the circumstances that another side has to match. */
  usable: Map<string, Sums>;
}

export const eachSize = (valueOf: (metric: SizeMetric) => number): Sizes => ({
  groupMoa: valueOf('groupMoa'),
  esMoa: valueOf('esMoa'),
  meanRadiusMoa: valueOf('meanRadiusMoa'),
});

function usableShots(cells: readonly Cell[], dimension: Dimension): Map<string, Sums> {
  const matched = matchedFacets(dimension);
  const trusted = cells.filter(({ doubt }) => !doubt);
  const pools = [...groupBy(trusted, (cell) => facetsKey(cell, matched))].map(
    ([key, alike]) => [key, pool(alike)] as const,
  );
  return new Map(pools.filter(([, sums]) => hasSpread(sums)));
}

export function sideOf(key: string, cells: [Cell, ...Cell[]], dimension: Dimension): Omit<Side, 'name'> {
  const facets = pickFacets(cells[0], sideFacets(dimension));
  const sums = pool(cells);
  const sized = cells.filter(({ sizedGroups }) => sizedGroups > 0);
  const any = sized.length > 0;
  return {
    key,
    facets,
    recorded: !Object.values(facets).includes(null),
    cells,
    sums,
    average: any ? eachSize((metric) => sumBy(sized, ({ total }) => total[metric]) / sums.sizedGroups) : null,
    best: any ? eachSize((metric) => Math.min(...sized.map(({ best }) => best[metric]))) : null,
    sigma: estimateSigma(sums),
    usable: usableShots(cells, dimension),
  };
}

/** Gear comes tightest first, distances and bands in their own order, and what was not recorded last. */
export function sidesOf({ cells, catalog }: Pooled, dimension: Dimension, units: Units): Side[] {
  const facets = sideFacets(dimension);
  const ordinal = dimension === 'distanceYd' ? dimension : conditionOf(dimension);
  const rank = (side: Side): number =>
    (ordinal ? side.facets[ordinal] : side.sigma?.value) ?? Number.MAX_VALUE;
  return [...groupBy(cells, (cell) => facetsKey(cell, facets))]
    .map(([key, own]) => sideOf(key, own, dimension))
    .map((side) => ({
      ...side,
      name: side.recorded || !conditionOf(dimension) ? facetsName(side.facets, catalog, units) : NOT_RECORDED,
    }))
    .sort((a, b) => Number(b.recorded) - Number(a.recorded) || rank(a) - rank(b));
}

export const sharedStrata = (a: Side, b: Side): Stratum[] =>
  [...a.usable].flatMap(([key, sums]): Stratum[] => {
    const other = b.usable.get(key);
    return other ? [[sums, other]] : [];
  });
