import { photoIdOf, shotAt } from '@/core/records/fields';
import type { Target } from '@/types/target.types';
import { chunks } from '@/utils/chunks';
import { changesTo } from './change';
import type { Change } from './change';
import { fromRow, ROWS_PER_STATEMENT } from './rows';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, LiveTargetRow, RecordRow, Tables } from './tables';

function toLiveRow(target: Target): LiveTargetRow {
  const { id, createdAt, status, sessionId, firearmId, ammoId, shotsFired, distanceYd } = target;
  const columns = { id, createdAt, status, sessionId, firearmId, ammoId, shotsFired, distanceYd };
  return { ...columns, shotAt: shotAt(target), photoId: photoIdOf(target) };
}

export async function refreshLiveTargets(trx: Db, changes: readonly Change[]): Promise<void> {
  for (const chunk of chunks(changesTo('target', changes), ROWS_PER_STATEMENT)) {
    const gone = chunk.filter(({ after }) => !after).map(({ id }) => id);
    const rows = chunk.flatMap(({ after }) => (after ? [toLiveRow(after)] : []));
    if (gone.length) await trx.deleteFrom('liveTargets').where('id', 'in', gone).execute();
    if (rows.length) await trx.replaceInto('liveTargets').values(rows).execute();
  }
}

type TargetQuery = SelectQueryBuilder<Tables, 'liveTargets' | 'records', RecordRow>;

/** Whole targets, newest first, narrowed by conditions on `liveTargets`. */
export async function selectTargets(db: Db, narrow: (query: TargetQuery) => TargetQuery): Promise<Target[]> {
  const all = db
    .selectFrom('liveTargets')
    .innerJoin('records', 'records.id', 'liveTargets.id')
    .selectAll('records')
    .orderBy('liveTargets.createdAt', 'desc')
    .orderBy('liveTargets.id', 'desc');
  return (await narrow(all).execute()).map(fromRow<'target'>);
}

export const targetsOfPhoto = (db: Db, photoId: string): Promise<Target[]> =>
  selectTargets(db, (query) => query.where('photoId', '=', photoId));
