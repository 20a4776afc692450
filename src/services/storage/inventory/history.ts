import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Flow } from '@/core/inventory/replay';
import type { Movement, Price } from '@/types/gear.types';
import type { Db } from '../tables';

type GearColumn = 'ammoId' | 'firearmId';

/** Rows cross from SQLite one call each, which is most of the time of a long history. One JSON text does not. */
export async function packedRows<Row>(
  db: Db,
  columns: RawBuilder<unknown>,
  source: RawBuilder<unknown>,
): Promise<Row[]> {
  const { rows } = await sql<{
    packed: string;
  }>`select json_group_array(json_array(${columns})) as packed from (${source})`.execute(db);
  return JSON.parse(rows[0]?.packed ?? '[]') as Row[];
}

type Packed = [
  string,
  Movement['type'],
  string,
  string | null,
  string | null,
  string | null,
  number,
  Price | null,
];

/** Everything that happened to one firearm or ammunition, oldest first. */
export async function historyOf(db: Db, column: GearColumn, gearId: string): Promise<Movement[]> {
  const rows = await packedRows<Packed>(
    db,
    sql`id, type, at, ammoId, firearmId, sessionId, rounds, json(price)`,
    sql`select * from movements where ${sql.ref(column)} = ${gearId} order by at, id`,
  );
  return rows.map(([id, type, at, ammoId, firearmId, sessionId, rounds, price]) => ({
    id,
    type,
    at,
    ammoId,
    firearmId,
    sessionId,
    rounds,
    price,
  }));
}

/** The purchase that sets the cost per round. */
export async function latestPriced(db: Db, ammoId: string): Promise<{ id: string; price: Price } | null> {
  const row = await db
    .selectFrom('movements')
    .select(['id', 'price'])
    .where('ammoId', '=', ammoId)
    .where('type', '=', 'purchase')
    .where('price', 'is not', null)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.price ? { id: row.id, price: JSON.parse(row.price) as Price } : null;
}

type Place = Pick<Movement, 'at' | 'id'>;

/** Whether any other movement of this gear is as late as the earliest of these. */
export async function isFollowed(
  db: Db,
  column: GearColumn,
  gearId: string,
  places: readonly Place[],
): Promise<boolean> {
  const { rows } = await sql<{ id: string }>`
    select id from movements
    where ${sql.ref(column)} = ${gearId} and at >= ${places.map(({ at }) => at).sort()[0]}
    limit ${places.length + 1}`.execute(db);
  return rows.some((row) => !places.some(({ id }) => id === row.id));
}

/** Only what it takes to cost the next firing, which is a tenth of the whole history's size. */
export async function flowsBefore(db: Db, ammoId: string, { at, id }: Place): Promise<Flow[]> {
  const rows = await packedRows<[Movement['type'], number, Price | null]>(
    db,
    sql`type, rounds, json(price)`,
    sql`select type, rounds, price from movements
      where ammoId = ${ammoId} and (at, id) < (${at}, ${id}) and id != ${id} order by at, id`,
  );
  return rows.map(([type, rounds, price]) => ({ type, rounds, price }));
}
