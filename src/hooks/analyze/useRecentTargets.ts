import { useStoreQuery } from '@/hooks/useStoreQuery';
import { selectTargets } from '@/services/storage/liveTargets';
import type { Target } from '@/types/target.types';

const RECENT = 3;

export const useRecentTargets = (): Target[] | undefined =>
  useStoreQuery(['recentTargets'], (db) => selectTargets(db, (query) => query.limit(RECENT)));
