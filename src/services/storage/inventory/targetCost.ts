import { formatMoney } from '@/core/inventory/money';
import { movementOf, openingOf } from '@/core/inventory/movements';
import { replay } from '@/core/inventory/replay';
import { plural } from '@/core/records/names';
import type { Target } from '@/types/target.types';
import { findRecord } from '../rows';
import type { Db } from '../tables';
import { flowsBefore } from './history';

/** What a target's rounds cost, whether or not it is saved yet. Null when they had no price. */
export async function targetCostText(db: Db, target: Target): Promise<string | null> {
  const ammo = await findRecord(db, 'ammunition', target.ammoId);
  if (!ammo) return null;
  const firing = movementOf(target);
  const step = replay(openingOf(ammo), [...(await flowsBefore(db, ammo.id, firing)), firing]).steps.at(-1);
  const cost = step && formatMoney(step.cost);
  if (!cost) return null;
  return step.unpriced ? `${cost}, and ${plural(step.unpriced, 'round')} with no price` : cost;
}
