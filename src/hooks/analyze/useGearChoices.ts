import { ammoOptions } from '@/core/inventory/ammoOptions';
import { useRecords } from '@/hooks/useRecords';
import type { Ammunition, Firearm } from '@/types/gear.types';

interface Choice {
  value: string | null;
  label: string;
  detail?: string;
}

interface GearChoices {
  firearms: Firearm[];
  ammunition: Ammunition[];
  firearmOptions: Choice[];
  /** The present choice is offered even if it is archived. */
  ammoOptionsWith: (ammoId: string | null) => Choice[];
}

export const NONE: Choice = { value: null, label: 'None' };

export function useGearChoices(firearmId: string | null): GearChoices {
  const firearms = useRecords('firearm') ?? [];
  const ammunition = useRecords('ammunition') ?? [];
  const firearm = firearms.find(({ id }) => id === firearmId) ?? null;
  const offered = firearms
    .filter((one) => !one.archivedAt || one === firearm)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name, caliber }) => ({ value: id, label: name, detail: caliber }));
  return {
    firearms,
    ammunition,
    firearmOptions: [...offered, NONE],
    ammoOptionsWith: (ammoId) => [...ammoOptions(ammunition, firearm, ammoId), NONE],
  };
}
