import { movementOf, openingOf, withMovement } from '@/core/inventory/movements';
import { shortages } from '@/core/inventory/stock';
import type { LedgerEntry } from '@/types/gear.types';
import type { Target } from '@/types/target.types';
import { findRecord } from '../rows';
import type { Db } from '../tables';
import { historyOf, isFollowed } from './history';

const total = (missing: Map<string, number>): number =>
  [...missing.values()].reduce((sum, rounds) => sum + rounds, 0);

/** By how many rounds the stock is short of this firing, whether or not it is saved yet. */
export async function shortfallOf(db: Db, firing: Target | LedgerEntry): Promise<number> {
  const ammo = await findRecord(db, 'ammunition', firing.ammoId);
  if (!ammo?.stockKnown) return 0;
  const movement = movementOf(firing);
  // The usual case needs no history: the latest firing, from a stock that covers it.
  if (movement.rounds <= ammo.quantityOnHand && !(await isFollowed(db, 'ammoId', ammo.id, [movement])))
    return 0;
  const { rounds } = openingOf(ammo);
  const history = await historyOf(db, 'ammoId', ammo.id);
  const missing = shortages(rounds, withMovement(history, movement));
  // An older photo can find enough in the box, and leave a later target short.
  return Math.max(missing.get(firing.id) ?? 0, total(missing) - total(shortages(rounds, history)));
}
