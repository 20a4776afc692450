import { isFiring, linkTo } from '@/core/inventory/movements';
import { stockAfter } from '@/core/inventory/stock';
import type { Gear } from '@/types/gear.types';
import type { AnyRecord } from '@/types/record.types';
import type { Change } from '../change';
import { listRecords, putRows, recordsById } from '../rows';
import type { Db } from '../tables';
import { recountAmmunition, recountFirearm, recountTask } from './counts';
import { isFollowed } from './history';
import { refreshMovements } from './refreshMovements';
import type { Move } from './refreshMovements';

/** A gear record that was just written may carry stale caches. */
function gearIn({ after }: Change): string[] {
  if (after?.kind === 'maintenanceTask') return [after.firearmId];
  return after?.kind === 'firearm' || after?.kind === 'ammunition' ? [after.id] : [];
}

const gearOf = ({ before, after }: Move): string[] =>
  [before?.ammoId, before?.firearmId, after?.ammoId, after?.firearmId].flatMap((id) => id ?? []);

/** New firings at the end of a history carry on from the cache, so a save is as quick after ten years. Null otherwise. */
async function carriedOn(db: Db, gear: Gear, moves: readonly Move[]): Promise<Gear | null> {
  const own = moves.filter((move) => gearOf(move).includes(gear.id));
  const firings = own.flatMap(({ before, after }) => (!before && after && isFiring(after) ? [after] : []));
  if (firings.length < own.length || (await isFollowed(db, linkTo(gear), gear.id, firings))) return null;
  const rounds = firings.reduce((sum, firing) => sum + firing.rounds, 0);
  return gear.kind === 'firearm'
    ? { ...gear, totalRounds: gear.totalRounds + rounds }
    : { ...gear, quantityOnHand: stockAfter(gear.quantityOnHand, { type: 'fired', rounds }) ?? 0 };
}

const recount = (db: Db, gear: Gear): Promise<Gear> =>
  gear.kind === 'firearm' ? recountFirearm(db, gear) : recountAmmunition(db, gear);

/** The one place that writes stock, round counts and the cost per box. Records may arrive in any order. */
export async function refreshCounts(trx: Db, changes: readonly Change[]): Promise<void> {
  const moves = await refreshMovements(trx, changes);
  const written = new Set(changes.flatMap(gearIn));
  const touched = [
    ...(await recordsById(trx, [...new Set([...written, ...moves.flatMap(gearOf)])])).values(),
  ];
  const tasks = touched.some(({ kind }) => kind === 'firearm')
    ? await listRecords(trx, 'maintenanceTask')
    : [];
  const stale: AnyRecord[] = [];
  const keep = (held: AnyRecord, fresh: AnyRecord): void => {
    if (JSON.stringify(held) !== JSON.stringify(fresh)) stale.push(fresh);
  };
  for (const held of touched) {
    if (held.deletedAt || (held.kind !== 'firearm' && held.kind !== 'ammunition')) continue;
    const fresh =
      (!written.has(held.id) && (await carriedOn(trx, held, moves))) || (await recount(trx, held));
    keep(held, fresh);
    if (fresh.kind !== 'firearm') continue;
    for (const task of tasks)
      if (task.firearmId === fresh.id) keep(task, await recountTask(trx, task, fresh));
  }
  await putRows(trx, stale);
}
