import { useMemo } from 'react';
import { conditionOf } from '@/core/history/dimensions';
import type { Dimension } from '@/core/history/dimensions';
import { sidesOf } from '@/core/history/sides';
import type { Side } from '@/core/history/sides';
import { verdictOn } from '@/core/history/verdict';
import type { Verdict } from '@/core/history/verdict';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useUnits } from '@/hooks/useUnits';
import { readCells } from '@/services/storage/history/sums';
import { useFlyers } from '@/stores/flyerStore';
import type { Catalog, HistoryFilter, Scope } from '@/types/history.types';

/** Carries what it was asked, since it stays on screen while the next one is read. */
export interface Comparison {
  dimension: Dimension;
  scope: Scope;
  catalog: Catalog;
  sides: Side[];
  verdict: Verdict;
}

export function useComparison(asked: Dimension, filter: HistoryFilter): Comparison | undefined {
  const units = useUnits();
  const wanted = { filter, flyers: useFlyers() };
  const read = useStoreQuery(['comparison', asked, wanted], async (db) => ({
    dimension: asked,
    scope: wanted,
    ...(await readCells(db, wanted, conditionOf(asked))),
  }));
  return useMemo(() => {
    if (!read) return undefined;
    const { dimension, scope, catalog } = read;
    const sides = sidesOf(read, dimension, units);
    return { dimension, scope, catalog, sides, verdict: verdictOn(sides, dimension, scope.flyers) };
  }, [read, units]);
}
