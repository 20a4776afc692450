import { CallError } from '@/core/sync/CallError';
import { isJpeg } from '@/core/sync/isJpeg';
import { changeAccount } from '../accounts/accounts';
import type { Owner } from '../owner';
import { takeStamps } from '../records/history';

/** Which of these photos a live target uses. */
async function inUse({ db, accountId }: Owner, photoIds: string[]): Promise<Set<string | null>> {
  const rows = await db
    .selectFrom('records')
    .select('photoId')
    .where('accountId', '=', accountId)
    .where('photoId', 'in', photoIds)
    .where('deleted', '=', false)
    .execute();
  return new Set(rows.map(({ photoId }) => photoId));
}

/** A photo goes by its own id, or by that of any target on it. It may arrive before its target does. */
async function locate(owner: Owner, id: string): Promise<{ photoId: string; deleted: boolean }> {
  if ((await inUse(owner, [id])).size) return { photoId: id, deleted: false };
  const known = owner.db
    .selectFrom('records')
    .select(['photoId', 'deleted'])
    .where('accountId', '=', owner.accountId)
    .limit(1);
  const target =
    (await known.where('id', '=', id).executeTakeFirst()) ??
    (await known.where('photoId', '=', id).executeTakeFirst());
  return { photoId: target?.photoId ?? id, deleted: target?.deleted ?? false };
}

/** Makes an upload part of the history, so that a device notices when a restored backup predates it. */
async function restampTargets(owner: Owner, photoId: string, lastStamp: number): Promise<void> {
  const { db, accountId } = owner;
  const targets = await db
    .selectFrom('records')
    .select('id')
    .where('accountId', '=', accountId)
    .where('photoId', '=', photoId)
    .where('deleted', '=', false)
    .execute();
  if (!targets.length) return;
  let stamp = await takeStamps(owner, lastStamp, targets.length);
  for (const { id } of targets) {
    await db
      .updateTable('records')
      .set({ stamp: stamp++ })
      .where('accountId', '=', accountId)
      .where('id', '=', id)
      .execute();
  }
}

export async function putPhoto(owner: Owner, id: string, bytes: unknown): Promise<void> {
  if (!(bytes instanceof Uint8Array) || !isJpeg(bytes)) throw new CallError(415, 'A photo has to be a JPEG.');
  await changeAccount(owner.db, owner.accountId, async (db, lastStamp) => {
    const { photoId, deleted } = await locate({ ...owner, db }, id);
    if (deleted) throw new CallError(410, 'The target has been deleted.');
    await owner.photos.write(photoId, bytes);
    await restampTargets({ ...owner, db }, photoId, lastStamp);
  });
}

export async function getPhoto(owner: Owner, id: string): Promise<Buffer> {
  const jpeg = await owner.photos.read((await locate(owner, id)).photoId);
  if (!jpeg) throw new CallError(404, 'There is no such photo.');
  return jpeg;
}

export async function removeUnusedPhotos(owner: Owner, photoIds: string[]): Promise<void> {
  if (!photoIds.length) return;
  const used = await inUse(owner, photoIds);
  for (const photoId of photoIds) if (!used.has(photoId)) await owner.photos.remove(photoId);
}
