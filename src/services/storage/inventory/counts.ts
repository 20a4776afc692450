import { sql } from 'kysely';
import { amountFor } from '@/core/inventory/money';
import { openingOf } from '@/core/inventory/movements';
import { stockAfter } from '@/core/inventory/stock';
import type { Ammunition, Firearm, MaintenanceTask, Movement } from '@/types/gear.types';
import type { Db } from '../tables';
import { latestPriced, packedRows } from './history';

export async function recountAmmunition(db: Db, ammo: Ammunition): Promise<Ammunition> {
  const opening = openingOf(ammo);
  const history = await packedRows<[Movement['type'], number]>(
    db,
    sql`type, rounds`,
    sql`select type, rounds from movements where ammoId = ${ammo.id} order by at, id`,
  );
  const stock = history.reduce((held, [type, rounds]) => stockAfter(held, { type, rounds }), opening.rounds);
  const price = (await latestPriced(db, ammo.id))?.price ?? opening.price;
  return {
    ...ammo,
    opening,
    quantityOnHand: stock ?? 0,
    stockKnown: stock !== null,
    costPerBox: price && amountFor(price, ammo.roundsPerBox),
    currency: price?.currency ?? ammo.currency,
  };
}

/** Sorts after every id, so that only later times are counted. */
const LAST_ID = '~';

export async function roundsFiredAfter(
  db: Db,
  firearmId: string,
  at: string,
  id: string = LAST_ID,
): Promise<number> {
  const { rows } = await sql<{ fired: number }>`
    select total(rounds) as fired from movements
    where firearmId = ${firearmId} and (at, id) > (${at}, ${id}) and type in ('target', 'fired')`.execute(db);
  return rows[0]?.fired ?? 0;
}

export async function recountFirearm(db: Db, firearm: Firearm): Promise<Firearm> {
  const openingRounds = firearm.openingRounds ?? firearm.totalRounds;
  const count = await db
    .selectFrom('movements')
    .select(['at', 'id', 'rounds'])
    .where('firearmId', '=', firearm.id)
    .where('type', '=', 'count')
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const fired = await roundsFiredAfter(db, firearm.id, count?.at ?? '', count?.id);
  return { ...firearm, openingRounds, totalRounds: (count?.rounds ?? openingRounds) + fired };
}

export async function recountTask(db: Db, task: MaintenanceTask, firearm: Firearm): Promise<MaintenanceTask> {
  if (task.startRounds === null) return task;
  const since = task.startRounds + (await roundsFiredAfter(db, firearm.id, task.lastDoneAt));
  return { ...task, lastDoneRoundCount: firearm.totalRounds - Math.max(0, since) };
}
