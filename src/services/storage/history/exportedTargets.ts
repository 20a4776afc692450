import type { ExportedTarget } from '@/core/export/columns';
import type { HistoryFilter } from '@/types/history.types';
import { listRecords } from '../rows';
import type { Db } from '../tables';
import { readCatalog } from './catalog';
import { targetPage } from './targetPages';
import type { Cursor } from './targetPages';

/** A save can take its turn between two batches. */
const BATCH = 500;

/** Saved targets with their gear and sessions, newest first. */
export async function exportedTargets(db: Db, filter: HistoryFilter): Promise<ExportedTarget[]> {
  const { firearms, ammunition } = await readCatalog(db);
  const sessions = new Map((await listRecords(db, 'session')).map((session) => [session.id, session]));
  const exported: ExportedTarget[] = [];
  let cursor: Cursor | null = null;
  do {
    const { items, next } = await targetPage(db, filter, cursor, BATCH);
    for (const { target, day } of items.filter((item) => item.target.status === 'analyzed')) {
      exported.push({
        target,
        day,
        firearm: firearms.get(target.firearmId ?? ''),
        ammo: ammunition.get(target.ammoId ?? ''),
        session: sessions.get(target.sessionId ?? ''),
      });
    }
    cursor = next;
  } while (cursor);
  return exported;
}
