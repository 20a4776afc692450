import { movementOf } from '@/core/inventory/movements';
import type { Movement } from '@/types/gear.types';
import type { AnyRecord } from '@/types/record.types';
import { chunks } from '@/utils/chunks';
import type { Change } from '../change';
import { listRecords, putRows, recordsById, ROWS_PER_STATEMENT } from '../rows';
import type { Db } from '../tables';
import { recountAmmunition, recountFirearm, recountTask } from './counts';

function movementIn(record: AnyRecord | null): Movement | null {
  const counts =
    record?.kind === 'ledgerEntry' || (record?.kind === 'target' && record.status === 'analyzed');
  return counts ? movementOf(record) : null;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Returns the ids of the gear that the changed movements touch, before or after. */
async function refreshMovements(trx: Db, changes: readonly Change[]): Promise<(string | null)[]> {
  // A batch may hold a record twice, and then the last one stands.
  const moved = [...new Map(changes.map((change) => [change.id, change])).values()]
    .map(({ id, before, after }) => ({ id, before: movementIn(before), after: movementIn(after) }))
    .filter(({ before, after }) => !same(before, after));
  for (const chunk of chunks(moved, ROWS_PER_STATEMENT)) {
    const gone = chunk.filter(({ after }) => !after).map(({ id }) => id);
    const rows = chunk.flatMap(({ after }) =>
      after ? [{ ...after, price: after.price && JSON.stringify(after.price) }] : [],
    );
    if (gone.length) await trx.deleteFrom('movements').where('id', 'in', gone).execute();
    if (rows.length) await trx.replaceInto('movements').values(rows).execute();
  }
  return moved.flatMap(({ before, after }) =>
    [before, after].flatMap((side) => (side ? [side.ammoId, side.firearmId] : [])),
  );
}

/** A gear record that was just written may carry stale caches. */
function gearIn({ after }: Change): string | null {
  if (after?.kind === 'maintenanceTask') return after.firearmId;
  return after?.kind === 'firearm' || after?.kind === 'ammunition' ? after.id : null;
}

/** The one place that writes stock, round counts and the cost per box. It recounts, so order of arrival is no matter. */
export async function refreshCounts(trx: Db, changes: readonly Change[]): Promise<void> {
  const ids = new Set([...(await refreshMovements(trx, changes)), ...changes.map(gearIn)]);
  const gear = [
    ...(
      await recordsById(
        trx,
        [...ids].filter((id) => id !== null),
      )
    ).values(),
  ].filter(({ deletedAt }) => !deletedAt);
  const tasks = gear.some(({ kind }) => kind === 'firearm') ? await listRecords(trx, 'maintenanceTask') : [];
  const stale: AnyRecord[] = [];
  const keep = (held: AnyRecord, fresh: AnyRecord): void => void (same(held, fresh) || stale.push(fresh));
  for (const record of gear) {
    if (record.kind === 'ammunition') keep(record, await recountAmmunition(trx, record));
    if (record.kind !== 'firearm') continue;
    const firearm = await recountFirearm(trx, record);
    keep(record, firearm);
    for (const task of tasks)
      if (task.firearmId === firearm.id) keep(task, await recountTask(trx, task, firearm));
  }
  await putRows(trx, stale);
}
