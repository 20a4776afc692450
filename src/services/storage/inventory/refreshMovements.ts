import { movementOf } from '@/core/inventory/movements';
import type { Movement } from '@/types/gear.types';
import type { AnyRecord } from '@/types/record.types';
import { chunks } from '@/utils/chunks';
import type { Change } from '../change';
import { ROWS_PER_STATEMENT } from '../rows';
import type { Db } from '../tables';

export interface Move {
  id: string;
  before: Movement | null;
  after: Movement | null;
}

function movementIn(record: AnyRecord | null): Movement | null {
  const counts =
    record?.kind === 'ledgerEntry' || (record?.kind === 'target' && record.status === 'analyzed');
  return counts ? movementOf(record) : null;
}

/** Returns what changed, which is nothing for a draft or for a target whose holes were moved. */
export async function refreshMovements(trx: Db, changes: readonly Change[]): Promise<Move[]> {
  // A batch may hold a record twice, and then the last one stands.
  const moves = [...new Map(changes.map((change) => [change.id, change])).values()]
    .map(({ id, before, after }) => ({ id, before: movementIn(before), after: movementIn(after) }))
    .filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
  for (const chunk of chunks(moves, ROWS_PER_STATEMENT)) {
    const gone = chunk.filter(({ after }) => !after).map(({ id }) => id);
    const rows = chunk.flatMap(({ after }) =>
      after ? [{ ...after, price: after.price && JSON.stringify(after.price) }] : [],
    );
    if (gone.length) await trx.deleteFrom('movements').where('id', 'in', gone).execute();
    if (rows.length) await trx.replaceInto('movements').values(rows).execute();
  }
  return moves;
}
