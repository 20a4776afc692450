import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { MAX_RECORDS_PER_CALL } from '@/constants/api';
import { linksOf, photoOf } from '@/core/sync/links';
import { mergePush } from '@/core/sync/merge';
import type { Holdings } from '@/core/sync/merge';
import type { Cursor, PushReply, WireRecord } from '@/types/api.types';
import { chunks } from '@/utils/chunks';
import { changeAccount } from '../accounts/accounts';
import type { Owner } from '../owner';
import { removeUnusedPhotos } from '../photos/photos';
import { checkHistory, takeStamps } from './history';

function holdingsOf({ db, accountId }: Owner): Holdings {
  async function select(condition: Expression<SqlBool>): Promise<WireRecord[]> {
    const query = db.selectFrom('records').select('body').where('accountId', '=', accountId).where(condition);
    return (await query.execute()).map(({ body }) => JSON.parse(body) as WireRecord);
  }
  return {
    byId: (ids) => select(sql`id = any(${ids}::text[])`),
    linkingTo: (ids) => select(sql`links && ${ids}::text[]`),
  };
}

async function store({ db, accountId }: Owner, records: WireRecord[], firstStamp: number): Promise<void> {
  const rows = records.map((record, index) => ({
    accountId,
    id: record.id,
    stamp: firstStamp + index,
    deleted: record.deletedAt !== null,
    photoId: photoOf(record),
    links: linksOf(record),
    body: JSON.stringify({ ...record, ownerId: accountId, syncState: 'synced' }),
  }));
  for (const chunk of chunks(rows, MAX_RECORDS_PER_CALL)) {
    await db
      .insertInto('records')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['accountId', 'id']).doUpdateSet(({ ref, fn }) => ({
          stamp: sql`excluded.stamp`,
          deleted: ref('excluded.deleted'),
          photoId: fn.coalesce('excluded.photoId', 'records.photoId'),
          links: ref('excluded.links'),
          body: ref('excluded.body'),
        })),
      )
      .execute();
  }
}

export function push(caller: Owner, pushed: unknown[], cursor: Cursor): Promise<PushReply> {
  return changeAccount(caller.db, caller.accountId, async (db, lastStamp) => {
    const owner = { ...caller, db };
    await checkHistory(owner, cursor);
    const { accepted, rejected, changed, photosInUse, photosLetGo } = await mergePush(
      pushed,
      holdingsOf(owner),
    );
    let seen = lastStamp;
    if (changed.length) {
      const firstStamp = await takeStamps(owner, lastStamp, changed.length);
      await store(owner, changed, firstStamp);
      seen = firstStamp + changed.length - 1;
    }
    // Before the commit: a deletion that is cut short is pushed again, and leaves no photo behind.
    await removeUnusedPhotos(owner, photosLetGo);
    const missingPhotos = photosInUse.filter((photoId) => !owner.photos.has(photoId));
    return { accepted, rejected, missingPhotos, seen: String(seen) };
  });
}
