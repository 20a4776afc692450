import type { Tally } from '@/core/inventory/costReport';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { readTally } from '@/services/storage/inventory/costs';

export const useTally = (link: 'firearmId' | 'sessionId', id: string): Tally | undefined =>
  useStoreQuery(['tally', link, id], (db) => readTally(db, link, id));
