import { useStoreQuery } from '@/hooks/useStoreQuery';
import { shortfallOf } from '@/services/storage/inventory/shortfall';
import type { Target } from '@/types/target.types';

/** The stock knows nothing of a draft's bulls, so those with the same ammunition are put to it as one. */
function byAmmunition(groups: readonly Target[]): Target[] {
  const merged = new Map<string | null, Target>();
  for (const group of groups) {
    const shotsFired = group.shotsFired + (merged.get(group.ammoId)?.shotsFired ?? 0);
    merged.set(group.ammoId, { ...group, shotsFired });
  }
  return [...merged.values()];
}

/** By how many rounds the stock is short of a sheet. */
export function useStockShortfall(groups: readonly Target[], draft: boolean): number | undefined {
  const firings = draft ? byAmmunition(groups) : groups;
  const key = firings.map(({ id, ammoId, shotsFired }) => [id, ammoId, shotsFired]);
  return useStoreQuery(['shortfall', key], async (db) => {
    const shortfalls = await Promise.all(firings.map((firing) => shortfallOf(db, firing)));
    return shortfalls.reduce((sum, rounds) => sum + rounds, 0);
  });
}
