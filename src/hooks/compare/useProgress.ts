import { sidesOf } from '@/core/history/sides';
import type { Side } from '@/core/history/sides';
import type { Timeline } from '@/core/history/timeline';
import { trendVerdict } from '@/core/history/trendVerdict';
import type { TrendVerdict } from '@/core/history/trendVerdict';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useUnits } from '@/hooks/useUnits';
import { readCells, readSessionSums, readTimeline } from '@/services/storage/history/sums';
import { useFlyers } from '@/stores/flyerStore';
import type { Catalog, HistoryFilter } from '@/types/history.types';

export interface ProgressReport {
  catalog: Catalog;
  pairs: Side[];
  timeline: Timeline;
  /** Null unless the filters leave a single pair. */
  trend: TrendVerdict | null;
}

export function useProgress(filter: HistoryFilter): ProgressReport | undefined {
  const units = useUnits();
  const scope = { filter, flyers: useFlyers() };
  return useStoreQuery(['progress', scope, units], async (db) => {
    const pooled = await readCells(db, scope, null);
    const pairs = sidesOf(pooled, 'pair', units).sort((a, b) => a.name.localeCompare(b.name));
    const trend = pairs.length === 1 ? trendVerdict(await readSessionSums(db, scope), scope.flyers) : null;
    return { catalog: pooled.catalog, pairs, trend, timeline: await readTimeline(db, scope) };
  });
}
