import { ammunitionName, joinParts } from '@/core/records/names';
import type { Ammunition, Firearm } from '@/types/gear.types';
import { bulletDiameterOf, calibreKey } from './calibres';
import { stockText } from './stock';

interface AmmoOption {
  value: string;
  label: string;
  detail: string;
}

/** The same cartridge, then one with the same bullet, such as 5.56 NATO for a .223 Rem, then the rest. */
function distance(caliber: string, wanted: string): number {
  if (!calibreKey(wanted) || calibreKey(caliber) === calibreKey(wanted)) return 0;
  const diameter = bulletDiameterOf(wanted);
  return diameter !== null && diameter === bulletDiameterOf(caliber) ? 1 : 2;
}

/** False only when both calibres are known and take different bullets. */
export function mayFit(ammo: Ammunition, firearm: Firearm): boolean {
  const [bullet, bore] = [bulletDiameterOf(ammo.caliber), bulletDiameterOf(firearm.caliber)];
  return bullet === null || bore === null || bullet === bore;
}

/** What a picker offers. `keepId` stays although it is archived, since it is the present choice. */
export function ammoOptions(all: Ammunition[], firearm: Firearm | null, keepId: string | null): AmmoOption[] {
  return all
    .filter(({ id, archivedAt }) => !archivedAt || id === keepId)
    .map((ammo) => ({ ammo, rank: distance(ammo.caliber, firearm?.caliber ?? '') }))
    .sort((a, b) => a.rank - b.rank || a.ammo.name.localeCompare(b.ammo.name))
    .map(({ ammo }) => ({
      value: ammo.id,
      label: ammunitionName(ammo),
      detail: joinParts(ammo.caliber, stockText(ammo)),
    }));
}
