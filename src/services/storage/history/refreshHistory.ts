import { bandsOf } from '@/core/history/bands';
import { anglesOf, countedShots, doubtAbout, sizesOf } from '@/core/history/groupFigures';
import { dayOf, sessionDay, shotAt } from '@/core/records/fields';
import { sumsOf } from '@/core/stats/pool';
import type { Target } from '@/types/target.types';
import { chunks } from '@/utils/chunks';
import { changesTo } from '../change';
import type { Change } from '../change';
import { ROWS_PER_STATEMENT } from '../rows';
import type { Db } from '../tables';
import type { GroupSumsRow } from './historyTables';

function toSumsRows(target: Target | null): GroupSumsRow[] {
  if (target?.status !== 'analyzed') return [];
  const { id, sessionId, firearmId, ammoId, distanceYd, distanceUnit } = target;
  const row = (flyers: GroupSumsRow['flyers']): GroupSumsRow => {
    const shots = countedShots(target, flyers !== 'without');
    return {
      ...{ id, flyers, sessionId, firearmId, ammoId, distanceYd, distanceUnit },
      shotAt: shotAt(target),
      shotDay: dayOf(shotAt(target)),
      doubt: doubtAbout(target),
      ...sumsOf(anglesOf(target, shots)),
      ...sizesOf(target, shots),
    };
  };
  const rows = target.shots.some(({ flyer }) => flyer) ? [row('with'), row('without')] : [row('none')];
  return rows.filter(({ shots }) => shots > 0);
}

const idsBefore = (changes: readonly { id: string; before: object | null }[]): string[] =>
  changes.filter(({ before }) => before).map(({ id }) => id);

export async function refreshHistory(trx: Db, changes: readonly Change[]): Promise<void> {
  for (const chunk of chunks(changesTo('target', changes), ROWS_PER_STATEMENT)) {
    const stale = idsBefore(chunk);
    const rows = chunk.flatMap(({ after }) => toSumsRows(after));
    if (stale.length) await trx.deleteFrom('groupSums').where('id', 'in', stale).execute();
    if (rows.length) await trx.replaceInto('groupSums').values(rows).execute();
  }
  for (const chunk of chunks(changesTo('session', changes), ROWS_PER_STATEMENT)) {
    const stale = idsBefore(chunk);
    const rows = chunk.flatMap(({ id, after }) =>
      after ? { id, day: sessionDay(after), ...bandsOf(after) } : [],
    );
    if (stale.length) await trx.deleteFrom('liveSessions').where('id', 'in', stale).execute();
    if (rows.length) await trx.replaceInto('liveSessions').values(rows).execute();
  }
}
