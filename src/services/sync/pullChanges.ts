import { photoOf } from '@/core/sync/links';
import { compareVersions } from '@/core/sync/versions';
import { storeRecords } from '@/services/storage/records';
import { recordsById } from '@/services/storage/rows';
import type { Db } from '@/services/storage/tables';
import type { Backend, PullReply, WireRecord } from '@/types/api.types';
import { recordSchema } from '@/types/record.types';
import type { AnyRecord } from '@/types/record.types';
import { moveBookmark, readBookmark, readCursor } from './bookmark';
import type { Device } from './device';
import { queueUploads } from './uploadPhotos';

/** The version to store, null when there is nothing to do, or undefined when this app cannot read it. */
function incoming(pulled: WireRecord, local: AnyRecord | undefined): AnyRecord | null | undefined {
  // An edit that is not older goes to the server, which settles a tie.
  if (local && local.syncState !== 'synced' && local.updatedAt >= pulled.updatedAt) return null;
  const { updatedAt, deletedAt } = pulled;
  if (deletedAt) return local ? { ...local, updatedAt, deletedAt, syncState: 'synced' } : null;
  const { data: record } = recordSchema.safeParse({ ...pulled, syncState: 'synced' });
  return record && local && compareVersions(record, local) === 0 ? null : record;
}

async function apply(trx: Db, { records, since }: PullReply): Promise<boolean> {
  const ids = records.map(({ id }) => id);
  const locals = await recordsById(trx, ids);
  const unreadable = new Set((await readBookmark(trx)).unreadable);
  const changed: AnyRecord[] = [];
  for (const pulled of records) {
    const record = incoming(pulled, locals.get(pulled.id));
    if (record) changed.push(record);
    if (record === undefined) unreadable.add(pulled.id);
    else unreadable.delete(pulled.id);
  }
  if (changed.length) await storeRecords(trx, changed);
  // An overtaken version is never pushed, so no reply will say whether the server has its photo.
  const overtaken = changed.filter(({ id }) => (locals.get(id)?.syncState ?? 'synced') !== 'synced');
  await queueUploads(
    trx,
    overtaken.flatMap((record) => photoOf(record) ?? []),
  );
  await moveBookmark(trx, { since, unreadable: [...unreadable] });
  return changed.length > 0;
}

/** Pulls and stores one page. True when there are more. */
export async function pullPage(device: Device, backend: Backend): Promise<boolean> {
  const reply = await backend.pull(await readCursor(device.db));
  // Most pages only echo this device's own push, and need not disturb the screens.
  const changed =
    reply.records.length > 0 && (await device.db.transaction().execute((trx) => apply(trx, reply)));
  if (changed) device.announce();
  return reply.more;
}
