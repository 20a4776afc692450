import { PATHS } from '@/api/endpoints';
import { MAX_RECORDS_PER_CALL, PUSH_PAGE_BYTES } from '@/constants/api';
import { photoIdOf } from '@/core/records/fields';
import { isRefusal } from '@/core/sync/CallError';
import { photoOf } from '@/core/sync/links';
import { envelopeOf } from '@/core/sync/versions';
import { OWNER_KEY, readLocalValue } from '@/services/storage/localValues';
import { fromRow } from '@/services/storage/rows';
import type { Db, RecordRow } from '@/services/storage/tables';
import type { Backend, PushReply, WireRecord } from '@/types/api.types';
import { moveBookmark, readCursor } from './bookmark';
import type { Device } from './device';
import { queueUploads } from './uploadPhotos';

/** Gear goes before the targets that name it, and deletions last, so that no shared photo is let go early. */
async function nextPage({ db, undoOffered }: Device): Promise<RecordRow[]> {
  const undoWasOffered = undoOffered();
  const inState = (state: RecordRow['syncState']): Promise<RecordRow[]> =>
    db
      .selectFrom('records')
      .selectAll()
      .where('syncState', '=', state)
      .orderBy('deletedAt')
      .orderBy('kind')
      .limit(MAX_RECORDS_PER_CALL)
      .execute();
  const older = await inState('local');
  const rows = older.length ? older : await inState('pending');
  // The user may have deleted, or undone, while that query waited its turn.
  const due = undoWasOffered || undoOffered() ? rows.filter(({ deletedAt }) => !deletedAt) : rows;
  let size = 0;
  return due.filter(({ body, deletedAt }) => {
    const fits = size < PUSH_PAGE_BYTES;
    size += deletedAt ? 0 : body.length;
    return fits;
  });
}

function toWire(row: RecordRow): WireRecord {
  if (row.deletedAt) return envelopeOf(row);
  const record = fromRow(row);
  if (record.kind !== 'target' || !record.photoLocalUri) return record;
  return { ...record, photoRemoteUrl: PATHS.photo(photoIdOf(record)) };
}

/** Marks the records that were sent, leaving pending any that have been edited since. */
async function settle(trx: Db, sent: WireRecord[], failures: Map<string | null, string>): Promise<void> {
  const sentAt = new Map(sent.map(({ id, updatedAt }) => [id, updatedAt]));
  const ids = [...sentAt.keys()];
  const now = await trx.selectFrom('records').select(['id', 'updatedAt']).where('id', 'in', ids).execute();
  const unchanged = now.filter(({ id, updatedAt }) => sentAt.get(id) === updatedAt).map(({ id }) => id);
  const ownerId = await readLocalValue<string>(trx, OWNER_KEY);
  for (const syncState of ['synced', 'error'] as const) {
    const group = unchanged.filter((id) => failures.has(id) === (syncState === 'error'));
    await trx.updateTable('records').set({ syncState, ownerId }).where('id', 'in', group).execute();
  }
  await trx.deleteFrom('syncProblems').where('id', 'in', ids).execute();
  const problems = unchanged.flatMap((id) =>
    failures.has(id) ? [{ id, reason: failures.get(id) ?? '' }] : [],
  );
  if (problems.length) await trx.insertInto('syncProblems').values(problems).execute();
}

async function acknowledge(trx: Db, sent: WireRecord[], reply: PushReply): Promise<void> {
  const accepted = new Set(reply.accepted);
  const reasons = new Map(reply.rejected.map(({ id, reason }) => [id, reason]));
  const refused = sent.filter(({ id }) => !accepted.has(id));
  await settle(
    trx,
    sent,
    new Map(refused.map(({ id }) => [id, reasons.get(id) ?? 'The server left it out.'])),
  );
  const taken = new Set(sent.filter(({ photoLocalUri }) => photoLocalUri).map(photoOf));
  await queueUploads(
    trx,
    reply.missingPhotos.filter((photoId) => taken.has(photoId)),
  );
  await moveBookmark(trx, { seen: reply.seen });
}

/** Pushes one page of pending records. False when there were none. */
export async function pushPage(device: Device, backend: Backend): Promise<boolean> {
  const { db } = device;
  const sent = (await nextPage(device)).map(toWire);
  if (!sent.length) return false;
  try {
    const reply = await backend.push(sent, await readCursor(db));
    await db.transaction().execute((trx) => acknowledge(trx, sent, reply));
    return true;
  } catch (error) {
    if (isRefusal(error)) {
      const failures = new Map(sent.map(({ id }) => [id, error.message]));
      await db.transaction().execute((trx) => settle(trx, sent, failures));
    }
    throw error;
  }
}
