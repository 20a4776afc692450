import { summarize } from '@/core/inventory/summary';
import type { AmmunitionSummary } from '@/core/inventory/summary';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { historyOf } from '@/services/storage/inventory/history';
import { findRecord } from '@/services/storage/rows';
import { useToday } from './useToday';

export const useAmmunitionSummary = (ammoId: string): AmmunitionSummary | null | undefined =>
  useStoreQuery(['ammunitionSummary', ammoId, useToday()], async (db) => {
    const ammo = await findRecord(db, 'ammunition', ammoId);
    return ammo && summarize(ammo, await historyOf(db, 'ammoId', ammoId), new Date());
  });
