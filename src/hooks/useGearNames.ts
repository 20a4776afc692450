import { ammunitionName, joinParts } from '@/core/records/names';
import { listRecords } from '@/services/storage/rows';
import type { Target } from '@/types/target.types';
import { useStoreQuery } from './useStoreQuery';

export type GearNames = (gear: Pick<Target, 'firearmId' | 'ammoId'>) => string;

/** Names a target's firearm and ammunition in one line, which is empty when it has neither. */
export function useGearNames(): GearNames {
  const names = useStoreQuery(['gearNames'], async (db) => {
    const firearms = (await listRecords(db, 'firearm')).map(({ id, name }) => [id, name] as const);
    const loads = (await listRecords(db, 'ammunition')).map(
      (ammo) => [ammo.id, ammunitionName(ammo)] as const,
    );
    return new Map<string | null, string>([...firearms, ...loads]);
  });
  return ({ firearmId, ammoId }) => joinParts(names?.get(firearmId), names?.get(ammoId));
}
