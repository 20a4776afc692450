import { shotAt } from '@/core/records/fields';
import { formatDay, sessionName } from '@/core/records/names';
import { fromRow } from '@/services/storage/rows';
import type { Db } from '@/services/storage/tables';
import type { AnyRecord } from '@/types/record.types';
import type { Backlog } from '@/types/sync.types';
import { readBookmark } from './bookmark';

const PROBLEMS_LISTED = 10;

function nameOf(record: AnyRecord): string {
  if (record.kind === 'target') return `Target of ${formatDay(shotAt(record))}`;
  if (record.kind === 'ledgerEntry') return `Round count of ${formatDay(record.happenedAt)}`;
  if (record.kind === 'session') return sessionName(record);
  return record.kind === 'maintenanceTask' ? record.title : record.name;
}

async function listProblems(db: Db): Promise<Backlog['problems']> {
  const records = await db
    .selectFrom('syncProblems')
    .innerJoin('records', 'records.id', 'syncProblems.id')
    .selectAll('records')
    .select('reason')
    .where('syncState', '=', 'error')
    .limit(PROBLEMS_LISTED)
    .execute();
  const photos = await db
    .selectFrom('photoUploads')
    .innerJoin('liveTargets', 'liveTargets.photoId', 'photoUploads.photoId')
    .select(['photoUploads.photoId', 'shotAt', 'failure'])
    .where('failure', 'is not', null)
    .groupBy('photoUploads.photoId')
    .limit(PROBLEMS_LISTED)
    .execute();
  return [
    ...records.map(({ reason, ...row }) => ({ id: row.id, name: nameOf(fromRow(row)), reason })),
    ...photos.map((photo) => ({
      id: `photo ${photo.photoId}`,
      name: `Photo of ${formatDay(photo.shotAt)}`,
      reason: photo.failure ?? '',
    })),
  ].slice(0, PROBLEMS_LISTED);
}

export async function readBacklog(db: Db): Promise<Backlog> {
  const states = await db
    .selectFrom('records')
    .select(({ fn }) => ['syncState', fn.countAll<number>().as('count')])
    .where('syncState', 'in', ['local', 'pending', 'error'])
    .groupBy('syncState')
    .execute();
  const uploads = await db
    .selectFrom('photoUploads')
    .select(({ fn }) => [fn.countAll<number>().as('photos'), fn.count<number>('failure').as('failed')])
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('liveTargets').select('id').whereRef('liveTargets.photoId', '=', 'photoUploads.photoId'),
      ),
    )
    .executeTakeFirstOrThrow();
  const count = (state: string): number => states.find(({ syncState }) => syncState === state)?.count ?? 0;
  const failed = count('error') + uploads.failed;
  return {
    changes: count('local') + count('pending') + count('error'),
    photos: uploads.photos,
    failed,
    problems: failed ? await listProblems(db) : [],
    unreadable: (await readBookmark(db)).unreadable?.length ?? 0,
  };
}
