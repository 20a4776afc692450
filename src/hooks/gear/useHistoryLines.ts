import { historyLines } from '@/core/inventory/historyLines';
import type { HistoryLine } from '@/core/inventory/historyLines';
import { linkTo } from '@/core/inventory/movements';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { historyOf } from '@/services/storage/inventory/history';
import { findRecord } from '@/services/storage/rows';
import type { Gear } from '@/types/gear.types';

export const useHistoryLines = ({ kind, id }: Pick<Gear, 'kind' | 'id'>): HistoryLine[] | undefined =>
  useStoreQuery(['history', id], async (db) => {
    const gear = await findRecord(db, kind, id);
    return gear ? historyLines(gear, await historyOf(db, linkTo(gear), id)) : [];
  });
