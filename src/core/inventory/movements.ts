import { shotAt } from '@/core/records/fields';
import type { Ammunition, Gear, LedgerEntry, Movement, Opening } from '@/types/gear.types';
import type { Target } from '@/types/target.types';
import { boxPrice } from './costPerRound';

export function movementOf(record: Target | LedgerEntry): Movement {
  const { id, ammoId, firearmId } = record;
  if (record.kind === 'target') {
    const { sessionId, shotsFired } = record;
    return {
      id,
      type: 'target',
      at: shotAt(record),
      ammoId,
      firearmId,
      sessionId,
      rounds: shotsFired,
      price: null,
    };
  }
  const { type, happenedAt, rounds, price } = record;
  return {
    id,
    type,
    at: happenedAt,
    ammoId,
    firearmId,
    sessionId: null,
    rounds,
    price: type === 'purchase' ? price : null,
  };
}

export const isFiring = ({ type }: Pick<Movement, 'type'>): boolean => type === 'target' || type === 'fired';

/** The history as it would be with this movement, in place of any earlier version of it. */
export function withMovement(history: readonly Movement[], movement: Movement): Movement[] {
  const others = history.filter(({ id }) => id !== movement.id);
  const next = others.findIndex(({ at, id }) => at > movement.at || (at === movement.at && id > movement.id));
  others.splice(next < 0 ? others.length : next, 0, movement);
  return others;
}

export const openingOf = (ammo: Ammunition): Opening =>
  ammo.opening ?? { rounds: ammo.quantityOnHand || null, price: boxPrice(ammo) };

/** The field by which a target or an entry points at this gear. */
export const linkTo = ({ kind }: Pick<Gear, 'kind'>): 'firearmId' | 'ammoId' =>
  kind === 'firearm' ? 'firearmId' : 'ammoId';
