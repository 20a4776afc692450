import { useStoreQuery } from '@/hooks/useStoreQuery';
import { listedTargets } from '@/services/storage/history/targetPages';
import type { ListedTarget } from '@/services/storage/history/targetPages';

/** In the order given, less any that has since been deleted. */
export const useChosenTargets = (ids: readonly string[]): ListedTarget[] | undefined =>
  useStoreQuery(['chosenTargets', ids], async (db) => {
    const listed = await listedTargets(db, ids);
    return ids.flatMap((id) =>
      listed.filter(({ target }) => target.id === id && target.status === 'analyzed'),
    );
  });
