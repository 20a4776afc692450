import { groupsOf, joinTargets, matchToStored } from '@/core/worksheet/groups';
import { newId } from '@/services/ids/newId';
import { selectTargets, targetsOfPhoto } from '@/services/storage/liveTargets';
import { readLocalValue, writeLocalValue } from '@/services/storage/localValues';
import { deleteRecords, saveRecords } from '@/services/storage/records';
import type { Db } from '@/services/storage/tables';
import type { Target, Worksheet } from '@/types/target.types';
import { sessionFor } from './sessionForDay';

const editKey = (photoId: string): string => `edit:${photoId}`;

export interface StoredSheet {
  sheet: Worksheet;
  /** A draft, or a saved sheet with changes that wait for Save. */
  unsaved: boolean;
}

export async function loadWorksheet(db: Db, photoId: string): Promise<StoredSheet | null> {
  const sheet = joinTargets(await targetsOfPhoto(db, photoId));
  if (!sheet) return null;
  if (sheet.status === 'draft') return { sheet, unsaved: true };
  const edit = await readLocalValue<Worksheet>(db, editKey(photoId));
  return { sheet: edit ?? sheet, unsaved: edit !== null };
}

/** Keeps work in progress. Changes to a saved sheet wait beside it, so they count for nothing yet. */
export const keepWorksheet = (trx: Db, sheet: Worksheet): Promise<void> =>
  sheet.status === 'draft' ? saveRecords(trx, [sheet]) : writeLocalValue(trx, editKey(sheet.photoId), sheet);

export const discardEdit = (trx: Db, photoId: string): Promise<void> =>
  writeLocalValue(trx, editKey(photoId), null);

/** Saving the same sheet again replaces its targets and adds none. */
export async function saveWorksheet(trx: Db, sheet: Worksheet): Promise<Target[]> {
  const stored = await targetsOfPhoto(trx, sheet.photoId);
  const groups = groupsOf({ ...sheet, sessionId: await sessionFor(trx, sheet) });
  if (groups.length === 0) throw new Error('Mark at least one hole');
  const targets = matchToStored(groups, stored, newId);
  const leftOver = stored.filter(({ id }) => !targets.some((target) => target.id === id)).map(({ id }) => id);
  if (leftOver.length) await deleteRecords(trx, leftOver);
  await saveRecords(trx, targets);
  await discardEdit(trx, sheet.photoId);
  return targets;
}

export async function markReviewed(trx: Db, photoId: string): Promise<void> {
  const targets = await targetsOfPhoto(trx, photoId);
  await saveRecords(
    trx,
    targets.map((target) => ({ ...target, reviewed: true })),
  );
}

const SHEETS_LOOKED_BACK = 30;

/** The last saved photo of the same printed format, which may be this very sheet before it was shot again. */
export async function earlierSheet(db: Db, sheet: Worksheet): Promise<Worksheet | null> {
  const before = await selectTargets(db, (query) =>
    query
      .where('status', '=', 'analyzed')
      .where('liveTargets.createdAt', '<', sheet.createdAt)
      .where('photoId', '!=', sheet.photoId)
      .limit(SHEETS_LOOKED_BACK),
  );
  const photoId = before.find(
    ({ calibrated, format }) => calibrated === 'auto' && format === sheet.format,
  )?.photoId;
  return photoId ? joinTargets(await targetsOfPhoto(db, photoId)) : null;
}
